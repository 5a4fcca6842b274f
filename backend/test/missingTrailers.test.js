import { addDays, addHours } from '@towfolk/domain/dates';
import { handOver, recordInspection } from './support/inspections.js';
import { AUSTIN } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  movesOf,
  noticesOf,
  readTrip,
  requestBody,
  requestedTrip,
} from './support/trips.js';
import { activeTrip, damageReport } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

const postStaffAction = ({ id }, action, body) =>
  agent.post(`/staff/bookings/${id}/${action}`, { reason: 'We spoke to both.', ...body });

const readListingStatus = async ({ owner, listing }) =>
  (await owner.get(`/listings/${listing.id}`).expect(200)).body.status;

/** An active trip, and the `next` one on its trailer, which starts a day after it is due. */
async function createConsecutiveTrips(createNext = acceptedTrip) {
  const trip = await activeTrip(api);
  const { owner, listing, booking } = trip;
  api.setClock(addHours(booking.dueAt, -1));
  const next = await createNext(api, { owner, listing, startDate: addDays(booking.endDate, 1) });
  return { ...trip, next };
}

async function createOverdueTrip() {
  const trip = await activeTrip(api);
  api.setClock(addHours(trip.booking.dueAt, 1));
  return trip;
}

describe('an overdue trailer', () => {
  async function checkAvailability({ listing }, startDate) {
    const stay = { startDate, endDate: addDays(startDate, 3) };
    const search = await api.guest.get('/listings', { ...AUSTIN, ...stay, limit: 50 }).expect(200);
    const calendar = await api.guest.get(`/listings/${listing.id}/calendar`).expect(200);
    const renter = await api.signUp();
    return {
      search: search.body.items.some(({ id }) => id === listing.id),
      calendar: !calendar.body.blocked[startDate],
      quote: (await api.guest.get(`/listings/${listing.id}/quote`, stay)).ok,
      booking: (await renter.post('/bookings', requestBody(listing, stay))).ok,
    };
  }
  const everywhere = (isFree) => ({
    search: isFree,
    calendar: isFree,
    quote: isFree,
    booking: isFree,
  });

  test.each([
    [0, false],
    [1, false],
    [2, true],
  ])('is available %i days ahead: %s', async (daysAhead, isFree) => {
    const trip = await createOverdueTrip();

    const availability = await checkAvailability(trip, addDays(trip.booking.endDate, daysAhead));

    expect(availability).toEqual(everywhere(isFree));
  });

  test('is available again once its return is recorded', async () => {
    const trip = await createOverdueTrip();

    await recordInspection(trip.renter, trip.booking, 'return', { confirm: true });

    expect((await readTrip(trip.owner, trip.booking)).overdue).toBe(false);
    expect(await checkAvailability(trip, trip.booking.endDate)).toEqual(everywhere(true));
  });

  test('stays on the fleet calendar after its own dates', async () => {
    const { owner, booking } = await createOverdueTrip();

    const { body } = await owner.get('/host/calendar', { firstDay: booking.endDate }).expect(200);

    expect(body.items).toMatchObject([
      { today: booking.endDate, trips: [{ id: booking.id, isOut: true }] },
    ]);
  });

  test('is marked in the host’s list and on the listing’s schedule', async () => {
    const { owner, listing } = await createOverdueTrip();

    const fleet = await owner.get('/host/listings').expect(200);
    const schedule = await owner.get(`/listings/${listing.id}/schedule`).expect(200);

    expect(fleet.body.items[0].nextTrip.overdue).toBe(true);
    expect(schedule.body).toMatchObject({ isOut: true, trips: [{ overdue: true }] });
  });

  test('can’t be accepted for tomorrow', async () => {
    const { owner, next } = await createConsecutiveTrips(requestedTrip);

    await api.advanceHours(2);

    expect((await readTrip(owner, next.booking)).acceptObstacle.code).toBe('trailer_out');
    await owner.post(`/bookings/${next.booking.id}/accept`).expect(409);
  });

  test('is announced once to its next renter', async () => {
    const { next } = await createConsecutiveTrips();

    await api.advanceHours(2);
    await api.advanceHours(1);

    const warnings = (await noticesOf(next.renter)).filter((title) => title.includes('isn’t back'));
    expect(warnings).toHaveLength(1);
    expect((await readTrip(next.renter, next.booking)).trailerAlert).toEqual({ cause: 'out' });
  });

  test('lets its next renter cancel for a full refund, before any sweep too', async () => {
    const { booking, next } = await createConsecutiveTrips();
    api.setClock(addHours(booking.dueAt, 1));

    const { cancellation } = await readTrip(next.renter, next.booking);
    await next.renter.post(`/bookings/${next.booking.id}/cancel`, cancellation).expect(200);

    expect((await movesOf(api, next.booking)).at(-1)).toBe('refund 20700');
  });
});

