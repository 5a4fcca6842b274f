import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { useEffect, useState } from 'react';
import { fetchPlaceSuggestions } from '../api/places';
import { PUBLIC_DATA, queryClient } from '../api/queryClient';

const TYPING_PAUSE_MS = 150;

const suggestionsFor = (text) => ({
  queryKey: ['places', 'suggestions', text],
  queryFn: () => fetchPlaceSuggestions(text),
  staleTime: Infinity,
  gcTime: MINUTE_MS,
  meta: PUBLIC_DATA,
});

/** The likeliest place for the whole text, even if the suggestions lag behind the typing. */
export const findBestPlace = async (text) =>
  (await queryClient.fetchQuery({ ...suggestionsFor(text), networkMode: 'always' })).items[0];

export function usePlaceSuggestions(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useQuery({
    ...suggestionsFor(settled),
    enabled: settled !== '',
    placeholderData: settled ? keepPreviousData : undefined,
  });
}
