import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { useAgents } from './support/staff.js';

const { trips } = RELEASE_1;

const api = useRelease1Api({
  extraSql: `
    update public.listings set pickup_notes = 'Gate code papaya';
    update public.claims set reporter = 'staff' where booking_id = '${trips.disputed.id}';
    update public.booking_history set actor = 'staff'
      where booking_id = '${trips.disputed.id}' and status = 'disputed';
    update public.inspections i set created_at = b.due_at + interval '25 hours',
      staff_confirmed_for = '{owner}' from public.bookings b
      where b.id = '${trips.returned.id}' and i.booking_id = b.id and i.kind = 'return';
    update public.bookings set capture_failed = true where id = '${trips.expired.id}';`,
});
const { agent } = useAgents(api);

const readTrip = async (name) =>
  (await agent.get(`/staff/bookings/${trips[name].id}`).expect(200)).body;

test.each([
  ['completed', ['request', 'accept', 'pickup', 'return', 'complete']],
  ['coveredClaim', ['request', 'accept', 'pickup', 'return', 'claim', 'resolve']],
  ['declined', ['request', 'decline']],
  ['withdrawn', ['request', 'cancel']],
])('the history of the %s trip gains its events', async (name, expected) => {
  expect((await readTrip(name)).history.map(({ event }) => event)).toEqual(expected);
});

test.each([
  ['cancelledEarly', 'cancel', null],
  ['cancelledLate', 'cancel', 'late'],
  ['expired', 'expire', 'capture_failed'],
  ['disputed', 'escalate', 'never_returned'],
])('the %s trip ends with the event %s and the cause %s', async (name, event, cause) => {
  expect((await readTrip(name)).history.at(-1)).toMatchObject({ event, cause });
});

test.each([
  ['accepted', true],
  ['acceptedUninspected', false],
])('the renter of the %s trip has recorded the pickup: %s', async (name, expected) => {
  expect((await readTrip(name)).renterRecordedPickup).toBe(expected);
});

test('an open trip takes the listing’s current pickup notes', async () => {
  expect((await readTrip('accepted')).pickup.notes).toBe('Gate code papaya');
});

test('a stored late return that an agent confirmed can be billed and denied', async () => {
  const host = await signInRelease1User(api, 'host');
  expect((await host.get(`/bookings/${trips.returned.id}`).expect(200)).body).toMatchObject({
    lateDays: 2,
    canBill: true,
    actions: expect.arrayContaining(['denyReturn']),
  });
});
