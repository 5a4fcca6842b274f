import { buildPriceTerms, countTripDays, priceTrip } from '@towfolk/domain/pricing';
import { planStay } from '@towfolk/domain/trips';

const EMPTY_CALENDAR = {
  ...{ now: new Date('2027-01-05T18:00:00Z'), today: '2027-01-05', minDays: 1 },
  ...{ handoverHours: [], blocked: {}, reserved: [] },
};

/** A reply function for `GET /listings/:id/quote`. `listing` may have a `taxRate`. */
export const createQuoteReply =
  (listing) =>
  ({ params }) => {
    const { coverageTier = listing.minCoverageTier } = params;
    const priceTerms = buildPriceTerms({
      ...listing,
      coverageTier,
      selectedExtras: listing.extras?.filter(({ id }) => params.extraIds?.split(',').includes(id)),
      selectedDelivery: params.deliveryZip && { ...listing.delivery, distanceMi: 13 },
    });
    const amounts = priceTrip({ ...priceTerms, days: countTripDays(params) });
    const { times } = planStay(params, { ...EMPTY_CALENDAR, ...listing });
    return {
      startDate: params.startDate,
      endDate: params.endDate,
      ...times,
      isInstant: Boolean(listing.instantBook),
      instantObstacle: null,
      respondBy: '2027-01-06T18:00:00Z',
      deliveryArea: null,
      dayPriceCents: listing.dayPriceCents,
      coverageTier,
      priceTerms,
      ...amounts,
    };
  };
