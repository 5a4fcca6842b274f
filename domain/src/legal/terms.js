import { figures } from '../help/figures.js';

export default {
  title: 'Terms of use',
  summary: 'What you agree to when you use Towfolk.',
  passages: [
    {
      heading: 'What Towfolk is',
      text: 'Towfolk is a marketplace where people rent trailers from each other. We check IDs, handle payment and settle claims. We don’t own, inspect or maintain the trailers, and each rental is an agreement between its host and its renter.',
    },
    {
      heading: 'Your account',
      text: `Use your real name and keep one account, for yourself only. You must be ${figures.minimumAge} or older, and your ID must be verified before you book or list. To rent, it must be valid until the trip ends.`,
    },
    {
      heading: 'If you rent',
      text: 'From the pickup inspection to the return inspection, the trailer is in your care. Our tow check, load plan and towing articles are advice; the decision to tow is yours.',
      points: [
        'Hold a valid license and the insurance that your state requires.',
        'Stay within the ratings of the trailer, your vehicle and your hitch.',
        'Follow the host’s rules, and pay your own tolls and tickets.',
        'Return the trailer and any extras on time, as you found them.',
      ],
    },
    {
      heading: 'If you host',
      text: `Listing is free, and your payout is released ${figures.payoutDelay} after each trip starts. It waits for a confirmed pickup and a working payout account, during a suspension, and for ${figures.accountChangeHold} after you replace that account.`,
      points: [
        'List only a trailer that you have the right to rent out.',
        'Keep it registered and roadworthy, and describe it truthfully.',
        'Honor the trips that you accept, and those that instant book accepts for you.',
        'Keep your calendar current. Calendar sync and reminders help, but other sites can be slow or fail.',
      ],
    },
    {
      heading: 'Paying',
      text: `Every rental is paid in the app; cash and side deals aren’t allowed. A renter pays the rent, a service fee of ${figures.serviceFee} of it, and any extras, delivery, coverage and tax. The card is held at the request and charged on acceptance, which for an instant booking is at once. A trip keeps the prices that it was booked at.`,
    },
    {
      heading: 'Changing a trip',
      text: 'A renter can ask for other dates or times. The trip changes only once the host, or instant book, accepts. The difference is then charged to the trip’s card or refunded. An early return refunds nothing.',
    },
    {
      heading: 'Cancelling',
      text: `A renter who cancels more than ${figures.freeCancelTime} before the start gets a full refund. After that they get back ${figures.lateRefundShare} of the rent, and everything else except the tax on the part that is kept. The same goes after a change that was asked for within that time. If the host cancels, the renter gets a full refund. Once the renter has recorded or confirmed the pickup, neither can cancel alone.`,
    },
    {
      heading: 'Late days and fees',
      text: `Within ${figures.claimTime} of the return, the host may send one bill for late days and the fees listed at checkout. Unless the renter pays or disputes it within ${figures.billResponseTime}, we may charge the trip’s card. Late days run until we receive the return inspection. With delivery, none is owed while the trailer is ready to collect, and an agent checks an unanswered bill for days before the host reported otherwise. If the host sets a return aside, the real one can be billed for what hasn’t been charged. An agent decides a dispute. Coverage doesn’t pay a bill.`,
    },
    {
      heading: 'Self-service',
      text: `A host who turns on self-service agrees that a renter’s inspection counts as confirmed if they don’t answer within ${figures.autoConfirmTime} of its arrival or due time, whichever is later. Opening the access code ends cancelling.`,
    },
    {
      heading: 'Damage',
      text: `Damage must be reported within ${figures.claimTime} of the return. An agent hears both sides and decides. Coverage pays for damage to the trailer up to ${figures.standardCap} with Standard or ${figures.premiumCap} with Premium, and the renter owes the rest. It doesn’t cover vehicles, cargo, injuries or other property.`,
    },
    {
      heading: 'Money owed',
      text: 'A renter who keeps a trailer owes all that an agent awards for it, whatever their coverage. An unpaid bill or share of damage is a balance, which must be paid before booking again.',
    },
    {
      heading: 'Behavior',
      text: 'Be honest and civil in listings, messages and reviews. What you post stays yours, and you let us show it in Towfolk. We may take down a listing or suspend an account that breaks these terms.',
    },
    {
      heading: 'Leaving',
      text: 'You can delete your account in Profile once your trips, bills, payouts and any balance are settled.',
    },
    {
      heading: 'Place data',
      text: 'Cities and ZIP codes come from GeoNames (geonames.org), under CC BY 4.0. Time zones are based on data © OpenStreetMap contributors, under the ODbL.',
    },
  ],
};
