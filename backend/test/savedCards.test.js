import { interceptNextCall } from './support/gatewayFaults.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptTrip,
  movesOf,
  noticesOf,
  readTrip,
  requestBody,
  requestedTrip,
  requestTrip,
  setScene,
  TEST_CARDS,
} from './support/trips.js';
import { createTripWithBalance } from './support/tripStates.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());
afterEach(() => expectConsistentLedger(api));

const MASTERCARD = { ...TEST_CARDS.good, number: '5555555555554444' };

const listSavedCards = async (user) => (await user.get('/payment-methods').expect(200)).body.items;

/** Requests later dates of the trip's listing, on the trip's card. */
function requestWithTripCard({ renter, listing, booking }) {
  const { paymentMethodId } = booking.payment;
  const body = requestBody(listing, { startDate: '2027-04-01', card: undefined, paymentMethodId });
  return renter.post('/bookings', body);
}

describe('a saved card', () => {
  test('is listed without its number', async () => {
    const { renter, booking } = await requestedTrip(api, { saveCard: true });
    expect(await listSavedCards(renter)).toEqual([
      {
        id: booking.payment.paymentMethodId,
        brand: 'Visa',
        last4: '4242',
        expMonth: 12,
        expYear: TEST_CARDS.good.expYear,
        isExpired: false,
      },
    ]);
  });

  test('pays for another trip', async () => {
    const { body } = await requestWithTripCard(await requestedTrip(api, { saveCard: true })).expect(
      201,
    );
    expect(body.payment).toMatchObject({ state: 'held', cardLast4: '4242' });
  });

  test('is listed once, however often it is saved', async () => {
    const { renter, listing } = await requestedTrip(api, { saveCard: true });
    await requestTrip(renter, listing, { startDate: '2027-04-01', saveCard: true });
    expect(await listSavedCards(renter)).toHaveLength(1);
  });

  test('can’t be used by another account', async () => {
    const trip = await requestedTrip(api, { saveCard: true });
    const { body } = await requestWithTripCard({ ...trip, renter: await api.signUp() }).expect(400);
    expect(body.code).toBe('card_not_saved');
  });

  test('is refused by name once it has expired', async () => {
    const { expYear } = TEST_CARDS.good;
    const { renter, booking } = await createTripWithBalance(api, { saveCard: true });
    api.setClock(`${expYear + 1}-01-02T00:00:00Z`);
    const { paymentMethodId } = (await readTrip(renter, booking)).payment;
    const { body } = await renter.post(`/bookings/${booking.id}/balance/pay`, { paymentMethodId });
    expect(body.message).toBe('Your Visa ending in 4242 has expired. Use another card.');
  });

  test('still pays for its own trip after it is removed', async () => {
    const { renter, booking } = await createTripWithBalance(api, { saveCard: true });
    const [{ id: paymentMethodId }] = await listSavedCards(renter);
    await renter.delete(`/payment-methods/${paymentMethodId}`).expect(204);
    expect(await listSavedCards(renter)).toEqual([]);
    await renter.post(`/bookings/${booking.id}/balance/pay`, { paymentMethodId }).expect(200);
  });

  test('loses its gateway reference when the account is deleted', async () => {
    const { renter, booking } = await requestedTrip(api, { saveCard: true });
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    await renter.delete('/me').expect(204);
    const { rows } = await api.database.pool.query(
      'select gateway_ref from payment_methods where user_id = $1',
      [renter.id],
    );
    expect(rows).toEqual([{ gateway_ref: null }]);
  });
});

test('a card that wasn’t saved pays for no other trip', async () => {
  const { body } = await requestWithTripCard(await requestedTrip(api)).expect(400);
  expect(body.code).toBe('card_not_saved');
});

test('a declined card isn’t saved', async () => {
  const { renter, listing } = await setScene(api);
  const body = requestBody(listing, { card: TEST_CARDS.declined, saveCard: true });
  await renter.post('/bookings', body).expect(402);
  expect(await listSavedCards(renter)).toEqual([]);
});

test('a price that changes during the authorization is reported, and the hold released', async () => {
  const { renter, owner, listing } = await setScene(api);
  interceptNextCall(api, 'authorize', async (execute) => {
    await owner.patch(`/listings/${listing.id}`, { dayPriceCents: 50_00 }).expect(200);
    return execute();
  });
  const request = requestBody(listing);
  const { body } = await renter.post('/bookings', request).expect(409);
  expect(body).toMatchObject({ code: 'price_changed', quote: { totalCents: 240_00 } });
  expect(await movesOf(api, request)).toEqual(['authorize 20700', 'void 20700']);
});

describe('a request whose capture failed', () => {
  let trip;
  const replaceCard = (card) => trip.renter.post(`/bookings/${trip.booking.id}/card`, { card });

  beforeEach(async () => {
    trip = await requestedTrip(api, { card: TEST_CARDS.failsAtCapture });
    await trip.owner.post(`/bookings/${trip.booking.id}/accept`).expect(402);
  });

  test('offers the renter a change of card', async () => {
    expect((await readTrip(trip.renter, trip.booking)).actions).toContain('changeCard');
  });

  test('can be accepted on its new card', async () => {
    await replaceCard(MASTERCARD).expect(200);
    await acceptTrip(trip.owner, trip.booking);
    expect((await readTrip(trip.renter, trip.booking)).receipt.charges).toMatchObject([
      { status: 'charged', cardLast4: '4444' },
    ]);
  });

  test('tells the owner of its new card', async () => {
    await replaceCard(MASTERCARD).expect(200);
    expect(await noticesOf(trip.owner)).toContain('Sam R. added another card');
  });

  test('keeps its hold if the new card is declined', async () => {
    await replaceCard(TEST_CARDS.declined).expect(402);
    expect(await movesOf(api, trip.booking)).toEqual(['authorize 20700']);
  });

  test('gets one new hold from concurrent repeats', async () => {
    await Promise.all([1, 2, 3, 4].map(() => replaceCard(MASTERCARD).expect(200)));
    expect(await movesOf(api, trip.booking)).toEqual([
      'authorize 20700',
      'authorize 20700',
      'void 20700',
    ]);
  });

  test('keeps no hold if it is declined during the change', async () => {
    interceptNextCall(api, 'authorize', async (execute) => {
      await trip.owner.post(`/bookings/${trip.booking.id}/decline`).expect(200);
      return execute();
    });
    await replaceCard(MASTERCARD).expect(409);
    const voids = (await movesOf(api, trip.booking)).filter((move) => move.startsWith('void'));
    expect(voids).toHaveLength(2);
  });
});
