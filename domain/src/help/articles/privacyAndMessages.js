import ASKS from '../examples/privacyAndMessages.js';

export default {
  slug: 'privacy-and-messages',
  title: 'Messages and your privacy',
  summary: 'What others see, and when.',
  passages: [
    {
      id: 'message',
      heading: 'How do I message a host?',
      text: 'Tap Message owner on a trailer’s page, or open the conversation from a trip. You can both send text and photos, so ask there for more pictures or a look at the trailer. Every thread is in your Inbox. Phone numbers appear on the trip once it’s accepted.',
      covers: ['masking'],
      asks: ASKS.message,
    },
    {
      id: 'masking',
      heading: 'Why are phone numbers and e-mail addresses hidden?',
      text: 'Until a booking is accepted, we hide phone numbers and e-mail addresses in messages, even when one is split over several. That keeps scams out and your rental protected. Nothing is lost: on acceptance, those messages show as they were typed, and the trip shows each other’s phone number. New messages are masked again once the trip has ended.',
      asks: ASKS.masking,
    },
    {
      id: 'privacy',
      heading: 'What can other people see about me?',
      text: 'Your first name and last initial, photo, rating and trip count. A listing shows its city and the middle of its ZIP code, never your driveway. Only a renter you’ve accepted sees the address, and we strip the location from every photo. We don’t sell your information.',
      asks: ASKS.privacy,
    },
    {
      id: 'tracking',
      heading: 'Are trailers tracked?',
      text: 'Towfolk doesn’t track trailers or trips. A host may fit a tracker of their own, so ask them if it matters to you.',
      asks: ASKS.tracking,
    },
  ],
};
