import { daysFromTo } from '../listings/index.js';
import { calendarImportSchema, findClashDays } from './index.js';

describe('a calendar URL', () => {
  const URL = 'https://site.test/a.ics?s=1&t=2';

  test.each([
    ` <${URL}>\n`,
    `“${URL}”`,
    'webcal://site.test/a.ics?s=1&t=2',
    'site.test/a.ics?s=1&amp;t=2',
    'https://site.test/a.ics\n?s=1&t=2\u200b',
  ])('%j is normalized', (url) => {
    expect(calendarImportSchema.parse({ url }).url).toBe(URL);
  });

  test.each(['', 'my calendar', 'Airbnb', 'ftp://site.test/a.ics'])('%j is refused', (url) => {
    expect(calendarImportSchema.safeParse({ url }).error.issues[0].message).toMatch(
      /Paste the calendar’s link/,
    );
  });
});

describe('findClashDays for a trip from Mar 10 to 13', () => {
  const listMarchDays = (first, last) => daysFromTo(`2027-03-${first}`, `2027-03-${last}`);
  const TRIP_DAYS = listMarchDays('10', '12');

  function findClashes(days, { isExported = true, isReservation = false, previous } = {}) {
    return findClashDays({
      events: [{ firstDay: days[0], lastDay: days.at(-1), isReservation }],
      days,
      previous: { days: [], clashDays: [], ...previous },
      trips: [{ startDate: '2027-03-10', endDate: '2027-03-13', isExported }],
      exportedDays: TRIP_DAYS,
      today: '2027-01-05',
    });
  }

  test('an event that starts on the return day is no clash', () => {
    expect(findClashes(listMarchDays('13', '15'))).toEqual([]);
  });

  test('an event over part of the trip clashes', () => {
    expect(findClashes(listMarchDays('12', '15'))).toEqual(['2027-03-12']);
  });

  test('a new event around the whole trip clashes', () => {
    expect(findClashes(listMarchDays('07', '12'))).toEqual(TRIP_DAYS);
  });

  test('an echo of the trip is no clash', () => {
    expect(findClashes(TRIP_DAYS)).toEqual([]);
  });

  test('an echo merged with an earlier event is no clash', () => {
    const previous = { days: listMarchDays('07', '09') };
    expect(findClashes(listMarchDays('07', '12'), { previous })).toEqual([]);
  });

  test('the same days clash if no site has read the trip', () => {
    expect(findClashes(TRIP_DAYS, { isExported: false })).toEqual(TRIP_DAYS);
  });

  test('the same days clash if the site calls them a reservation', () => {
    expect(findClashes(TRIP_DAYS, { isReservation: true })).toEqual(TRIP_DAYS);
  });

  test('a clash doesn’t turn into an echo once the trip is exported', () => {
    const previous = { days: TRIP_DAYS, clashDays: TRIP_DAYS };
    expect(findClashes(TRIP_DAYS, { previous })).toEqual(TRIP_DAYS);
  });
});
