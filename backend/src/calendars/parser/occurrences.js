// An occurrence is `{ event, start, durationMs }`. See readEvents.js for an event's shape.
import { createRequire } from 'node:module';
import { DAY_MS } from '@towfolk/domain/dates';
import { ZONE_MARGIN_MS } from './timeZones.js';

// ical.js's own iterator turns February 29 into March 1, and miscounts COUNT with BYMONTH.
const { RRule } = createRequire(import.meta.url)('rrule');

const toInstant = ({ wallTime, zone }) => zone(wallTime);
const toDayIndex = ({ wallTime }) => Math.floor(wallTime / DAY_MS);
const isAfter = (time, other) =>
  time.isDate || other.isDate
    ? toDayIndex(time) > toDayIndex(other)
    : toInstant(time) > toInstant(other);

/** The time from `start` to `end` on the clock of `start`, so that a clock change adds no day. */
function measureWallMs(start, end) {
  if (start.isDate || end.isDate || start.zone === end.zone) return end.wallTime - start.wallTime;
  const elapsedMs = toInstant(end) - toInstant(start);
  const clockChangeMs = toInstant(end) - start.zone(start.wallTime + elapsedMs);
  return elapsedMs + clockChangeMs;
}

const getDurationMs = ({ start, end, durationMs }) =>
  end ? measureWallMs(start, end) : durationMs;

/** A period that ends before it starts is read with its ends swapped. */
function toOccurrence(event, period = event) {
  const durationMs = getDurationMs(period) ?? getDurationMs(event) ?? 0;
  const wallTime = period.start.wallTime + Math.min(durationMs, 0);
  return { event, start: { ...period.start, wallTime }, durationMs: Math.abs(durationMs) };
}

/** Returns `includes(time)`. A date matches every time on that date. */
function createTimeMatcher(times) {
  const days = new Set(times.map(toDayIndex));
  const wholeDays = new Set(times.filter(({ isDate }) => isDate).map(toDayIndex));
  const instants = new Set(times.filter(({ isDate }) => !isDate).map(toInstant));
  return (time) =>
    time.isDate
      ? days.has(toDayIndex(time))
      : wholeDays.has(toDayIndex(time)) || instants.has(toInstant(time));
}

/** A rule's start times whose wall time is from `range.from` to `range.to`. */
function expandRule({ text, until }, start, range) {
  const lastWallTime = until ? Math.min(range.to, until.wallTime + ZONE_MARGIN_MS) : range.to;
  if (lastWallTime < range.from) return [];
  return new RRule({ ...RRule.parseString(text), dtstart: new Date(start.wallTime) })
    .between(new Date(range.from), new Date(lastWallTime), true)
    .map((date) => ({ ...start, wallTime: date.getTime() }))
    .filter((time) => !(until && isAfter(time, until)));
}

function* iteratePeriods(event, range) {
  yield event;
  yield* event.addedPeriods;
  for (const rule of event.rules) {
    for (const start of expandRule(rule, event.start, range)) yield { start };
  }
}

/** Yields the occurrences of `event` that `overrides` (same UID, with a RECURRENCE-ID) leave. */
function* iterateSeries(event, overrides, range) {
  const removedTimes = [
    ...event.excludedTimes,
    ...overrides.map(({ recurrenceId }) => recurrenceId),
  ];
  const isRemoved = createTimeMatcher(removedTimes);
  const futureOverrides = overrides
    .filter(({ isThisAndFuture }) => isThisAndFuture)
    .map((override) => ({
      ...override,
      shiftMs: measureWallMs(override.recurrenceId, override.start),
    }))
    .sort((first, second) => second.recurrenceId.wallTime - first.recurrenceId.wallTime);
  // An occurrence that starts outside `range` can last into it, or be moved into it.
  const marginMs = Math.max(
    ...[event, ...futureOverrides].map(
      (source) => Math.abs(source.shiftMs ?? 0) + (getDurationMs(source) ?? 0),
    ),
    0,
  );

  for (const period of iteratePeriods(event, {
    from: range.from - marginMs,
    to: range.to + marginMs,
  })) {
    if (removedTimes.length > 0 && isRemoved(period.start)) continue;
    const override = futureOverrides.find(({ recurrenceId }) =>
      isAfter(period.start, recurrenceId),
    );
    if (!override) yield toOccurrence(event, period);
    else if (!override.isCancelled) {
      const wallTime = period.start.wallTime + override.shiftMs;
      yield toOccurrence(override, { start: { ...period.start, wallTime } });
    }
  }
}

function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

// Equal sequences are all kept, because some sites give every event the same UID.
function selectLatestVersions(versions) {
  const latestSequence = versions.reduce(
    (latest, { sequence }) => Math.max(latest, sequence),
    -Infinity,
  );
  return versions.filter(({ sequence }) => sequence === latestSequence);
}

/** The `overrides` of occurrences that `event`, a later version of their series, no longer has. */
function listObsoleteOverrides(event, overrides) {
  const olderOverrides = overrides.filter(({ sequence }) => sequence < event.sequence);
  if (olderOverrides.length === 0) return [];
  const wallTimes = olderOverrides.map(({ recurrenceId }) => recurrenceId.wallTime);
  const periods = iteratePeriods(event, {
    from: Math.min(...wallTimes) - ZONE_MARGIN_MS,
    to: Math.max(...wallTimes) + ZONE_MARGIN_MS,
  });
  const isInSeries = createTimeMatcher(Array.from(periods, ({ start }) => start));
  const isExcluded = createTimeMatcher(event.excludedTimes);
  return olderOverrides.filter(
    ({ recurrenceId }) =>
      event.isCancelled || !isInSeries(recurrenceId) || isExcluded(recurrenceId),
  );
}

const getRecurrenceKey = ({ recurrenceId }) => recurrenceId && toInstant(recurrenceId);

/** Yields at least the occurrences that touch `range`, a `{ from, to }` of wall times. */
export function* iterateOccurrences(events, range) {
  for (const versions of groupByKey(events, (event) => event.uid || event)) {
    const series = groupByKey(versions, getRecurrenceKey).flatMap(selectLatestVersions);
    const masters = series.filter(({ recurrenceId }) => !recurrenceId);
    const allOverrides = series.filter(({ recurrenceId }) => recurrenceId);
    const obsolete = new Set(
      masters.flatMap((event) => listObsoleteOverrides(event, allOverrides)),
    );
    const overrides = allOverrides.filter((override) => !obsolete.has(override));
    for (const event of [...masters, ...overrides].filter(({ isCancelled }) => !isCancelled)) {
      if (event.recurrenceId) yield toOccurrence(event);
      else yield* iterateSeries(event, overrides, range);
    }
  }
}
