import { figures } from '../figures.js';

export default {
  slug: 'damage-claims',
  title: 'Damage claims',
  summary: 'Reporting damage, answering, and who pays.',
  passages: [
    {
      heading: 'How do I report damage?',
      text: `Do the return inspection first, with close-ups. Then open the trip and report the damage within ${figures.claimTime} of the return, with photos, what happened and the cost. Either of you can report. The trip is disputed until an agent decides.`,
      asks: [
        'file a claim',
        'my trailer came back damaged',
        'the renter broke something',
        'I dented or scraped the trailer',
        'how long do I have to make a claim',
        'get reimbursed for repairs',
        'the ramp, light, axle or gate got broken',
        'what happens if I damage it',
      ],
    },
    {
      heading: 'What if I disagree with a claim?',
      text: `You have ${figures.answerTime} to answer it from the trip, in your own words. An agent then compares the pickup and return photos, the checklists and your thread. Marks that show in the pickup photos were there before your trip.`,
      asks: [
        'the owner is blaming me for damage I didn’t do',
        'the damage was there before',
        'dispute a false claim',
        'I’m being accused of breaking it',
        'pre-existing damage wasn’t my fault',
        'why is my trip disputed',
        'respond to a claim against me',
        'the owner says I damaged it',
      ],
    },
    {
      heading: 'Who pays for damage?',
      text: 'The agent sets the amount and gives the reason. Towfolk pays the owner up to the trip’s coverage limit. Anything above it is the renter’s balance, which they pay in the app before booking again. It reaches the owner once it’s paid.',
      asks: [
        'why do I owe a balance',
        'I can’t book because of an unpaid balance',
        'when do I get the money for my claim',
        'who decides a claim',
        'am I responsible for repair costs',
      ],
    },
  ],
};
