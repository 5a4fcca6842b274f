import { figures } from '../figures.js';

export default {
  title: 'Terms of use',
  summary: 'What you agree to when you use Towfolk, in plain words.',
  passages: [
    {
      heading: 'What Towfolk is',
      text: 'Towfolk is a marketplace where people rent trailers from each other. We check IDs, handle payment and settle claims. We don’t own, inspect or maintain the trailers, and each rental is an agreement between its owner and its renter.',
    },
    {
      heading: 'Your account',
      text: 'Use your real name and keep one account, for yourself only. You must be an adult, and your ID must be verified before you book or list.',
    },
    {
      heading: 'If you rent',
      text: 'From the pickup inspection to the return inspection, the trailer is in your care. Our tow check and towing articles are advice; the decision to tow is yours.',
      points: [
        'Hold a valid license and the insurance that your state requires.',
        'Stay within the ratings of the trailer, your vehicle and your hitch.',
        'Follow the owner’s rules, and pay your own tolls and tickets.',
        'Return the trailer on time, as you found it.',
      ],
    },
    {
      heading: 'If you host',
      text: `Listing is free, and your payout is released ${figures.payoutDelay} after each trip starts.`,
      points: [
        'List only a trailer that you have the right to rent out.',
        'Keep it registered and roadworthy, and describe it truthfully.',
        'Be there for the trips that you accept.',
      ],
    },
    {
      heading: 'Paying',
      text: `Every rental is paid in the app; cash and side deals aren’t allowed. A renter pays the day price, any coverage and a ${figures.serviceFee} service fee. The card is held at the request and charged on acceptance.`,
    },
    {
      heading: 'Cancelling',
      text: `A renter who cancels more than ${figures.freeCancelTime} before the start gets a full refund. After that they get back ${figures.lateRefundShare} of the rental price, and all of the coverage and service fee. If the owner cancels, the renter gets a full refund.`,
    },
    {
      heading: 'Late days and fees',
      text: `Within ${figures.claimTime} of the return, the owner may send one bill for late days and the fees listed at checkout. Unless the renter pays or disputes it within ${figures.billResponseTime}, we may charge the trip’s card. An agent decides a dispute. Coverage doesn’t pay a bill.`,
    },
    {
      heading: 'Self-service',
      text: `An owner who turns on self-service agrees that a renter’s inspection counts as confirmed if they don’t answer within ${figures.autoConfirmTime} of its arrival or due time, whichever is later. Opening the access code ends cancelling.`,
    },
    {
      heading: 'Damage',
      text: `Damage must be reported within ${figures.claimTime} of the return. An agent hears both sides and decides. Coverage pays for damage to the trailer up to ${figures.standardCap} with Standard or ${figures.premiumCap} with Premium, and the renter owes the rest. It doesn’t cover vehicles, cargo, injuries or other property.`,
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
