// A listing's `handoverHours` are weekly windows: `{ weekday, from, to }`, where 0 is Sunday.
import { z } from 'zod';
import { weekdayOf } from '../dates/index.js';
import { formatTime, preventLineBreaks, WEEKDAY_NAMES } from '../format/index.js';
import { timeField } from '../input/index.js';

export const SLOT_MINUTES = 30;
export const MAX_WINDOWS_PER_DAY = 4;
/** Monday first, so that the weekend stays together. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Every half hour of a day, as HH:mm. */
export const SLOT_TIMES = Array.from({ length: (24 * 60) / SLOT_MINUTES }, (_, index) =>
  new Date(Date.UTC(2000, 0, 1, 0, index * SLOT_MINUTES)).toISOString().slice(11, 16),
);

export const DEFAULT_WINDOW = { from: '08:00', to: '18:00' };
export const DEFAULT_HANDOVER_HOURS = WEEKDAY_NAMES.map((_, weekday) => ({
  weekday,
  ...DEFAULT_WINDOW,
}));

export const listWindows = (handoverHours, weekday) =>
  handoverHours.filter((window) => window.weekday === weekday);

/** Sorts windows and joins those that overlap. Search's SQL relies on this order. */
function normalizeWindows(windows) {
  const sorted = [...windows].sort(
    (first, second) => first.weekday - second.weekday || first.from.localeCompare(second.from),
  );
  const merged = [];
  for (const window of sorted) {
    const previous = merged.at(-1);
    if (previous?.weekday !== window.weekday || previous.to < window.from)
      merged.push({ ...window });
    else if (previous.to < window.to) previous.to = window.to;
  }
  return merged;
}

const WEEKDAY_MESSAGE = 'Give the weekday as a number from 0 (Sunday) to 6.';
const HOURS_MESSAGE = 'Give the hours as a list of windows, each with weekday, from and to.';

const slotTimeField = timeField.refine(
  (time) => SLOT_TIMES.includes(time),
  'Use a time on the hour or half hour, like 08:30.',
);

const windowSchema = z
  .object(
    {
      weekday: z.int(WEEKDAY_MESSAGE).min(0).max(6),
      from: slotTimeField,
      to: slotTimeField,
    },
    HOURS_MESSAGE,
  )
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The end time is before the start time.',
  });

/** Null and an empty list both mean one slot a day, at the listing's `handoverTime`. */
export const handoverHoursField = z
  .array(windowSchema, HOURS_MESSAGE)
  .refine(
    (windows) =>
      WEEKDAYS.every((weekday) => listWindows(windows, weekday).length <= MAX_WINDOWS_PER_DAY),
    `A day can have at most ${MAX_WINDOWS_PER_DAY} sets of hours.`,
  )
  .nullable()
  .transform((windows) => normalizeWindows(windows ?? []));

/** The times on a listing's weekly schedule for `day`, ascending. */
export function listScheduledTimes({ handoverHours, handoverTime }, day) {
  if (handoverHours.length === 0) return [handoverTime];
  const windows = listWindows(handoverHours, weekdayOf(day));
  return SLOT_TIMES.filter((time) => windows.some(({ from, to }) => from <= time && time <= to));
}

export const listClosedWeekdays = (handoverHours) =>
  WEEKDAYS.filter(
    (weekday) => handoverHours.length > 0 && listWindows(handoverHours, weekday).length === 0,
  );

const formatWindow = ({ from, to }) =>
  from === to ? formatTime(from) : `${formatTime(from)} – ${formatTime(to)}`;

/** "7 AM – 8 AM and 5 PM – 8 PM", or '' for no windows. */
export const formatWindows = (windows) =>
  windows.map(formatWindow).map(preventLineBreaks).join(' and ');

function formatWeekdayRange(weekdays) {
  if (weekdays.length === WEEKDAYS.length) return 'Daily';
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3));
  return names.length === 1 ? names[0] : `${names[0]}–${names.at(-1)}`;
}

/** "Mon–Fri 5 PM – 8 PM, Sat 8 AM – 6 PM" or "Daily at 9 AM". Version 1 cached no `handoverHours`. */
export function describeHandoverHours({ handoverHours = [], handoverTime }) {
  if (handoverHours.length === 0) return `Daily at ${formatTime(handoverTime)}`;
  const groups = [];
  for (const weekday of WEEKDAYS) {
    const text = formatWindows(listWindows(handoverHours, weekday));
    if (groups.at(-1)?.text === text) groups.at(-1).weekdays.push(weekday);
    else groups.push({ text, weekdays: [weekday] });
  }
  return groups
    .filter(({ text }) => text)
    .map(({ text, weekdays }) => `${formatWeekdayRange(weekdays)} ${text}`)
    .join(', ');
}
