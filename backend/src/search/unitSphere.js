import { EARTH_RADIUS_MI, toRadians } from '@towfolk/domain/places';

/** The straight line through the unit sphere between points `miles` apart. It orders them as miles do. */
export const toChord = (miles) => 2 * Math.sin(miles / EARTH_RADIUS_MI / 2);

/** `point` as a literal of the `cube` type, on the unit sphere like a listing's `pos`. */
export function toCube(point) {
  const [lat, lng] = [point.lat, point.lng].map(toRadians);
  return `(${[Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)]})`;
}
