import { addHours } from '@towfolk/domain/dates';
import { interceptNextCall } from './support/gatewayFaults.js';
import { recordInspection } from './support/inspections.js';
import { publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  movesOf,
  readTrip,
  requestBody,
  requestedTrip,
  setScene,
  TEST_CARDS,
} from './support/trips.js';
import { activeTrip, returnedTrip } from './support/tripStates.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();
const { agent } = useAgents(api);

const postAction = (person, { id }, action, body) => person.post(`/bookings/${id}/${action}`, body);
const readLastStep = async (person, booking) => (await readTrip(person, booking)).history.at(-1);

describe('cancelling during the pickup', () => {
  test.each(['renter', 'owner'])('is refused to the %s after the renter’s record', async (role) => {
    const trip = await acceptedTrip(api);
    await recordInspection(trip.renter, trip.booking, 'pickup');

    const { body } = await postAction(trip[role], trip.booking, 'cancel').expect(409);

    expect(body.code).toBe('pickup_under_way');
    expect((await readTrip(trip[role], trip.booking)).actions).not.toContain('cancel');
  });

  test('is refused after the renter confirms the owner’s record', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    const { id, revision } = await recordInspection(owner, booking, 'pickup');
    await renter.post(`/inspections/${id}/confirm`, { revision }).expect(200);

    await postAction(renter, booking, 'cancel').expect(409);
  });

  test('the owner’s record stops the renter only from the pickup time', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    await recordInspection(owner, booking, 'pickup', { confirm: true });
    expect((await readTrip(renter, booking)).actions).toContain('cancel');

    api.setClock(booking.startsAt);

    expect((await readTrip(renter, booking)).actions).toEqual(['pickup', 'denyPickup']);
    expect((await readTrip(owner, booking)).actions).toContain('cancel');
  });

  test('is refused to the renter once the return is due', async () => {
    const { renter, booking } = await acceptedTrip(api);
    api.setClock(booking.dueAt);

    await postAction(renter, booking, 'cancel').expect(409);
  });

  test('stays open to an agent', async () => {
    const { renter, booking } = await acceptedTrip(api);
    await recordInspection(renter, booking, 'pickup');
    const cancellation = { party: 'owner', reason: 'The hitch was broken.', refundCents: 207_00 };

    await agent.post(`/staff/bookings/${booking.id}/cancel`, cancellation).expect(204);

    expect(await readLastStep(renter, booking)).toMatchObject({ event: 'cancel', byStaff: true });
  });
});

describe('“I didn’t take it”', () => {
  test('opens one ticket, however often it is sent', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);
    api.setClock(booking.startsAt);
    await recordInspection(owner, booking, 'pickup', { confirm: true });
    const denyPickup = () =>
      postAction(renter, booking, 'deny-pickup', { reason: 'It didn’t fit.' }).expect(200);

    const [first, retry] = [(await denyPickup()).body, (await denyPickup()).body];

    expect(retry.pickupDenial).toEqual(first.pickupDenial);
    const { body } = await renter
      .get(`/conversations/${first.pickupDenial.conversationId}/messages`)
      .expect(200);
    expect(body.items.filter(({ text }) => text.includes('It didn’t fit.'))).toHaveLength(1);
  });

  test('is refused while the renter can still cancel', async () => {
    const { renter, booking } = await acceptedTrip(api);

    await postAction(renter, booking, 'deny-pickup').expect(409);
  });
});

