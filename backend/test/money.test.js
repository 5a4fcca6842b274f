import { addHours } from '@towfolk/domain/dates';
import { ACCOUNT_CHANGE_HOLD_HOURS } from '@towfolk/domain/payouts';
import { and, eq, sql } from 'drizzle-orm';
import { Cancellations } from '../src/bookings/cancellations.js';
import { Deadlines } from '../src/clock/deadlines.js';
import { paymentOperations } from '../src/database/schema/payments.js';
import { GatewayClient } from '../src/payments/gatewayClient.js';
import { PaymentOperations } from '../src/payments/paymentOperations.js';
import { dropNextCall, interceptNextCall } from './support/gatewayFaults.js';
import { publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  acceptTrip,
  addPayoutAccount,
  movesOf,
  noticesOf,
  readTrip,
  requestBody,
  requestedTrip,
  requestTrip,
  setScene,
  TEST_BANK_ACCOUNTS,
  TEST_CARDS,
} from './support/trips.js';
import { activeTrip, applyEvent, decideClaim, disputedTrip } from './support/tripStates.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());

const PAID_FOR = ['authorize 20700', 'capture 20700'];
const payoutOf = async ({ owner, booking }) => (await readTrip(owner, booking)).payouts[0];
const sweep = () => api.advanceHours(0);
const asStaff = (service, method, ...input) =>
  api.database.transaction((tx) => api.app.get(service)[method](tx, ...input));
const failuresOf = ({ id }) =>
  api.db
    .select()
    .from(paymentOperations)
    .where(and(eq(paymentOperations.bookingId, id), paymentOperations.needsAttention));

describe('payouts', () => {
  test('are released 24 hours after the start, once, though two servers sweep together', async () => {
    const trip = await activeTrip(api);
    await api.advanceHours(23.99);
    expect(await payoutOf(trip)).toMatchObject({
      status: 'pending',
      waitingFor: null,
      countsOn: '2027-01-16',
    });

    const servers = [api.app, (await api.addServer()).app];
    api.setClock(addHours(trip.booking.startsAt, 24));
    await Promise.all([...servers, ...servers].map((app) => app.get(Deadlines).settleDue()));
    expect(await movesOf(api, trip.booking)).toEqual([...PAID_FOR, 'payout 12000']);
    expect(await payoutOf(trip)).toMatchObject({
      status: 'paid',
      paidAt: '2027-01-16T15:00:00.000Z',
    });
    expect(
      (await noticesOf(trip.owner)).filter((title) => title === 'Payout sent: $120.00'),
    ).toHaveLength(1);
  });

  test('one at 11:30 PM on Jan 31 in the listing’s zone counts in January', async () => {
    const { owner } = await setScene(api);
    const listing = await publishListing(owner, { handoverTime: '23:30' });
    const trip = await activeTrip(api, { owner, listing, startDate: '2027-01-30' });
    await api.advanceHours(24);
    expect(await payoutOf(trip)).toMatchObject({
      paidAt: '2027-02-01T05:30:00.000Z',
      countsOn: '2027-01-31',
    });
  });

  test('wait for the pickup, then for an account, and go again once a bad one is corrected', async () => {
    const trip = await acceptedTrip(api, { owner: await api.signUp() });
    await api.advanceHours(30 * 24);
    expect(await payoutOf(trip)).toMatchObject({ status: 'pending', waitingFor: 'pickup' });
    await applyEvent(api, trip.booking, 'pickup');
    await sweep();
    expect(await payoutOf(trip)).toMatchObject({ status: 'pending', waitingFor: 'account' });

    await addPayoutAccount(trip.owner, TEST_BANK_ACCOUNTS.failsAtPayout);
    await sweep();
    expect(await payoutOf(trip)).toMatchObject({
      status: 'failed',
      failureReason: 'The bank says that this account is closed.',
    });
    expect(await noticesOf(trip.owner)).toContain('Your $120.00 payout failed');
    await asStaff(PaymentOperations, 'retryOperation', (await failuresOf(trip.booking))[0].id);
    await api.waitForJobs();
    expect(await failuresOf(trip.booking)).toHaveLength(1);

    const { body } = await addPayoutAccount(trip.owner);
    expect(body.account).toMatchObject({ holder: 'Test Holder', last4: '6789' });
    expect(await movesOf(api, trip.booking)).toEqual([...PAID_FOR, 'payout 12000']);
    expect(await payoutOf(trip)).toMatchObject({
      status: 'paid',
      failureReason: null,
      countsOn: '2027-02-04',
    });
    expect(await failuresOf(trip.booking)).toEqual([]);
  });

  test('one that fails at an account that was just replaced goes to the new one', async () => {
    const trip = await activeTrip(api);
    await addPayoutAccount(trip.owner, TEST_BANK_ACCOUNTS.failsAtPayout);
    interceptNextCall(api, 'payout', async (act) => {
      await addPayoutAccount(trip.owner);
      return act();
    });
    await api.advanceHours(24);
    await api.advanceHours(ACCOUNT_CHANGE_HOLD_HOURS);
    expect(await movesOf(api, trip.booking)).toEqual([...PAID_FOR, 'payout 12000']);
  });
});

