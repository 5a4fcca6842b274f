import { addHours } from '@towfolk/domain/dates';
import { eq } from 'drizzle-orm';
import { bookings } from '../src/database/schema/bookings.js';
import {
  buildBilledFee,
  CLEANING_FEE,
  createBilledTrip,
  createDeniableBilledTrip,
  createDisputedBillTrip,
  createLateTrip,
  DUMPING_FEE,
  getBillPath,
} from './support/bills.js';
import { dropNextCall, interceptNextCall } from './support/gatewayFaults.js';
import { handOver } from './support/inspections.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { movesOf, readTrip, requestBody, setScene, TEST_CARDS } from './support/trips.js';
import { activeTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent } = useAgents(api);
afterEach(() => jest.restoreAllMocks());
afterEach(() => expectConsistentLedger(api));

const readBill = async (trip, role = 'owner') =>
  (await trip[role].get(getBillPath(trip)).expect(200)).body;
const sendBill = (trip, body) => trip.owner.post(getBillPath(trip), body);
const payBill = (trip, body) => trip.renter.post(`${getBillPath(trip)}/pay`, body);
const disputeBill = (trip) =>
  trip.renter.post(`${getBillPath(trip)}/dispute`, { reason: 'I was on time.' });
const decideBill = ({ booking }, decision) =>
  agent.post(`/staff/bills/${booking.id}/decide`, {
    feeIds: [],
    reason: 'The photos show it.',
    ...decision,
  });

/** The amounts captured after the trip's own. */
const listBillCaptures = async ({ booking }) =>
  (await movesOf(api, booking)).filter((move) => move.startsWith('capture')).slice(1);

const listTaskKinds = async ({ owner }) =>
  (await owner.get('/host/attention').expect(200)).body.items.map(({ kind }) => kind);

describe('the draft', () => {
  test('works out the late days', async () => {
    const trip = await createLateTrip(api, { lateHours: 25, recordedLateHours: 3 });
    expect(await readBill(trip)).toMatchObject({
      status: 'draft',
      lateDays: 2,
      recordedLateDays: 1,
      totalCents: 138_00,
    });
  });

  test('is a task for the host until the bill is sent', async () => {
    const trip = await createLateTrip(api);
    expect(await listTaskKinds(trip)).toContain('bill');
    await sendBill(trip).expect(201);
    expect(await listTaskKinds(trip)).not.toContain('bill');
  });

  test('has no late days from a return that only an agent recorded', async () => {
    const trip = await activeTrip(api);
    api.setClock(addHours(trip.booking.dueAt, 30));
    const record = { kind: 'return', reason: 'Both say that it is back.' };
    await agent.post(`/staff/bookings/${trip.booking.id}/record`, record).expect(204);
    expect((await sendBill(trip).expect(409)).body.code).toBe('nothing_to_bill');
  });
});

describe('sending a bill', () => {
  let trip;
  beforeEach(async () => {
    trip = await createLateTrip(api);
  });

  test('uses the prices of the booking, not those of the listing', async () => {
    const changes = { dayPriceCents: 90_00, fees: [{ ...CLEANING_FEE, priceCents: 99_00 }] };
    await trip.owner.patch(`/listings/${trip.listing.id}`, changes).expect(200);
    const body = { lateDays: 1, fees: [await buildBilledFee(trip, CLEANING_FEE)] };
    expect((await sendBill(trip, body).expect(201)).body).toMatchObject({
      totalCents: 119_00,
      payoutCents: 90_00,
    });
  });

  test('tells the renter, and the thread', async () => {
    await sendBill(trip).expect(201);
    const { renter, booking } = trip;
    const messages = await renter.get(`/conversations/${booking.conversationId}/messages`);
    expect(messages.text).toContain('Bill sent · $138.00');
    expect((await renter.get('/notifications')).body.items).toContainEqual(
      expect.objectContaining({ kind: 'bill', link: `/trips/${booking.id}/bill` }),
    );
  });

  test('refuses invalid items at their fields', async () => {
    const { photoIds } = await buildBilledFee(trip, CLEANING_FEE);
    const fee = { id: CLEANING_FEE.id, photoIds };
    const bodies = [
      { lateDays: 3 },
      { lateDays: 0 },
      { fees: [fee, fee] },
      { fees: [{ ...fee, id: 'unlisted' }] },
      { fees: [{ ...fee, photoIds: [] }] },
    ];
    const replies = await Promise.all(bodies.map((body) => sendBill(trip, body).expect(400)));
    expect(replies.flatMap(({ body }) => Object.keys(body.fields))).toEqual([
      'lateDays',
      'fees',
      'fees',
      'fees.0.id',
      'fees.0.photoIds',
    ]);
  });

  test('twice at once makes one bill', async () => {
    const body = { fees: [await buildBilledFee(trip, CLEANING_FEE)] };
    const [first, second] = await Promise.all([
      sendBill(trip, body).expect(201),
      sendBill(trip, body).expect(201),
    ]);
    expect(first.body.id).toBe(second.body.id);
  });

  test('refuses a second, different bill', async () => {
    await sendBill(trip, { lateDays: 1 }).expect(201);
    expect((await sendBill(trip, { lateDays: 2 }).expect(409)).body.code).toBe('bill_exists');
  });

  test('ends 48 hours after the return', async () => {
    api.setClock(trip.booking.claimBy);
    expect((await sendBill(trip).expect(409)).body.code).toBe('bill_window_closed');
  });
});

