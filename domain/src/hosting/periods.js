import { z } from 'zod';
import { addMonths, monthOf } from '../dates/index.js';
import { dayField, idField, pageQuerySchema } from '../input/index.js';

const CHART_MONTHS = 12;
export const RECENT_DAYS = 90;

export const shiftMonth = (month, count) => monthOf(addMonths(`${month}-01`, count));

/** The months of the earnings chart, oldest first. */
export const chartMonths = (today) =>
  Array.from({ length: CHART_MONTHS }, (_, index) =>
    shiftMonth(monthOf(today), index + 1 - CHART_MONTHS),
  );

export const monthField = z
  .string({ error: 'Enter a month, like 2027-01.' })
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/);

/** `from` and `to` are months, both included. */
export const payoutFilterSchema = z
  .object({ from: monthField, to: monthField, listingId: idField })
  .partial();

export const payoutListSchema = pageQuerySchema.extend(payoutFilterSchema.shape);

export const monthCursorSchema = z.tuple([monthField]);

export const statementSchema = z.object({
  year: z.string({ error: 'Enter a year, like 2027.' }).regex(/^20\d\d$/),
});

export const fleetCalendarSchema = pageQuerySchema.extend({ firstDay: dayField });

export const statementName = (year) => `towfolk-payouts-${year}.csv`;
