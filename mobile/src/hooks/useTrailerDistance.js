import { measureMiles } from '@towfolk/domain/places';
import { useSearchStore } from '../stores/search';

/** A host's own copy of a listing has the exact point too, which is never the one to show. */
export const getPublicPoint = ({ lat, lng, publicLat = lat, publicLng = lng }) => ({
  lat: publicLat,
  lng: publicLng,
});

/** `{ miles, originName }` from the searched place, or null without a place or a point. */
export function useTrailerDistance(listing) {
  const place = useSearchStore((search) => search.place);
  const point = getPublicPoint(listing);
  if (!place || point.lat == null) return null;
  return {
    miles: Math.round(measureMiles(place, point)),
    originName: place.fromDevice ? 'you' : place.label,
  };
}
