import { daysBetween } from '../dates/index.js';
import { COVERAGE_TIERS } from './coverage.js';

export const SERVICE_FEE_PERCENT = 10;

export const countTripDays = ({ startDate, endDate }) =>
  Math.max(1, daysBetween(startDate, endDate));

/** The one price formula, behind search totals, quotes and charges. */
export function priceTrip({ dayPriceCents, days, coverageTier }) {
  const subtotalCents = dayPriceCents * days;
  const coverageCents = COVERAGE_TIERS[coverageTier].dayCents * days;
  const serviceFeeCents = Math.round((subtotalCents * SERVICE_FEE_PERCENT) / 100);
  return {
    days,
    subtotalCents,
    coverageCents,
    serviceFeeCents,
    totalCents: subtotalCents + coverageCents + serviceFeeCents,
    payoutCents: subtotalCents,
  };
}
