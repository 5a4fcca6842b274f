import * as format from './index.js';

test.each([
  ['formatMoney', [20700], '$207.00'],
  ['formatPrice', [125000], '$1,250'],
  ['formatPrice', [1999], '$19.99'],
  ['formatPounds', [7000], '7,000 lb'],
  ['formatCount', [1, 'day'], '1 day'],
  ['formatDay', ['2027-01-15'], 'Fri, Jan 15'],
  ['formatDayRange', ['2027-01-15', '2027-01-18'], 'Jan 15 – 18'],
  ['formatDayRange', ['2027-01-30', '2027-02-02'], 'Jan 30 – Feb 2'],
  ['formatTime', ['00:00'], '12 AM'],
  ['formatTime', ['16:30'], '4:30 PM'],
  ['formatMoment', ['2027-01-13T15:00:00Z', 'America/Chicago'], 'Wed, Jan 13, 9 AM'],
  ['formatDuration', [5.9 * 3_600_000], '5 h'],
])('%s(%j) reads "%s"', (name, input, expected) => {
  expect(format[name](...input)).toBe(expected);
});
