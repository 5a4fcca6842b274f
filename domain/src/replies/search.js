import { z } from 'zod';
import {
  cents,
  defineComponent,
  definePage,
  flag,
  id,
  integer,
  POINT,
  RATING,
  text,
} from './common.js';
import { CITY_AND_PRICE, TOWING_SPECS, TRAILER_OUTLINE } from './listings.js';
import { LONG_RATES } from './pricing.js';

const placeSchema = defineComponent('Place', {
  label: text,
  city: text,
  state: text,
  ...POINT,
  timeZone: text,
});

const cardSchema = defineComponent('ListingCard', {
  ...TRAILER_OUTLINE,
  ...TOWING_SPECS,
  ...CITY_AND_PRICE,
  ...LONG_RATES,
  ...RATING,
  instantBook: flag,
  usualReplyMinutes: integer.nullable(),
  deliveryCents: cents.nullable().describe('To `deliveryZip`, before tax. Not in `totalCents`.'),
  deliveryZip: text.nullable().describe('The ZIP code nearest to the searched place.'),
  distanceMi: integer.optional(),
  totalCents: cents.optional(),
  savingCents: cents.optional(),
});

const CAPPED_COUNT = { count: integer, more: flag };

const pinSchema = defineComponent('MapPin', {
  ...POINT,
  ...CAPPED_COUNT,
  lowestPriceCents: cents,
  approxCity: text,
});

export const SEARCH_REPLIES = {
  'GET /places': definePage(placeSchema, { isClearMatch: flag, message: text.optional() }),
  'GET /places/nearest': placeSchema.extend({
    publicLat: z.number(),
    publicLng: z.number(),
    borderCities: z
      .array(text)
      .describe('Beside a state line, the values of `pickedCity` that a listing chooses between.'),
  }),
  'GET /places/largest': definePage(placeSchema.extend({ population: integer })),
  'GET /top-cities': definePage(placeSchema.extend({ ...CAPPED_COUNT, photoUrl: text })),
  'GET /listings': definePage(cardSchema),
  'GET /listings/{id}/other-listings': definePage(cardSchema),
  'GET /map/listings': definePage(cardSchema),
  'GET /map/pins': definePage(pinSchema, { more: flag }),
  'GET /price-help': z.strictObject({
    count: integer,
    radiusMi: integer,
    prices: z.strictObject({ lowCents: cents, medianCents: cents, highCents: cents }).nullable(),
  }),
  'GET /saved-trailers': definePage(
    cardSchema.extend({ available: flag, minDays: integer, isFreeOnDates: flag.optional() }),
  ),
  'GET /city-alerts': definePage(z.strictObject({ id, city: text })),
  'GET /saved-trailers/ids': z.strictObject({ ids: z.array(id) }),
};
