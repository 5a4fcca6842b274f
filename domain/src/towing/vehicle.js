import { z } from 'zod';
import { HITCH_IDS, HITCHES, PLUG_IDS } from '../catalog/index.js';
import { formatPounds } from '../format/index.js';
import { choiceField, numberField, textField } from '../input/index.js';

const pounds = (min, max) => numberField({ min, max, unit: 'lb' }).default(null);

export const towLoadField = pounds(0, 50_000);

/** What a renter tows with. Whatever they don't know is null, or for hitches an empty list. */
export const towVehicleSchema = z
  .object(
    {
      name: textField({ max: 40 }).default(''),
      towRatingLb: pounds(100, 50_000),
      tongueRatingLb: pounds(10, 15_000),
      hitches: z
        .array(choiceField(HITCH_IDS, 'Choose hitches from the list.'), 'Choose your hitches.')
        .max(HITCH_IDS.length, 'Choose each hitch once.')
        .default([]),
      plug: choiceField(PLUG_IDS, 'Choose a plug from the list.').nullable().default(null),
      brakeController: z.boolean('Choose yes or no.').nullable().default(null),
      loadLb: towLoadField,
    },
    'Describe your tow vehicle.',
  )
  .refine(({ towRatingLb, hitches }) => towRatingLb !== null || hitches.length > 0, {
    path: ['towRatingLb'],
    error: 'Enter the tow rating or choose a hitch, so that there is something to check.',
  })
  .refine(({ towRatingLb, tongueRatingLb }) => !towRatingLb || tongueRatingLb < towRatingLb, {
    path: ['tongueRatingLb'],
    error: 'A tongue rating is lower than the tow rating. Are the two swapped?',
  });

/** Whether the vehicle is known to be unable to work electric brakes. */
export const lacksBrakeWiring = ({ brakeController, plug }) =>
  brakeController === false || (plug != null && plug !== 'way_7');

export const listHitches = (hitches) => hitches.map((hitch) => HITCHES[hitch]).join(', ');

/** "Ford F-150 · tows 9,000 lb · 2″ ball". `hitchSeparator` precedes the list of hitches. */
export function describeVehicle({ name, towRatingLb, hitches }, { hitchSeparator = ' · ' } = {}) {
  const rating = towRatingLb && `${name ? 'tows' : 'Tows'} ${formatPounds(towRatingLb)}`;
  const summary = [name, rating].filter(Boolean).join(' · ');
  return [summary, listHitches(hitches)].filter(Boolean).join(hitchSeparator);
}