describe('a dispute over a trailer that never came back', () => {
  async function createDisputedTrips() {
    const trip = await createConsecutiveTrips();
    api.setClock(trip.booking.dueAt);
    await postStaffAction(trip.booking, 'dispute').expect(204);
    return trip;
  }

  test('pauses the listing', async () => {
    expect(await readListingStatus(await createDisputedTrips())).toBe('paused');
  });

  test('keeps the host from resuming the listing', async () => {
    const { owner, listing } = await createDisputedTrips();

    const { body } = await owner.post(`/listings/${listing.id}/publish`).expect(409);

    expect(body.code).toBe('trailer_missing');
  });

  test.each([
    ['closed', 2],
    ['waiting', 1],
  ])('withdrawn while the trip’s ticket is %s leaves %i tickets', async (status, expectedCount) => {
    const { booking } = await activeTrip(api);
    const runQuery = (text, ...values) => api.database.pool.query(text, [booking.id, ...values]);
    api.setClock(booking.dueAt);
    await api.advanceHours(24);
    await postStaffAction(booking, 'dispute').expect(204);
    await runQuery('update tickets set status = $2 where booking_id = $1', status);

    await postStaffAction(booking, 'withdraw-dispute').expect(204);
    await api.advanceHours(1);

    const { rowCount } = await runQuery('select from tickets where booking_id = $1');
    expect(rowCount).toBe(expectedCount);
  });

  test('can be withdrawn, after which the return and a damage claim go on as usual', async () => {
    const trip = await createDisputedTrips();

    await postStaffAction(trip.booking, 'withdraw-dispute').expect(204);

    await handOver(trip, 'return');
    const report = await damageReport(trip.owner);
    await trip.owner.post(`/bookings/${trip.booking.id}/claim`, report).expect(201);
  });

  test('leaves the queue when it is withdrawn, and keeps the renter’s answer', async () => {
    const { renter, booking } = await createDisputedTrips();
    await renter.post(`/bookings/${booking.id}/claim/answer`, { text: 'In hospital.' }).expect(200);

    await postStaffAction(booking, 'withdraw-dispute').expect(204);

    const disputes = await agent.get('/staff/disputes').expect(200);
    expect(disputes.body.items.map(({ id }) => id)).not.toContain(booking.id);
    const { body } = await agent.get(`/staff/bookings/${booking.id}`).expect(200);
    expect(body).toMatchObject({
      claim: null,
      withdrawnClaims: [{ answer: { text: 'In hospital.' } }],
    });
  });

  test('cancels and refunds the next trip when it is decided', async () => {
    const { renter, booking, next } = await createDisputedTrips();
    await renter.post(`/bookings/${booking.id}/claim/answer`, { text: 'It’s gone.' }).expect(200);

    await postStaffAction(booking, 'decide', { damageCents: 3000_00 }).expect(204);

    const { history } = await readTrip(next.renter, next.booking);
    expect(history.at(-1)).toMatchObject({ status: 'cancelled', cause: 'trailer_lost' });
    expect((await movesOf(api, next.booking)).at(-1)).toBe('refund 20700');
  });

  test('can’t be opened before the return is due', async () => {
    const { booking } = await activeTrip(api);

    await postStaffAction(booking, 'dispute').expect(409);
  });
});

test.each(['wreck', 'theft'])('a %s can be disputed before the return is due', async (cause) => {
  const { renter, booking } = await activeTrip(api);

  await postStaffAction(booking, 'dispute', { cause }).expect(204);

  expect((await readTrip(renter, booking)).history.at(-1)).toMatchObject({
    status: 'disputed',
    cause,
  });
});

describe('a takedown', () => {
  const reason = 'The coupler is cracked.';
  const moderateListing = ({ id }, action) =>
    agent.post(`/staff/listings/${id}/${action}`, { reason }).expect(204);

  test('is announced to the renter who is towing the trailer', async () => {
    const { renter, listing, booking } = await activeTrip(api);

    await moderateListing(listing, 'take-down');

    expect((await noticesOf(renter))[0]).toBe('Support took this trailer off Towfolk');
    expect((await readTrip(renter, booking)).trailerAlert).toEqual({ cause: 'taken_down', reason });
  });

  test('lets a renter cancel late for a full refund', async () => {
    const { renter, listing, booking } = await acceptedTrip(api);
    api.setClock(addHours(booking.startsAt, -2));

    await moderateListing(listing, 'take-down');

    expect((await readTrip(renter, booking)).cancellation.refundCents).toBe(207_00);
  });

  test('leaves the trip when the listing is restored', async () => {
    const { renter, listing, booking } = await activeTrip(api);
    await moderateListing(listing, 'take-down');

    await moderateListing(listing, 'restore');

    expect((await readTrip(renter, booking)).trailerAlert).toBeNull();
  });
});
