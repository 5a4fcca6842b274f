import { z } from 'zod';
import { INSPECTION_KINDS } from '../inspections/index.js';
import { bookingSchema } from './bookings.js';
import { TRIP_OUTLINE } from './calendars.js';
import {
  cents,
  day,
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  makeNullable,
  month,
  RATING,
  text,
} from './common.js';
import { CITY_AND_PRICE, listingStatus, TRAILER_OUTLINE } from './listings.js';
import { payoutSchema } from './payments.js';

const TRAILER = { ...TRAILER_OUTLINE, status: listingStatus };
const TRIP = {
  ...TRIP_OUTLINE,
  listingId: id,
  title: text,
  days: integer,
  timeZone: text,
  renterName: text,
};
const EARNINGS = {
  paidCents: cents,
  unpaidCents: cents,
  onTheWayCents: cents,
  failedCents: cents,
  payoutCount: integer,
};

const monthEarningsSchema = defineComponent('MonthEarnings', { month, ...EARNINGS });
const monthSpanSchema = z.strictObject({ from: month, to: month }).nullable();

const summarySchema = defineComponent('HostSummary', {
  isHost: flag,
  today: day,
  todayCounts: z.strictObject({ pickupCount: integer, returnCount: integer, outCount: integer }),
  earnedCents: cents,
  yearPaidCents: cents,
  onTheWayCents: cents,
  payoutFailure: z.strictObject({ amountCents: cents, reason: text.nullable() }).nullable(),
  months: z.array(monthEarningsSchema),
  payoutMonths: monthSpanSchema,
  statementMonths: monthSpanSchema,
});

const taskSchema = defineComponent('HostTask', {
  id,
  kind: text,
  at: instant,
  ...makeNullable({ title: text, preview: text, renterName: text }),
});

const fleetTrailerSchema = defineComponent('FleetTrailer', {
  ...TRAILER,
  ...CITY_AND_PRICE,
  ...RATING,
  unbookableReason: text.nullable(),
  takedownReason: text.nullable(),
  missingCount: integer,
  nextTrip: z.strictObject({ ...TRIP_OUTLINE, overdue: flag }).nullable(),
  earnedCents: cents,
  serviceCents: cents,
  bookedDays: integer,
});

const trailerWeekSchema = defineComponent('TrailerWeek', {
  ...TRAILER,
  unbookableReason: text.nullable(),
  firstDay: day,
  today: day,
  trips: z.array(z.strictObject({ ...TRIP, isOut: flag })),
  blockedDays: z.array(day),
  importedDays: z.array(day),
});

const agendaItemSchema = defineComponent('AgendaItem', {
  id: text,
  kind: z.enum(INSPECTION_KINDS),
  day,
  booking: bookingSchema,
});

export const HOSTING_REPLIES = {
  'GET /host/summary': summarySchema,
  'GET /host/attention': definePage(taskSchema),
  'GET /host/listings': definePage(fleetTrailerSchema),
  'GET /host/calendar': definePage(trailerWeekSchema),
  'GET /host/requests': definePage(bookingSchema),
  'GET /host/requests/count': z.strictObject({ count: integer }),
  'GET /host/agenda': definePage(agendaItemSchema),
  'GET /payouts': definePage(
    payoutSchema.extend({
      isInherited: flag.describe('From the caller’s deleted account, so its trip can’t be opened.'),
      trip: z.strictObject(TRIP),
    }),
  ),
  'GET /payouts/total': z.strictObject({ ...EARNINGS, serviceCents: cents }),
  'GET /payouts/months': definePage(monthEarningsSchema),
  'GET /payouts/trailers': definePage(
    z.strictObject({ ...TRAILER, ...EARNINGS, serviceCents: cents }),
  ),
};
