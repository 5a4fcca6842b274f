import { toRadians } from '@towfolk/domain/places';

/** `point` as a literal of the `cube` type, on the unit sphere like a listing's `pos`. */
export function toCube(point) {
  const [lat, lng] = [point.lat, point.lng].map(toRadians);
  return `(${[Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)]})`;
}
