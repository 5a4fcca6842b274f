/** From the least coverage to the most. */
export const COVERAGE_TIERS = {
  none: { name: 'None', dayCents: 0, capCents: 0 },
  standard: { name: 'Standard', dayCents: 12_00, capCents: 15_000_00 },
  premium: { name: 'Premium', dayCents: 25_00, capCents: 35_000_00 },
};

export const COVERAGE_TIER_IDS = Object.keys(COVERAGE_TIERS);

export const meetsCoverage = (tier, minimum) =>
  COVERAGE_TIER_IDS.indexOf(tier) >= COVERAGE_TIER_IDS.indexOf(minimum);

/** A Booking's coverage, with the cap that it froze. */
export const getTripCoverage = ({ coverageTier, priceTerms }) => ({
  name: COVERAGE_TIERS[coverageTier].name,
  capCents: priceTerms.coverageCapCents,
});
