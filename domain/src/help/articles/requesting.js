import ASKS from '../examples/requesting.js';
import { figures } from '../figures.js';
import { describeReplyTime, describeTripLength } from '../trailer/index.js';

export default {
  slug: 'requesting',
  title: 'How requesting works',
  summary: 'From Request to book to the host’s answer.',
  passages: [
    {
      id: 'book',
      heading: 'How do I book a trailer?',
      text: 'You send a request, and the host accepts it. You’re charged, and the dates are held for you, only if they do. With instant book, it’s accepted at once. Then you meet, inspect the trailer together and tow it away.',
      steps: [
        'Open a trailer, pick your dates and tap Request to book.',
        'Sign in and verify your ID, if you haven’t yet.',
        'Choose your coverage and check the price.',
        'Enter your card. We place a hold for the total.',
      ],
      covers: ['about', 'instant-book'],
      asks: ASKS.book,
    },
    {
      id: 'response-time',
      heading: 'How long does the host have to answer?',
      text: `Up to ${figures.responseTime}, and less if pickup is sooner; your trip shows the deadline. We notify you the moment they answer. With no answer by then, the request expires, the hold on your card is released and you pay nothing. An accepted trip says so on the Trips tab, and we e-mail you a confirmation.`,
      forTrailer: describeReplyTime,
      covers: ['instant-book', 'hold-release'],
      asks: ASKS.responseTime,
    },
    {
      id: 'booking-window',
      heading: 'How soon or how far ahead can I book?',
      text: `A trip can start as soon as today, once the host accepts, or as far as ${figures.bookAhead} ahead. The calendar on a trailer’s page shows its free days.`,
      asks: ASKS.bookingWindow,
    },
    {
      id: 'request-declined',
      heading: 'Why was my request declined?',
      text: 'Hosts can decline any request, and their reason shows on the trip. A request doesn’t hold the dates, so it’s also declined when the host accepts someone else for the same days. Either way you aren’t charged, and the hold on your card is released.',
      covers: ['hold-release'],
      asks: ASKS.requestDeclined,
    },
    {
      id: 'trip-length',
      heading: 'How long can I keep a trailer?',
      text: `A trip can last from one day up to ${figures.longestTrip}. Some hosts set a minimum number of days, which shows on the trailer’s page. There are no hourly rates, so a few hours count as one day.`,
      forTrailer: describeTripLength,
      covers: ['day-count'],
      asks: ASKS.tripLength,
    },
    {
      id: 'several-trailers',
      heading: 'Can I book more than one trailer?',
      text: 'Yes. Send a request for each. Every request holds its own total on your card and is charged if its host accepts, so withdraw any that you no longer need.',
      asks: ASKS.severalTrailers,
    },
    {
      id: 'find-trip',
      heading: 'Where do I see my bookings?',
      text: 'On the Trips tab. Open one for its status, dates, address, messages and receipt. Bookings of your own trailers are on the Host tab. A finished trip has “Book it again”.',
      asks: ASKS.findTrip,
    },
    {
      id: 'about',
      heading: 'What is Towfolk?',
      text: 'A marketplace where people across the US rent trailers from local hosts. Towfolk owns none of them. You find one, send a request and pay in the app, then pick it up. Everyone’s ID is verified, handovers are photographed, and support answers seven days a week.',
      asks: ASKS.about,
    },
  ],
};
