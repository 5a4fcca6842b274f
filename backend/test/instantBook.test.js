import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { dropNextCall, failEveryCall, interceptNextCall } from './support/gatewayFaults.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import {
  movesOf,
  noticesOf,
  readTrip,
  requestBody,
  requestTrip,
  setScene,
  TEST_CARDS,
} from './support/trips.js';
import { applyEvent } from './support/tripStates.js';

const api = useTestApi();

let renter, owner, listing;
const setInstantBook = (instantBook) =>
  owner
    .patch(`/listings/${listing.id}`, { instantBook, handoverHours: DEFAULT_HANDOVER_HOURS })
    .expect(200);

beforeEach(async () => {
  ({ renter, owner, listing } = await setScene(api));
  await setInstantBook(true);
});

async function recoverGateway() {
  jest.restoreAllMocks();
  await api.advanceHours(0);
}

afterEach(async () => {
  await recoverGateway();
  await expectConsistentLedger(api);
});

const DATES = { startDate: '2027-02-15', endDate: '2027-02-18' };
const getQuote = async (stay = DATES) =>
  (await renter.get(`/listings/${listing.id}/quote`, stay).expect(200)).body;
const listBlockedDays = async () =>
  Object.keys((await api.guest.get(`/listings/${listing.id}/calendar`)).body.blocked);

test('an instant booking is accepted and charged in one call', async () => {
  const booking = await requestTrip(renter, listing, { pickupTime: '13:00' });
  expect(booking).toMatchObject({ status: 'accepted', isInstant: true, pickupTime: '13:00' });
  expect(booking.history.at(-1)).toMatchObject({ actor: 'system', cause: 'instant_book' });
  expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'capture 20700']);
});

test('each party gets one notification, and the host is asked nothing', async () => {
  await requestTrip(renter, listing);
  expect(await noticesOf(renter)).toEqual(['Your trip is booked']);
  expect((await noticesOf(owner)).filter((title) => title.startsWith('Sam'))).toEqual([
    'Sam R. booked your trailer',
  ]);
});

test('it declines the requests that it overlaps', async () => {
  await setInstantBook(false);
  const otherRenter = await api.signUp();
  const overlapping = await requestTrip(otherRenter, listing);
  await setInstantBook(true);
  await requestTrip(renter, listing);
  expect((await readTrip(otherRenter, overlapping)).status).toBe('declined');
});

test('of renters who book the same dates at once, one is charged', async () => {
  const renters = await Promise.all([1, 2, 3, 4].map(() => api.signUp()));
  const bodies = renters.map(() => requestBody(listing));
  const replies = await Promise.all(
    renters.map((client, index) => client.post('/bookings', bodies[index])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  const moves = await Promise.all(bodies.map((body) => movesOf(api, body)));
  expect(moves.flat().filter((move) => move.startsWith('capture'))).toHaveLength(1);
});

test('one host’s trailers can be booked at once', async () => {
  const fleet = await Promise.all(
    [1, 2, 3].map(() => publishListing(owner, { instantBook: true })),
  );
  const trips = await Promise.all(fleet.map((trailer) => requestTrip(renter, trailer)));
  expect(trips.map(({ status }) => status)).toEqual(['accepted', 'accepted', 'accepted']);
});

test('concurrent repeats of one booking charge once', async () => {
  const body = requestBody(listing);
  await Promise.all([1, 2, 3].map(() => renter.post('/bookings', body).expect(201)));
  expect(await movesOf(api, body)).toEqual(['authorize 20700', 'capture 20700']);
});

describe('it is an ordinary request', () => {
  test.each([
    ['13:30', 'requested'],
    ['14:00', 'accepted'],
  ])('under two hours before pickup: at noon, %s is %s', async (pickupTime, expected) => {
    const booking = await requestTrip(renter, listing, { startDate: listing.today, pickupTime });
    expect(booking.status).toBe(expected);
  });

  test('while the trailer is overdue', async () => {
    const trip = await requestTrip(renter, listing, { startDate: '2027-01-06' });
    await applyEvent(api, trip, 'pickup');
    await api.advanceHours(5 * 24);
    expect((await getQuote()).instantObstacle.code).toBe('trailer_out');
  });

  test('for 30 days after the renter cancelled two instant bookings', async () => {
    for (const startDate of ['2027-01-15', '2027-01-20']) {
      const { id } = await requestTrip(renter, listing, { startDate, isInstant: true });
      await renter.post(`/bookings/${id}/cancel`).expect(200);
    }
    expect((await getQuote()).instantObstacle.code).toBe('recent_cancellations');
    await api.advanceHours(30 * 24);
    expect((await getQuote()).isInstant).toBe(true);
  });
});

test('a renter who was shown a request is not charged at once', async () => {
  const body = requestBody(listing, { isInstant: false });
  const reply = await renter.post('/bookings', body).expect(409);
  expect(reply.body).toMatchObject({ code: 'instant_book_changed', quote: { isInstant: true } });
  expect(await movesOf(api, body)).toEqual([]);
});

describe('a failed capture', () => {
  let body;
  beforeEach(async () => {
    body = requestBody(listing, { card: TEST_CARDS.failsAtCapture });
    await renter.post('/bookings', body).expect(402);
  });

  test('voids the hold and frees the dates', async () => {
    expect(await movesOf(api, body)).toEqual(['authorize 20700', 'void 20700']);
    expect(await listBlockedDays()).toEqual([]);
  });

  test('shows neither side a trip', async () => {
    for (const party of [renter, owner]) {
      expect((await party.get('/bookings')).body.items).toEqual([]);
      expect((await party.get('/conversations')).body.items).toEqual([]);
    }
  });

  test('lets another card be tried under the same id', async () => {
    const booking = await requestTrip(renter, listing, { id: body.id });
    expect(booking).toMatchObject({ status: 'accepted', receipt: { paidCents: 207_00 } });
  });
});

describe('an unanswered capture', () => {
  let body;
  beforeEach(async () => {
    body = requestBody(listing);
    dropNextCall(api, 'capture', 'after');
    failEveryCall(api, 'find');
    await renter.post('/bookings', body).expect(503);
  });

  test('is finished by a repeat of the request', async () => {
    expect((await renter.post('/bookings', body).expect(201)).body.status).toBe('accepted');
    expect(await movesOf(api, body)).toEqual(['authorize 20700', 'capture 20700']);
  });

  test('is finished by the reconciler', async () => {
    await recoverGateway();
    expect((await readTrip(renter, body)).status).toBe('accepted');
  });

  test('frees the dates after 24 hours, and is refunded when it turns up', async () => {
    await api.advanceHours(24);
    expect(await listBlockedDays()).toEqual([]);
    await recoverGateway();
    expect(await movesOf(api, body)).toContain('refund 20700');
    await renter.get(`/bookings/${body.id}`).expect(404);
  });
});

test('a listing that is deleted during the capture refunds it', async () => {
  interceptNextCall(api, 'capture', async (execute) => {
    await owner.delete(`/listings/${listing.id}`);
    return execute();
  });
  const body = requestBody(listing);
  expect((await renter.post('/bookings', body).expect(409)).body.code).toBe('host_unavailable');
  expect(await movesOf(api, body)).toEqual(['authorize 20700', 'capture 20700', 'refund 20700']);
});
