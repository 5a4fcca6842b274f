import { figures } from '../figures.js';

export default {
  slug: 'requesting',
  title: 'How requesting works',
  summary: 'From Request to book to the owner’s answer.',
  passages: [
    {
      heading: 'How do I book a trailer?',
      text: 'You send a request, and the owner accepts it. You’re charged only if they do.',
      steps: [
        'Open a trailer, pick your dates and tap Request to book.',
        'Sign in and verify your ID, if you haven’t yet.',
        'Choose your coverage and check the price.',
        'Enter your card. We place a hold for the total.',
      ],
      asks: [
        'how does renting work',
        'how do I make a reservation',
        'I want to rent a trailer',
        'steps to book',
        'how do I rent this one',
        'how does Towfolk work',
        'is booking instant or does the owner approve it',
        'what do I need in order to rent',
      ],
    },
    {
      heading: 'How long does the owner have to answer?',
      text: `Up to ${figures.responseTime}, or until the end of your pickup day if that comes sooner. We notify you the moment they do. With no answer by then, the request expires and the hold on your card is released.`,
      asks: [
        'the owner hasn’t responded to my request',
        'still waiting to hear back',
        'no reply from the host',
        'when will my booking be confirmed',
        'my request expired',
        'my request is still pending',
        'how do I know if I was accepted',
        'status of my request',
      ],
    },
    {
      heading: 'How soon, and for how long, can I book?',
      text: `A trip can start as soon as today or as far as ${figures.bookAhead} ahead, and last up to ${figures.longestTrip}. Some owners set a minimum number of days, which shows on the trailer’s page.`,
      asks: [
        'same day rental',
        'can I get a trailer right now or tonight',
        'how far in advance can I reserve',
        'can I rent for a week or a month',
        'long term rental',
        'can I rent for just a few hours',
        'is there a minimum or maximum rental period',
        'I need one tomorrow on short notice',
      ],
    },
    {
      heading: 'Why was my request declined?',
      text: 'Owners can decline any request, and their reason shows on the trip. A request doesn’t hold the dates, so it’s also declined when the owner accepts someone else for the same days. Either way you pay nothing.',
      asks: [
        'the owner turned me down',
        'the host rejected my request',
        'someone else got my dates',
        'does a request hold the trailer for me',
      ],
    },
  ],
};
