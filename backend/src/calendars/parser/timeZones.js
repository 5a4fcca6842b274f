// A "wall time" is a clock's reading as milliseconds, counted as if the clock showed UTC.
// A "zone" is a function from a wall time to its instant in epoch milliseconds.
import { instantAt, MINUTE_MS } from '@towfolk/domain/dates';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

export const UTC_ZONE = (wallTime) => wallTime;

/** A floating ICAL.Time. */
export const toICalTime = (wallTime) =>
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

/** Outlook also writes display names, such as "(UTC-05:00) Eastern Time (US & Canada)". */
function toWindowsName(tzid) {
  const [, region] = /(Eastern|Central|Mountain|Pacific) Time \(US/.exec(tzid) ?? [];
  return region ? `${region} Standard Time` : tzid;
}

function findZone(calendar, tzid) {
  // Thunderbird and Evolution add a prefix, as in "/mozilla.org/20050126_1/America/Chicago".
  const ianaName = [tzid, tzid.split('/').slice(-2).join('/')]
    .filter((name) => name.includes('/'))
    .concat(findIana(toWindowsName(tzid), '001'))
    .find(isIanaName);
  // A known name goes before the file's definition, which often covers only a few years.
  if (ianaName) return createIanaZone(ianaName);
  const definition = calendar.getTimeZoneByID(tzid);
  if (definition) return (wallTime) => wallTime - definition.utcOffset(toICalTime(wallTime)) * 1000;
  // Exchange writes UTC as "tzone://Microsoft/Utc".
  const shortName = tzid.split('/').at(-1);
  return isIanaName(shortName) ? createIanaZone(shortName) : null;
}

/** Returns `getZone(tzid)`. A floating time, or an unknown TZID, is read in `defaultZone`. */
export function createZoneResolver(calendar, defaultZone) {
  const zones = new Map();
  return (tzid) => {
    if (!tzid) return defaultZone;
    if (!zones.has(tzid)) zones.set(tzid, findZone(calendar, tzid) ?? defaultZone);
    return zones.get(tzid);
  };
}
