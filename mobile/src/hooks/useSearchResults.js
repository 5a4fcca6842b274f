import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { searchKeys } from '../api/keys';
import { PUBLIC_DATA } from '../api/queryClient';
import {
  fetchOtherListings,
  fetchPins,
  fetchTopCities,
  fetchTrailersAtPin,
  searchTrailers,
} from '../api/search';
import { usePagedQuery } from './usePagedQuery';

/** `isPreview` is not in the query key, so a preview's result serves the list too. */
export function useNearestTrailers({ place, criteria, isPreview }) {
  const query = { lat: place?.lat, lng: place?.lng, ...criteria };
  return usePagedQuery(
    searchKeys.nearest(query),
    (cursor) => searchTrailers({ ...query, cursor, isPreview }),
    { enabled: Boolean(place), meta: PUBLIC_DATA },
  );
}

export const usePins = (bounds, criteria) =>
  useQuery({
    queryKey: searchKeys.pins(bounds, criteria),
    queryFn: () => fetchPins({ ...bounds, ...criteria }),
    placeholderData: keepPreviousData,
    gcTime: 5 * MINUTE_MS,
    meta: PUBLIC_DATA,
  });

export const useTrailersAtPin = ({ lat, lng }, criteria) =>
  usePagedQuery(
    searchKeys.atPin(lat, lng, criteria),
    (cursor) => fetchTrailersAtPin({ lat, lng, ...criteria, cursor }),
    { meta: PUBLIC_DATA },
  );

export const useOtherListings = (listingId) =>
  usePagedQuery(searchKeys.otherListings(listingId), () => fetchOtherListings(listingId), {
    meta: PUBLIC_DATA,
  });

export const useTopCities = () =>
  useQuery({ queryKey: searchKeys.topCities, queryFn: fetchTopCities, meta: PUBLIC_DATA });
