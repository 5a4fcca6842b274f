import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { placeKeys } from '../../api/keys';
import { fetchPlaceAt } from '../../api/places';

/** The city and public point that a pin will be given once it is saved. */
export function usePublicArea({ lat, lng, pickedCity }, saved) {
  const moved = lat !== saved.lat || lng !== saved.lng || pickedCity !== (saved.pickedCity ?? '');
  // A draft can be saved before its host has said which side of a state line it is on.
  const isUnsettled = lat != null && (moved || saved.status === 'draft');
  const { data, error } = useQuery({
    queryKey: placeKeys.publicArea(lat, lng, pickedCity),
    queryFn: () => fetchPlaceAt({ lat, lng, pickedCity }),
    enabled: isUnsettled,
    placeholderData: keepPreviousData,
  });
  const area = (isUnsettled && data) || saved;
  const { label, approxCity = label, timeZone, publicLat, publicLng, borderCities = [] } = area;
  const areaRefusal = error && !error.isTemporary ? error.message : undefined;
  return {
    ...{ approxCity, timeZone, publicLat, publicLng, areaRefusal },
    borderCities: borderCities.includes(pickedCity) ? [] : borderCities,
  };
}
