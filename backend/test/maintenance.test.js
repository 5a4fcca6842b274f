import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { serviceItems } from '../src/database/schema/maintenance.js';
import { allPages } from './support/chat.js';
import { recordInspection } from './support/inspections.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, noticesOf, readTrip, setScene } from './support/trips.js';
import { activeTrip, completedTrip } from './support/tripStates.js';

const api = useTestApi();

const NEW_TIRES = {
  kind: 'tires',
  description: 'Two new',
  costCents: 248_50,
  doneOn: '2027-01-04',
};

const readBody = async (client, path, query) => (await client.get(path, query).expect(200)).body;
const listTaskKinds = async ({ owner }) =>
  (await allPages(owner, '/host/attention', { limit: 1 })).map(({ kind }) => kind);
const setReminder = ({ owner, listing }, kind, dueOn) =>
  owner.put(`/listings/${listing.id}/reminders/${kind}`, { dueOn }).expect(204);
const saveItem = ({ owner, listing }, fields, id = randomUUID()) =>
  owner.put(`/listings/${listing.id}/service-items/${id}`, fields);
const listItems = ({ owner, listing }) =>
  allPages(owner, `/listings/${listing.id}/service-items`, { limit: 1 });

async function readStatement({ owner }) {
  const { text } = await owner.get('/payouts/statement', { year: 2027 }).expect(200);
  return parse(text, { columns: true, bom: true });
}

describe('plate and VIN', () => {
  const NUMBERS = { plate: '42K 918', vin: '4ZEDT1428K1234567' };

  test('reach the renter on the pickup day', async () => {
    const { owner, renter, listing, booking } = await acceptedTrip(api);
    await owner.patch(`/listings/${listing.id}`, NUMBERS).expect(200);
    expect((await readTrip(renter, booking)).identification).toMatchObject({
      plate: null,
      vin: null,
    });
    api.setClock(booking.startsAt);
    expect((await readTrip(renter, booking)).identification).toMatchObject(NUMBERS);
  });

  test('aren’t copied to a duplicate', async () => {
    const { owner, listing } = await setScene(api);
    await owner.patch(`/listings/${listing.id}`, NUMBERS).expect(200);
    const { body } = await owner.post(`/listings/${listing.id}/duplicate`, {}).expect(201);
    expect(body).toMatchObject({ plate: '', vin: '' });
  });
});

describe('a reminder', () => {
  test('needs the host from its notice period on', async () => {
    const scene = await setScene(api);
    await setReminder(scene, 'registration', '2027-02-05');
    expect(await listTaskKinds(scene)).toEqual([]);
    await api.advanceHours(24);
    expect(await listTaskKinds(scene)).toEqual(['registration_due']);
  });

  test('notifies the host once', async () => {
    const scene = await setScene(api);
    await setReminder(scene, 'bearings', '2027-01-20');
    await api.advanceHours(24);
    await api.advanceHours(24);
    expect(
      (await noticesOf(scene.owner)).filter((title) => title === 'Service the bearings'),
    ).toHaveLength(1);
  });

  test('is listed beside another with the same date', async () => {
    const scene = await setScene(api);
    await setReminder(scene, 'tires', '2027-01-10');
    await setReminder(scene, 'bearings', '2027-01-10');
    expect(await listTaskKinds(scene)).toEqual(['bearings_due', 'tires_due']);
  });

  test('moves to the next date of a logged service', async () => {
    const scene = await setScene(api);
    await setReminder(scene, 'tires', '2027-01-01');
    await saveItem(scene, { ...NEW_TIRES, nextDueOn: '2027-07-04' }).expect(200);
    const { items } = await readBody(scene.owner, `/listings/${scene.listing.id}/reminders`);
    expect(items).toEqual([{ kind: 'tires', dueOn: '2027-07-04' }]);
  });

  test('can be turned off', async () => {
    const scene = await setScene(api);
    await setReminder(scene, 'tires', '2027-01-01');
    await setReminder(scene, 'tires', null);
    expect(await listTaskKinds(scene)).toEqual([]);
  });
});

