import ASKS from '../examples/whoCanRent.js';
import { figures } from '../figures.js';
import {
  describeBusinessRules,
  describeDriverRules,
  describeTravelRules,
} from '../trailer/index.js';

export default {
  slug: 'who-can-rent',
  title: 'Who can rent, and where you can go',
  summary: 'Age, licenses, other drivers and state lines.',
  passages: [
    {
      id: 'requirements',
      heading: 'What do I need in order to rent?',
      text: `You need to be ${figures.minimumAge} or over, and to have:`,
      points: [
        'A Towfolk account with a verified photo ID',
        'A credit or debit card',
        'A valid driver’s license',
        'A vehicle rated for the trailer, with the matching hitch and plug',
      ],
      covers: ['age', 'bring'],
      asks: ASKS.requirements,
    },
    {
      id: 'age',
      heading: 'How old do I have to be?',
      text: `${figures.minimumAge} or over, to rent or to host. We check your age when we verify your ID, and there’s no extra fee for young drivers.`,
      asks: ASKS.age,
    },
    {
      id: 'license',
      heading: 'Do I need a special license or a CDL?',
      text: 'You need a valid driver’s license to tow, and a regular one is enough for most trailers. A CDL is generally needed for commercial use when the vehicle’s and trailer’s ratings add up to over 26,000 lb and the trailer’s is over 10,000 lb. The law varies by state, and some states ask for another class or a permit, so check with your DMV.',
      asks: ASKS.license,
    },
    {
      id: 'other-driver',
      heading: 'Can someone else pick it up or tow it?',
      text: 'The person who books is the one whose ID we verified. They meet the host, confirm both inspections and answer for the trailer, so whoever will have it should book from their own account. Ask the host before sharing the driving.',
      forTrailer: describeDriverRules,
      asks: ASKS.otherDriver,
    },
    {
      id: 'out-of-state',
      heading: 'Can I take a trailer out of state?',
      text: 'Towfolk doesn’t charge by the mile. How far you can go, and whether you can leave the state, is up to the host’s rules; if they don’t say, ask. Laws on brakes, speed and licenses vary by state, so check each one on your route. Before leaving the US, ask the host and support.',
      forTrailer: describeTravelRules,
      asks: ASKS.outOfState,
    },
    {
      id: 'business-use',
      heading: 'Can I use a trailer for my business?',
      text: 'That’s up to the host’s rules; if they don’t say, ask. Hauling for a business can call for a DOT number, commercial insurance or stops at weigh stations. That varies by state and by weight, so check before you go.',
      forTrailer: describeBusinessRules,
      asks: ASKS.businessUse,
    },
    {
      id: 'registration',
      heading: 'Who handles plates, tolls and tickets?',
      text: 'The host keeps the trailer registered as their state requires, so ask at pickup for any papers to carry. The rules vary by state. If you’re stopped, Receipt and agreement on your trip shows that you rented it. Towfolk doesn’t pay or collect tolls or fines, so pay them as you go. If one from a trip reaches the host, talk to support.',
      asks: ASKS.registration,
    },
    {
      id: 'passengers',
      heading: 'Can people ride in a trailer?',
      text: 'No. A trailer has no seats, belts or crash protection, and riding in one is illegal in many states.',
      asks: ASKS.passengers,
    },
  ],
};
