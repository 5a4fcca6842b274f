import { chartMonths, listWeekLanes } from './index.js';

test('the chart ends with this month', () => {
  const months = chartMonths('2027-01-31');
  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-02', '2027-01']);
});

describe('a trailer’s week', () => {
  const ACTIVE_TRIP = { status: 'active', startDate: '2027-01-02', endDate: '2027-01-06' };
  const formatLanes = (trailer) =>
    listWeekLanes({ firstDay: '2027-01-04', blockedDays: [], ...trailer }).map((spans) =>
      spans.map(({ state, days }) => `${state} ${days.length}`).join(', '),
    );

  test('shows a trip without its return day', () => {
    const blockedDays = ['2027-01-08', '2027-01-09', '2027-01-10'];
    expect(formatLanes({ trips: [ACTIVE_TRIP], blockedDays })).toEqual([
      'booked 2, free 1, free 1, blocked 3',
    ]);
  });

  test('gives each overlapping request a lane', () => {
    const trips = [
      ACTIVE_TRIP,
      { status: 'requested', startDate: '2027-01-06', endDate: '2027-01-11' },
      { status: 'requested', startDate: '2027-01-08', endDate: '2027-01-10' },
    ];
    expect(formatLanes({ trips })).toEqual(['booked 2, requested 5', 'gap 4, requested 2, gap 1']);
  });

  test('shows no day of a trip behind an overdue one as free', () => {
    const trips = [
      { ...ACTIVE_TRIP, isOut: true },
      { status: 'accepted', startDate: '2027-01-09', endDate: '2027-01-11' },
    ];
    expect(formatLanes({ trips, today: '2027-01-08' })).toEqual([
      'booked 2, out 4, gap 1',
      'gap 5, booked 2',
    ]);
  });

  test('shows an overdue trailer as out through tomorrow', () => {
    const trips = [{ ...ACTIVE_TRIP, isOut: true }];
    expect(formatLanes({ trips, today: '2027-01-08' })).toEqual(['booked 2, out 4, free 1']);
  });
});
