import { z } from 'zod';
import { CHANGE_STATUSES } from '../changes/index.js';
import { calendarSchema, QUOTED_TIMES, TRIP_TIMES } from './calendars.js';
import {
  cents,
  DATE_RANGE,
  day,
  defineComponent,
  flag,
  id,
  instant,
  integer,
  text,
} from './common.js';
import { lineItemSchema } from './pricing.js';

const DIFFERENCE = { days: integer, differenceCents: cents, payoutDifferenceCents: cents };

export const changeSchema = defineComponent('TripChange', {
  id,
  status: z.enum(CHANGE_STATUSES),
  cause: text.nullable(),
  reason: text.nullable(),
  actions: z.array(text),
  isInstant: flag,
  isCapturing: flag,
  ...TRIP_TIMES,
  ...DIFFERENCE,
  previous: z.strictObject({ ...DATE_RANGE, days: integer, startsAt: instant, dueAt: instant }),
  createdAt: instant,
  respondBy: instant,
  closedAt: instant.nullable(),
});

const changeQuoteSchema = defineComponent('ChangeQuote', {
  ...QUOTED_TIMES,
  ...DIFFERENCE,
  lineItems: z.array(lineItemSchema),
  totalCents: cents,
  refundCents: cents,
  isUnchanged: flag,
  isLate: flag,
});

export const CHANGE_REPLIES = {
  'GET /bookings/{id}/change-quote': changeQuoteSchema,
  'GET /bookings/{id}/change-options': z.strictObject({
    extensions: z.array(changeQuoteSchema),
    availableUntil: day.nullable(),
    calendar: calendarSchema,
  }),
};
