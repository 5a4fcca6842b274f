import ASKS from '../examples/loading.js';
import { figures } from '../figures.js';
import { describeLoadingAids } from '../trailer/index.js';

export default {
  slug: 'loading',
  title: 'Loading and tying down',
  summary: 'Balance the weight and keep it there.',
  passages: [
    {
      id: 'balance',
      heading: 'Where should the weight go?',
      illustration: 'balancedLoad',
      text: `Put about 60% of the load ahead of the axles, with heavy things low and centered. On a ball hitch, that leaves 10% to ${figures.ballTongueShare} of the loaded weight on the tongue. A tail-heavy trailer sways. Always load with the trailer hitched and its wheels chocked.`,
      asks: ASKS.balance,
    },
    {
      id: 'tie-down',
      heading: 'How do I tie down a load?',
      text: 'Use ratchet straps or chains on the trailer’s anchor points, never bungee cords. Give anything on wheels at least four, pulling toward the four corners. Their working load limits should add up to at least the cargo’s weight. Tarp loose material, and retighten after the first few miles.',
      forTrailer: describeLoadingAids,
      covers: ['equipment'],
      asks: ASKS.tieDown,
    },
    {
      id: 'overhang',
      heading: 'How far can a load stick out?',
      text: 'It varies by state. Most want a red flag on a load that reaches 4 ft or more past the rear, and a red light at night. A load over 8½ ft wide or about 13½ ft high generally needs a permit. Keep the weight ahead of the axles, and the lights and plate in view.',
      asks: ASKS.overhang,
    },
    {
      id: 'load-vehicle',
      heading: 'How do I load a car or a machine?',
      text: 'Line up on firm, level ground, set the parking brake and pin the ramps. With someone guiding you, drive on slowly, heavy end first, and stop once the weight is just ahead of the axles. Set its brake, lower any bucket and tie down all four corners.',
      forTrailer: describeLoadingAids,
      covers: ['equipment'],
      asks: ASKS.loadVehicle,
    },
    {
      id: 'load-plan',
      heading: 'What is the load plan?',
      text: 'It’s a drawing of the trailer with your load on it: where to center it and where the straps go, or how high to fill a dump trailer. Open Load plan on the trailer’s page, or on your trip, where it works without a signal. “Change the load” edits its size and weight. The plan is an estimate, and needs the trailer’s empty weight to place a load. If yours can’t be balanced, it says whether to choose a longer or a lighter trailer.',
      asks: ASKS.loadPlan,
    },
  ],
};
