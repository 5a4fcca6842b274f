import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone } from '@towfolk/domain/format';
import { listActiveFilters, NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { changeFilters, chooseDates, useSearchStore } from '../stores/search';
import { useTowVehicle } from '../stores/towVehicle';
import { useNow } from './useNow';

/** The search as it stands now: dates that have passed, or a vehicle since removed, drop out. */
export function useSearch() {
  const { place, recentPlaces, ...kept } = useSearchStore();
  const vehicle = useTowVehicle();
  const today = dayIn(useNow(), place?.timeZone ?? getDeviceTimeZone());
  const dates = kept.dates && kept.dates.startDate >= today ? kept.dates : null;
  const filters = vehicle ? kept.filters : { ...kept.filters, fitsVehicle: false };
  const activeFilters = listActiveFilters(filters);
  return {
    place,
    recentPlaces,
    today,
    dates,
    filters,
    activeFilters,
    vehicle,
    criteria: toSearchCriteria({ dates, filters, vehicle }),
    isNarrowed: activeFilters.length > 0 || dates !== null,
    // Dates took the most taps, so they go only when nothing else is left to clear.
    clearFilters: () => (activeFilters.length ? changeFilters(NO_FILTERS) : chooseDates(null)),
  };
}
