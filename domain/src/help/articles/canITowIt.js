import ASKS from '../examples/canITowIt.js';
import { figures } from '../figures.js';
import {
  describeBrakes,
  describeHitch,
  describePlug,
  describeTowNeeds,
  describeWeightRatings,
} from '../trailer/index.js';

export default {
  slug: 'can-i-tow-it',
  title: 'Can I tow it?',
  summary: 'Match a trailer to your vehicle’s ratings.',
  passages: [
    {
      id: 'tow-vehicle',
      heading: 'How do I know if my vehicle can tow a trailer?',
      illustration: 'towVehicle',
      text: 'Pick your kind of vehicle by its picture in Profile, or enter its ratings, and each trailer’s page checks its weight, hitch, plug and brakes against it. The trailer’s empty weight plus your load must be within your tow rating, which is in your vehicle’s manual. The check is advice, and a missing figure shows as unknown. “Fits my vehicle” on Explore narrows a search in the same way.',
      forTrailer: describeTowNeeds,
      covers: ['tow-ratings', 'hitch', 'plug'],
      asks: ASKS.towVehicle,
    },
    {
      id: 'tow-ratings',
      heading: 'Where do I find my ratings?',
      text: 'The tow rating is in your owner’s manual or the maker’s towing guide, and on some trucks it’s on the driver’s door jamb. The hitch’s label gives its class and its own limits, and the lowest figure counts.',
      points: [
        'Payload, or capacity: the weight of the cargo alone',
        'GVWR: the most that a vehicle or trailer may weigh loaded',
        `Tongue weight: what presses on the hitch, best at 10% to ${figures.ballTongueShare} of the loaded trailer on a ball`,
      ],
      forTrailer: describeWeightRatings,
      covers: ['empty-weight', 'capacity'],
      asks: ASKS.towRatings,
    },
    {
      id: 'hitch',
      heading: 'Which hitch do I need?',
      text: 'Each trailer’s page names its hitch, and yours must match exactly, since a coupler can jump off a ball that’s too small. The size is stamped on top of the ball. Your vehicle needs its own receiver; some hosts include a ball mount.',
      forTrailer: describeHitch,
      covers: ['plug', 'brakes'],
      asks: ASKS.hitch,
    },
    {
      id: 'brakes',
      heading: 'Do I need a brake controller?',
      text: 'For electric brakes, yes, along with a 7-way plug. Surge brakes work by themselves and need no controller, but may lock in reverse on a 4-flat socket. Each listing says which kind it has. The weight at which the law requires trailer brakes varies by state. A controller is a dial or small box on or under your dashboard.',
      forTrailer: describeBrakes,
      covers: ['hitch', 'plug'],
      asks: ASKS.brakes,
    },
    {
      id: 'plug',
      heading: 'Which plug do I need?',
      text: 'A trailer’s page names its plug, if the host lists it: 4-flat, 5-flat or 7-way. A 4-flat runs only the lights, a 5-flat adds a reverse wire, and the round 7-way adds brakes and power. A 7-way socket can run a 4-flat or 5-flat plug through an adapter, but electric brakes need a 7-way on your vehicle.',
      forTrailer: describePlug,
      covers: ['hitch', 'brakes'],
      asks: ASKS.plug,
    },
    {
      id: 'tow-check-results',
      heading: 'What do the tow check’s answers mean?',
      text: '“Within” needs the ratings from your own labels. If you only picked a kind of vehicle, we compare with its usual range: under it is “likely”, inside it is “unknown” and above it is “over”. “Depends on loading” means that the load could put too much on your hitch if it sits too far forward. The check never blocks a booking, but don’t tow anything that’s over.',
      asks: ASKS.towCheckResults,
    },
  ],
};
