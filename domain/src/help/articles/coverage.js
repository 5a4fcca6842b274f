import ASKS from '../examples/coverage.js';
import { figures } from '../figures.js';
import { describeCoverageCost, describeRequiredCoverage } from '../trailer/index.js';

export default {
  slug: 'coverage',
  title: 'Damage coverage',
  summary: `Standard and Premium, up to ${figures.premiumCap}.`,
  passages: [
    {
      id: 'coverage-plans',
      heading: 'What coverage can I choose?',
      text: 'You choose at checkout, though a host may require a plan. If the trailer is damaged on your trip, Towfolk pays the host up to your plan’s limit, with no deductible, and you owe only what’s above it.',
      points: [
        'None: free, and you pay for any damage',
        `Standard: ${figures.standardPrice} a day, covers up to ${figures.standardCap}`,
        `Premium: ${figures.premiumPrice} a day, covers up to ${figures.premiumCap}`,
      ],
      forTrailer: describeCoverageCost,
      covers: ['coverage-required'],
      asks: ASKS.coveragePlans,
    },
    {
      id: 'coverage-required',
      heading: 'Is coverage required?',
      text: `It’s optional, unless the host adds it to every booking of that trailer. Then it’s already in your total, and you can still choose a higher plan. Standard is ${figures.standardPrice} a day and Premium is ${figures.premiumPrice}; with neither, you pay for any damage. Coverage can’t be added or changed once you’ve sent the request.`,
      forTrailer: describeRequiredCoverage,
      covers: ['coverage-plans'],
      asks: ASKS.coverageRequired,
    },
    {
      id: 'coverage-limits',
      heading: 'What does coverage include and leave out?',
      text: `It’s for damage to the rented trailer between the two inspections, or its theft by someone else, as an agent decides on a claim: up to ${figures.standardCap} with Standard or ${figures.premiumCap} with Premium, with no deductible. It doesn’t cover your vehicle, your cargo, injuries or other people’s property, and it includes no roadside help, such as changing a flat tire or a tow. Ask your auto insurer what your own policy covers while you tow.`,
      covers: ['stolen', 'coverage-plans'],
      asks: ASKS.coverageLimits,
    },
    {
      id: 'host-protection',
      heading: 'How is my trailer protected as a host?',
      text: 'In your listing, you can add Standard or Premium to every booking, and the renter pays for it. After a claim is decided, Towfolk pays you up to that plan’s limit, and the renter owes the rest. It isn’t liability insurance, so ask your own insurer about renting out your trailer. Coverage is for damage, not for rentals that you miss meanwhile.',
      isForHosts: true,
      asks: ASKS.hostProtection,
    },
    {
      id: 'own-insurance',
      heading: 'Do I need my own auto insurance?',
      text: 'Towfolk doesn’t ask for proof, but your tow vehicle needs the insurance that your state requires. Many auto policies extend liability to a towed trailer and leave out damage to a rented one, so ask your insurer. Towfolk’s coverage is for that damage, and is optional unless the host requires it.',
      covers: ['coverage-required'],
      asks: ASKS.ownInsurance,
    },
  ],
};