describe('paying a bill', () => {
  test('charges the trip’s card once, and pays the owner’s share', async () => {
    const trip = await createBilledTrip(api);
    await Promise.all([payBill(trip).expect(200), payBill(trip).expect(200)]);
    await api.advanceHours(72);
    expect(await listBillCaptures(trip)).toEqual(['capture 13800']);
    expect(await movesOf(api, trip.booking)).toContain('payout 8000');
  });

  test('joins the receipt, and changes neither the status nor the trip’s total', async () => {
    const trip = await createBilledTrip(api);
    await payBill(trip).expect(200);
    expect(await readTrip(trip.renter, trip.booking)).toMatchObject({
      status: 'returned',
      totalCents: 207_00,
      bill: { status: 'paid' },
      receipt: { paidCents: 345_00 },
    });
  });

  test.each(['declined', 'failsAtCapture'])('with the card "%s" leaves it open', async (name) => {
    const trip = await createBilledTrip(api);
    await payBill(trip, { card: TEST_CARDS[name] }).expect(402);
    expect(await readBill(trip, 'renter')).toMatchObject({
      status: 'sent',
      actions: ['pay', 'dispute'],
    });
  });

  test('again after a lost reply charges once', async () => {
    const trip = await createBilledTrip(api);
    dropNextCall(api, 'capture', 'after');
    await payBill(trip);
    expect((await payBill(trip).expect(200)).body.status).toBe('paid');
    expect(await listBillCaptures(trip)).toEqual(['capture 13800']);
  });

  test('while the deadline passes charges once', async () => {
    const trip = await createBilledTrip(api);
    interceptNextCall(api, 'authorize', (execute) => {
      api.setClock(addHours(api.clock.now(), 48));
      return execute();
    });
    await payBill(trip).expect(409);
    expect(await listBillCaptures(trip)).toEqual(['capture 13800']);
  });

  test('while an agent lowers it charges only the lower amount', async () => {
    const trip = await createDisputedBillTrip(api);
    interceptNextCall(api, 'authorize', async (execute) => {
      await decideBill(trip, { lateDays: 1 }).expect(204);
      return execute();
    });
    await payBill(trip).expect(409);
    expect(await listBillCaptures(trip)).toEqual(['capture 6900']);
  });
});

describe('withdrawing a bill', () => {
  const withdrawBill = (trip, role = 'owner') => trip[role].post(`${getBillPath(trip)}/withdraw`);

  test('keeps it from being charged', async () => {
    const trip = await createBilledTrip(api);
    expect((await withdrawBill(trip).expect(200)).body.status).toBe('dismissed');
    await api.advanceHours(48);
    expect(await listBillCaptures(trip)).toEqual([]);
  });

  test('can be repeated after a lost reply', async () => {
    const trip = await createDisputedBillTrip(api);
    await withdrawBill(trip).expect(200);
    await withdrawBill(trip).expect(200);
  });

  test('is refused to the renter', async () => {
    await withdrawBill(await createBilledTrip(api), 'renter').expect(403);
  });

  test('is refused once it is paid', async () => {
    const trip = await createBilledTrip(api);
    await payBill(trip).expect(200);
    await withdrawBill(trip).expect(409);
  });

  test('while the renter pays charges nothing', async () => {
    const trip = await createBilledTrip(api);
    interceptNextCall(api, 'authorize', async (execute) => {
      await withdrawBill(trip);
      return execute();
    });
    await payBill(trip).expect(409);
    expect(await listBillCaptures(trip)).toEqual([]);
  });
});

