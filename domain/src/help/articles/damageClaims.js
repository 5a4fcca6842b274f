import ASKS from '../examples/damageClaims.js';
import { figures } from '../figures.js';

export default {
  slug: 'damage-claims',
  title: 'Damage claims',
  summary: 'Reporting damage, answering, and who pays.',
  passages: [
    {
      id: 'report-damage',
      heading: 'How do I report damage?',
      text: `Do the return inspection first, with close-ups. Then open the trip and report the damage within ${figures.claimTime} of the return, with photos, what happened and the cost. Either of you can report. An agent decides the amount: coverage pays up to its limit, and the renter owes the rest.`,
      covers: ['damage-cost'],
      asks: ASKS.reportDamage,
    },
    {
      id: 'dispute-claim',
      heading: 'What if I disagree with a claim?',
      text: `You have ${figures.answerTime} to answer it from the trip, in your own words and with an amount of your own. An agent then compares the pickup and return photos, the checklists and your thread. Marks that show in the pickup photos were there before your trip.`,
      asks: ASKS.disputeClaim,
    },
    {
      id: 'claim-timing',
      heading: 'How long does a claim take?',
      text: `The other person has ${figures.answerTime} to answer it. An agent then decides, with no fixed deadline, and we notify you both. Towfolk pays the host the covered part after that, and the rest once the renter has paid it. The trip shows where a claim stands.`,
      asks: ASKS.claimTiming,
    },
    {
      id: 'damage-cost',
      heading: 'Who pays for damage?',
      text: 'Report any damage from the trip. An agent sets the amount and gives the reason, and Towfolk pays the host up to the trip’s coverage limit. The rest, or all of it with no coverage, is the renter’s balance, which they pay in the app before booking again. It reaches the host once it’s paid.',
      covers: ['report-damage'],
      asks: ASKS.damageCost,
    },
    {
      id: 'wear',
      heading: 'What about normal wear and tear?',
      text: `Towfolk has no fixed list of what counts as wear. You owe nothing unless damage is reported within ${figures.claimTime} of the return. An agent then compares the pickup and return photos, hears you both and decides, so photograph any marks at pickup.`,
      asks: ASKS.wear,
    },
    {
      id: 'own-repair',
      heading: 'Can I repair damage myself?',
      text: `Ask the host first, in your thread, since it’s their trailer. Photograph it before and after, note it in the return inspection and keep any receipt. Either of you can still report damage for ${figures.claimTime} after the return.`,
      asks: ASKS.ownRepair,
    },
  ],
};
