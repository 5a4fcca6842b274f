import { randomUUID } from 'node:crypto';
import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { eq } from 'drizzle-orm';
import { Availability } from '../src/availability/availability.js';
import { Reservations } from '../src/availability/reservations.js';
import { bookings } from '../src/database/schema/bookings.js';
import { reservations } from '../src/database/schema/reservations.js';
import { useTestApi } from './support/testApi.js';
import { acceptTrip, readTrip, requestBody, requestTrip, setScene } from './support/trips.js';

const api = useTestApi();

const EARLIER_DATES = { startDate: '2027-03-09', endDate: '2027-03-12' };
const LATER_DATES = { startDate: '2027-03-12', endDate: '2027-03-15' };

let renter, owner, listing;
beforeEach(async () => {
  ({ renter, owner, listing } = await setScene(api));
  const changes = { handoverHours: DEFAULT_HANDOVER_HOURS };
  listing = (await owner.patch(`/listings/${listing.id}`, changes).expect(200)).body;
});

const getQuote = (stay) => api.guest.get(`/listings/${listing.id}/quote`, stay);
const requestEveningTrip = () =>
  requestTrip(renter, listing, { ...EARLIER_DATES, pickupTime: '18:00' });
const bookEveningTrip = async () => acceptTrip(owner, await requestEveningTrip());

test('a booking keeps its slots on the listing’s clock across a clock change', async () => {
  const times = { pickupTime: '13:00', returnTime: '10:30' };
  expect(await requestTrip(renter, listing, { ...LATER_DATES, ...times })).toMatchObject({
    ...times,
    handoverTime: '13:00',
    startsAt: '2027-03-12T19:00:00.000Z',
    dueAt: '2027-03-15T15:30:00.000Z',
  });
});

test('a request must be answered by its pickup time', async () => {
  const booking = await requestTrip(renter, listing, {
    startDate: '2027-01-06',
    pickupTime: '08:00',
  });
  expect(booking.respondBy).toBe(booking.startsAt);
});

test('a repeated id with another slot is refused', async () => {
  const { id } = await requestEveningTrip();
  const body = requestBody(listing, { id, ...EARLIER_DATES, pickupTime: '09:00' });
  expect((await renter.post('/bookings', body).expect(409)).body.code).toBe('duplicate_request');
});

describe('after a trip that is due at 6 PM', () => {
  test('a 9 AM pickup that day is refused', async () => {
    await bookEveningTrip();
    const body = requestBody(listing, { ...LATER_DATES, pickupTime: '09:00' });
    expect((await renter.post('/bookings', body).expect(409)).body).toMatchObject({
      code: 'slot_unavailable',
      message: '9 AM isn’t available for pickup on Fri, Mar 12. Choose another time.',
    });
  });

  test('a 6 PM pickup that day is the default, and can be accepted', async () => {
    await bookEveningTrip();
    const booking = await acceptTrip(owner, await requestTrip(renter, listing, LATER_DATES));
    expect(booking.pickupTime).toBe('18:00');
  });

  test('a handover time moved to 9 AM leaves that day without a pickup', async () => {
    await bookEveningTrip();
    await owner.patch(`/listings/${listing.id}`, { handoverHours: null }).expect(200);
    expect((await getQuote(LATER_DATES).expect(409)).body.code).toBe('dates_unavailable');
  });

  test('its cancellation frees the morning', async () => {
    const { id } = await bookEveningTrip();
    await renter.post(`/bookings/${id}/cancel`).expect(200);
    expect((await getQuote(LATER_DATES).expect(200)).body.pickupTimes).toContain('08:00');
  });

  test('PostgreSQL refuses a reservation that overlaps it by a minute', async () => {
    const { dueAt } = await bookEveningTrip();
    const range = { startsAt: new Date(Date.parse(dueAt) - 60_000), dueAt: new Date('2027-03-15') };
    const insertion = api.db
      .insert(reservations)
      .values({ listingId: listing.id, bookingId: randomUUID(), ...range });
    await expect(insertion).rejects.toMatchObject({
      cause: { constraint: 'reservations_no_overlap' },
    });
  });
});

test.each([
  ['17:30', 'declined'],
  ['18:00', 'requested'],
])(
  'accepting a trip due at 6 PM leaves a request for %s that day %s',
  async (pickupTime, expected) => {
    const overlapping = await requestTrip(renter, listing, { ...LATER_DATES, pickupTime });
    await bookEveningTrip();
    expect((await readTrip(renter, overlapping)).status).toBe(expected);
  },
);

describe('the reservation of a change from March 9–12 to March 11–15', () => {
  const changeId = randomUUID();
  const isFree = async (day) => (await getQuote({ startDate: day, endDate: day })).status === 200;
  const listFreeFlags = () => Promise.all(['2027-03-10', '2027-03-11', '2027-03-13'].map(isFree));

  async function reserveChange() {
    const { id } = await bookEveningTrip();
    const [booking] = await api.db.select().from(bookings).where(eq(bookings.id, id));
    const dates = { startDate: '2027-03-11', endDate: '2027-03-15' };
    const times = await api.app.get(Availability).checkStay(api.db, listing, dates, booking);
    const stay = { ...dates, ...times };
    await api.app.get(Reservations).reserveChange(api.db, booking, changeId, stay);
    return { booking, stay };
  }

  test('holds both the old and the new days', async () => {
    await reserveChange();
    expect(await listFreeFlags()).toEqual([false, false, false]);
  });

  test('frees only the new days when it is released', async () => {
    const { booking } = await reserveChange();
    await api.app.get(Reservations).releaseChange(api.db, booking.id, changeId);
    expect(await listFreeFlags()).toEqual([false, false, true]);
  });

  test('frees only the old days when it is applied', async () => {
    const { booking, stay } = await reserveChange();
    await api.app.get(Reservations).applyChange(api.db, booking.id, stay);
    expect(await listFreeFlags()).toEqual([true, false, false]);
  });
});
