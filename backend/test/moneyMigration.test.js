import { addDays, dayIn } from '@towfolk/domain/dates';
import { priceTrip } from '@towfolk/domain/pricing';
import { applyChange, buildExtension, sendChange } from './support/changes.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { LEAD, signInStaff } from './support/staff.js';
import { readTrip, TEST_CARDS } from './support/trips.js';

const api = useRelease1Api();

async function readAsRenter(tripName) {
  const trip = RELEASE_1.trips[tripName];
  return readTrip(await signInRelease1User(api, trip.renter), trip);
}

test.each(Object.entries(RELEASE_1.trips))('the %s trip reads as it did', async (_name, trip) => {
  const owner = await signInRelease1User(api, trip.owner);
  expect(await readTrip(owner, trip)).toMatchObject(trip.reply);
});

test.each(Object.keys(RELEASE_1.trips))(
  'the %s trip has today’s lines for its terms',
  async (name) => {
    const { lineItems, priceTerms, days } = await readAsRenter(name);
    expect(lineItems).toEqual(priceTrip({ ...priceTerms, days }).lineItems);
  },
);

test('a refund that the gateway refused reads as delayed', async () => {
  expect((await readAsRenter('refundRefused')).receipt).toMatchObject({
    paidCents: 207_00,
    refunds: [{ status: 'delayed', amountCents: 207_00 }],
  });
});

test('a paid balance joins the receipt', async () => {
  expect((await readAsRenter('balancePaid')).receipt.paidCents).toBe(132_00 + 1250_33);
});

describe('after the first sweep', () => {
  const getPath = (name) => `/bookings/${RELEASE_1.trips[name].id}`;

  beforeAll(() => api.advanceHours(0));
  afterEach(() => expectConsistentLedger(api));

  test('a pending hold has become its request', async () => {
    const renter = await signInRelease1User(api, 'renter');
    expect(await readTrip(renter, { id: RELEASE_1.pendingRequestId })).toMatchObject({
      status: 'requested',
      payment: { cardLast4: '4242', paymentMethodId: null },
    });
  });

  test('a pending capture has accepted its request', async () => {
    expect((await readAsRenter('capturePending')).status).toBe('accepted');
  });

  test('a pending capture has paid its balance', async () => {
    expect((await readAsRenter('balanceCapturePending')).balanceDueCents).toBe(0);
  });

  test('a pending refund has been sent', async () => {
    expect((await readAsRenter('refundPending')).receipt.paidCents).toBe(0);
  });

  test('the ledger holds Towfolk’s own costs', async () => {
    const lead = await signInStaff(api, LEAD);
    const { items } = (await lead.get('/staff/ledger/balances').expect(200)).body;
    expect(
      Object.fromEntries(items.map((item) => [item.account, item.balanceCents])),
    ).toMatchObject({
      claims_expense: 450_00 + 15_000_00,
      goodwill_expense: 25_00 + 60_00,
      renter_payable: -207_00,
    });
  });

  test('the leads’ figures include stored postings', async () => {
    const lead = await signInStaff(api, LEAD);
    const period = { lastDay: addDays(dayIn(api.clock.now(), 'UTC'), 7), weekCount: 52 };
    const { totals } = (await lead.get('/staff/figures', period).expect(200)).body;
    expect(totals).toMatchObject({ claimsCents: 450_00 + 15_000_00, goodwillCents: 25_00 + 60_00 });
  });

  test('an open hold can be captured', async () => {
    const owner = await signInRelease1User(api, 'closedBankHost');
    await owner.post(`${getPath('requested')}/accept`).expect(200);
  });

  test('a charge can be refunded', async () => {
    const renter = await signInRelease1User(api, 'renter');
    await renter
      .post(`${getPath('acceptedUninspected')}/cancel`, { refundCents: 207_00 })
      .expect(200);
  });

  test('an unpaid balance can be paid', async () => {
    const debtor = await signInRelease1User(api, 'debtor');
    await debtor
      .post(`${getPath('balanceUnpaid')}/claim/pay`, { card: TEST_CARDS.good })
      .expect(200);
  });

  test('a request whose capture failed can move to another card', async () => {
    const renter = await signInRelease1User(api, 'renter');
    await renter.post(`${getPath('captureFailed')}/card`, { card: TEST_CARDS.good }).expect(200);
  });
});

test('a stored trip’s change asks for a card', async () => {
  const storedTrip = RELEASE_1.trips.overlappingLater;
  const trip = {
    renter: await signInRelease1User(api, storedTrip.renter),
    owner: await signInRelease1User(api, storedTrip.owner),
    booking: await readAsRenter('overlappingLater'),
  };
  const change = await buildExtension(trip);
  expect((await sendChange(trip, change).expect(400)).body.code).toBe('card_required');
  await applyChange(trip, { ...change, card: TEST_CARDS.good });
});
