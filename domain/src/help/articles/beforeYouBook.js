import ASKS from '../examples/beforeYouBook.js';
import {
  describeAvailability,
  describeHost,
  describeOverview,
  describeRatings,
  describeRules,
} from '../trailer/index.js';

export default {
  slug: 'before-you-book',
  title: 'Before you book',
  summary: 'A trailer’s rules, host, reviews and free days.',
  passages: [
    {
      id: 'rules',
      heading: 'What are the host’s rules?',
      text: 'Hosts set their own rules, such as what you may haul and where. They’re on the trailer’s page, and your trip keeps the ones that you booked with. If they don’t mention your plan, ask the host first.',
      forTrailer: describeRules,
      covers: ['fit', 'out-of-state', 'business-use'],
      asks: ASKS.rules,
    },
    {
      id: 'overview',
      heading: 'What should I know about a trailer?',
      text: 'Its page has its size, capacity, hitch, price, rules and reviews. Before you book, check that your load fits and that your vehicle can tow it.',
      forTrailer: describeOverview,
      covers: ['capacity', 'ratings'],
      asks: ASKS.overview,
    },
    {
      id: 'host',
      heading: 'Who owns the trailer?',
      text: 'Every trailer belongs to a local host whose ID we’ve verified. Its page shows their first name, rating and trips, and Message owner starts a conversation.',
      forTrailer: describeHost,
      covers: ['ratings', 'message'],
      asks: ASKS.host,
    },
    {
      id: 'ratings',
      heading: 'What do renters say about the trailer?',
      text: 'A trailer’s page shows its rating and its reviews. Only people who completed a trip with it can write one.',
      forTrailer: describeRatings,
      covers: ['host'],
      asks: ASKS.ratings,
    },
    {
      id: 'availability',
      heading: 'Is the trailer available on my dates?',
      text: 'Add your dates on Explore to see only the trailers that are free, or look at the calendar under Availability on a trailer’s page.',
      forTrailer: describeAvailability,
      asks: ASKS.availability,
    },
  ],
};
