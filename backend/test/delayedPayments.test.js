import { Deadlines } from '../src/clock/deadlines.js';
import { dropNextCall, failEveryCall, interceptNextCall } from './support/gatewayFaults.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { readStatement } from './support/statements.js';
import { useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  addPayoutAccount,
  movesOf,
  noticesOf,
  readTrip,
  requestedTrip,
  TEST_BANK_ACCOUNTS,
  TEST_CARDS,
} from './support/trips.js';
import { activeTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);

async function recoverGateway() {
  jest.restoreAllMocks();
  await api.advanceHours(0);
}

afterEach(async () => {
  await recoverGateway();
  await expectConsistentLedger(api);
});

const cancelTrip = ({ renter, booking }) => renter.post(`/bookings/${booking.id}/cancel`);

async function readReceipt({ renter, booking }) {
  await api.waitForJobs();
  return (await readTrip(renter, booking)).receipt;
}

async function listQueuedForAgents({ booking }) {
  const { items } = (await agent.get('/staff/payments').expect(200)).body;
  return items.filter(({ bookingId }) => bookingId === booking.id);
}

describe('a capture that the gateway never answers', () => {
  async function createUnansweredCapture(when) {
    const trip = await requestedTrip(api);
    dropNextCall(api, 'capture', when);
    failEveryCall(api, 'find');
    await trip.owner.post(`/bookings/${trip.booking.id}/accept`).expect(503);
    return trip;
  }

  test('goes to the agents after 15 minutes, until it is answered', async () => {
    const trip = await createUnansweredCapture('after');
    await api.advanceHours(0.24);
    expect(await listQueuedForAgents(trip)).toEqual([]);
    await api.advanceHours(0.01);
    expect(await listQueuedForAgents(trip)).toMatchObject([{ kind: 'capture', canRetry: false }]);
    await recoverGateway();
    expect(await listQueuedForAgents(trip)).toEqual([]);
  });

  test('lets the renter withdraw after 15 minutes, and is not sent again', async () => {
    const trip = await createUnansweredCapture('before');
    await api.advanceHours(0.25);
    await cancelTrip(trip).expect(200);
    await recoverGateway();
    expect(await movesOf(api, trip.booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('frees the dates when the request expires', async () => {
    const { owner, listing, booking } = await createUnansweredCapture('before');
    await api.advanceHours(24);
    expect((await readTrip(owner, booking)).status).toBe('expired');
    expect((await api.guest.get(`/listings/${listing.id}/calendar`)).body.blocked).toEqual({});
  });

  test('is refunded in full if it turns up after the expiry', async () => {
    const trip = await createUnansweredCapture('after');
    await api.advanceHours(24);
    await recoverGateway();
    expect(await readReceipt(trip)).toMatchObject({ chargedCents: 207_00, paidCents: 0 });
    expect(await listQueuedForAgents(trip)).toEqual([]);
  });

  test('is refunded too if it turns up before a late expiry timer', async () => {
    const trip = await createUnansweredCapture('after');
    api.setClock(trip.booking.respondBy);
    jest.restoreAllMocks();
    await api.app.get(Deadlines).settleDue(['unsettled payments']);
    expect((await readTrip(trip.renter, trip.booking)).status).toBe('expired');
    expect((await readReceipt(trip)).paidCents).toBe(0);
  });
});

describe('a refund', () => {
  async function createRefusedRefund() {
    const trip = await acceptedTrip(api);
    interceptNextCall(api, 'refund', () => ({
      ok: false,
      reason: 'The merchant account is short.',
    }));
    await cancelTrip(trip).expect(200);
    await api.waitForJobs();
    return trip;
  }

  test('is pending until the gateway answers', async () => {
    const trip = await acceptedTrip(api);
    failEveryCall(api, 'refund');
    const { body } = await cancelTrip(trip).expect(200);
    expect(body.receipt).toMatchObject({ paidCents: 207_00, refunds: [{ status: 'pending' }] });
  });

  test('that the gateway refuses is delayed, and the renter is told', async () => {
    const trip = await createRefusedRefund();
    expect(await readReceipt(trip)).toMatchObject({
      refundedCents: 0,
      refunds: [{ status: 'delayed' }],
    });
    expect(await noticesOf(trip.renter)).toContain('Your $207.00 refund is delayed');
  });

  test('that an agent retries is listed once', async () => {
    const trip = await createRefusedRefund();
    const [{ id }] = await listQueuedForAgents(trip);
    await agent.post(`/staff/payments/${id}/retry`).expect(204);
    expect(await readReceipt(trip)).toMatchObject({
      paidCents: 0,
      refunds: [{ status: 'refunded' }],
    });
  });

  test('that waits for settlement is sent again an hour later', async () => {
    const trip = await acceptedTrip(api, { card: TEST_CARDS.settlesSlowly });
    await cancelTrip(trip).expect(200);
    await api.waitForJobs();
    await api.advanceHours(0.5);
    expect((await readReceipt(trip)).refunds).toMatchObject([{ status: 'delayed' }]);
    expect(await listQueuedForAgents(trip)).toEqual([]);
    await api.advanceHours(0.5);
    expect((await readReceipt(trip)).refunds).toMatchObject([{ status: 'refunded' }]);
  });

  test('after goodwill has the same figure in the sheet and the notice', async () => {
    const trip = await acceptedTrip(api);
    const goodwill = { amountCents: 50_00, refundedCents: 0, reason: 'Sorry.' };
    await agent.post(`/staff/bookings/${trip.booking.id}/refund`, goodwill).expect(204);
    expect((await readTrip(trip.renter, trip.booking)).cancellation.refundCents).toBe(157_00);
    await cancelTrip(trip).expect(200);
    const [notice] = (await trip.renter.get('/notifications')).body.items;
    expect(notice.body).toContain('$157.00 goes back to your card');
  });
});

describe('a payout', () => {
  const REASON = { reason: 'Suspected fraud.' };

  async function readPayout({ owner, booking }) {
    await api.waitForJobs();
    return (await readTrip(owner, booking)).payouts[0];
  }

  async function createReleasedPayout(bankAccount) {
    const owner = await api.signUp();
    await addPayoutAccount(owner, bankAccount);
    const trip = await activeTrip(api, { owner });
    await api.advanceHours(24);
    return trip;
  }

  test('waits while its owner is suspended', async () => {
    const trip = await activeTrip(api);
    await agent.post(`/staff/people/${trip.owner.id}/suspend`, REASON).expect(204);
    await api.advanceHours(48);
    expect(await readPayout(trip)).toMatchObject({ status: 'pending', waitingFor: 'suspension' });
    await agent.post(`/staff/people/${trip.owner.id}/reinstate`, REASON).expect(204);
    expect((await readPayout(trip)).status).toBe('paid');
  });

  test('waits 24 hours after a working account is replaced', async () => {
    const trip = await activeTrip(api);
    await api.advanceHours(20);
    await addPayoutAccount(trip.owner);
    await api.advanceHours(23.9);
    expect(await readPayout(trip)).toMatchObject({
      status: 'pending',
      waitingFor: 'account_change',
    });
    await api.advanceHours(0.1);
    expect((await readPayout(trip)).status).toBe('paid');
  });

  test('that failed isn’t counted as on the way', async () => {
    const { owner } = await createReleasedPayout(TEST_BANK_ACCOUNTS.failsAtPayout);
    expect((await owner.get('/host/summary')).body).toMatchObject({
      onTheWayCents: 0,
      payoutFailure: { amountCents: 120_00 },
    });
  });

  test('counts in the year’s total and the statement once it is paid', async () => {
    const { owner } = await createReleasedPayout(TEST_BANK_ACCOUNTS.good);
    await acceptedTrip(api, { owner });
    const amounts = (await readStatement(owner, 2027)).map((row) => row['Amount (USD)']);
    expect(amounts).toEqual(['120.00', '0.00']);
    expect((await owner.get('/host/summary')).body.yearPaidCents).toBe(120_00);
  });

  test('that the bank returns fails, and goes to the corrected account at once', async () => {
    const trip = await createReleasedPayout(TEST_BANK_ACCOUNTS.returnsPayout);
    expect((await readPayout(trip)).status).toBe('paid');
    await api.advanceHours(24);
    expect(await readPayout(trip)).toMatchObject({ status: 'failed', paidAt: null });
    await addPayoutAccount(trip.owner);
    expect((await readPayout(trip)).status).toBe('paid');
  });

  test('is looked up daily for 7 days', async () => {
    const { booking } = await createReleasedPayout(TEST_BANK_ACCOUNTS.good);
    const { operations } = (await agent.get(`/staff/bookings/${booking.id}`)).body;
    const find = jest.spyOn(api.gateway, 'find');
    for (let day = 1; day <= 9; day += 1) await api.advanceHours(24);
    expect(find.mock.calls.filter(([{ key }]) => key === operations.at(-1).id)).toHaveLength(7);
  });
});
