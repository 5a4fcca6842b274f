import { Charges } from '../src/payments/charges.js';
import { interceptNextCall } from './support/gatewayFaults.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, readTrip, requestTrip, setScene, TEST_CARDS } from './support/trips.js';
import { activeTrip, createTripWithBalance, disputedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);
afterEach(() => jest.restoreAllMocks());
afterEach(() => expectConsistentLedger(api));

const reason = 'The photos show it.';

const payBalance = ({ renter, booking }) =>
  renter.post(`/bookings/${booking.id}/balance/pay`, { card: TEST_CARDS.good });

const lowerBalance = ({ balance }, amountCents, staff = lead) =>
  staff.post(`/staff/balances/${balance.id}/lower`, { amountCents, reason });

const waiveBalance = ({ owner, balance }) =>
  owner.post(`/balances/${balance.id}/waive`, { amountCents: balance.ownerCents });

const sendStaffAction = (staff, { booking }, action, body) =>
  staff.post(`/staff/bookings/${booking.id}/${action}`, { reason, ...body });

const readAsRenter = ({ renter, booking }) => readTrip(renter, booking);

describe('a paid balance', () => {
  test('joins the receipt', async () => {
    const trip = await createTripWithBalance(api, { damageCents: 1250_33 });
    expect((await payBalance(trip).expect(200)).body).toMatchObject({
      adjustments: [{ code: 'damage', amountCents: 1250_33 }],
      receipt: { paidCents: 132_00 + 1250_33 },
    });
  });

  test('reaches the owner 24 hours after the charge', async () => {
    const trip = await createTripWithBalance(api);
    await payBalance(trip).expect(200);
    const { releaseAt } = (await readTrip(trip.owner, trip.booking)).payouts.at(-1);
    expect(new Date(releaseAt) - api.clock.now()).toBe(24 * 3_600_000);
  });
});

describe('an unpaid balance', () => {
  let trip;
  beforeEach(async () => {
    trip = await createTripWithBalance(api, { damageCents: 2000_00 });
  });

  test.each(['renter', 'owner'])('is listed for its %s, and on their staff page', async (role) => {
    const expected = [{ bookingId: trip.booking.id, amountCents: 2000_00, role }];
    expect((await trip[role].get('/balances')).body.items).toMatchObject(expected);
    expect((await agent.get(`/staff/people/${trip[role].id}`)).body.balances).toMatchObject(
      expected,
    );
  });

  test('is charged at the amount that a lead lowered it to', async () => {
    await lowerBalance(trip, 20_00).expect(204);
    expect((await payBalance(trip).expect(200)).body.receipt.charges.at(-1).amountCents).toBe(
      20_00,
    );
  });

  test('can’t be lowered by an agent who isn’t a lead', () =>
    lowerBalance(trip, 20_00, agent).expect(403));

  test('can’t be raised', () => lowerBalance(trip, 2000_01).expect(400));

  test('that is lowered during its authorization isn’t charged', async () => {
    interceptNextCall(api, 'authorize', async (execute) => {
      await lowerBalance(trip, 20_00).expect(204);
      return execute();
    });
    expect((await payBalance(trip).expect(409)).body.code).toBe('balance_changed');
    expect((await readAsRenter(trip)).receipt.paidCents).toBe(132_00);
  });

  test('that was waived isn’t reported as paid', async () => {
    await waiveBalance(trip).expect(204);
    expect((await payBalance(trip).expect(409)).body.code).toBe('no_balance');
  });

  test('can’t be waived during its capture', async () => {
    let waiver;
    interceptNextCall(api, 'capture', async (execute) => {
      waiver = await waiveBalance(trip);
      return execute();
    });
    await payBalance(trip).expect(200);
    expect(waiver.body.code).toBe('payment_in_progress');
  });

  test('no longer blocks the renter once it is waived', async () => {
    await waiveBalance(trip).expect(204);
    const request = await requestTrip(trip.renter, trip.listing, { startDate: '2027-04-01' });
    expect(request.status).toBe('requested');
  });

  test('no longer blocks the owner’s deletion once it is waived', async () => {
    await api.advanceHours(0);
    const { body } = await trip.owner.delete('/me').expect(409);
    expect(body.waivableBalances).toMatchObject([{ id: trip.balance.id }]);
    await waiveBalance(trip).expect(204);
    await trip.owner.delete('/me').expect(204);
  });
});

test.each([
  ['good', 0],
  ['declinesOffSession', 300_00],
])('a hold on the %s card without its holder leaves %i due', async (cardName, balanceDueCents) => {
  const trip = await createTripWithBalance(api, { card: TEST_CARDS[cardName] });
  const { id, renterId, payment } = await readAsRenter(trip);
  await api.database.transaction((tx) =>
    api.app
      .get(Charges)
      .enqueueHold(
        tx,
        { purpose: 'balance', bookingId: id, subjectId: id, userId: renterId },
        { paymentMethodId: payment.paymentMethodId, amountCents: 300_00 },
      ),
  );
  await api.waitForJobs();
  expect(await readAsRenter(trip)).toMatchObject({ balanceDueCents });
});

describe('more than $5,000', () => {
  test('is awarded only by a lead', async () => {
    const trip = await disputedTrip(api);
    await sendStaffAction(agent, trip, 'decide', { damageCents: 5000_01 }).expect(403);
    await sendStaffAction(lead, trip, 'decide', { damageCents: 5000_01 }).expect(204);
  });

  test('is refunded only by a lead, also in parts', async () => {
    const { owner } = await setScene(api);
    const listing = await publishListing(owner, { dayPriceCents: 2000_00 });
    const trip = await acceptedTrip(api, { owner, listing });
    await sendStaffAction(agent, trip, 'refund', { amountCents: 5000_00, refundedCents: 0 }).expect(
      204,
    );
    const oneMoreCent = { amountCents: 1, refundedCents: 5000_00 };
    await sendStaffAction(agent, trip, 'refund', oneMoreCent).expect(403);
    await sendStaffAction(lead, trip, 'refund', oneMoreCent).expect(204);
  });
});

describe('a renter who kept the trailer', () => {
  let trip;
  beforeEach(async () => {
    trip = await activeTrip(api, { coverageTier: 'standard' });
    api.setClock(trip.booking.dueAt);
    await sendStaffAction(agent, trip, 'dispute').expect(204);
    await trip.renter
      .post(`/bookings/${trip.booking.id}/claim/answer`, { text: 'No.' })
      .expect(200);
    await sendStaffAction(lead, trip, 'decide', {
      damageCents: 16_000_00,
      keptByRenter: true,
    }).expect(204);
  });

  test('owes the whole award', async () => {
    expect((await readAsRenter(trip)).balanceDueCents).toBe(16_000_00);
  });

  test('repays Towfolk, so that the owner gets the award once', async () => {
    await payBalance(trip).expect(200);
    expect((await readTrip(trip.owner, trip.booking)).payouts.slice(1)).toMatchObject([
      { kind: 'coverage', amountCents: 15_000_00 },
      { kind: 'balance', amountCents: 1000_00 },
    ]);
  });

  test('earns no trip', async () => {
    expect((await readTrip(trip.owner, trip.booking)).otherPerson.tripCount).toBe(0);
  });

  test('can’t review', () =>
    trip.renter.post('/reviews', { bookingId: trip.booking.id, stars: 1 }).expect(409));
});

test('a returned trailer can’t be found kept', async () => {
  const decision = { damageCents: 100_00, keptByRenter: true };
  await sendStaffAction(agent, await disputedTrip(api), 'decide', decision).expect(400);
});
