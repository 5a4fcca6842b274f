import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone } from '@towfolk/domain/format';
import { listActiveFilters, NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { changeFilters, chooseDates, useSearchStore } from '../stores/search';
import { useLoad, useTowVehicle } from '../stores/towVehicle';
import { useNow } from './useNow';

/** The search as it stands now: dates that have passed, or a load or vehicle since removed, drop out. */
export function useSearch() {
  const { place, recentPlaces, ...kept } = useSearchStore();
  const load = useLoad();
  const vehicle = useTowVehicle();
  const today = dayIn(useNow(), place?.timeZone ?? getDeviceTimeZone());
  const dates = kept.dates && kept.dates.startDate >= today ? kept.dates : null;
  const filters = {
    ...kept.filters,
    fitsLoad: Boolean(load && kept.filters.fitsLoad),
    fitsVehicle: Boolean(vehicle && !vehicle.hasNoHitch && kept.filters.fitsVehicle),
  };
  const activeFilters = listActiveFilters(filters);
  return {
    place,
    recentPlaces,
    today,
    dates,
    filters,
    activeFilters,
    load,
    vehicle,
    criteria: toSearchCriteria({ place, dates, filters, load, vehicle }),
    isNarrowed: activeFilters.length > 0 || dates !== null,
    // Dates took the most taps, so they go only when nothing else is left to clear.
    clearFilters: () => (activeFilters.length ? changeFilters(NO_FILTERS) : chooseDates(null)),
  };
}