describe('refunds', () => {
  const refund = ({ id }, amountCents) =>
    asStaff(Cancellations, 'refundAsStaff', id, { amountCents, reason: 'Sorry about that.' });

  test('never add up to more than was captured', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    await expect(refund(booking, 1)).rejects.toMatchObject({ code: 'refund_too_large' });
    await acceptTrip(owner, booking);
    await Promise.allSettled([refund(booking, 150_00), refund(booking, 150_00)]);
    await api.waitForJobs();
    await renter.post(`/bookings/${booking.id}/cancel`, { refundCents: 57_00 }).expect(200);
    await expect(refund(booking, 1)).rejects.toMatchObject({ code: 'refund_too_large' });
    expect(await movesOf(api, booking)).toEqual([...PAID_FOR, 'refund 15000', 'refund 5700']);
  });

  test('one that the gateway refuses waits for an agent, who can retry it once', async () => {
    const { booking } = await acceptedTrip(api);
    interceptNextCall(api, 'refund', () => ({
      ok: false,
      reason: 'The merchant account is short.',
    }));
    await asStaff(Cancellations, 'cancelAsStaff', booking.id, {
      party: 'owner',
      reason: 'No show.',
    });
    expect(await movesOf(api, booking)).toEqual(PAID_FOR);
    const [failure] = await failuresOf(booking);
    await asStaff(PaymentOperations, 'retryOperation', failure.id);
    await expect(asStaff(PaymentOperations, 'retryOperation', failure.id)).rejects.toMatchObject({
      code: 'nothing_to_retry',
    });
    expect(await movesOf(api, booking)).toEqual([...PAID_FOR, 'refund 20700']);
  });
});

describe.each(['before', 'after'])('a connection lost %s the gateway acts', (when) => {
  test('on a request: the retry gives one booking and one hold', async () => {
    const { renter, listing } = await setScene(api);
    const request = requestBody(listing);
    dropNextCall(api, 'authorize', when);
    expect((await renter.post('/bookings', request).expect(503)).body.code).toBe(
      'payment_unconfirmed',
    );
    await renter.post('/bookings', request).expect(201);
    expect(await movesOf(api, request)).toEqual(['authorize 20700']);
  });

  test('on an acceptance: all else waits, and the sweep finishes it', async () => {
    const { renter, owner, listing, booking } = await requestedTrip(api);
    const rival = await requestTrip(renter, listing, { startDate: '2027-01-16' });
    dropNextCall(api, 'capture', when);
    await owner.post(`/bookings/${booking.id}/accept`).expect(503);
    expect((await readTrip(renter, booking)).payment.state).toBe('capturing');
    expect((await renter.post(`/bookings/${booking.id}/cancel`)).body.code).toBe(
      'acceptance_in_progress',
    );
    expect((await owner.post(`/bookings/${rival.id}/accept`)).body.code).toBe('dates_unavailable');

    await sweep();
    expect((await readTrip(renter, booking)).status).toBe('accepted');
    expect(await movesOf(api, booking)).toEqual(PAID_FOR);
  });

  test('on a void, a refund or a payout: each happens once', async () => {
    const withdrawn = await requestedTrip(api);
    const { renter, booking } = await acceptedTrip(api, { startDate: '2027-01-06' });
    for (const method of ['void', 'refund', 'payout']) dropNextCall(api, method, when);
    await withdrawn.renter.post(`/bookings/${withdrawn.booking.id}/cancel`).expect(200);
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    await api.advanceHours(48);
    await sweep();
    expect(await movesOf(api, withdrawn.booking)).toEqual(['authorize 20700', 'void 20700']);
    expect((await movesOf(api, booking)).sort()).toEqual([
      ...PAID_FOR,
      'payout 6000',
      'refund 14700',
    ]);
  });

  test.each(['authorize', 'capture'])('on a balance’s %s: it is charged once', async (method) => {
    const { renter, booking } = await disputedTrip(api, { coverageTier: 'none' });
    await decideClaim(api, booking, { damageCents: 300_00 });
    await sweep();
    const pay = () => renter.post(`/bookings/${booking.id}/claim/pay`, { card: TEST_CARDS.good });
    dropNextCall(api, method, when);
    await pay().expect(503);
    await pay().expect(200);
    await api.advanceHours(24);
    expect((await movesOf(api, booking)).slice(3)).toEqual([
      'authorize 30000',
      'capture 30000',
      'payout 30000',
    ]);
  });
});