describe('an unanswered bill', () => {
  test('is charged to the trip’s card after 48 hours', async () => {
    const trip = await createBilledTrip(api, { fees: [DUMPING_FEE] });
    await api.advanceHours(47);
    expect(await listBillCaptures(trip)).toEqual([]);
    await api.advanceHours(1);
    expect(await listBillCaptures(trip)).toEqual(['capture 33801']);
  });

  test('can’t be disputed after 48 hours, even before the sweep', async () => {
    const trip = await createBilledTrip(api);
    api.setClock(addHours(api.clock.now(), 48));
    await disputeBill(trip).expect(409);
  });

  test('becomes a balance when the card is declined', async () => {
    const trip = await createBilledTrip(api, { card: TEST_CARDS.declinesOffSession });
    await api.advanceHours(48);
    expect(await readTrip(trip.renter, trip.booking)).toMatchObject({
      balanceDueCents: 138_00,
      bill: { status: 'balance' },
    });
    await trip.renter
      .post(`/bookings/${trip.booking.id}/balance/pay`, { card: TEST_CARDS.good })
      .expect(200);
    expect((await readBill(trip)).status).toBe('paid');
  });

  test.each([
    ['high_fees', { fees: [CLEANING_FEE, DUMPING_FEE] }],
    ['late_days', { recordedLateHours: 3 }],
  ])('goes to an agent for %s', async (reviewCause, options) => {
    const trip = await createBilledTrip(api, options);
    await api.advanceHours(48);
    expect(await readBill(trip)).toMatchObject({ status: 'in_review', reviewCause });
    expect(await listBillCaptures(trip)).toEqual([]);
  });

  test('on a trip with no kept card goes to an agent, then becomes a balance', async () => {
    const trip = await createBilledTrip(api);
    await api.database.db
      .update(bookings)
      .set({ paymentMethodId: null })
      .where(eq(bookings.id, trip.booking.id));
    await api.advanceHours(48);
    await decideBill(trip, { lateDays: 2 }).expect(204);
    expect(await readBill(trip)).toMatchObject({ status: 'balance', reviewCause: 'no_card' });
  });
});

describe('a disputed bill', () => {
  let trip;
  beforeEach(async () => {
    trip = await createDisputedBillTrip(api, { fees: [CLEANING_FEE] });
  });

  test('waits in the agents’ queue, uncharged', async () => {
    await api.advanceHours(72);
    const { items } = (await agent.get('/staff/bills').expect(200)).body;
    expect(items.map(({ id }) => id)).toContain(trip.booking.id);
    expect(await listBillCaptures(trip)).toEqual([]);
  });

  test('accepts the same dispute again', () => disputeBill(trip).expect(200));

  test('is charged for what the agent upholds', async () => {
    await decideBill(trip, { lateDays: 1, feeIds: [CLEANING_FEE.id] }).expect(204);
    expect(await listBillCaptures(trip)).toEqual(['capture 11900']);
  });

  const lowerCleaningFee = (amountCents, feeIds = [CLEANING_FEE.id]) =>
    decideBill(trip, { lateDays: 0, feeIds, loweredFees: [{ id: CLEANING_FEE.id, amountCents }] });

  test('is charged for the part of a fee that the agent upholds', async () => {
    await lowerCleaningFee(20_50).expect(204);
    expect(await listBillCaptures(trip)).toEqual(['capture 2050']);
    expect(await readBill(trip)).toMatchObject({
      payoutCents: 20_50,
      fees: [{ priceCents: 50_00, upheldCents: 20_50 }],
    });
  });

  test('can’t have a fee raised by an agent', () => lowerCleaningFee(50_01).expect(400));

  test('can’t have a fee both dropped and lowered', () => lowerCleaningFee(20_00, []).expect(400));

  test('is dismissed if nothing stands', async () => {
    await decideBill(trip, { lateDays: 0 }).expect(204);
    expect(await readBill(trip, 'renter')).toMatchObject({ status: 'dismissed', actions: [] });
  });

  test('can’t be raised by an agent', () => decideBill(trip, { lateDays: 3 }).expect(400));

  test('is decided once', async () => {
    await decideBill(trip, { lateDays: 1 }).expect(204);
    await decideBill(trip, { lateDays: 2 }).expect(409);
  });

  test.each(['renter', 'owner'])('keeps the %s from deleting their account', async (role) => {
    await api.advanceHours(48);
    expect((await trip[role].delete('/me').expect(409)).body.message).toContain('1 open bill');
    await decideBill(trip, { lateDays: 0 }).expect(204);
    await trip[role].delete('/me').expect(204);
  });
});

