import { describeConfirmation, describeNextStep, listTripStages, statusLabel } from './index.js';

const createBooking = (changes) => ({
  ...{ role: 'renter', status: 'active', otherPerson: { name: 'Hank M.' }, totalCents: 207_00 },
  ...{ startDate: '2027-01-15', endDate: '2027-01-17' },
  ...{ startsAt: '2027-01-15T19:00:00Z', dueAt: '2027-01-17T19:00:00Z' },
  ...{ timeZone: 'America/Chicago', payment: { state: 'held' } },
  ...{ createdAt: '2027-01-05T18:00:00Z', respondBy: '2027-01-06T18:00:00Z' },
  ...changes,
});

test.each([
  ['2027-01-08T18:00:00Z', { status: 'accepted' }, 'Pickup in 7 days'],
  ['2027-01-09T18:00:00Z', { status: 'accepted' }, 'Pickup Friday, 1\u00a0PM'],
  ['2027-01-17T05:59:00Z', {}, 'Due back tomorrow, 1\u00a0PM'],
  ['2027-01-17T06:00:00Z', {}, 'Due back today, 1\u00a0PM'],
  ['2027-01-17T19:00:00Z', {}, 'Due back now'],
  [
    '2027-01-15T20:00:00Z',
    { endDate: '2027-01-15', dueAt: '2027-01-16T06:00:00Z' },
    'Due back today by midnight',
  ],
])('at %s, a trip with %j is headed "%s"', (now, changes, expected) => {
  expect(describeNextStep(createBooking(changes), new Date(now)).title).toBe(expected);
});

test('an unknown status has a label', () => {
  expect(statusLabel({ status: 'impounded' })).toEqual({ label: 'Updated', tone: 'neutral' });
});

test('halfway through a trip, its third stage is half full', () => {
  const stages = listTripStages(createBooking(), new Date('2027-01-16T19:00:00Z'));
  expect(stages.map(({ fraction }) => fraction)).toEqual([1, 1, 0.5, 0]);
});

test.each([{ status: 'cancelled' }, { status: 'completed', lossCause: 'theft' }])(
  'a trip that ended as %j has no stages',
  (changes) => {
    expect(listTripStages(createBooking(changes), new Date())).toEqual([]);
  },
);

test.each([
  [{ status: 'requested' }, 'Request sent'],
  [{ status: 'accepted', isInstant: true }, 'Your trip is booked'],
  [{ status: 'requested', isInstant: true, payment: { state: 'capturing' } }, undefined],
  [{ status: 'requested', payment: { state: 'held', captureFailed: true } }, undefined],
  [{ status: 'accepted' }, undefined],
  [{ status: 'declined' }, undefined],
])('the confirmation of %j is %s', (changes, expected) => {
  expect(describeConfirmation(createBooking(changes))?.title).toBe(expected);
});

test.each([
  ['2027-01-15T19:00:00Z', 'Hank M. asks to keep it longer'],
  ['2027-01-16T19:00:00Z', 'Hank M. asks for a change'],
])('an open change that starts at %s heads the host’s page as "%s"', (startsAt, expected) => {
  const openChange = { startsAt, dueAt: '2027-01-18T19:00:00Z', respondBy: '2027-01-09T18:00:00Z' };
  const booking = createBooking({ role: 'owner', status: 'accepted', openChange });
  expect(describeNextStep(booking, new Date('2027-01-08T18:00:00Z')).title).toBe(expected);
});

test('an overdue renter who can’t extend isn’t told to', () => {
  const booking = createBooking({ overdue: true, canChange: false });
  expect(describeNextStep(booking, new Date('2027-01-17T22:00:00Z')).message).not.toContain(
    'Extend',
  );
});
