// A "wall time" is a clock's reading as milliseconds, counted as if the clock showed UTC.
// A "zone" is a function from a wall time to its instant in epoch milliseconds.
import { DAY_MS, instantAt, MINUTE_MS } from '@towfolk/domain/dates';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

/** More than any two zones differ by. */
export const ZONE_MARGIN_MS = 2 * DAY_MS;

export const UTC_ZONE = (wallTime) => wallTime;

/** A floating ICAL.Time. */
const toICalTime = (wallTime) =>
  ICAL.Time.fromDateTimeString(new Date(wallTime).toISOString().slice(0, 19));

export const createIanaZone = (name) => (wallTime) => {
  const text = new Date(wallTime).toISOString();
  return instantAt(text.slice(0, 10), text.slice(11, 16), name).getTime() + (wallTime % MINUTE_MS);
};

function isIanaName(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

// "Central Time", or Outlook's display name "(UTC-06:00) Central Time (US & Canada)".
const US_ZONE_NAME =
  /^(?:\(.*\) )?(Eastern|Central|Mountain|Pacific)(?: Daylight)?(?: Time)?(?: \(US.*\))?$/;
const US_DAYLIGHT_ABBREVIATION = /^([ECMP])DT$/;
const US_REGIONS = { E: 'Eastern', C: 'Central', M: 'Mountain', P: 'Pacific' };
const UTC_OFFSET = /^\(?(?:UTC|GMT)? ?([+-])(\d\d?):?(\d\d)?\)?$/;

function toWindowsName(tzid) {
  const region =
    US_ZONE_NAME.exec(tzid)?.[1] ?? US_REGIONS[US_DAYLIGHT_ABBREVIATION.exec(tzid)?.[1]];
  return region ? `${region} Standard Time` : tzid;
}

/** The zone of a name such as "UTC+11" or "GMT-0600", or null. */
function findOffsetZone(tzid) {
  const [, sign, hours, minutes = 0] = UTC_OFFSET.exec(tzid) ?? [];
  if (!sign) return null;
  const offsetMs = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  return (wallTime) => (sign === '+' ? wallTime - offsetMs : wallTime + offsetMs);
}

function findZone(calendar, tzid) {
  // Thunderbird and Evolution add a prefix, as in "/mozilla.org/20050126_1/America/Chicago".
  const ianaName = [tzid, tzid.split('/').slice(-2).join('/')]
    .filter((name) => /\/[A-Z]/.test(name))
    .concat(findIana(toWindowsName(tzid), '001'))
    .find(isIanaName);
  // A known name goes before the file's definition, which often covers only a few years.
  if (ianaName) return createIanaZone(ianaName);
  const definition = calendar.getTimeZoneByID(tzid);
  if (definition) return (wallTime) => wallTime - definition.utcOffset(toICalTime(wallTime)) * 1000;
  // Exchange writes UTC as "tzone://Microsoft/Utc", and some sites write names in lowercase.
  const looseName = [tzid, tzid.split('/').at(-1)].find(isIanaName);
  return looseName ? createIanaZone(looseName) : findOffsetZone(tzid);
}

/** Returns `getZone(tzid)`. It gives `defaultZone` for a floating time, and null for an unknown TZID. */
export function createZoneResolver(calendar, defaultZone) {
  const zones = new Map();
  return (tzid) => {
    if (!tzid) return defaultZone;
    if (!zones.has(tzid)) zones.set(tzid, findZone(calendar, tzid));
    return zones.get(tzid);
  };
}
