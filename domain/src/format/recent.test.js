import { formatRecent } from './index.js';

// 9 PM on Jan 5 in Chicago, when it is already Jan 6 in UTC.
const NOW = '2027-01-06T03:00:00Z';

test.each([
  ['2027-01-05T06:30:00Z', '12:30 AM'],
  ['2027-01-05T05:30:00Z', 'Yesterday'],
  ['2027-01-02T18:00:00Z', 'Jan 2'],
  ['2027-01-01T03:00:00Z', 'Dec 31, 2026'],
])('%s reads as %s in the reader’s time zone', (instant, expected) => {
  expect(formatRecent(instant, NOW, 'America/Chicago')).toBe(expected);
});
