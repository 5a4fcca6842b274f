import { z } from 'zod';
import { BOOKING_STATUSES } from '../trips/index.js';
import { personSchema } from './accounts.js';
import {
  DATE_RANGE,
  day,
  defineComponent,
  definePage,
  flag,
  id,
  instant,
  integer,
  text,
  timeOfDay,
} from './common.js';

export const TRIP_TIMES = {
  ...DATE_RANGE,
  pickupTime: timeOfDay,
  returnTime: timeOfDay.nullable().describe('Null for the end of the day.'),
  startsAt: instant,
  dueAt: instant,
};

export const QUOTED_TIMES = {
  ...TRIP_TIMES,
  pickupTimes: z.array(timeOfDay),
  returnTimes: z.array(timeOfDay),
  isInstant: flag,
  respondBy: instant,
};

export const TRIP_OUTLINE = { id, status: z.enum(BOOKING_STATUSES), ...DATE_RANGE };

const CALENDAR = { today: day, minDays: integer, blocked: z.record(day, text) };

export const calendarSchema = defineComponent('Calendar', {
  ...CALENDAR,
  closedDays: z.strictObject({
    weekdays: z.array(integer),
    pickup: z.array(day),
    return: z.array(day),
  }),
});

export const calendarImportSchema = defineComponent('CalendarImport', {
  id,
  name: text,
  site: text,
  syncedAt: instant.nullable(),
  days: z.array(day),
  clashDays: z.array(day),
  failure: z.strictObject({ code: text, message: text, since: instant }).nullable(),
});

const scheduleSchema = defineComponent('Schedule', {
  ...CALENDAR,
  isOut: flag,
  notes: z.record(day, text),
  imports: z.array(calendarImportSchema),
  trips: z.array(
    z.strictObject({
      ...TRIP_OUTLINE,
      startsAt: instant,
      dueAt: instant,
      handoverTime: timeOfDay,
      returnTime: TRIP_TIMES.returnTime,
      timeZone: text,
      overdue: flag,
      renter: personSchema,
    }),
  ),
});

const feedSchema = defineComponent('CalendarFeed', { url: text, lastReadAt: instant.nullable() });

export const CALENDAR_REPLIES = {
  'GET /listings/{id}/calendar': calendarSchema.extend({ isOut: flag }),
  'GET /listings/{id}/schedule': scheduleSchema,
  'POST /listings/{id}/blocked-dates': scheduleSchema,
  'GET /listings/{id}/calendar-feed': feedSchema,
  'POST /listings/{id}/calendar-feed/reset': feedSchema,
  'GET /listings/{id}/calendar-imports': definePage(calendarImportSchema),
  'POST /listings/{id}/calendar-imports': calendarImportSchema,
  'POST /listings/{id}/calendar-imports/{importId}/dismiss-clash': calendarImportSchema,
  'POST /listings/{id}/calendar-imports/{importId}/sync': calendarImportSchema,
};
