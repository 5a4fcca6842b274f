import { addDays, listDays } from '@towfolk/domain/dates';
import fc from 'fast-check';
import { formatICalendar } from '../../http/iCalendar.js';
import { parseCalendar } from './parseCalendar.js';

const OPTIONS = {
  timeZone: 'America/Chicago',
  firstDay: '2027-01-05',
  lastDay: '2028-07-05',
  ownUidMarker: 'towfolk-1',
};

/** Each event is its content lines joined by "|". */
const buildCalendar = (events, definitions = []) =>
  [
    'BEGIN:VCALENDAR',
    ...definitions,
    ...events.map((event) => `BEGIN:VEVENT|${event}|END:VEVENT`),
    'END:VCALENDAR',
  ]
    .join('|')
    .replaceAll('|', '\r\n');

const parseDays = (events, definitions) =>
  parseCalendar(buildCalendar([events].flat(), definitions), OPTIONS).days;
const toMarchDays = (dates) => dates.map((date) => addDays('2027-02-28', date));

const MARCH_10 = 'DTSTART;VALUE=DATE:20270310';
const WEEKLY =
  'UID:a|DTSTART;TZID=America/Chicago:20270303T230000|DURATION:PT1H|RRULE:FREQ=WEEKLY;COUNT=4';

describe('single events', () => {
  test.each([
    ['an all-day event excludes its end', `${MARCH_10}|DTEND;VALUE=DATE:20270313`, [10, 11, 12]],
    ['dates without VALUE=DATE', 'DTSTART:20270310|DTEND:20270312', [10, 11]],
    ['no end', MARCH_10, [10]],
    ['an end equal to the start', `${MARCH_10}|DTEND;VALUE=DATE:20270310`, [10]],
    ['a duration', `${MARCH_10}|DURATION:P2D`, [10, 11]],
    ['UTC times', 'DTSTART:20270311T030000Z|DTEND:20270311T040000Z', [10]],
    ['an end at midnight', 'DTSTART:20270311T030000Z|DTEND:20270311T060000Z', [10]],
    ['floating times', 'DTSTART:20270310T230000|DTEND:20270311T010000', [10, 11]],
    ['an undefined IANA TZID', 'DTSTART;TZID=America/Los_Angeles:20270310T230000', [11]],
    ['an undefined Windows TZID', 'DTSTART;TZID=Pacific Standard Time:20270310T230000', [11]],
    [
      'a prefixed TZID',
      'DTSTART;TZID=/mozilla.org/20050126_1/America/New_York:20270311T003000',
      [10],
    ],
    [
      'a Windows display name',
      'DTSTART;TZID="(UTC-08:00) Pacific Time (US & Canada)":20270310T230000',
      [11],
    ],
    ['a zone’s everyday name', 'DTSTART;TZID=Pacific Time:20270310T230000', [11]],
    ['a daylight abbreviation', 'DTSTART;TZID=PDT:20270320T230000', [21]],
    ['a UTC offset as the TZID', 'DTSTART;TZID=GMT-0800:20270310T230000', [11]],
    ['an unknown TZID on a date', 'DTSTART;TZID=Custom:20270310', [10]],
    ['an unknown TZID in the past', 'DTSTART;TZID=Custom:20200310T230000', []],
    ['an end before the start', 'DTSTART:20270312|DTEND:20270310', [10, 11]],
    [
      'an end in another zone',
      'DTSTART;TZID=America/Chicago:20270313T120000|DTEND:20270315T053000Z',
      [13, 14, 15],
    ],
    [
      'an Outlook all-day event',
      'DTSTART;TZID=Eastern Standard Time:20270310T000000|DTEND;TZID=Eastern Standard Time:20270311T000000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      [10],
    ],
    ['a cancelled event', `${MARCH_10}|STATUS:CANCELLED`, []],
    [
      'an all-day event marked free, as Google’s are by default',
      `${MARCH_10}|TRANSP:TRANSPARENT`,
      [10],
    ],
    ['an unfolded description', `DESCRIPTION:Gate code|is on the left|${MARCH_10}`, [10]],
    ['an event of this listing’s own feed', `UID:x-towfolk-1-booking|${MARCH_10}`, []],
    ['events that share a UID', [`UID:a|${MARCH_10}`, 'UID:a|DTSTART:20270312'], [10, 12]],
    ['a superseded version', [`UID:a|${MARCH_10}`, 'UID:a|SEQUENCE:1|DTSTART:20270312'], [12]],
  ])('%s', (_name, events, expectedDates) => {
    expect(parseDays(events)).toEqual(toMarchDays(expectedDates));
  });

  test('a TZID that only the file defines', () => {
    const definition =
      'BEGIN:VTIMEZONE|TZID:Custom|BEGIN:STANDARD|DTSTART:16010101T000000|TZOFFSETFROM:-1000|TZOFFSETTO:-1000|END:STANDARD|END:VTIMEZONE';
    expect(parseDays('DTSTART;TZID=Custom:20270310T210000', [definition])).toEqual(['2027-03-11']);
  });

  test('an event of a nested calendar', () => {
    expect(parseDays([], [buildCalendar([MARCH_10])])).toEqual(['2027-03-10']);
  });

  test('an event that spans centuries is cut to the window', () => {
    const days = parseDays('DTSTART:19000101T000000Z|DTEND:99991231T000000Z');
    expect([days[0], days.at(-1)]).toEqual([OPTIONS.firstDay, OPTIONS.lastDay]);
  });
});

