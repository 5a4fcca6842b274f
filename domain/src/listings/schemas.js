import { z } from 'zod';
import {
  BRAKE_IDS,
  GEAR_IDS,
  HITCH_IDS,
  PLUG_IDS,
  specsSchemaFor,
  TRAILER_TYPE_IDS,
} from '../catalog/index.js';
import { deliveryField } from '../delivery/index.js';
import { extrasField } from '../extras/index.js';
import {
  centsField,
  choiceField,
  idField,
  numberField,
  textField,
  timeField,
} from '../input/index.js';
import { describePublicTextProblem, publicTextField } from '../masking/index.js';
import { MAX_PLACE_TEXT } from '../places/index.js';
import { COVERAGE_TIER_IDS, feesField, MONTH_DAYS, WEEK_DAYS } from '../pricing/index.js';
import { handoverHoursField, MAX_TRIP_DAYS } from '../trips/index.js';
import { IDENTIFICATION_FIELDS } from './identification.js';
import { SELF_SERVICE_FIELDS } from './selfService.js';

export const MAX_LISTING_PHOTOS = 20;
export const DAY_PRICE_LIMITS = { min: 1_00, max: 2_000_00 };
export const WEEK_PRICE_LIMITS = { ...DAY_PRICE_LIMITS, max: WEEK_DAYS * DAY_PRICE_LIMITS.max };
export const MONTH_PRICE_LIMITS = { ...DAY_PRICE_LIMITS, max: MONTH_DAYS * DAY_PRICE_LIMITS.max };
export const LISTING_TEXT_LIMITS = {
  title: 80,
  description: 2000,
  rules: 2000,
  address: 200,
  pickupNotes: 1000,
};

const oneLine = (text) => text.replace(/\s+/g, ' ');
const privateText = (name) => textField({ max: LISTING_TEXT_LIMITS[name] });
const publicText = (name) => publicTextField({ max: LISTING_TEXT_LIMITS[name] });
const degrees = (limit) =>
  z.number({ error: 'Choose the pickup spot on the map.' }).min(-limit).max(limit).nullable();

/** All that an owner sets. A draft may leave any of it blank; `findMissing` says what can't stay so. */
export const LISTING_FIELDS = {
  type: choiceField(TRAILER_TYPE_IDS, 'Choose one of the trailer types.').nullable(),
  lengthFt: numberField({ min: 3, max: 60, decimals: 2, unit: 'ft' }),
  capacityLb: numberField({ min: 100, max: 60_000, unit: 'lb' }),
  hitch: choiceField(HITCH_IDS, 'Choose one of the hitches.').nullable(),
  emptyWeightLb: numberField({ min: 50, max: 30_000, unit: 'lb' }),
  deckWidthIn: numberField({ min: 20, max: 120, decimals: 2, unit: 'in' }),
  axles: numberField({ min: 1, max: 4 }),
  brakes: choiceField(BRAKE_IDS, 'Choose one of the kinds of brakes.').nullable(),
  plug: choiceField(PLUG_IDS, 'Choose one of the plugs.').nullable(),
  gear: z
    .array(choiceField(GEAR_IDS, 'Choose gear from the list.'), 'Choose gear from the list.')
    .overwrite((gear) => GEAR_IDS.filter((id) => gear.includes(id))),
  // Checked by `listingSpecsField`, once the type is known.
  specs: z.record(z.string(), z.unknown(), 'Give the specs by name.'),
  ...IDENTIFICATION_FIELDS,
  photoIds: z
    .array(idField, 'Give the photos as a list of ids.')
    .max(MAX_LISTING_PHOTOS, `A listing can have at most ${MAX_LISTING_PHOTOS} photos.`),
  title: publicText('title').overwrite(oneLine),
  description: publicText('description'),
  lat: degrees(90),
  lng: degrees(180),
  // A label such as "Austin, TX". It names the listing while the pin is within that city's reach.
  pickedCity: textField({ max: MAX_PLACE_TEXT }),
  address: privateText('address').overwrite(oneLine),
  pickupNotes: privateText('pickupNotes'),
  ...SELF_SERVICE_FIELDS,
  dayPriceCents: centsField(DAY_PRICE_LIMITS),
  // Checked against the day price by `findRateErrors`.
  weekPriceCents: centsField(WEEK_PRICE_LIMITS),
  monthPriceCents: centsField(MONTH_PRICE_LIMITS),
  extras: extrasField,
  delivery: deliveryField,
  fees: feesField,
  minDays: numberField({
    min: 1,
    max: MAX_TRIP_DAYS,
    unit: 'days',
    required: 'Enter the shortest trip, in days.',
  }),
  handoverTime: timeField,
  handoverHours: handoverHoursField,
  instantBook: z.boolean('Say whether instant book is on or off.'),
  minCoverageTier: choiceField(COVERAGE_TIER_IDS, 'Choose None, Standard or Premium coverage.'),
  rules: publicText('rules'),
};

const NO_SPECS = z.strictObject({}, { error: 'Choose the type of trailer before its specs.' });

/** A type's own specs, without those left blank. */
export const listingSpecsField = (type) =>
  (type ? specsSchemaFor(type) : NO_SPECS)
    .superRefine((specs, context) => {
      for (const [id, value] of Object.entries(specs)) {
        const message = typeof value === 'string' && describePublicTextProblem(value);
        if (message) context.addIssue({ code: 'custom', path: [id], message });
      }
    })
    .transform((specs) =>
      Object.fromEntries(Object.entries(specs).filter(([, value]) => (value ?? '') !== '')),
    );

const changesWith = (extraFields) =>
  z
    .object({ ...LISTING_FIELDS, ...extraFields }, 'Send the listing’s fields as a JSON object.')
    .partial()
    .refine(({ lat, lng }) => typeof lat === typeof lng, {
      path: ['lat'],
      error: 'Give the latitude and the longitude together.',
    });

export const listingChangesSchema = changesWith({});

/** A client-generated id. The nil UUID is reserved: the inbox groups support threads under it. */
export const newListingIdField = idField.refine((id) => /[^0-]/.test(id), 'Use a random id.');

/** With an `id` of the caller's making, a repeated create finds its draft and makes no second one. */
export const newListingSchema = changesWith({ id: newListingIdField });

export const pickListingFields = (listing) =>
  Object.fromEntries(Object.keys(LISTING_FIELDS).map((field) => [field, listing[field]]));
