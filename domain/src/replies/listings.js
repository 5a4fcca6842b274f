import { z } from 'zod';
import { BRAKE_IDS, HITCH_IDS, PLUG_IDS, TRAILER_TYPE_IDS } from '../catalog/index.js';
import { personSchema } from './accounts.js';
import { QUOTED_TIMES } from './calendars.js';
import {
  cents,
  day,
  defineComponent,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  photoSchema,
  POINT,
  RATING,
  text,
  timeOfDay,
} from './common.js';
import {
  coverageTier,
  DELIVERY_RATES,
  extraSchema,
  feeSchema,
  LONG_RATES,
  taxRateSchema,
  TRIP_PRICE,
} from './pricing.js';

export const trailerType = z.enum(TRAILER_TYPE_IDS);
export const listingStatus = z.enum(['draft', 'active', 'paused', 'deleted']);

// A draft may lack any of these.
export const TOWING_SPECS = {
  ...makeNullable({
    type: trailerType,
    hitch: z.enum(HITCH_IDS),
    plug: z.enum(PLUG_IDS),
    brakes: z.enum(BRAKE_IDS),
    capacityLb: z.number(),
    emptyWeightLb: z.number(),
    lengthFt: z.number(),
    deckWidthIn: z.number(),
  }),
  specs: z.record(text, z.union([text, z.number(), flag, z.null()])),
};
export const TRAILER_SPECS = { ...TOWING_SPECS, axles: integer.nullable(), gear: z.array(text) };

export const TRAILER_OUTLINE = {
  id,
  title: text,
  type: trailerType.nullable(),
  photoUrl: text.nullable(),
};
export const CITY_AND_PRICE = makeNullable({ approxCity: text, dayPriceCents: cents });

const HOURS = {
  handoverTime: timeOfDay,
  handoverHours: z.array(z.strictObject({ weekday: integer, from: timeOfDay, to: timeOfDay })),
};
const AREA = makeNullable({ ...POINT, approxCity: text, timeZone: text });
const PRIVATE_PICKUP = {
  ...makeNullable({ publicLat: z.number(), publicLng: z.number(), pickedCity: text }),
  address: text,
  pickupNotes: text,
};

const LISTING = {
  id,
  ownerId: id,
  owner: personSchema,
  status: listingStatus,
  unbookableReason: text.nullable(),
  title: text,
  description: text,
  rules: text,
  photoIds: z.array(id),
  photos: z.array(photoSchema),
  ...TRAILER_SPECS,
  dayPriceCents: cents.nullable(),
  ...LONG_RATES,
  minDays: integer,
  minCoverageTier: coverageTier,
  ...HOURS,
  instantBook: flag,
  selfService: flag,
  fees: z.array(feeSchema),
  extras: z.array(extraSchema),
  delivery: z.strictObject({ radiusMi: integer, ...DELIVERY_RATES }).nullable(),
  ...AREA,
  state: text.nullable(),
  today: day,
  ...RATING,
  usualReplyMinutes: integer.nullable(),
};

const listingSchema = defineComponent('Listing', { ...LISTING, taxRate: taxRateSchema.nullable() });

export const ownListingSchema = defineComponent('OwnListing', {
  ...LISTING,
  ...PRIVATE_PICKUP,
  accessCode: text,
  plate: text,
  vin: text,
  tireSize: text,
  spareLocation: text,
  takedownReason: text.nullable(),
  missing: z.record(text, text).describe('A message for each field that publishing needs.'),
  createdAt: instant,
  updatedAt: instant,
});

const quoteSchema = defineComponent('Quote', {
  ...QUOTED_TIMES,
  isPickupAsap: flag,
  instantObstacle: z.strictObject({ code: text, message: text }).nullable(),
  ...TRIP_PRICE,
  deliveryArea: z.strictObject({ zip: text, label: text, ...POINT }).nullable(),
});

export const LISTING_REPLIES = {
  'GET /listings/{id}': z.union([listingSchema, ownListingSchema]),
  'GET /listings/{id}/quote': quoteSchema,
  'POST /listings': ownListingSchema,
  'PATCH /listings/{id}': ownListingSchema,
  'POST /listings/{id}/duplicate': ownListingSchema,
  'POST /listings/{id}/publish': ownListingSchema,
  'POST /listings/{id}/pause': ownListingSchema,
  'GET /host/listing-defaults': z.strictObject({
    listingCount: integer,
    fields: z.strictObject({ ...HOURS, ...AREA, ...PRIVATE_PICKUP }).partial(),
  }),
};
