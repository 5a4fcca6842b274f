import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { placeKeys } from '../api/keys';
import { fetchLargestCities } from '../api/places';
import { PUBLIC_DATA } from '../api/queryClient';

export const useLargestCities = (bounds) =>
  useQuery({
    queryKey: placeKeys.largestCities(bounds),
    queryFn: () => fetchLargestCities(bounds),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: PUBLIC_DATA,
  });
