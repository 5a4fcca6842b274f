import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { placeKeys } from '../../api/keys';
import { fetchPlaceAt } from '../../api/places';

/** The city and public point that a pin will be given once it is saved. */
export function usePublicArea({ lat, lng, pickedCity }, saved) {
  const moved = lat !== saved.lat || lng !== saved.lng || pickedCity !== (saved.pickedCity ?? '');
  const { data, error } = useQuery({
    queryKey: placeKeys.publicArea(lat, lng, pickedCity),
    queryFn: () => fetchPlaceAt({ lat, lng, pickedCity }),
    enabled: moved,
    placeholderData: keepPreviousData,
  });
  const { label, approxCity = label, timeZone, publicLat, publicLng } = (moved && data) || saved;
  const areaRefusal = error && !error.isTemporary ? error.message : undefined;
  return { approxCity, timeZone, publicLat, publicLng, areaRefusal };
}
