import ASKS from '../examples/pickupAndReturn.js';
import { figures } from '../figures.js';
import {
  describeHandover,
  describeLocation,
  describeReturnRules,
  describeTimes,
} from '../trailer/index.js';

export default {
  slug: 'pickup-and-return',
  title: 'Pickup and return',
  summary: 'Where to go, when, and what to bring.',
  passages: [
    {
      id: 'location',
      heading: 'Where do I pick up the trailer?',
      text: 'The address, directions and the host’s phone number appear on your trip as soon as it’s accepted. Until then you see only the city. You return the trailer to the same place.',
      forTrailer: describeLocation,
      asks: ASKS.location,
    },
    {
      id: 'times',
      heading: 'What time are pickup and return?',
      text: 'You choose both at checkout, from the host’s hours and in the trailer’s time zone. It’s due back by the time of day that you picked it up, or the host’s nearest time; a same-day trip can end at any later time that day. Some hosts offer just one time a day, and a same-day trip is then due by midnight. Any day with hours works, holidays too, unless the host has blocked it.',
      forTrailer: describeTimes,
      asks: ASKS.times,
    },
    {
      id: 'bring',
      heading: 'What should I bring?',
      text: 'Allow about a quarter of an hour to inspect and hitch up together. Bring:',
      points: [
        'Your driver’s license and a charged phone',
        'The right ball or hitch, with its pin',
        'A plug adapter, if the tow check asks for one',
        'Straps or chains, unless the listing includes them',
      ],
      asks: ASKS.bring,
    },
    {
      id: 'no-show',
      heading: 'What if the other person doesn’t show up?',
      text: `Call and message them from the trip, and don’t confirm the pickup. Then talk to support: an agent can cancel a trip that never began on behalf of whoever missed it. If that’s the host, the renter is refunded in full; if it’s the renter, it counts as a late cancellation. A pickup that’s still unconfirmed after ${figures.stuckTime} opens a support ticket by itself.`,
      asks: ASKS.noShow,
    },
    {
      id: 'late-pickup',
      heading: 'What if I’m late for pickup, or miss it?',
      text: `Call or message the host and agree on a new time. The trailer stays booked for you, and the price and return time don’t change. If you aren’t coming, cancel from the trip: that late, you get back all but ${figures.lateKeptShare} of the rent and its tax. Once the return is due, only support can cancel it.`,
      asks: ASKS.latePickup,
    },
    {
      id: 'in-person',
      heading: 'Do we have to meet in person?',
      text: 'Usually you inspect the trailer together at pickup and at return, and each of you confirms on your own phone. If one of you can’t be there, agree on it first: the other takes the photos, and you both confirm them. If a listing is self-service, the renter unlocks it with an access code from the trip and takes the photos alone.',
      forTrailer: describeHandover,
      covers: ['self-service'],
      asks: ASKS.inPerson,
    },
    {
      id: 'return',
      heading: 'How do I return a trailer?',
      text: 'Bring it back to where you picked it up by the due time, empty and as clean as you found it, with all of its gear. Then do the return inspection. A host can bill for cleaning only if it was under Possible fees when you booked.',
      forTrailer: describeReturnRules,
      covers: ['listed-fees'],
      asks: ASKS.return,
    },
    {
      id: 'left-behind',
      heading: 'What if something was left in the trailer?',
      text: 'Message the other person from the trip and arrange to get it back. If they don’t answer, talk to support.',
      asks: ASKS.leftBehind,
    },
    {
      id: 'not-as-described',
      heading: 'What if the trailer isn’t as described?',
      text: 'If it’s unsafe or isn’t what the listing shows, don’t tow it, and don’t submit or confirm the pickup inspection. Take photos and ask the host to cancel, which refunds you in full. If they won’t, or you’ve already left with it, talk to support: an agent can cancel a trip that never began, or refund you.',
      asks: ASKS.notAsDescribed,
    },
    {
      id: 'wrong-hitch',
      heading: 'What if my vehicle can’t tow it when I arrive?',
      text: `Don’t tow with the wrong ball or plug, or with too small a vehicle, and don’t submit or confirm the inspection. An auto parts store has balls and adapters, and the host may have one. Otherwise cancel from the trip: that late, you get back all but ${figures.lateKeptShare} of the rent and its tax.`,
      asks: ASKS.wrongHitch,
    },
    {
      id: 'add-to-calendar',
      heading: 'Can I put a trip in my own calendar?',
      text: 'Yes. The e-mail that confirms a trip has a calendar invitation, and later e-mails move or cancel it with the trip. Or open the trip and choose Add to calendar; a copy added on your phone doesn’t follow later changes. Towfolk never reads your phone’s calendar.',
      asks: ASKS.addToCalendar,
    },
  ],
};
