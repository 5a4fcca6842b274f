import { z } from 'zod';
import {
  addDays,
  daysBetween,
  groupConsecutiveDays,
  listDays,
  monthOf,
  weekdayOf,
} from '../dates/index.js';
import { dayField, textField } from '../input/index.js';
import { lastStartDay, MAX_MONTHS_AHEAD, MAX_TRIP_DAYS, occupiedDays } from '../trips/index.js';

export const MAX_BLOCK_NOTE = 120;
const MAX_DAYS_AT_ONCE = MAX_MONTHS_AHEAD * 31 + MAX_TRIP_DAYS;

/** The last day that any trip could reach. */
export const lastBlockableDay = (today) => addDays(lastStartDay(today), MAX_TRIP_DAYS);

const daysField = z
  .array(dayField, 'Give the days as a list.')
  .max(MAX_DAYS_AT_ONCE, `Change at most ${MAX_DAYS_AT_ONCE} days at once.`)
  .default([]);

export const blockNoteSchema = z.object({ note: textField({ max: MAX_BLOCK_NOTE }) });

/** `note` replaces the private note of each day in `block`. Without it, a blocked day keeps its note. */
export const dayChangesSchema = z
  .object(
    { block: daysField, free: daysField, note: blockNoteSchema.shape.note.optional() },
    'Send the days to block and the days to free.',
  )
  .refine(({ block, free }) => !block.some((day) => free.includes(day)), {
    path: ['free'],
    error: 'A day can’t be both blocked and freed.',
    when: ({ issues }) => issues.length === 0,
  });

/** Both ends included. With `weekdays` (0 is Sunday), only those. */
export const daysFromTo = (first, last, weekdays) =>
  listDays(first, daysBetween(first, last) + 1).filter(
    (day) => !weekdays || weekdays.includes(weekdayOf(day)),
  );

/** A calendar's `blocked` once the changes are made. Booked days stay as they are. */
export function applyDayChanges(blocked, { block = [], free = [] }) {
  const changed = { ...blocked };
  for (const day of block) if (changed[day] !== 'booking') changed[day] = 'owner';
  for (const day of free) if (changed[day] === 'owner') delete changed[day];
  return changed;
}

/** Two changes as one, in which the later has the last word on each day. */
export function mergeDayChanges(earlier, { block = [], free = [] }) {
  const retold = new Set([...block, ...free]);
  const standing = (days = []) => days.filter((day) => !retold.has(day));
  return {
    block: [...standing(earlier.block), ...block],
    free: [...standing(earlier.free), ...free],
  };
}

/** Booked trips that come back on a day since blocked, and requests that a block keeps from being accepted. */
export function findTripsAgainstBlocks({ blocked, trips }) {
  const isBlocked = (day) => blocked[day] === 'owner' || blocked[day] === 'import';
  return {
    returns: trips.filter((trip) => trip.status !== 'requested' && isBlocked(trip.endDate)),
    requests: trips.filter(
      (trip) =>
        trip.status === 'requested' && [...occupiedDays(trip), trip.endDate].some(isBlocked),
    ),
  };
}

export const getDaySource = (imports, day) =>
  imports
    .filter(({ days }) => days.includes(day))
    .map(({ name }) => name)
    .join(' and ');

/**
 * A schedule's blocked ranges that touch `month`, as `{ firstDay, lastDay, reason, note, source }`.
 * `source` names the imported calendars that have those days.
 */
export function listBlockedRanges({ blocked, notes, imports }, month) {
  const days = Object.keys(blocked)
    .filter((day) => blocked[day] !== 'booking')
    .sort()
    .map((day) => ({
      day,
      reason: blocked[day],
      note: notes[day] ?? '',
      source: getDaySource(imports, day),
    }));
  return groupConsecutiveDays(days, ({ reason, note, source }) =>
    [reason, note, source].join(),
  ).filter(({ firstDay, lastDay }) => monthOf(firstDay) <= month && monthOf(lastDay) >= month);
}
