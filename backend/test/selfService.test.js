import { addDays, addHours, MINUTE_MS } from '@towfolk/domain/dates';
import {
  createSelfServiceTrip,
  createTripOnListing,
  getBillPath,
  SELF_SERVICE,
} from './support/bills.js';
import { requestChangeQuote } from './support/changes.js';
import {
  confirmInspection,
  handOver,
  recordInspection,
  reviseInspection,
} from './support/inspections.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, movesOf, noticesOf, readTrip, setScene } from './support/trips.js';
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
const suspendRenter = ({ booking }) =>
  agent.post(`/staff/people/${booking.renterId}/suspend`, { reason: 'A stolen ID.' }).expect(204);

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

  test('is refused to a suspended renter', async () => {
    await suspendRenter(trip);
    expect((await openCode(trip).expect(403)).body.code).toBe('account_suspended');
  });

  test('is withheld from a renter who is suspended between opening it and the pickup', async () => {
    await readCode(trip);
    await suspendRenter(trip);
    expect((await readAsRenter(trip)).access).toMatchObject({ state: 'withheld', code: null });
  });

  test('stays with a suspended renter who has to return the trailer', async () => {
    await readCode(trip);
    await recordAsRenter(trip, 'pickup');
    await suspendRenter(trip);
    expect(await readCode(trip)).toBe(accessCode);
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

describe('while a pickup awaits the owner’s silence', () => {
  async function createOneDayTrip(pickupDelayHours) {
    const { owner, listing } = await createTripOnListing(api, SELF_SERVICE);
    const [startDate, endDate] = [addDays(listing.today, 2), addDays(listing.today, 3)];
    const trip = await acceptedTrip(api, { owner, listing, startDate, endDate });
    api.setClock(trip.booking.startsAt);
    await api.advanceHours(pickupDelayHours);
    await recordAsRenter(trip, 'pickup');
    return trip;
  }

  test('the renter is reminded of the return', async () => {
    const trip = await createOneDayTrip(0);
    expect(await readStatusAfter(trip, 10)).toBe('accepted');
    expect(await noticesOf(trip.renter)).toContain('Your return is coming up');
  });

  test('the owner is told once that the trailer is overdue', async () => {
    const trip = await createOneDayTrip(20);
    expect(await readStatusAfter(trip, 5)).toBe('accepted');
    expect(await readStatusAfter(trip, 8)).toBe('active');
    const titles = await noticesOf(trip.owner);
    expect(titles.filter((title) => title === 'Your trailer is overdue')).toHaveLength(1);
  });
});

describe('“It isn’t back”', () => {
  async function createAutoConfirmedReturn(lateHours = 0) {
    const trip = await createSelfServiceTrip(api);
    await handOver(trip, 'pickup');
    api.setClock(addHours(trip.booking.dueAt, lateHours));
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

  test('isn’t offered for the next return, which the owner confirmed', async () => {
    const { trip, inspection } = await createAutoConfirmedReturn();
    await denyReturn(trip, inspection).expect(200);
    await handOver(trip, 'return');
    expect((await readTrip(trip.owner, trip.booking)).actions).not.toContain('denyReturn');
  });

  test('still holds when the pickup is confirmed afterwards', async () => {
    const trip = await acceptedTrip(api);
    const pickup = await recordAsRenter(trip, 'pickup');
    const inspection = await recordAsRenter(trip, 'return');
    const confirmation = { kind: 'return', revision: inspection.revision, reason: 'No answer.' };
    await agent.post(`/staff/bookings/${trip.booking.id}/confirm`, confirmation).expect(204);
    await denyReturn(trip, inspection).expect(200);
    await confirmInspection(trip.owner, pickup).expect(200);
    expect((await readAsRenter(trip)).status).toBe('active');
  });

  describe('after a bill', () => {
    let trip;
    let inspection;
    beforeEach(async () => {
      ({ trip, inspection } = await createAutoConfirmedReturn(3));
      await trip.owner.post(getBillPath(trip)).expect(201);
    });

    test('keeps an unpaid bill from being charged', async () => {
      await denyReturn(trip, inspection).expect(200);
      await api.advanceHours(48);
      expect(await movesOf(api, trip.booking)).not.toContain('authorize 6900');
    });

    test('lets the owner bill the real return instead', async () => {
      await denyReturn(trip, inspection).expect(200);
      await api.advanceHours(24);
      await handOver(trip, 'return');
      const { body } = await trip.owner.post(getBillPath(trip)).expect(201);
      expect(body).toMatchObject({ status: 'sent', lateDays: 2 });
    });

    test('allows no extension over late days that are paid', async () => {
      await trip.renter.post(`${getBillPath(trip)}/pay`).expect(200);
      await denyReturn(trip, inspection).expect(200);
      await requestChangeQuote(trip, { endDate: addDays(trip.booking.endDate, 2) }).expect(409);
    });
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
