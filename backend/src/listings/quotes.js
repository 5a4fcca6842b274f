import { Dependencies, Injectable } from '@nestjs/common';
import {
  buildPriceTerms,
  countTripDays,
  COVERAGE_TIERS,
  meetsCoverage,
  priceTrip,
} from '@towfolk/domain/pricing';
import { Availability } from '../availability/availability.js';
import { invalid } from '../http/refusal.js';

@Injectable()
@Dependencies(Availability)
export class Quotes {
  constructor(availability) {
    this.availability = availability;
  }

  /**
   * What a stay costs, for a `listing` from `Listings.find…`, which has its `taxRate`. Refuses a stay
   * that the listing's terms or calendar rule out.
   */
  async price(db, listing, { startDate, endDate, coverageTier = listing.minCoverageTier }) {
    const { dayPriceCents, minCoverageTier } = listing;
    const stay = { startDate, endDate };
    await this.availability.assertBookable(db, listing, stay);
    if (!meetsCoverage(coverageTier, minCoverageTier)) {
      const message = `The host asks for at least ${COVERAGE_TIERS[minCoverageTier].name} coverage.`;
      throw invalid({ coverageTier: message }, 'coverage_too_low');
    }
    const priceTerms = buildPriceTerms({ ...listing, coverageTier });
    const amounts = priceTrip({ ...priceTerms, days: countTripDays(stay) });
    return { ...stay, coverageTier, dayPriceCents, priceTerms, ...amounts };
  }
}
