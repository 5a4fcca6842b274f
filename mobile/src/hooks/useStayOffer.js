import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone } from '@towfolk/domain/format';
import { countTripDays, priceTrip } from '@towfolk/domain/pricing';
import { findStayProblem } from '@towfolk/domain/trips';
import { stayOf } from '../components/calendar';
import { useNow } from './useNow';

/**
 * What the `picked` dates come to: the trailer's `today`, the `stay`, and either its `problem` or its
 * `price`, by default with the coverage that the owner adds. The server's own rules run here, so it
 * works offline.
 */
export function useStayOffer({
  listing,
  blocked = {},
  picked,
  coverageTier = listing.minCoverageTier,
}) {
  const { dayPriceCents, minDays } = listing;
  const today = dayIn(useNow(), listing.timeZone ?? getDeviceTimeZone());
  const stay = stayOf(picked);
  const problem = stay && findStayProblem(stay, { today, minDays, blocked });
  if (!stay || problem || !dayPriceCents) return { today, stay, problem };
  const terms = { dayPriceCents, coverageTier, days: countTripDays(stay) };
  return { today, stay, price: { ...terms, ...priceTrip({ ...listing, ...terms }) } };
}
