import { findCurrentTrip } from './currentTrip.js';

const NOW = new Date('2027-01-05T18:00:00Z');
const TOMORROW = { role: 'renter', status: 'accepted', startsAt: '2027-01-06T15:00:00Z' };

test('a rental under way outranks one that starts soon', () => {
  const activeTrip = { ...TOMORROW, status: 'active' };
  expect(findCurrentTrip([TOMORROW, activeTrip], NOW)).toBe(activeTrip);
});

test('the earliest pickup is current', () => {
  const laterTrip = { ...TOMORROW, startsAt: '2027-01-07T15:00:00Z' };
  expect(findCurrentTrip([laterTrip, TOMORROW], NOW)).toBe(TOMORROW);
});

test.each([
  ['a hosted trip', { role: 'owner' }],
  ['a request', { status: 'requested' }],
  ['a pickup next week', { startsAt: '2027-01-12T15:00:00Z' }],
])('%s is not current', (_description, fields) => {
  expect(findCurrentTrip([{ ...TOMORROW, ...fields }], NOW)).toBeUndefined();
});
