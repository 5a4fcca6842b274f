import { MAX_EXTRAS } from '../../extras/index.js';
import ASKS from '../examples/extrasAndDelivery.js';
import { describeDeliveryTerms, describeExtras } from '../trailer/index.js';

export default {
  slug: 'extras-and-delivery',
  title: 'Extras and delivery',
  summary: 'Adding gear to a trip, and having a trailer brought to you.',
  passages: [
    {
      id: 'extras',
      heading: 'How do I add extras to my trip?',
      text: 'Tick them at checkout. Each is priced per day or per trip, is on the checklist at pickup and return, and is refunded in full if the trip is cancelled. Daily extras also count for added days and late days. Extras can’t be changed after you book.',
      forTrailer: describeExtras,
      asks: ASKS.extras,
    },
    {
      id: 'delivery',
      heading: 'Can a trailer be delivered, or returned somewhere else?',
      text: 'Some hosts deliver. Turn on “Delivers here” in Filters to find them, and tick “Deliver it to me” at checkout. One price covers drop-off and collection: a base price plus straight-line miles between ZIP codes. A search result names the ZIP code that it priced, and checkout checks and prices yours. The host confirms every delivery, and sees your street only after accepting. A trip ends where it began: there are no one-way rentals.',
      forTrailer: describeDeliveryTerms,
      asks: ASKS.delivery,
    },
    {
      id: 'offer-extras',
      heading: 'How do I offer extras?',
      text: `Edit your listing and open Extras. Pick from the suggestions for your trailer or name your own, up to ${MAX_EXTRAS}, each per day or per trip. The whole price is in your payout, and booked trips keep the prices that they had.`,
      isForHosts: true,
      asks: ASKS.offerExtras,
    },
    {
      id: 'offer-delivery',
      heading: 'How do I offer delivery?',
      text: 'Edit your listing, open Delivery, and set how far you go, a base price and a price per mile. Miles count once, in a straight line between ZIP codes, so set a rate that covers drop-off and collection. You keep all of it. A request shows the renter’s ZIP code, and their street once you accept. A delivery is never instant or self-service.',
      isForHosts: true,
      asks: ASKS.offerDelivery,
    },
  ],
};
