import { addHours, MINUTE_MS } from '@towfolk/domain/dates';
import { createSelfServiceTrip, createTripOnListing, SELF_SERVICE } from './support/bills.js';
import { handOver, recordInspection, reviseInspection } from './support/inspections.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, noticesOf, readTrip, setScene } from './support/trips.js';
import { activeTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

const { accessCode } = SELF_SERVICE;

const openCode = ({ renter, booking }) => renter.post(`/bookings/${booking.id}/access-code`);
const readCode = async (trip) => (await openCode(trip).expect(200)).body.accessCode;
const readAsRenter = ({ renter, booking }) => readTrip(renter, booking);
const editListing = ({ owner, listing }, changes) =>
  owner.patch(`/listings/${listing.id}`, changes).expect(200);
const recordAsRenter = ({ renter, booking }, kind) =>
  recordInspection(renter, booking, kind, { confirm: true });
const denyReturn = ({ owner }, { id }) => owner.post(`/inspections/${id}/not-returned`);

async function readStatusAfter(trip, hours) {
  await api.advanceHours(hours);
  return (await readAsRenter(trip)).status;
}

const listTickets = async ({ booking }) =>
  (await agent.get('/staff/tickets', { bookingId: booking.id }).expect(200)).body.items;

test('self-service needs an access code', async () => {
  const { owner, listing } = await setScene(api);
  const reply = await owner.patch(`/listings/${listing.id}`, { selfService: true }).expect(400);
  expect(reply.body.fields).toHaveProperty('accessCode');
});

describe('the access code', () => {
  let trip;
  beforeEach(async () => {
    trip = await createTripOnListing(api, SELF_SERVICE);
    api.setClock(addHours(trip.booking.startsAt, -1));
  });

  test('opens an hour before pickup, not earlier', async () => {
    const opensAt = api.clock.now();
    api.setClock(new Date(opensAt - MINUTE_MS));
    expect((await openCode(trip).expect(409)).body.code).toBe('access_code_not_open');
    api.setClock(opensAt);
    expect(await readCode(trip)).toBe(accessCode);
  });

  test('is announced when it opens', async () => {
    await api.advanceHours(0);
    expect(await noticesOf(trip.renter)).toContain('Your access code is ready');
  });

  test('is in no reply or mail until the renter opens it', async () => {
    await api.advanceHours(0);
    const { renter, listing, booking } = trip;
    const paths = [
      `/listings/${listing.id}`,
      `/bookings/${booking.id}`,
      '/bookings',
      '/notifications',
    ];
    const replies = await Promise.all(paths.map((path) => renter.get(path).expect(200)));
    const texts = [...replies.map(({ text }) => text), await api.mailTo(renter.email)];
    expect(JSON.stringify(texts)).not.toContain(accessCode);
  });

  test.each(['renter', 'owner'])('ends cancelling for the %s once opened', async (role) => {
    await readCode(trip);
    const reply = await trip[role].post(`/bookings/${trip.booking.id}/cancel`).expect(409);
    expect(reply.body.code).toBe('pickup_under_way');
  });

  test('follows the listing', async () => {
    await readCode(trip);
    await editListing(trip, { accessCode: '9090' });
    expect((await readAsRenter(trip)).access.code).toBe('9090');
  });

  test('doesn’t follow the listing to another address', async () => {
    await editListing(trip, { address: '9 Elm St', accessCode: '9090' });
    expect(await readCode(trip)).toBe(accessCode);
  });

  test('leaves an unopened trip when self-service is turned off', async () => {
    await editListing(trip, { selfService: false });
    await openCode(trip).expect(409);
  });

  test('stays with an opened trip when self-service is turned off', async () => {
    await readCode(trip);
    await editListing(trip, { selfService: false, accessCode: '' });
    expect(await readCode(trip)).toBe(accessCode);
  });

  test('stops following once the return is recorded', async () => {
    await handOver(trip, 'pickup');
    await recordAsRenter(trip, 'return');
    await editListing(trip, { accessCode: '9090' });
    expect(await readCode(trip)).toBe(accessCode);
  });

  test('leaves the trip at the return', async () => {
    await readCode(trip);
    await handOver(trip, 'pickup');
    await handOver(trip, 'return');
    expect((await readAsRenter(trip)).access).toBeNull();
    await openCode(trip).expect(409);
  });

  test('waits for an earlier trip that is out, even before it is due', async () => {
    const { owner, listing, booking } = trip;
    const nextTrip = await acceptedTrip(api, { owner, listing, startDate: booking.endDate });
    await handOver(trip, 'pickup');
    api.setClock(addHours(nextTrip.booking.startsAt, -1));
    expect((await openCode(nextTrip).expect(409)).body.code).toBe('trailer_out');
    await recordAsRenter(trip, 'return');
    expect(await readCode(nextTrip)).toBe(accessCode);
  });
});

describe('the owner’s silence', () => {
  let trip;
  beforeEach(async () => {
    trip = await createSelfServiceTrip(api);
  });

  test('confirms a late record 12 hours after it arrived', async () => {
    await api.advanceHours(3);
    await recordAsRenter(trip, 'pickup');
    expect(await readStatusAfter(trip, 11)).toBe('accepted');
    expect(await readStatusAfter(trip, 1)).toBe('active');
  });

  test('confirms an early record 12 hours after the handover was due', async () => {
    await handOver(trip, 'pickup');
    await recordAsRenter(trip, 'return');
    expect(await readStatusAfter(trip, 72 + 11)).toBe('active');
    expect(await readStatusAfter(trip, 1)).toBe('returned');
  });

  test('has the same outcome when the sweep is days late', async () => {
    await recordAsRenter(trip, 'pickup');
    await recordAsRenter(trip, 'return');
    expect(await readStatusAfter(trip, 200)).toBe('completed');
    expect((await readAsRenter(trip)).completedAt).toBe(
      addHours(trip.booking.dueAt, 60).toISOString(),
    );
    expect(await listTickets(trip)).toEqual([]);
  });

  test('confirms nothing after “I didn’t take it”', async () => {
    await recordAsRenter(trip, 'pickup');
    await trip.renter.post(`/bookings/${trip.booking.id}/deny-pickup`).expect(200);
    expect((await readAsRenter(trip)).autoConfirmAt).toBeNull();
    expect(await readStatusAfter(trip, 13)).toBe('accepted');
  });

  test('confirms nothing that the owner revised', async () => {
    const inspection = await recordAsRenter(trip, 'pickup');
    await reviseInspection(trip.owner, inspection, { notes: 'The dent is new.' }).expect(201);
    expect(await readStatusAfter(trip, 13)).toBe('accepted');
  });

  test('confirms nothing without self-service', async () => {
    await recordAsRenter(trip, 'pickup');
    await editListing(trip, { selfService: false });
    expect(await readStatusAfter(trip, 13)).toBe('accepted');
  });
});

describe('“It isn’t back”', () => {
  async function createAutoConfirmedReturn() {
    const trip = await createSelfServiceTrip(api);
    await handOver(trip, 'pickup');
    api.setClock(trip.booking.dueAt);
    const inspection = await recordAsRenter(trip, 'return');
    await api.advanceHours(12);
    return { trip, inspection };
  }

  test('reopens a return that silence confirmed, with one ticket', async () => {
    const { trip, inspection } = await createAutoConfirmedReturn();
    await denyReturn(trip, inspection).expect(200);
    await denyReturn(trip, inspection).expect(200);
    await api.advanceHours(72);
    expect(await readAsRenter(trip)).toMatchObject({
      status: 'active',
      overdue: true,
      claimBy: null,
    });
    expect(await listTickets(trip)).toHaveLength(1);
  });

  test('counts late days up to the next return record', async () => {
    const { trip, inspection } = await createAutoConfirmedReturn();
    await denyReturn(trip, inspection).expect(200);
    await handOver(trip, 'return');
    expect(await readAsRenter(trip)).toMatchObject({ status: 'returned', lateDays: 1 });
  });

  test('gives the renter the current code again', async () => {
    const { trip, inspection } = await createAutoConfirmedReturn();
    await editListing(trip, { accessCode: '9090' });
    await denyReturn(trip, inspection).expect(200);
    expect(await readCode(trip)).toBe('9090');
  });

  test('is refused once the trip has completed', async () => {
    const { trip, inspection } = await createAutoConfirmedReturn();
    await api.advanceHours(48);
    await denyReturn(trip, inspection).expect(409);
  });

  test('reopens a return that an agent confirmed', async () => {
    const trip = await activeTrip(api);
    const inspection = await recordAsRenter(trip, 'return');
    const confirmation = { kind: 'return', reason: 'The host doesn’t answer.' };
    await agent.post(`/staff/bookings/${trip.booking.id}/confirm`, confirmation).expect(204);
    await denyReturn(trip, inspection).expect(200);
    expect((await readAsRenter(trip)).status).toBe('active');
  });
});
