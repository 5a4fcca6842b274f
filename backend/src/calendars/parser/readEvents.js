import ICAL from 'ical.js';
import { createZoneResolver, UTC_ZONE } from './timeZones.js';

// Accepts a date without VALUE=DATE, which many sites write.
ICAL.design.strict = false;

// Every other line is dropped before parsing. Sites often break the syntax in a description or an
// attendee, and ical.js would refuse the whole file for it.
const RELEVANT_LINE =
  /^(?:(?:BEGIN|END):(?:V[A-Z]+|STANDARD|DAYLIGHT)$|(?:UID|SEQUENCE|STATUS|SUMMARY|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT)(?:;[^:]*)?:.)/i;

const selectRelevantLines = (text) =>
  text
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => RELEVANT_LINE.test(line))
    .join('\r\n');

/** Reads a jCal date or date-time as `{ wallTime, isDate, zone }`. */
function readTime(value, zone, isDate = !/T\d/.test(value)) {
  const wallTime = Date.parse(isDate ? value.slice(0, 10) : `${value.slice(0, 19)}Z`);
  if (Number.isNaN(wallTime)) throw new Error(`Invalid date or date-time "${value}"`);
  return { wallTime, isDate, zone: value.endsWith('Z') ? UTC_ZONE : zone };
}

const readDurationMs = (value) => ICAL.Duration.fromString(value).toSeconds() * 1000;

// Raw jCal values, because ICAL.Time reads a TZID that the file doesn't define as floating.
const listValues = (component, name) =>
  component
    .getAllProperties(name)
    .flatMap(({ jCal: [, parameters, , ...values] }) =>
      values.map((value) => ({ ...parameters, value })),
    );

function readEvent(component, getZone) {
  const getText = (name) => String(listValues(component, name)[0]?.value ?? '');
  // Outlook writes an all-day event as midnight to midnight in its author's zone.
  const isAllDay = getText('x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE' || undefined;
  const listTimes = (name) =>
    listValues(component, name).map(({ value, tzid }) => readTime(value, getZone(tzid), isAllDay));
  const [start] = listTimes('dtstart');
  const [recurrenceId] = listTimes('recurrence-id');
  if (!start && !recurrenceId) return [];

  function readAddedPeriod({ value, tzid }) {
    const [first, last] = [value].flat();
    const period = { start: readTime(first, getZone(tzid)) };
    if (!last) return period;
    return last.includes('P')
      ? { ...period, durationMs: readDurationMs(last) }
      : { ...period, end: readTime(last, getZone(tzid)) };
  }
  const readRule = ({ value: { until, ...parts } }) => ({
    parts,
    until: until && readTime(until, start.zone),
  });

  return {
    uid: getText('uid'),
    sequence: Number(getText('sequence')),
    isCancelled: getText('status').toUpperCase() === 'CANCELLED',
    // Airbnb and Vrbo call their own bookings "Reserved", and imported days something else.
    isReservation: /^reserved\b/i.test(getText('summary')),
    start: start ?? recurrenceId,
    end: listTimes('dtend')[0],
    durationMs: getText('duration') ? readDurationMs(getText('duration')) : undefined,
    rules: listValues(component, 'rrule').map(readRule),
    addedPeriods: listValues(component, 'rdate').map(readAddedPeriod),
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

/** The VEVENTs of an iCalendar file, as plain objects. Throws if it is malformed or cut off. */
export function readEvents(text, defaultZone) {
  const jCal = ICAL.parse(selectRelevantLines(text));
  const calendars = listCalendars(jCal[0] === 'vcalendar' ? [jCal] : jCal);
  if (calendars.length === 0) throw new Error('The text has no VCALENDAR component');
  return calendars.flatMap((calendarData) => {
    const calendar = new ICAL.Component(calendarData);
    const getZone = createZoneResolver(calendar, defaultZone);
    return calendar.getAllSubcomponents('vevent').flatMap((event) => readEvent(event, getZone));
  });
}