describe('a block', () => {
  test.each([
    ['renter', 'owner', 'cancelled'],
    ['owner', 'renter', 'declined'],
  ])('by the %s ends the request and voids its hold', async (blocker, blocked, status) => {
    const trip = await requestedTrip(api);

    await trip[blocker].put(`/blocks/${trip[blocked].id}`).expect(204);

    expect(await readLastStep(trip[blocker], trip.booking)).toMatchObject({
      status,
      cause: 'blocked',
    });
    expect((await readLastStep(trip[blocked], trip.booking)).cause).toBeNull();
    expect(await movesOf(api, trip.booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('during a capture that then fails ends the request', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    interceptNextCall(api, 'capture', async () => {
      await renter.put(`/blocks/${owner.id}`).expect(204);
      return { ok: false, reason: 'The bank refused the charge.' };
    });

    await postAction(owner, booking, 'accept');

    expect(await readLastStep(renter, booking)).toMatchObject({
      status: 'cancelled',
      cause: 'blocked',
    });
  });

  test('leaves an accepted trip as it is', async () => {
    const { renter, owner, booking } = await acceptedTrip(api);

    await renter.put(`/blocks/${owner.id}`).expect(204);

    expect((await readTrip(renter, booking)).status).toBe('accepted');
  });
});

test('a request that races the owner’s suspension keeps no hold', async () => {
  const { renter, owner, listing } = await setScene(api);
  const request = requestBody(listing);
  const { authorize } = api.gateway;
  const suspension = await api.database.pool.connect();
  const countLockWaits = async () =>
    (
      await api.database.pool.query(
        'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
        [suspension.processID],
      )
    ).rowCount;
  // The suspension is written during the authorization, and commits after the request's last check began.
  api.gateway.authorize = async (...parameters) => {
    api.gateway.authorize = authorize;
    await suspension.query('begin');
    await suspension.query('update users set suspended_at = now() where id = $1', [owner.id]);
    return api.gateway.authorize(...parameters);
  };

  let isAnswered = false;
  const reply = renter.post('/bookings', request).then((response) => {
    isAnswered = true;
    return response;
  });
  await waitUntil(
    'the request waits for the lock',
    async () => isAnswered || (await countLockWaits()) > 0,
  );
  await suspension.query('commit');
  suspension.release();

  expect((await reply).status).not.toBe(201);
  expect(await movesOf(api, request)).toEqual(['authorize 20700', 'void 20700']);
});

describe('pickup notes', () => {
  async function createTripWithNotes(createTrip) {
    const owner = await api.signUp();
    const listing = await publishListing(owner, { pickupNotes: 'Gate code mango' });
    return createTrip(api, { owner, listing });
  }
  const editListing = ({ owner, listing }, changes) =>
    owner.patch(`/listings/${listing.id}`, changes).expect(200);
  const readNotes = async ({ renter, booking }) => (await readTrip(renter, booking)).pickup.notes;

  test.each([
    ['accepted', acceptedTrip],
    ['active', activeTrip],
  ])('follow the listing while the trip is %s', async (_status, createTrip) => {
    const trip = await createTripWithNotes(createTrip);

    await editListing(trip, { pickupNotes: 'Gate code papaya' });

    expect(await readNotes(trip)).toBe('Gate code papaya');
  });

  test('stop following a listing whose address changed', async () => {
    const trip = await createTripWithNotes(acceptedTrip);
    await editListing(trip, { pickupNotes: 'Gate code papaya' });

    await editListing(trip, { address: '9 Elm St', pickupNotes: 'Behind the barn' });

    expect(await readNotes(trip)).toBe('Gate code papaya');
  });

  test('leave the trip at the return', async () => {
    expect(await readNotes(await createTripWithNotes(returnedTrip))).toBe('');
  });
});

describe('a request that can’t be accepted', () => {
  test('names the day that the owner blocked, and doesn’t offer to accept', async () => {
    const { owner, listing, booking } = await requestedTrip(api);
    await owner
      .post(`/listings/${listing.id}/blocked-dates`, { block: ['2027-01-16'] })
      .expect(200);

    const { actions, acceptObstacle } = await readTrip(owner, booking);

    expect(actions).toEqual(['decline']);
    expect(acceptObstacle.message).toContain('Sat, Jan 16');
    expect((await postAction(owner, booking, 'accept').expect(409)).body).toMatchObject({
      code: acceptObstacle.code,
      message: acceptObstacle.message,
    });
  });

  test('tells both that the renter’s ID isn’t verified', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    await renter.patch('/me', { name: 'Sam Other' }).expect(200);

    expect(await readTrip(owner, booking)).toMatchObject({
      actions: ['decline'],
      acceptObstacle: { code: 'renter_unverified' },
    });
    expect((await readTrip(renter, booking)).acceptObstacle.code).toBe('verification_required');
  });

  test('says that the charge failed, and lets the owner try it again', async () => {
    const { owner, booking } = await requestedTrip(api, { card: TEST_CARDS.failsAtCapture });
    await postAction(owner, booking, 'accept').expect(402);

    expect(await readTrip(owner, booking)).toMatchObject({
      actions: ['accept', 'decline'],
      acceptObstacle: { code: 'capture_failed' },
    });
  });
});

describe('history', () => {
  test('gives a failed charge as the cause of an expiry', async () => {
    const { renter, owner, booking } = await requestedTrip(api, {
      card: TEST_CARDS.failsAtCapture,
    });
    await postAction(owner, booking, 'accept').expect(402);

    await api.advanceHours(24);

    expect(await readLastStep(renter, booking)).toMatchObject({
      event: 'expire',
      cause: 'capture_failed',
    });
  });

  test('marks a late cancellation', async () => {
    const { renter, booking } = await acceptedTrip(api);
    api.setClock(addHours(booking.startsAt, -48));

    await postAction(renter, booking, 'cancel').expect(200);

    expect(await readLastStep(renter, booking)).toMatchObject({ event: 'cancel', cause: 'late' });
  });
});

test('withdrawing just after the acceptance is refused, saying that it was accepted', async () => {
  const { renter, booking } = await acceptedTrip(api);

  const { body } = await postAction(renter, booking, 'cancel', { refundCents: 0 }).expect(409);

  expect(body.message).toMatch(/accepted your request.*\$207\.00/);
});
