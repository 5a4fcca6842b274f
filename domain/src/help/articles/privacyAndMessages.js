export default {
  slug: 'privacy-and-messages',
  title: 'Messages and your privacy',
  summary: 'What others see, and when.',
  passages: [
    {
      heading: 'How do I message an owner?',
      text: 'Tap Message owner on a trailer’s page, or open the conversation from a trip. You can send text and photos, and every thread is in your Inbox.',
      asks: [
        'contact the host',
        'ask the owner a question before booking',
        'chat with my renter',
        'can I call or text the owner',
        'where are my messages',
        'get in touch with the owner',
      ],
    },
    {
      heading: 'Why are phone numbers and e-mail addresses hidden?',
      text: 'Until a booking is accepted, we mask contact details in messages, which keeps scams out and your rental protected. After that, the trip shows each other’s phone number and your messages are left as typed.',
      asks: [
        'my number got masked or censored',
        'why can’t I send my phone number',
        'the e-mail in my message turned into dots or asterisks',
        'how do I get the owner’s number',
        'contact info was blocked out',
      ],
    },
    {
      heading: 'What can other people see about me?',
      text: 'Your first name and last initial, photo, rating and trip count. A listing shows its city and the middle of its ZIP code, never your driveway. Only a renter you’ve accepted sees the address, and we strip the location from every photo.',
      asks: [
        'is my home address public',
        'who can see my address',
        'will people know where my house is',
        'is my last name visible',
        'do you sell or share my personal data',
        'is my information private',
      ],
    },
  ],
};
