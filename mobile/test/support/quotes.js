import { buildPriceTerms, countTripDays, priceTrip } from '@towfolk/domain/pricing';

/** A reply function for `GET /listings/:id/quote`. `listing` may have a `taxRate`. */
export const createQuoteReply =
  (listing) =>
  ({ params }) => {
    const { coverageTier = listing.minCoverageTier } = params;
    const priceTerms = buildPriceTerms({ ...listing, coverageTier });
    const amounts = priceTrip({ ...priceTerms, days: countTripDays(params) });
    return { ...params, coverageTier, priceTerms, ...amounts };
  };
