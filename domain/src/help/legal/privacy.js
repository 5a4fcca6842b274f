import { REPORT_RETENTION_DAYS } from '../../chat/index.js';

export default {
  title: 'Privacy policy',
  summary: 'What we keep about you, who sees it, and how to erase it.',
  passages: [
    {
      heading: 'What we collect',
      text: 'Only what it takes to run a rental. We don’t sell it, and Towfolk has no ads or trackers.',
      points: [
        'Your name and e-mail address from Google, your phone number, and a photo if you add one',
        'A photo of your ID and a selfie, the ID’s expiry date, and that you’re an adult',
        'Your tow vehicle, if you save one and sign in',
        'Your listings, trips, delivery addresses, inspections, messages, reviews and reports',
        'The brand, expiry and last four digits of a card, and the last four of a payout account',
        'Any company name and job reference that you put on a receipt',
      ],
    },
    {
      heading: 'What anyone can see',
      text: 'Your first name and last initial, your photo, when you joined, and your rating, reviews and trip count. A listing shows its city and the middle of its ZIP code. We remove the location and other hidden data from every photo.',
    },
    {
      heading: 'What the other person on a trip sees',
      text: 'With a request, the owner sees the renter’s note and tow vehicle, if given. Once it’s accepted, you see each other’s phone number, and the renter sees the pickup address. With delivery, the owner sees the renter’s ZIP code in the request, and their address once it’s accepted. You both see that trip’s inspections and any claim.',
    },
    {
      heading: 'What our team sees',
      text: 'Support agents see your account, trips and conversations when they work on an ID check, a ticket, a report or a dispute. Only they can see your ID photos. Their looks at an ID or a conversation are logged.',
    },
    {
      heading: 'Cards and bank accounts',
      text: 'Full card and account numbers go straight to our payment processor. We never store them.',
    },
    {
      heading: 'Your location and camera',
      text: 'We use your position, only while the app is open, to find trailers nearby or set a pickup area. You can type a city or ZIP instead. If you send your location to a host or to support, it is kept as a message. We get only the photos that you take or choose for Towfolk.',
    },
    {
      heading: 'Your tow vehicle',
      text: 'A vehicle that you save while signed in, or before signing in, is kept with your account, and leaves the phone when you sign out. When you search for trailers that fit it, its ratings, hitches and load go to our server with that search, even as a guest. A host sees it only if you share it with a request.',
    },
    {
      heading: 'What stays on your phone',
      text: 'What you ask the assistant stays on your phone, unless you send it to support. A copy of your trips, messages and searches is kept for when you have no signal, and signing out clears it.',
    },
    {
      heading: 'Deleting your account',
      text: `Deleting erases your name, contact details, photo, ID photos, tow vehicle, listings, messages and notifications. We keep the dates and amounts of past trips, their inspections and claims, any reports, and the stars that you gave, under the name “Former member”. Our team can read the profile, listing or messages that a report points to until ${REPORT_RETENTION_DAYS} days after it’s closed. A suspension, its reason and other people’s blocks carry over to a new account.`,
    },
  ],
};
