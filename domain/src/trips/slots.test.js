import {
  DEFAULT_HANDOVER_HOURS,
  describeHandoverHours,
  findUsualReplyMinutes,
  formatReplyTime,
  getResponseDeadline,
  handoverHoursField,
  planStay,
} from './index.js';

const toChicagoWinter = (localTime) => new Date(`${localTime}-06:00`);

const CALENDAR = {
  now: toChicagoWinter('2027-01-05T12:10'),
  today: '2027-01-05',
  timeZone: 'America/Chicago',
  minDays: 1,
  handoverTime: '09:00',
  handoverHours: DEFAULT_HANDOVER_HOURS,
  blocked: {},
  reserved: [],
};
const STAY = { startDate: '2027-01-15', endDate: '2027-01-18' };
const TODAY_STAY = { startDate: '2027-01-05', endDate: '2027-01-07' };

const buildDailyHours = (from, to) =>
  DEFAULT_HANDOVER_HOURS.map((window) => ({ ...window, from, to }));
const planWith = (stay, changes, trip) =>
  planStay({ ...STAY, ...stay }, { ...CALENDAR, ...changes }, trip);

describe('slots', () => {
  test('run every half hour, with both ends', () => {
    const { times } = planWith({}, { handoverHours: buildDailyHours('08:30', '10:00') });
    expect(times.pickupTimes).toEqual(['08:30', '09:00', '09:30', '10:00']);
  });

  test.each([
    ['08:00', '18:00', '09:00'],
    ['13:00', '18:00', '13:00'],
    ['06:00', '07:00', '06:00'],
  ])('from %s to %s, the default pickup is %s', (from, to, expected) => {
    expect(planWith({}, { handoverHours: buildDailyHours(from, to) }).times.pickupTime).toBe(
      expected,
    );
  });

  test('a return runs up to the pickup’s time of day, which is the default', () => {
    expect(planWith({ pickupTime: '08:30' }).times).toMatchObject({
      returnTime: '08:30',
      returnTimes: ['08:00', '08:30'],
    });
  });

  test('a return day that opens later offers its first slot', () => {
    const handoverHours = [
      { weekday: 1, from: '17:00', to: '20:00' },
      { weekday: 5, from: '08:00', to: '10:00' },
    ];
    expect(planWith({}, { handoverHours }).times.returnTimes).toEqual(['17:00']);
  });

  test('a later return is refused at its field', () => {
    expect(planWith({ returnTime: '09:30' }).problem).toMatchObject({
      code: 'slot_unavailable',
      field: 'returnTime',
    });
  });

  test.each([
    ['17:00', ['17:30', '18:00'], '2027-01-15T18:00'],
    ['18:00', [], '2027-01-16T00:00'],
  ])(
    'a one-day trip from %s can be returned at %j, and is due %s',
    (pickupTime, returnTimes, due) => {
      const { times } = planWith({ endDate: STAY.startDate, pickupTime });
      expect(times).toMatchObject({ returnTimes, dueAt: toChicagoWinter(due) });
    },
  );

  test('that have passed are not offered', () => {
    expect(planWith(TODAY_STAY).times.pickupTimes[0]).toBe('12:30');
  });

  test('a listing without hours can be requested after today’s handover time', () => {
    expect(planWith(TODAY_STAY, { handoverHours: [] }).times.isPickupAsap).toBe(true);
  });
});

describe('a clock change', () => {
  const nightHours = { handoverHours: buildDailyHours('01:30', '03:00') };

  test('leaves out the slots that it skips', () => {
    const { times } = planWith({ startDate: '2027-03-14', endDate: '2027-03-16' }, nightHours);
    expect(times.pickupTimes).toEqual(['01:30', '03:00']);
  });

  test.each([
    ['01:30', '2027-11-07T01:30-05:00'],
    ['02:00', '2027-11-07T02:00-06:00'],
  ])('in the fall makes %s the instant %s', (pickupTime, expected) => {
    const { times } = planWith(
      { startDate: '2027-11-07', endDate: '2027-11-09', pickupTime },
      nightHours,
    );
    expect(times.startsAt).toEqual(new Date(expected));
  });
});

test('an extension keeps a past pickup that the hours no longer offer', () => {
  const trip = {
    ...{ startDate: '2027-01-03', endDate: '2027-01-06', days: 3, timeZone: CALENDAR.timeZone },
    startsAt: toChicagoWinter('2027-01-03T07:15'),
    dueAt: toChicagoWinter('2027-01-06T07:15'),
  };
  const { times } = planWith({ startDate: trip.startDate, endDate: '2027-01-07' }, {}, trip);
  expect(times).toMatchObject({ startsAt: trip.startsAt, returnTime: '08:00' });
});

test.each([
  ['in 24 hours', '2027-01-15T09:00', '2027-01-06T12:10'],
  ['at a sooner pickup', '2027-01-06T08:00', '2027-01-06T08:00'],
  ['after at least an hour', '2027-01-05T12:30', '2027-01-05T13:10'],
  ['at midnight, if the handover time has passed', '2027-01-05T09:00', '2027-01-06T00:00'],
])('a request expires %s', (_, pickup, expected) => {
  const startsAt = toChicagoWinter(pickup);
  const terms = {
    ...CALENDAR,
    startsAt,
    startDate: pickup.slice(0, 10),
    isPickupAsap: startsAt < CALENDAR.now,
  };
  expect(getResponseDeadline(terms, CALENDAR.now)).toEqual(toChicagoWinter(expected));
});

describe('weekly hours', () => {
  test('are sorted, and joined where they overlap', () => {
    const windows = [
      { weekday: 6, from: '10:00', to: '14:00' },
      { weekday: 6, from: '08:00', to: '11:00' },
      { weekday: 0, from: '12:00', to: '12:00' },
    ];
    expect(handoverHoursField.parse(windows)).toEqual([
      windows[2],
      { weekday: 6, from: '08:00', to: '14:00' },
    ]);
  });

  test.each([
    [{ weekday: 7 }, /0 \(Sunday\) to 6/],
    [{ from: '08:15' }, /hour or half hour/],
    [{ from: '8 AM' }, /like 09:00/],
    [{ to: '07:00' }, /before the start/],
  ])('refuse %j', (changes, expected) => {
    const { error } = handoverHoursField.safeParse([{ ...DEFAULT_HANDOVER_HOURS[0], ...changes }]);
    expect(error.issues[0].message).toMatch(expected);
  });

  test('are described by runs of equal days', () => {
    const handoverHours = [
      ...buildDailyHours('17:30', '20:00').slice(1, 6),
      DEFAULT_HANDOVER_HOURS[6],
    ];
    expect(describeHandoverHours({ handoverHours }).replace(/\s/g, ' ')).toBe(
      'Mon–Fri 5:30 PM – 8 PM, Sat 8 AM – 6 PM',
    );
  });
});

test.each([
  [[5, 10], null],
  [[5, 10, 600], 'Usually replies within 15 minutes'],
  [[5, 61, Infinity], 'Usually replies within 2 hours'],
  [[5, 5, Infinity, Infinity], null],
])('replies after %p minutes are summarized as %p', (replyMinutes, expected) => {
  expect(formatReplyTime(findUsualReplyMinutes(replyMinutes))).toBe(expected);
});
