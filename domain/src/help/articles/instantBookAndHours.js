import ASKS from '../examples/instantBookAndHours.js';
import { figures } from '../figures.js';
import { describeInstantBook } from '../trailer/index.js';

export default {
  slug: 'instant-book-and-hours',
  title: 'Instant book and pickup hours',
  summary: 'Booking without a wait, at a time that suits you both.',
  passages: [
    {
      id: 'instant-book',
      heading: 'What is instant book?',
      text: `A trailer with the Instant badge is booked as soon as you pay, with no wait for the host. Turn on Instant book in Filters to see only those. It’s an ordinary request if pickup is less than ${figures.instantNotice} away, if you ask for delivery, if the trailer is overdue, if its calendar isn’t syncing, or if you cancelled ${figures.instantCancellations}. Checkout says which before you pay.`,
      forTrailer: describeInstantBook,
      asks: ASKS.instantBook,
    },
    {
      id: 'offer-instant-book',
      heading: 'How do I turn on instant book for my trailer?',
      text: 'Tap Edit on your listing, then Instant book. While it’s on, Towfolk accepts bookings for you and tells you at once, so keep your calendar and hours up to date. While it’s off, you approve each request yourself. Turning it off leaves booked trips as they are.',
      isForHosts: true,
      asks: ASKS.offerInstantBook,
    },
    {
      id: 'set-hours',
      heading: 'How do I set my pickup hours as a host?',
      text: 'Tap Edit on your listing, then Pickup hours. Set hours for each day of the week, or one time a day. Renters choose among them by the half hour, and no trip starts or ends on a closed day. Apply to all my trailers copies them to your other listings. Booked trips keep their times.',
      isForHosts: true,
      asks: ASKS.setHours,
    },
  ],
};