describe('nonstandard spellings', () => {
  test.each([
    ['lowercase UTC', 'dtstart:20270311t030000z', [10]],
    ['fractional seconds', 'DTSTART:20270311T030000.000Z', [10]],
    ['a UTC offset', 'DTSTART:20270310T230000-0800', [11]],
    ['no seconds', 'DTSTART:20270310T1000', [10]],
    ['ISO 8601 separators', 'DTSTART:2027-03-10|DTEND:2027-03-12T00:00:00', [10, 11]],
    ['spaces around the colon', 'DTSTART : 20270310', [10]],
    [
      'an unquoted TZID with a colon',
      'DTSTART;TZID=(UTC-08:00) Pacific Time (US & Canada):20270310T230000',
      [11],
    ],
    ['Exchange’s name for UTC', 'DTSTART;TZID="tzone://Microsoft/Utc":20270311T030000', [10]],
    ['a trailing space before a fold', `${MARCH_10}|RRULE:FREQ=WEEKLY; | COUNT=2`, [10, 17]],
    ['the US spelling of CANCELLED', `${MARCH_10}|STATUS:Canceled`, []],
  ])('%s', (_name, event, expectedDates) => {
    expect(parseDays(event)).toEqual(toMarchDays(expectedDates));
  });

  test('a server’s HTML warning before the calendar', () => {
    const text = `<b>Warning</b>: Undefined index\n${buildCalendar([MARCH_10])}`;
    expect(parseCalendar(text, OPTIONS).days).toEqual(['2027-03-10']);
  });
});

test('a VFREEBUSY blocks its busy periods', () => {
  const component =
    'BEGIN:VFREEBUSY|FREEBUSY:20270310T150000Z/20270311T150000Z,20270320T150000Z/PT1H|FREEBUSY;FBTYPE=FREE:20270325T150000Z/PT1H|END:VFREEBUSY';
  expect(parseDays([], [component])).toEqual(toMarchDays([10, 11, 20]));
});