describe('a bill whose return is then denied', () => {
  const denyReturn = ({ owner, inspection }) =>
    owner.post(`/inspections/${inspection.id}/not-returned`).expect(200);

  /** By default, the real return has three late days. */
  async function replaceReturn(trip, lateHours = 50) {
    await denyReturn(trip);
    api.setClock(addHours(trip.booking.dueAt, lateHours));
    await handOver(trip, 'return');
  }

  test('is followed by a bill for the further late days only', async () => {
    const trip = await createDeniableBilledTrip(api);
    await payBill(trip).expect(200);
    await replaceReturn(trip);
    expect(await listTaskKinds(trip)).toContain('bill');
    expect((await sendBill(trip).expect(201)).body).toMatchObject({
      ...{ lateDays: 2, recordedLateDays: 2, earlierLateDays: 1 },
      earlierBills: [{ status: 'paid', totalCents: 119_00 }],
    });
    await api.advanceHours(48);
    expect(await listBillCaptures(trip)).toEqual(['capture 11900', 'capture 13800']);
  });

  test('keeps a fee that it charged from being billed again', async () => {
    const trip = await createDeniableBilledTrip(api);
    await payBill(trip).expect(200);
    await replaceReturn(trip);
    expect((await readBill(trip)).billableFees).toEqual([DUMPING_FEE]);
    await sendBill(trip, { fees: [await buildBilledFee(trip, CLEANING_FEE)] }).expect(400);
  });

  test('leaves what an agent dropped from it to the real return', async () => {
    const trip = await createDeniableBilledTrip(api);
    await disputeBill(trip).expect(200);
    await decideBill(trip, { lateDays: 0, feeIds: [CLEANING_FEE.id] }).expect(204);
    await replaceReturn(trip);
    expect(await readBill(trip)).toMatchObject({ status: 'draft', lateDays: 3 });
  });

  test('keeps the renter’s dispute readable', async () => {
    const trip = await createDeniableBilledTrip(api);
    await disputeBill(trip).expect(200);
    await denyReturn(trip);
    expect(await readBill(trip, 'renter')).toMatchObject({
      status: 'dismissed',
      dispute: { reason: 'I was on time.' },
    });
  });

  test('keeps its balance apart from the next bill', async () => {
    const trip = await createDeniableBilledTrip(api, { card: TEST_CARDS.declinesOffSession });
    await disputeBill(trip).expect(200);
    await decideBill(trip, { lateDays: 1 }).expect(204);
    await api.waitForJobs();
    await replaceReturn(trip);
    await sendBill(trip).expect(201);
    expect((await payBill(trip, { card: TEST_CARDS.good }).expect(200)).body).toMatchObject({
      status: 'paid',
      earlierBills: [{ status: 'balance' }],
    });
  });

  test('gets the outcome of its own charge, even after the next bill is sent', async () => {
    const trip = await createDeniableBilledTrip(api);
    await disputeBill(trip).expect(200);
    interceptNextCall(api, 'authorize', async (execute) => {
      await replaceReturn(trip);
      await sendBill(trip).expect(201);
      return execute();
    });
    await decideBill(trip, { lateDays: 1 }).expect(204);
    expect(await listBillCaptures(trip)).toEqual(['capture 6900']);
    expect(await readBill(trip)).toMatchObject({
      status: 'sent',
      earlierBills: [{ status: 'paid' }],
    });
  });
});

test('a request is refused if the fee list isn’t the one that checkout showed', async () => {
  const { renter, owner, listing } = await setScene(api);
  await owner.patch(`/listings/${listing.id}`, { fees: [CLEANING_FEE] }).expect(200);
  const reply = await renter.post('/bookings', requestBody(listing, { fees: [] })).expect(409);
  expect(reply.body.code).toBe('fees_changed');
});
