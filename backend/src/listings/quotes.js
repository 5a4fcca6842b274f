import { Dependencies, Injectable } from '@nestjs/common';
import {
  buildPriceTerms,
  countTripDays,
  COVERAGE_TIERS,
  meetsCoverage,
  priceTrip,
} from '@towfolk/domain/pricing';
import { getResponseDeadline } from '@towfolk/domain/trips';
import { Availability } from '../availability/availability.js';
import { CLOCK } from '../config/parts.js';
import { invalid } from '../http/refusal.js';
import { Deliveries } from './deliveries.js';
import { decideInstantBooking } from './instantDecision.js';

/** The chosen extras, in the listing's order. A request stored by version 1.0.0 has no `extraIds`. */
function selectExtras({ extras }, { extraIds = [] }) {
  const selectedExtras = extras.filter(({ id }) => extraIds.includes(id));
  if (selectedExtras.length < extraIds.length) {
    const message = 'The host no longer offers one of these extras. Check them, then try again.';
    throw invalid({ extraIds: message }, 'extra_unavailable');
  }
  return selectedExtras;
}

@Injectable()
@Dependencies(Availability, Deliveries, CLOCK)
export class Quotes {
  constructor(availability, deliveries, clock) {
    Object.assign(this, { availability, deliveries, clock });
  }

  /**
   * A stay's price and times, for a `listing` from `Listings.find…`, which has its `taxRate`. Refuses
   * a stay that the listing's terms or calendar rule out. A guest has no `renterId`.
   */
  async price(db, listing, request, renterId) {
    const { startDate, endDate, coverageTier = listing.minCoverageTier } = request;
    const { dayPriceCents, weekPriceCents, monthPriceCents, taxRate, minCoverageTier } = listing;
    const selectedExtras = selectExtras(listing, request);
    const { deliveryArea, selectedDelivery } = this.deliveries.planDelivery(listing, request);
    const isDelivered = Boolean(deliveryArea);
    const schedule = await this.#planSchedule(db, listing, request, { renterId, isDelivered });
    if (!meetsCoverage(coverageTier, minCoverageTier)) {
      const message = `The host asks for at least ${COVERAGE_TIERS[minCoverageTier].name} coverage.`;
      throw invalid({ coverageTier: message }, 'coverage_too_low');
    }
    const priceTerms = buildPriceTerms({
      dayPriceCents,
      weekPriceCents,
      monthPriceCents,
      taxRate,
      coverageTier,
      selectedExtras,
      selectedDelivery,
    });
    const amounts = priceTrip({ days: countTripDays(request), ...priceTerms });
    return {
      startDate,
      endDate,
      ...schedule,
      coverageTier,
      dayPriceCents,
      deliveryArea,
      priceTerms,
      ...amounts,
    };
  }

  async #planSchedule(db, listing, request, instantFacts) {
    const now = this.clock.now();
    const { isTrailerOut, ...times } = await this.availability.checkStay(db, listing, request);
    const facts = { now, isTrailerOut, startsAt: times.startsAt, ...instantFacts };
    return {
      respondBy: getResponseDeadline({ timeZone: listing.timeZone, ...request, ...times }, now),
      ...times,
      ...(await decideInstantBooking(db, listing, facts)),
    };
  }
}
