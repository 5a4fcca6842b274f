import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { placeKeys } from '../api/keys';
import { fetchPlaceSuggestions } from '../api/places';
import { PUBLIC_DATA, queryClient } from '../api/queryClient';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 150;

const suggestionsFor = (text) => ({
  queryKey: placeKeys.suggestions(text),
  queryFn: () => fetchPlaceSuggestions(text),
  staleTime: Infinity,
  gcTime: MINUTE_MS,
  meta: PUBLIC_DATA,
});

/** The place that the whole text clearly means, even if the suggestions lag behind the typing. */
export async function findClearPlace(text) {
  const { items, isClearMatch } = await queryClient.fetchQuery({
    ...suggestionsFor(text),
    networkMode: 'always',
  });
  return isClearMatch ? items[0] : undefined;
}

export function usePlaceSuggestions(text) {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  return useQuery({
    ...suggestionsFor(debouncedText),
    enabled: debouncedText !== '',
    placeholderData: debouncedText ? keepPreviousData : undefined,
  });
}
