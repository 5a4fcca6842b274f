// An occurrence is `{ start, durationMs, isReservation }`. See readEvents.js for an event's shape.
import { DAY_MS } from '@towfolk/domain/dates';
import ICAL from 'ical.js';
import { toICalTime } from './timeZones.js';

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

const toOccurrence = (event, period = event) => ({
  start: period.start,
  durationMs: getDurationMs(period) ?? getDurationMs(event) ?? 0,
  isReservation: event.isReservation,
});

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

/** Yields a rule's start times whose wall time is from `range.from` to `range.to`. */
function* iterateRule({ parts, until }, start, range) {
  const lastWallTime = until ? Math.min(range.to, until.wallTime + 2 * DAY_MS) : range.to;
  if (lastWallTime < range.from) return;
  const iterator = new ICAL.Recur(parts).iterator(toICalTime(start.wallTime));
  for (let next = iterator.next(); next; next = iterator.next()) {
    const time = { ...start, wallTime: Date.parse(`${next}Z`) };
    if (time.wallTime > lastWallTime) return;
    if (time.wallTime >= range.from && !(until && isAfter(time, until))) yield time;
  }
}

function* iteratePeriods(event, range) {
  yield event;
  yield* event.addedPeriods;
  for (const rule of event.rules) {
    for (const start of iterateRule(rule, event.start, range)) yield { start };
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

/** Yields at least the occurrences that touch `range`, a `{ from, to }` of wall times. */
export function* iterateOccurrences(events, range) {
  for (const versions of groupByKey(events, (event) => event.uid || event)) {
    const series = groupByKey(versions, (event) => event.recurrenceId?.wallTime).flatMap(
      selectLatestVersions,
    );
    const overrides = series.filter(({ recurrenceId }) => recurrenceId);
    for (const event of series.filter(({ isCancelled }) => !isCancelled)) {
      if (event.recurrenceId) yield toOccurrence(event);
      else yield* iterateSeries(event, overrides, range);
    }
  }
}
