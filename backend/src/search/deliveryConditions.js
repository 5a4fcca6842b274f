import { EARTH_RADIUS_MI } from '@towfolk/domain/places';
import { DELIVERY_BOX, DELIVERY_RADIUS_MI } from '../database/schema/listings.js';
import { toCube } from './unitSphere.js';

/** Mirrors `selectDelivery`, for the ZIP center `destination`. It is undefined outside the US. */
export function buildDeliveryConditions(destination, bind) {
  if (!destination) return { indexed: 'false' };
  const [lat, lng] = [destination.lat, destination.lng].map((value) => `${bind(value)}::float8`);
  const haversine = `sind((public_lat - ${lat}) / 2) ^ 2
    + cosd(public_lat) * cosd(${lat}) * sind((public_lng - ${lng}) / 2) ^ 2`;
  return {
    indexed: `delivery is not null and ${DELIVERY_BOX} @> ${bind(toCube(destination))}::cube`,
    residual: `2 * ${EARTH_RADIUS_MI} * asin(sqrt(${haversine})) <= ${DELIVERY_RADIUS_MI}`,
  };
}
