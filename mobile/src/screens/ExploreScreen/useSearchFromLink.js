import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { NO_FILTERS } from '@towfolk/domain/search';
import { useEffect, useEffectEvent } from 'react';
import { findClearPlace } from '../../hooks/usePlaceSuggestions';
import { showError } from '../../services/toasts';
import { changeFilters, choosePlace } from '../../stores/search';

/** Applies the `city` and `type` of a link from a city's web page, then calls `onApplied`. */
export function useSearchFromLink({ city, type } = {}, onApplied) {
  const applySearch = useEffectEvent((place) => {
    if (!place) return;
    choosePlace(place);
    changeFilters({ ...NO_FILTERS, type: TRAILER_TYPE_IDS.includes(type) ? type : null });
    onApplied();
  });
  useEffect(() => {
    if (city) findClearPlace(city).then((place) => applySearch(place), showError);
  }, [city, type]);
}
