import ICAL from 'ical.js';
import { normalizeContentLines } from './contentLines.js';
import { createZoneResolver, UTC_ZONE } from './timeZones.js';

// Accepts a date without VALUE=DATE, which many sites write.
ICAL.design.strict = false;

/**
 * Reads a jCal date or date-time as `{ wallTime, isDate, zone, isZoneUnknown }`. Without a `zone` it
 * is read as UTC, which is close enough to tell whether the event is in the past.
 */
function readTime(value, zone, isDate = !/T\d/.test(value)) {
  const wallTime = Date.parse(isDate ? value.slice(0, 10) : `${value.slice(0, 19)}Z`);
  if (Number.isNaN(wallTime)) throw new Error(`Invalid date or date-time "${value}"`);
  const knownZone = value.endsWith('Z') ? UTC_ZONE : zone;
  return { wallTime, isDate, zone: knownZone ?? UTC_ZONE, isZoneUnknown: !knownZone && !isDate };
}

const readDurationMs = (value) => ICAL.Duration.fromString(value).toSeconds() * 1000;

// Raw jCal values, because ICAL.Time reads a TZID that the file doesn't define as floating.
const listValues = (component, name) =>
  component
    .getAllProperties(name)
    .flatMap(({ jCal: [, parameters, , ...values] }) =>
      values.map((value) => ({ ...parameters, value })),
    );

function readPeriod({ value, tzid }, getZone) {
  const [first, last] = [value].flat();
  const period = { start: readTime(first, getZone(tzid)) };
  if (!last) return period;
  return last.includes('P')
    ? { ...period, durationMs: readDurationMs(last) }
    : { ...period, end: readTime(last, getZone(tzid)) };
}

/** Each busy period of a VFREEBUSY, as a single event. */
const readBusyPeriods = (component, getZone) =>
  listValues(component, 'freebusy')
    .filter(({ fbtype }) => fbtype?.toUpperCase() !== 'FREE')
    .map((period) => ({
      ...readPeriod(period, getZone),
      ...{ uid: '', title: '', sequence: 0 },
      ...{ rules: [], addedPeriods: [], excludedTimes: [] },
    }));

function readEvent(component, getZone) {
  const getText = (name) => String(listValues(component, name)[0]?.value ?? '');
  // Outlook writes an all-day event as midnight to midnight in its author's zone.
  const isAllDay = getText('x-microsoft-cdo-alldayevent') === 'TRUE' || undefined;
  const listTimes = (name) =>
    listValues(component, name).map(({ value, tzid }) => readTime(value, getZone(tzid), isAllDay));
  const [start] = listTimes('dtstart');
  const [recurrenceId] = listTimes('recurrence-id');
  const [end] = listTimes('dtend');
  if (!start && !recurrenceId) {
    if (end) throw new Error('A VEVENT has a DTEND but no DTSTART');
    return [];
  }

  // Confluence writes COUNT=-1 for a rule without a count.
  const readRule = ({ value: { until, count, ...parts } }) => ({
    text: new ICAL.Recur({ ...parts, count: count > 0 ? count : null }).toString(),
    until: until && readTime(until, start.zone),
  });

  return {
    uid: getText('uid'),
    sequence: Number(getText('sequence')),
    isCancelled: /^CANCELL?ED$/.test(getText('status')),
    title: getText('summary'),
    start: start ?? recurrenceId,
    end,
    durationMs: getText('duration') ? readDurationMs(getText('duration')) : undefined,
    rules: listValues(component, 'rrule').map(readRule),
    addedPeriods: listValues(component, 'rdate').map((period) => readPeriod(period, getZone)),
    excludedTimes: listTimes('exdate'),
    recurrenceId,
    isThisAndFuture: listValues(component, 'recurrence-id')[0]?.range === 'THISANDFUTURE',
  };
}

// Tools that merge feeds put whole calendars side by side, or inside one another.
const listCalendars = (components) =>
  components
    .filter(([name]) => name === 'vcalendar')
    .flatMap((calendar) => [calendar, ...listCalendars(calendar[2])]);

/** The events of an iCalendar file, as plain objects. Throws if it is malformed or cut off. */
export function readEvents(text, defaultZone) {
  const jCal = ICAL.parse(normalizeContentLines(text));
  const calendars = listCalendars(jCal[0] === 'vcalendar' ? [jCal] : jCal);
  if (calendars.length === 0) throw new Error('The text has no VCALENDAR component');
  return calendars.flatMap((calendarData) => {
    const calendar = new ICAL.Component(calendarData);
    const getZone = createZoneResolver(calendar, defaultZone);
    const readComponents = (name, readComponent) =>
      calendar.getAllSubcomponents(name).flatMap((component) => readComponent(component, getZone));
    return [
      ...readComponents('vevent', readEvent),
      ...readComponents('vfreebusy', readBusyPeriods),
    ];
  });
}
