import fc from 'fast-check';
import { addDays, addMonths, dayIn, daysBetween, instantAt, wallClock } from './index.js';

const ZONES = ['America/New_York', 'America/Phoenix', 'America/Los_Angeles', 'Pacific/Guam'];
const anyDay = fc.integer({ min: 0, max: 2000 }).map((offset) => addDays('2026-01-01', offset));

test('a clock change adds no day', () => {
  expect(daysBetween('2027-11-06', '2027-11-09')).toBe(3);
});

test('today is reckoned in the given zone', () => {
  expect(dayIn('2027-01-10T00:30:00Z', 'America/Los_Angeles')).toBe('2027-01-09');
  expect(dayIn('2027-01-09T15:00:00Z', 'Pacific/Guam')).toBe('2027-01-10');
});

test('adding months stops at the end of a shorter month', () => {
  expect(addMonths('2027-08-31', 18)).toBe('2029-02-28');
  expect(addMonths('2027-01-15', -2)).toBe('2026-11-15');
});

test('a handover time reads the same on the wall in every zone and season', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...ZONES), (day, zone) => {
      expect(wallClock(instantAt(day, '09:30', zone), zone)).toEqual({ day, time: '09:30' });
    }),
  );
});
