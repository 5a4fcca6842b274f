import { figures } from '../help/figures.js';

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
        'Your saved trailers, city alerts, tow vehicle, notifications and their settings',
        'Your trips, with their changes, delivery addresses, inspections, bills, claims and payments',
        'When an inspection was recorded or an access code opened, and whether each inspection photo came from the camera or the library',
        'Your messages as you typed them, even where we hide contact details, and your reviews, reports and blocks',
        'The brand, expiry and last four digits of a card, and the holder’s name and last four of a payout account',
        'Any company name and job reference that you put on a receipt',
      ],
    },
    {
      heading: 'If you host',
      text: 'We also keep your listings and payouts, and any of these private details that you add.',
      points: [
        'The pickup address and notes, and an access code',
        'The plate, VIN, tire size and where the spare is',
        'Reminders, a service log with its costs, and notes on blocked days, which only you see',
        'Links to your calendars on other sites',
      ],
    },
    {
      heading: 'What anyone can see',
      text: 'Your first name and last initial, your photo, when you joined, your rating, reviews and trip count, and how soon you usually answer as a host. A published listing shows its city and the middle of its ZIP code, and search engines can find it. We remove the location and other hidden data from every photo.',
    },
    {
      heading: 'What the other person on a trip sees',
      text: 'You both see that trip’s changes and inspections, and any bill or claim.',
      points: [
        'With a request, the host sees the renter’s note and tow vehicle, if given, and a delivery’s ZIP code.',
        'Once it’s accepted, you see each other’s phone number. The renter sees the pickup address or, with delivery, the host sees the renter’s.',
        'Until the return, the renter sees the tire size and where the spare is, and from the pickup day the plate and VIN.',
        `With self-service, the renter can open the access code from ${figures.accessCodeTime} before pickup.`,
      ],
    },
    {
      heading: 'What our team sees',
      text: 'Support agents see your account, listings, trips, payments and conversations when they work on an ID check, a ticket, a report or a dispute. Only they can see your ID photos. Their looks at an ID or a conversation are logged.',
    },
    {
      heading: 'Cards and bank accounts',
      text: 'We pass full card and account numbers to our payment processor, and never store them. We keep its reference to each trip’s card, for that trip’s changes and bill. A card is offered for other trips only if you save it, and removing it doesn’t take it off its trips.',
    },
    {
      heading: 'Calendars',
      text: `We read a calendar that you import every ${figures.calendarSyncInterval}, and keep only which days are taken. Anyone with your trailer’s calendar link can see its title and its booked and blocked days, until you reset the link. A trip’s calendar event, in our e-mails or added from the app, holds the handover address. We never read your phone’s calendar.`,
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
      text: 'What you ask the assistant stays on your phone, unless you send it to support. A copy of your trips, messages and any access code that you opened is kept for when you have no signal, and signing out clears it. Unsent messages, drafts and photos wait on the phone until you sign in again, and no other account sees them.',
    },
    {
      heading: 'Deleting your account',
      text: 'Deleting erases your name, contact details, photo, ID photos, tow vehicle, city alerts, addresses, receipt details, saved cards, payout account, messages and notifications, and your listings with their codes, plates, calendars and service logs. These stay, under the name “Former member”:',
      points: [
        'Past trips: the trailer’s title and cover photo, the city or ZIP code, dates, amounts, and the card’s brand, expiry and last four digits',
        'Their inspections, bills and claims, and the stars that you gave',
        `Reports. Our team can read the profile, listing or messages that one points to until ${figures.reportRetention} after it’s closed.`,
        `Your e-mail address, only for the ${figures.payoutReturnTime} after a payout. If your bank returns it, we mail you once, and pay it to your next account.`,
        'A scrambled form of your Google account’s number. It lets our team link a new account to this one, and carries over a suspension, its reason and other people’s blocks, even those made after the deletion.',
      ],
    },
  ],
};
