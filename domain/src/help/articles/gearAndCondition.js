import ASKS from '../examples/gearAndCondition.js';
import { describeCondition, describeEquipment } from '../trailer/index.js';

export default {
  slug: 'gear-and-condition',
  title: 'Gear and condition',
  summary: 'What comes with a trailer, and what shape it’s in.',
  passages: [
    {
      id: 'equipment',
      heading: 'What does the trailer come with?',
      text: 'Each trailer’s page lists its features, such as ramps or a winch, and the gear that’s included, such as straps, a lock or a spare tire. Some hosts also rent out extras, which you tick at checkout. If something isn’t listed, bring your own or ask the host.',
      forTrailer: describeEquipment,
      covers: ['extras'],
      asks: ASKS.equipment,
    },
    {
      id: 'condition',
      heading: 'What year, make and condition is the trailer?',
      text: 'Hosts describe and maintain their own trailers, and Towfolk doesn’t inspect them. Look at the photos, description and reviews, ask the host about anything else, and check the trailer yourself at pickup before you confirm.',
      forTrailer: describeCondition,
      asks: ASKS.condition,
    },
  ],
};
