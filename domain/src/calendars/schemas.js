import { z } from 'zod';
import { dayField, idField, textField } from '../input/index.js';

export const MAX_CALENDAR_IMPORTS = 5;
export const MAX_CALENDAR_MB = 2;
export const CALENDAR_TIMEOUT_SECONDS = 10;
export const CALENDAR_SYNC_MINUTES = 15;

const MAX_NAME_LENGTH = 40;
const MAX_URL_LENGTH = 2000;
const URL_MESSAGE = 'Paste the calendar’s link. It starts with https:// or webcal://.';

/** Undoes what copying adds: quotes, angle brackets, line breaks, `&amp;` and a missing scheme. */
function normalizeCalendarUrl(text) {
  const url = text
    .replace(/^[<"'“‘]|[>"'”’]$|[\n\t]/g, '')
    .replaceAll('&amp;', '&')
    .replace(/^webcals?:/i, 'https:');
  return /^[a-z]+:/i.test(url) ? url : `https://${url}`;
}

const calendarUrlField = textField({ max: MAX_URL_LENGTH, required: URL_MESSAGE })
  .overwrite(normalizeCalendarUrl)
  .refine((url) => /^https?:\/\/(\[|[^\s/?#.]+\.[^\s/?#])/i.test(url), {
    error: URL_MESSAGE,
    abort: true,
  })
  .check(z.url(URL_MESSAGE));

export const calendarImportFormSchema = z.object({
  url: calendarUrlField,
  name: textField({ max: MAX_NAME_LENGTH })
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .default(''),
});

/** With an `id` of the caller's making, a repeated request finds its import. */
export const calendarImportSchema = calendarImportFormSchema.extend({ id: idField.optional() });

export const clashDismissalSchema = z.object({
  days: z.array(dayField, 'Choose the days of a trip.').min(1, 'Choose the days of a trip.'),
});

export const calendarFeedQuerySchema = z.object({
  key: textField({ max: 100, required: 'This calendar link is incomplete. Copy it again.' }),
});
