import ASKS from '../examples/noSignal.js';

export default {
  slug: 'no-signal',
  title: 'Using Towfolk without signal',
  summary: 'What works offline, and what waits.',
  passages: [
    {
      id: 'offline',
      heading: 'What works when I’m offline?',
      text: 'Trips, addresses, phone numbers and conversations that you’ve opened stay readable, and so does all of Help. Inspections and messages are kept on your phone and sent later. Open your trip once before you head out. Booking, accepting and cancelling need a connection.',
      covers: ['offline-inspection'],
      asks: ASKS.offline,
    },
    {
      id: 'offline-inspection',
      heading: 'Can I do an inspection with no signal?',
      text: 'Yes, at pickup and at return. Take the photos and confirm as usual. Everything is kept on your phone, even if the app closes, and is sent when Towfolk is open and back online. If you both record one, they’re joined and you each confirm the result.',
      covers: ['offline'],
      asks: ASKS.offlineInspection,
    },
    {
      id: 'unsent-message',
      heading: 'Why hasn’t my message been sent?',
      text: 'It’s queued until your phone reaches Towfolk, and then it goes out once and in order. If something can’t be sent at all, the app says why and lets you fix or discard it.',
      asks: ASKS.unsentMessage,
    },
    {
      id: 'dead-phone',
      heading: 'What if my phone dies or I lose it?',
      text: 'Sign in on any other phone, and your trips are there. At a handover, the other person can take the inspection photos, and you confirm once you’re back in the app.',
      asks: ASKS.deadPhone,
    },
  ],
};
