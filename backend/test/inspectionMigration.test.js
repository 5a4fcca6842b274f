import { confirmInspection, listInspections, reviseInspection } from './support/inspections.js';
import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { readTrip } from './support/trips.js';

const { accepted, active } = RELEASE_1.trips;

const api = useRelease1Api({
  extraSql: `
    update public.inspections set checklist = '{"lights": false, "tires": true}', renter_notes = 'Dim light'
      where booking_id = '${accepted.id}';
    update public.inspections set revision = 3, checklist = '{"jack": false}', staff_confirmed_for = '{owner}'
      where booking_id = '${active.id}';
    update public.booking_history set reason = 'We called the host.'
      where booking_id = '${active.id}' and status = 'active';`,
});

let host;
beforeAll(async () => {
  host = await signInRelease1User(api, 'host');
});

const readPickup = async (booking) => (await listInspections(host, booking)).items[0];

test('a first revision and its problems belong to the author of its photos', async () => {
  const pickup = await readPickup(accepted);
  expect(pickup.markedBy).toEqual({ lights: ['renter'] });
  expect(pickup.revisions[0]).toEqual({
    revision: 1,
    by: 'renter',
    at: pickup.createdAt,
    photoCount: 4,
    checklist: { lights: false, tires: true },
    renterNotes: 'Dim light',
    ownerNotes: '',
  });
});

test('a later revision has no known author, so both parties hold its problems', async () => {
  expect(await readPickup(active)).toMatchObject({
    revisions: [{ revision: 3, by: null }],
    markedBy: { jack: ['renter', 'owner'] },
  });
});

test('an agent’s confirmation gains its reason from the trip’s history', async () => {
  expect((await readPickup(active)).staffReason).toBe('We called the host.');
});

test('an open inspection can be revised and confirmed', async () => {
  const change = { notes: 'Two straps', confirm: true };
  const { body } = await reviseInspection(host, await readPickup(accepted), change).expect(201);
  await confirmInspection(await signInRelease1User(api, 'renter'), body).expect(200);
  expect((await readTrip(host, accepted)).status).toBe('active');
});
