import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { toSearchCriteria } from '@towfolk/domain/search';
import { searchKeys } from '../api/keys';
import { pagedQuery } from '../api/pagedQuery';
import { PUBLIC_DATA, queryClient } from '../api/queryClient';
import {
  fetchOtherListings,
  fetchPins,
  fetchTopCities,
  fetchTrailersAtPin,
  searchTrailers,
} from '../api/search';
import { roundPlace } from '../stores/search';
import { usePagedQuery } from './usePagedQuery';

/** `isPreview` is not in the query key, so a preview's result serves the list too. */
function createNearestQuery({ place, criteria, isPreview }) {
  const query = { lat: place?.lat, lng: place?.lng, ...criteria };
  const fetchPage = (cursor) => searchTrailers({ ...query, cursor, isPreview });
  return { ...pagedQuery(searchKeys.nearest(query), fetchPage), meta: PUBLIC_DATA };
}

export const useNearestTrailers = (search) =>
  useInfiniteQuery({ ...createNearestQuery(search), enabled: Boolean(search.place) });

/** Starts `search` around `point`, while the point's name is still being looked up. */
export function prefetchNearestTrailers(point, search) {
  const place = roundPlace(point);
  const criteria = toSearchCriteria({ ...search, place });
  // A failure shows in the list.
  queryClient.infiniteQuery(createNearestQuery({ place, criteria })).catch(() => {});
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
