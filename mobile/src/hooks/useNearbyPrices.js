import { useQueries, useQuery } from '@tanstack/react-query';
import { searchKeys } from '../api/keys';
import { fetchPriceHelp } from '../api/ownListings';
import { PUBLIC_DATA } from '../api/queryClient';
import { useSearchStore } from '../stores/search';
import { useTopCities } from './useSearchResults';

const COMMON_TYPES = ['utility', 'enclosed', 'car_hauler', 'dump'];

/**
 * `{ place, rows }`, with GET /price-help's reply for each common type that has enough listings.
 * The place is the searched one, or else the city with the most trailers.
 */
export function useNearbyPrices() {
  const topCity = useTopCities().data?.items[0];
  const place = useSearchStore((state) => state.place) ?? topCity;
  const rows = useQueries({
    queries: (place ? COMMON_TYPES : []).map((type) => ({
      queryKey: searchKeys.nearbyPrices(type, place.lat, place.lng),
      queryFn: () => fetchPriceHelp({ type, lat: place.lat, lng: place.lng }),
      select: (reply) => ({ ...reply, type }),
      meta: PUBLIC_DATA,
    })),
    combine: (results) => results.map(({ data }) => data).filter((row) => row?.prices),
  });
  return { place, rows };
}

export const useComparablePrices = ({ type, lat, lng, exceptId }, options) =>
  useQuery({
    queryKey: searchKeys.comparablePrices(type, lat, lng, exceptId),
    queryFn: () => fetchPriceHelp({ type, lat, lng, exceptId }),
    ...options,
  });
