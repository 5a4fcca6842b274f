import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { readTrip } from './support/trips.js';

const api = useRelease1Api();
const { overlappingEarlier, overlappingLater } = RELEASE_1.trips;

let host, renter, earlier, later;
beforeAll(async () => {
  host = await signInRelease1User(api, 'host');
  renter = await signInRelease1User(api, 'renter');
  earlier = await readTrip(host, overlappingEarlier);
  later = await readTrip(host, overlappingLater);
});

test('every trip that holds dates holds all of its time', async () => {
  const { rows } = await api.database.pool.query(`
    select due_at - starts_at =
      (select sum(due_at - starts_at) from reservations where booking_id = bookings.id) as "isReserved"
    from bookings where id in (select booking_id from blocked_dates)`);
  expect(new Set(rows.map(({ isReserved }) => isReserved))).toEqual(new Set([true]));
});

describe('a pair of trips that version 1.0.0 let overlap', () => {
  test('keeps its terms', () => {
    expect([earlier, later]).toMatchObject([
      { status: 'accepted', returnTime: '18:00' },
      { status: 'accepted', startDate: earlier.endDate, pickupTime: '09:00' },
    ]);
  });

  test('is flagged to the host', () => {
    expect([earlier.overlappingTripId, later.overlappingTripId]).toEqual([later.id, earlier.id]);
  });

  test('is among the host’s tasks', async () => {
    const { items } = (await host.get('/host/attention', { limit: 50 }).expect(200)).body;
    expect(items.filter(({ kind }) => kind === 'trip_overlap')).toMatchObject([{ id: later.id }]);
  });

  test('is not flagged to a renter', async () => {
    expect((await readTrip(renter, later)).overlappingTripId).toBeNull();
  });

  test('keeps the earlier trip’s whole time when the later one is cancelled', async () => {
    await renter.post(`/bookings/${later.id}/cancel`).expect(200);
    const { startDate, endDate } = later;
    await api.guest.get(`/listings/${later.listingId}/quote`, { startDate, endDate }).expect(409);
  });
});