describe('a hold that nobody comes back for', () => {
  async function unansweredRequest() {
    const scene = await setScene(api);
    const request = requestBody(scene.listing, { note: 'For a mower' });
    await scene.renter.post('/bookings', request).expect(503);
    return { ...scene, request };
  }

  test('becomes its booking', async () => {
    dropNextCall(api, 'authorize', 'after');
    const { renter, request } = await unansweredRequest();
    await sweep();
    expect(await readTrip(renter, request)).toMatchObject({
      status: 'requested',
      note: 'For a mower',
    });
  });

  test('is voided if the trailer can no longer be had', async () => {
    dropNextCall(api, 'authorize', 'after');
    const { renter, owner, listing, request } = await unansweredRequest();
    await owner.post(`/listings/${listing.id}/pause`).expect(200);
    await sweep();
    await renter.get(`/bookings/${request.id}`).expect(404);
    expect(await movesOf(api, request)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('is voided if the call times out and lands only after it was given up', async () => {
    let landLate;
    interceptNextCall(api, 'authorize', (act) => new Promise(() => (landLate = act)));
    const shortTimeout = jest.replaceProperty(api.app.get(GatewayClient), 'timeoutMs', 1);
    const { renter, request } = await unansweredRequest();
    shortTimeout.restore();
    const withAnotherCard = {
      ...request,
      card: { ...TEST_CARDS.good, number: '5555555555554444' },
    };
    await renter.post('/bookings', withAnotherCard).expect(503);

    await api.db
      .update(paymentOperations)
      .set({ attemptedAt: sql`now() - interval '1 minute'` })
      .where(eq(paymentOperations.bookingId, request.id));
    await renter.post('/bookings', withAnotherCard).expect(201);
    await landLate();
    await sweep();
    expect(await movesOf(api, request)).toEqual([
      'authorize 20700',
      'authorize 20700',
      'void 20700',
    ]);
    expect((await readTrip(renter, request)).payment).toMatchObject({
      state: 'held',
      cardLast4: '4444',
    });
  });
});

describe('cards and bank accounts', () => {
  test('an account gets five declines an hour, however many cards it sends at once', async () => {
    const { renter, listing } = await setScene(api);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () =>
        renter.post('/bookings', requestBody(listing, { card: TEST_CARDS.declined })),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(402),
      ...Array(7).fill(429),
    ]);
    await renter.post('/bookings', requestBody(listing)).expect(429);
    await requestTrip(await api.signUp(), listing);
  });

  test('no number reaches a table, job, log or reply, even if the gateway quotes it', async () => {
    const { renter, owner, listing } = await acceptedTrip(api);
    const leak = (request) =>
      Object.assign(new Error(JSON.stringify(request)), { code: JSON.stringify(request), request });
    jest
      .spyOn(api.gateway, 'saveCard')
      .mockImplementationOnce(({ card }) => ({
        ok: false,
        reason: `Card ${card.number} is blocked.`,
      }))
      .mockImplementationOnce((request) => Promise.reject(leak(request)));
    interceptNextCall(api, 'savePayoutAccount', (_act, request) => Promise.reject(leak(request)));
    const request = requestBody(listing, { startDate: '2027-03-01' });
    const replies = [
      await renter.post('/bookings', request).expect(402),
      await renter.post('/bookings', request).expect(503),
      await owner.put('/payout-account', TEST_BANK_ACCOUNTS.good).expect(503),
    ];

    const { rows: tables } = await api.database.pool.query(
      `select query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), false, false, '')::text
       from pg_tables where schemaname in ('public', 'pgboss', 'dev')`,
    );
    const everything = JSON.stringify([tables, api.logLines, replies.map(({ body }) => body)]);
    expect(JSON.stringify(tables)).toContain('Card … is blocked.');
    for (const number of [
      TEST_CARDS.good.number,
      TEST_CARDS.declined.number,
      TEST_BANK_ACCOUNTS.good.accountNumber,
    ]) {
      expect(everything.includes(number)).toBe(false);
    }
  });
});
