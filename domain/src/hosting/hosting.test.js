import { chartMonths, weekSpans } from './index.js';

test('the chart ends with this month', () => {
  const months = chartMonths('2027-01-31');
  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-02', '2027-01']);
});

test('a week shows trips without their return day, and blocks over requests', () => {
  const trips = [
    { status: 'active', startDate: '2027-01-02', endDate: '2027-01-06' },
    { status: 'requested', startDate: '2027-01-08', endDate: '2027-01-12' },
  ];
  const spans = weekSpans({ firstDay: '2027-01-04', trips, blockedDays: ['2027-01-10'] });
  expect(spans.map(({ state, days }) => `${state} ${days.length}`)).toEqual([
    'booked 2',
    'free 1',
    'free 1',
    'requested 2',
    'blocked 1',
  ]);
});
