// ical.js refuses a whole file for one malformed description, and reads times by character index,
// so it misreads their nonstandard spellings without an error. This module prepares its input.

const TEXT_PROPERTIES = ['UID', 'SUMMARY', 'TZID'];
const TIME_PROPERTIES = ['DTSTART', 'DTEND', 'RDATE', 'EXDATE', 'RECURRENCE-ID', 'FREEBUSY'];
const TOKEN_PROPERTIES = [
  ...['SEQUENCE', 'STATUS', 'DURATION', 'RRULE'],
  ...['TZOFFSETFROM', 'TZOFFSETTO', 'X-MICROSOFT-CDO-ALLDAYEVENT'],
];
const COMPONENT_BOUNDARY = /^(?:BEGIN|END):(?:V[A-Z]+|STANDARD|DAYLIGHT)$/;

// A colon in quotes or parentheses belongs to a parameter, as in TZID=(UTC-06:00) Central Time.
const CONTENT_LINE = /^([A-Z-]+) *(;(?:"[^"]*"|\([^)]*\)|[^:"(])*)?:(.+)$/i;
const UNQUOTED_TZID = /;TZID= *([^"; ][^";]*)/i;
const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** An ISO 8601 date or date-time in iCalendar's format. A time with an offset becomes UTC. */
function normalizeTime(text) {
  if (text.includes('P')) return text;
  const [, year, month, day, hour, minute, second = '00', offset] = TIME.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!new Date(date).toJSON()?.startsWith(date)) throw new Error(`Invalid date "${text}"`);
  if (!hour) return date.replaceAll('-', '');
  const dateTime = new Date(`${date}T${hour}:${minute}:${second}${offset ?? 'Z'}`).toISOString();
  return dateTime.slice(0, 19).replace(/[-:]/g, '') + (offset ? 'Z' : '');
}

/** Returns null for a line that doesn't affect which days are taken. */
function normalizeLine(line) {
  const [, rawName, rawParameters = '', value] = CONTENT_LINE.exec(line.trim()) ?? [];
  if (!rawName) return null;
  const name = rawName.toUpperCase();
  const prefix = `${name}${rawParameters.replace(UNQUOTED_TZID, ';TZID="$1"')}:`;
  if (TEXT_PROPERTIES.includes(name)) return prefix + value.trim();
  const token = value.replace(/\s/g, '').toUpperCase();
  if (TIME_PROPERTIES.includes(name)) return prefix + token.replace(/[^,/]+/g, normalizeTime);
  const isRelevant = TOKEN_PROPERTIES.includes(name) || COMPONENT_BOUNDARY.test(prefix + token);
  return isRelevant ? prefix + token : null;
}

/** The relevant lines of `text`, unfolded and in standard form. Throws if they are malformed. */
export function normalizeContentLines(text) {
  const lines = text
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map(normalizeLine)
    .filter(Boolean);
  // ical.js lets any END close the open component, which would drop an event whose BEGIN is lost.
  const countLines = (prefix) => lines.filter((line) => line.startsWith(prefix)).length;
  if (countLines('BEGIN:') !== countLines('END:')) throw new Error('Unbalanced BEGIN and END');
  return lines.join('\r\n');
}
