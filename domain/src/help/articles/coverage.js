import { figures } from '../figures.js';

export default {
  slug: 'coverage',
  title: 'Damage coverage',
  summary: `Standard and Premium, up to ${figures.premiumCap}.`,
  passages: [
    {
      heading: 'What coverage can I choose?',
      text: 'You choose at checkout. If the trailer is damaged on your trip, Towfolk pays the owner up to your plan’s limit, and you owe only what’s above it.',
      points: [
        'None: free, and you pay for any damage',
        `Standard: ${figures.standardPrice} a day, covers up to ${figures.standardCap}`,
        `Premium: ${figures.premiumPrice} a day, covers up to ${figures.premiumCap}`,
      ],
      asks: [
        'insurance',
        'do you offer insurance',
        'how much is insurance',
        'compare the plans',
        'is the trailer insured',
        'what does Premium get me over Standard',
        'is there a deductible',
        'damage waiver',
        'does the rental come with protection',
        'what is the coverage limit',
      ],
    },
    {
      heading: 'Is coverage required?',
      text: 'It’s optional, unless the owner adds it to every booking of that trailer. Then it’s already in the total that you see, and you can still choose a higher plan. Coverage can’t be added or changed once you’ve sent the request.',
      asks: [
        'can I skip or decline the insurance',
        'why can’t I select None',
        'add coverage after booking',
        'do I need coverage if I have my own insurance',
        'is it worth it',
      ],
    },
    {
      heading: 'What does coverage leave out?',
      text: 'It’s for damage to the rented trailer, between the two inspections. It doesn’t cover your vehicle, your cargo, injuries or other people’s property. Ask your auto insurer what your own policy covers while you tow.',
      asks: [
        'is my cargo covered',
        'does it cover my truck or my belongings',
        'liability insurance',
        'does my car insurance apply',
        'what is not covered',
        'exclusions',
      ],
    },
    {
      heading: 'How is my trailer protected as an owner?',
      text: 'In your listing, you can add Standard or Premium to every booking, and the renter pays for it. After a claim is decided, Towfolk pays you up to that plan’s limit, and the renter owes the rest.',
      asks: [
        'can I require renters to have coverage',
        'am I covered as a host',
        'insurance for owners',
      ],
    },
  ],
};
