import { daysFromTo } from '../listings/index.js';
import { occupiedDays } from '../trips/index.js';
import { calendarImportSchema, classifyOverlaps, dismissClashes } from './index.js';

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

describe('an imported calendar and a trip from Mar 10 to 13', () => {
  const TRIP = { startDate: '2027-03-10', endDate: '2027-03-13', isExported: true };
  const LATER_TRIP = { startDate: '2027-03-20', endDate: '2027-03-21', isExported: true };
  const TRIP_DAYS = occupiedDays(TRIP);
  const NEW_IMPORT = { days: [], clashDays: [], clashes: [], echoes: [], echoTitleHashes: [] };

  const createEvent = (first, last, fields) => ({
    ...{ firstDay: `2027-03-${first}`, lastDay: `2027-03-${last}` },
    ...{ kind: 'unknown', titleHash: 'busy', ...fields },
  });
  const createBlock = (first, last) => createEvent(first, last, { kind: 'block' });

  function syncImport(events, { previous = NEW_IMPORT, trips = [TRIP, LATER_TRIP] } = {}) {
    const days = events.flatMap(({ firstDay, lastDay }) => daysFromTo(firstDay, lastDay));
    const listing = { trips, exportedDays: trips.flatMap(occupiedDays), today: '2027-01-05' };
    return { ...previous, days, ...classifyOverlaps({ events, days, previous, ...listing }) };
  }
  const findClashDays = (events, options) => syncImport(events, options).clashDays;

  function syncAndDismiss(events) {
    const synced = syncImport(events);
    return { ...synced, ...dismissClashes(synced, TRIP_DAYS) };
  }

  test('an event that starts on the return day is no clash', () => {
    expect(findClashDays([createEvent('13', '15')])).toEqual([]);
  });

  test('an event of exactly the trip’s days clashes', () => {
    expect(findClashDays([createEvent('10', '12')])).toEqual(TRIP_DAYS);
  });

  describe('a block', () => {
    test('of exactly the trip’s days is an echo', () => {
      expect(findClashDays([createBlock('10', '12')])).toEqual([]);
    });

    test('merged with an earlier event is an echo', () => {
      const previous = syncImport([createBlock('07', '09')]);
      expect(findClashDays([createBlock('07', '12')], { previous })).toEqual([]);
    });

    test('over part of the trip clashes', () => {
      expect(findClashDays([createBlock('12', '15')])).toEqual(['2027-03-12']);
    });

    test('with new days around the trip clashes', () => {
      expect(findClashDays([createBlock('07', '12')])).toEqual(TRIP_DAYS);
    });

    test('that came before any site read the trip stays a clash', () => {
      const events = [createBlock('10', '12')];
      const previous = syncImport(events, { trips: [{ ...TRIP, isExported: false }] });
      expect(findClashDays(events, { previous })).toEqual(TRIP_DAYS);
    });
  });

  describe('after the host dismisses a clash', () => {
    const ECHO = createEvent('10', '12');
    const LATER_EVENT = createEvent('20', '20');
    const SITE_BOOKING = createEvent('01', '02', { titleHash: 'rental' });
    const SAME_TITLE_BOOKING = createEvent('04', '05');

    test('its event is an echo', () => {
      expect(findClashDays([ECHO], { previous: syncAndDismiss([ECHO]) })).toEqual([]);
    });

    test('another event on that trip clashes', () => {
      const events = [ECHO, createEvent('11', '11', { titleHash: 'rental' })];
      expect(findClashDays(events, { previous: syncAndDismiss([ECHO]) })).toEqual(['2027-03-11']);
    });

    test('a second event with its title on that trip clashes', () => {
      const events = [ECHO, createEvent('12', '15')];
      expect(findClashDays(events, { previous: syncAndDismiss([ECHO]) })).toEqual(['2027-03-12']);
    });

    test('two dismissed events stay echoes in another order', () => {
      const events = [ECHO, createEvent('12', '15')];
      expect(findClashDays(events.toReversed(), { previous: syncAndDismiss(events) })).toEqual([]);
    });

    test('its title marks echoes, if the site titles its own events otherwise', () => {
      const previous = syncAndDismiss([SITE_BOOKING, ECHO]);
      expect(findClashDays([ECHO, LATER_EVENT], { previous })).toEqual([]);
    });

    test.each([
      ['had no other event', [], []],
      ['gave it to an event of its own', [SITE_BOOKING, SAME_TITLE_BOOKING], []],
      ['now gives it to an event of its own', [SITE_BOOKING], [SAME_TITLE_BOOKING]],
    ])('its title proves nothing, if the site %s', (_name, earlierEvents, currentEvents) => {
      const previous = syncAndDismiss([...earlierEvents, ECHO]);
      const events = [...currentEvents, ECHO, LATER_EVENT];
      expect(findClashDays(events, { previous })).toEqual(['2027-03-20']);
    });
  });
});