describe('the service log', () => {
  test('lists open items first, then the latest', async () => {
    const scene = await setScene(api);
    for (const doneOn of ['2026-12-01', null, '2027-01-02'])
      await saveItem(scene, { kind: 'repair', doneOn }).expect(200);
    expect((await listItems(scene)).map(({ doneOn }) => doneOn)).toEqual([
      null,
      '2027-01-02',
      '2026-12-01',
    ]);
  });

  test('replaces an item that is saved again', async () => {
    const scene = await setScene(api);
    const { body } = await saveItem(scene, { kind: 'tires' }).expect(200);
    await saveItem(scene, NEW_TIRES, body.id).expect(200);
    expect(await listItems(scene)).toMatchObject([NEW_TIRES]);
  });

  test('refuses the id of another host’s item', async () => {
    const { body } = await saveItem(await setScene(api), NEW_TIRES).expect(200);
    await saveItem(await setScene(api), NEW_TIRES, body.id).expect(404);
  });

  test('refuses a day in the future', async () => {
    await saveItem(await setScene(api), { ...NEW_TIRES, doneOn: '2027-01-06' }).expect(400);
  });
});

describe('service costs', () => {
  test('appear beside a trailer’s earnings, without open items', async () => {
    const trip = await completedTrip(api);
    await saveItem(trip, NEW_TIRES).expect(200);
    await saveItem(trip, { kind: 'brakes', costCents: 99_00 }).expect(200);
    const expected = { paidCents: 120_00, serviceCents: 248_50 };
    expect((await readBody(trip.owner, '/payouts/trailers')).items).toMatchObject([expected]);
    expect(
      await readBody(trip.owner, '/payouts/total', { listingId: trip.listing.id }),
    ).toMatchObject(expected);
    expect((await readBody(trip.owner, '/host/listings')).items).toMatchObject([
      { earnedCents: 120_00, serviceCents: 248_50 },
    ]);
  });

  test('appear for a trailer that has no payout', async () => {
    const scene = await setScene(api);
    await saveItem(scene, NEW_TIRES).expect(200);
    expect((await readBody(scene.owner, '/payouts/trailers')).items).toMatchObject([
      { paidCents: 0, payoutCount: 0, serviceCents: 248_50 },
    ]);
  });

  test('have their own column in that year’s statement', async () => {
    const trip = await completedTrip(api);
    await saveItem(trip, NEW_TIRES).expect(200);
    await saveItem(trip, { ...NEW_TIRES, doneOn: '2026-12-31' }).expect(200);
    expect(await readStatement(trip)).toMatchObject([
      { 'Amount (USD)': '120.00', 'Service cost (USD)': '0.00' },
      {
        Date: '2027-01-04',
        For: 'Tires: Two new',
        'Amount (USD)': '0.00',
        'Service cost (USD)': '248.50',
      },
    ]);
  });
});

describe('a problem marked at a return', () => {
  async function createReturn() {
    const trip = await activeTrip(api);
    await recordInspection(trip.renter, trip.booking, 'return', {
      checklist: { lights: false, tires: true },
    });
    return { ...trip, path: `/bookings/${trip.booking.id}/service-items` };
  }

  test('becomes one open item, however often it is sent', async () => {
    const trip = await createReturn();
    await trip.owner.post(trip.path, { checkId: 'lights' }).expect(201);
    await trip.owner.post(trip.path, { checkId: 'lights' }).expect(201);
    expect(await listItems(trip)).toMatchObject([
      { kind: 'lights', doneOn: null, bookingId: trip.booking.id },
    ]);
    expect(await listTaskKinds(trip)).toContain('service_needed');
  });

  test('is required', async () => {
    const { owner, path } = await createReturn();
    await owner.post(path, { checkId: 'tires' }).expect(400);
  });

  test('can’t be logged by the renter', async () => {
    const { renter, path } = await createReturn();
    await renter.post(path, { checkId: 'lights' }).expect(404);
  });
});

test('deleting a listing ends its tasks and keeps its costs in the statement', async () => {
  const scene = await setScene(api);
  await setReminder(scene, 'tires', '2027-01-01');
  await saveItem(scene, NEW_TIRES).expect(200);
  await saveItem(scene, { kind: 'repair' }).expect(200);
  await scene.owner.delete(`/listings/${scene.listing.id}`).expect(204);
  expect(await listTaskKinds(scene)).toEqual([]);
  expect(await readStatement(scene)).toHaveLength(1);
});

test('deleting an account erases its service log', async () => {
  const scene = await setScene(api);
  await saveItem(scene, NEW_TIRES).expect(200);
  await scene.owner.delete('/me').expect(204);
  expect(await api.db.$count(serviceItems, eq(serviceItems.ownerId, scene.owner.id))).toBe(0);
});