describe('recurring events', () => {
  const MOVED = 'DTSTART:20270312T180000Z';

  test.each([
    ['a rule keeps its local time across a clock change', WEEKLY, [3, 10, 17, 24]],
    ['an exception in UTC', `${WEEKLY}|EXDATE:20270311T050000Z`, [3, 17, 24]],
    ['exceptions as dates', `${WEEKLY}|EXDATE;VALUE=DATE:20270303,20270317`, [10, 24]],
    ['UNTIL is inclusive', `${MARCH_10}|RRULE:FREQ=DAILY;UNTIL=20270312`, [10, 11, 12]],
    ['UNTIL in UTC', WEEKLY.replace('COUNT=4', 'UNTIL=20270311T045959Z'), [3]],
    ['an added date', `${MARCH_10}|RDATE;VALUE=DATE:20270320`, [10, 20]],
    [
      'an added period',
      'DTSTART:20270310T180000Z|RDATE;VALUE=PERIOD:20270320T180000Z/P1D',
      [10, 20, 21],
    ],
    [
      'a moved occurrence',
      [`UID:a|RECURRENCE-ID:20270311T050000Z|${MOVED}`, WEEKLY],
      [3, 12, 17, 24],
    ],
    [
      'a cancelled occurrence',
      [WEEKLY, 'UID:a|RECURRENCE-ID:20270311T050000Z|STATUS:CANCELLED'],
      [3, 17, 24],
    ],
    [
      'an override of all later occurrences',
      [WEEKLY, `UID:a|RECURRENCE-ID;RANGE=THISANDFUTURE:20270311T050000Z|${MOVED}`],
      [3, 12, 19, 26],
    ],
    [
      'an override that a later version of the series excludes',
      [
        `${WEEKLY}|SEQUENCE:2|EXDATE:20270311T050000Z`,
        `UID:a|SEQUENCE:1|RECURRENCE-ID:20270311T050000Z|${MOVED}`,
      ],
      [3, 17, 24],
    ],
    [
      'an override past the end of a later version of the series',
      [`${WEEKLY}|SEQUENCE:2`, `UID:a|SEQUENCE:1|RECURRENCE-ID:20270401T040000Z|${MOVED}`],
      [3, 10, 17, 24],
    ],
    [
      'an override of an occurrence that a later version of the series keeps',
      [`${WEEKLY}|SEQUENCE:2`, `UID:a|SEQUENCE:1|RECURRENCE-ID:20270311T050000Z|${MOVED}`],
      [3, 12, 17, 24],
    ],
    [
      'versions of an override whose RECURRENCE-IDs are in different zones',
      [
        WEEKLY,
        'UID:a|RECURRENCE-ID;TZID=America/Chicago:20270310T230000|DTSTART:20270313T180000Z',
        `UID:a|SEQUENCE:1|RECURRENCE-ID:20270311T050000Z|${MOVED}`,
      ],
      [3, 12, 17, 24],
    ],
    ['a negative COUNT', `${MARCH_10}|RRULE:FREQ=DAILY;UNTIL=20270312;COUNT=-1`, [10, 11, 12]],
  ])('%s', (_name, events, expectedDates) => {
    expect(parseDays(events)).toEqual(toMarchDays(expectedDates));
  });

  test('a yearly February 29 occurs only in leap years', () => {
    expect(parseDays('DTSTART;VALUE=DATE:20240229|RRULE:FREQ=YEARLY')).toEqual(['2028-02-29']);
  });

  test('COUNT starts at DTSTART when BYMONTH also lists earlier months', () => {
    expect(
      parseDays('DTSTART:20270915|RRULE:FREQ=MONTHLY;COUNT=3;BYDAY=3WE;BYMONTH=1,9,10'),
    ).toEqual(['2027-09-15', '2027-10-20', '2028-01-19']);
  });

  test('a rule without an end fills the window', () => {
    const days = parseDays('DTSTART;VALUE=DATE:20100106|RRULE:FREQ=WEEKLY');
    expect([days[0], days.at(-1), days.length]).toEqual(['2027-01-06', '2028-07-05', 79]);
  });
});

test.each([
  ['a sign-in page', '\n<!DOCTYPE html><title>Sign in</title>', 'web_page'],
  ['an empty body', '', 'unreadable'],
  ['JSON', '{"error":"expired"}', 'unreadable'],
  ['a truncated file', buildCalendar([MARCH_10]).replace('END:VCALENDAR', ''), 'unreadable'],
  ['an invalid date', buildCalendar(['DTSTART:tomorrow']), 'unreadable'],
  ['a date that doesn’t exist', buildCalendar(['DTSTART:20270230']), 'unreadable'],
  ['an end without a start', buildCalendar(['DTSTART:|DTEND:20270310']), 'unreadable'],
  ['an unknown TZID', buildCalendar(['DTSTART;TZID=Custom:20270310T230000']), 'unknown_time_zone'],
  ['an indented event', buildCalendar([`  ${MARCH_10}`]), 'unreadable'],
])('%s is a failure, not an empty calendar', (_name, text, failureCode) => {
  expect(parseCalendar(text, OPTIONS)).toEqual({ failureCode });
});

test('any written all-day event is read back as the same days, with any line ending', () => {
  const inputs = [
    fc.nat(400),
    fc.integer({ min: 1, max: 90 }),
    fc.constantFrom('\r\n', '\n', '\r'),
  ];
  fc.assert(
    fc.property(...inputs, (offset, dayCount, lineEnding) => {
      const start = addDays(OPTIONS.firstDay, offset);
      const events = [{ uid: 'a', start, end: addDays(start, dayCount) }];
      const text = formatICalendar({ events, now: new Date(0) }).replaceAll('\r\n', lineEnding);
      expect(parseCalendar(text, OPTIONS).days).toEqual(listDays(start, dayCount));
    }),
  );
});
