import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { NO_FILTERS } from '@towfolk/domain/search';
import { useEffect, useEffectEvent } from 'react';
import { findClearPlace } from '../../hooks/usePlaceSuggestions';
import { prefetchNearestTrailers } from '../../hooks/useSearchResults';
import { showError } from '../../services/toasts';
import { changeFilters, choosePlace } from '../../stores/search';

/**
 * Applies the `city` and `type` of a link from a city's web page, then calls `onApplied`. With the
 * city's `lat` and `lng`, the results load while the city is looked up.
 */
export function useSearchFromLink({ city, type, lat, lng } = {}, search, onApplied) {
  const filters = { ...NO_FILTERS, type: TRAILER_TYPE_IDS.includes(type) ? type : null };
  const prefetchResults = useEffectEvent(() => {
    const point = { lat: Number(lat), lng: Number(lng) };
    if (point.lat && point.lng) prefetchNearestTrailers(point, { ...search, filters });
  });
  const applySearch = useEffectEvent((place) => {
    if (!place) return;
    choosePlace(place);
    changeFilters(filters);
    onApplied();
  });
  useEffect(() => {
    if (!city) return;
    prefetchResults();
    findClearPlace(city).then((place) => applySearch(place), showError);
  }, [city, type]);
}
