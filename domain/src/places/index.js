import { z } from 'zod';
import { allowNumericText } from '../input/index.js';

export const EARTH_RADIUS_MI = 3958.8;
export const MAX_PLACE_TEXT = 120;

const degreesField = (name, limit) =>
  allowNumericText(
    z
      .number({ error: `Choose a place: its ${name} must be from -${limit} to ${limit}.` })
      .min(-limit)
      .max(limit),
  );

const latField = degreesField('latitude', 90);
const lngField = degreesField('longitude', 180);

export const pointSchema = z.object({ lat: latField, lng: lngField });

export const boundsSchema = z
  .object({ south: latField, west: lngField, north: latField, east: lngField })
  .refine(({ south, west, north, east }) => south <= north && west <= east, {
    error: 'An area runs from south to north and from west to east.',
  });

export const isInBounds = ({ lat, lng }, { south, west, north, east }) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const centerOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** The field error of a pin that can be in any of `borderCities`. */
export const findBorderErrors = (borderCities) =>
  borderCities.length > 0
    ? { pickedCity: `The pin is near a state line. Choose ${borderCities.join(' or ')}.` }
    : {};

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two points. */
export function measureMiles(from, to) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const cosines = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const sum = haversine(to.lat - from.lat) + cosines * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.sqrt(sum));
}

/** The box that reaches `miles` from a point in each direction. */
export function boundsAround({ lat, lng }, miles) {
  const latReach = miles / toRadians(EARTH_RADIUS_MI);
  const lngReach = latReach / Math.cos(toRadians(lat));
  return {
    south: lat - latReach,
    west: lng - lngReach,
    north: lat + latReach,
    east: lng + lngReach,
  };
}

const WORLD = { south: -90, west: -180, north: 90, east: 180 };

export const clipBounds = (bounds, limit = WORLD) => ({
  south: Math.max(bounds.south, limit.south),
  west: Math.max(bounds.west, limit.west),
  north: Math.min(bounds.north, limit.north),
  east: Math.min(bounds.east, limit.east),
});
