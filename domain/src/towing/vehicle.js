import { z } from 'zod';
import { HITCH_IDS, HITCHES, PLUG_IDS } from '../catalog/index.js';
import { formatPounds } from '../format/index.js';
import { choiceField, numberField, textField } from '../input/index.js';
import { VEHICLE_CLASSES } from './vehicleClasses.js';

const pounds = (min, max) => numberField({ min, max, unit: 'lb' }).default(null);

export const MAX_LOAD_LB = 50_000;

// Ratings don't accept tons: "1 ton" names a class of truck, not what it tows.
export const towLoadField = numberField({
  min: 0,
  max: MAX_LOAD_LB,
  unit: 'lb',
  acceptsTons: true,
}).default(null);

/** What a renter tows with. Whatever they don't know is null, or for hitches an empty list. */
export const towVehicleSchema = z
  .object(
    {
      name: textField({ max: 40 }).default(''),
      vehicleClass: choiceField(
        Object.keys(VEHICLE_CLASSES),
        'Choose a kind of vehicle from the list.',
      )
        .nullable()
        .default(null),
      towRatingLb: pounds(100, 50_000),
      tongueRatingLb: pounds(10, 15_000),
      hitches: z
        .array(choiceField(HITCH_IDS, 'Choose hitches from the list.'), 'Choose your hitches.')
        .max(HITCH_IDS.length, 'Choose each hitch once.')
        .default([]),
      hasNoHitch: z.boolean('Choose yes or no.').default(false),
      plug: choiceField(PLUG_IDS, 'Choose a plug from the list.').nullable().default(null),
      brakeController: z.boolean('Choose yes or no.').nullable().default(null),
      loadLb: towLoadField,
    },
    'Describe your tow vehicle.',
  )
  .refine(
    (vehicle) =>
      vehicle.vehicleClass ||
      vehicle.towRatingLb ||
      vehicle.hitches.length > 0 ||
      vehicle.hasNoHitch,
    {
      path: ['towRatingLb'],
      error: 'Choose a kind of vehicle or a hitch, or enter the tow rating.',
    },
  )
  .refine(({ hitches, hasNoHitch }) => !hasNoHitch || hitches.length === 0, {
    path: ['hitches'],
    error: 'Choose your hitches or “I have no hitch”, not both.',
  })
  .refine(({ towRatingLb, tongueRatingLb }) => !towRatingLb || tongueRatingLb < towRatingLb, {
    path: ['tongueRatingLb'],
    error: 'A tongue rating is lower than the tow rating. Are the two swapped?',
  });

const serializeVehicle = (vehicle) =>
  JSON.stringify(towVehicleSchema.safeParse({ ...vehicle, loadLb: null }).data);

/** Compares every field but the load. */
export const isSameVehicle = (first, second) =>
  serializeVehicle(first) === serializeVehicle(second);

/** Whether the vehicle is known to be unable to work electric brakes. */
export const lacksBrakeWiring = ({ brakeController, plug }) =>
  brakeController === false || (plug != null && plug !== 'way_7');

export const listHitches = (hitches) => hitches.map((hitch) => HITCHES[hitch]).join(', ');

/** "Ford F-150 · tows 9,000 lb · 2″ ball". `hitchSeparator` precedes the list of hitches. */
export function describeVehicle(vehicle, { hitchSeparator = ' · ' } = {}) {
  const { vehicleClass, towRatingLb, hitches, hasNoHitch } = vehicle;
  const name = vehicle.name || VEHICLE_CLASSES[vehicleClass]?.name;
  const rating = towRatingLb && `${name ? 'tows' : 'Tows'} ${formatPounds(towRatingLb)}`;
  const summary = [name, rating].filter(Boolean).join(' · ');
  return [summary, hasNoHitch ? 'No hitch' : listHitches(hitches)]
    .filter(Boolean)
    .join(hitchSeparator);
}
