import { addDays, dayIn } from '@towfolk/domain/dates';
import { COVERAGE_TIER_IDS } from '@towfolk/domain/pricing';
import fc from 'fast-check';
import { allPages } from './support/chat.js';
import { handOver } from './support/inspections.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { publishListing } from './support/listings.js';
import { readStatement } from './support/statements.js';
import { useTestApi } from './support/testApi.js';
import { addPayoutAccount, requestBody, TEST_BANK_ACCOUNTS, TEST_CARDS } from './support/trips.js';
import { damageReport, decideClaim } from './support/tripStates.js';

const api = useTestApi();

const sum = (rows, centsOf = ({ amountCents }) => amountCents) =>
  rows.reduce((total, row) => total + centsOf(row), 0);

async function attempt(person, path, body) {
  const { status } = await person.post(path, body);
  expect(status).toBeLessThan(500);
}

/** A move on one of the trips that `fits`, if there is any. */
const onTrip = (fits, act) => async (scene, dice) => {
  const trips = (await allPages(scene.owner, '/bookings')).filter(fits);
  const inOrder = scene.bookingIds.flatMap((id) => trips.find((trip) => trip.id === id) ?? []);
  const booking = inOrder[dice.pick % inOrder.length];
  if (booking) await act({ ...scene, booking, path: `/bookings/${booking.id}` }, dice);
};
const isIn =
  (...statuses) =>
  ({ status }) =>
    statuses.includes(status);

const MOVES = {
  async request({ renter, listings, bookingIds }, { pick, lead, days, coverageTier, card }) {
    const startDate = addDays(dayIn(api.clock.now(), 'America/Chicago'), lead);
    const terms = {
      startDate,
      endDate: addDays(startDate, days),
      coverageTier,
      card: TEST_CARDS[card],
    };
    const body = requestBody(listings[pick % listings.length], terms);
    bookingIds.push(body.id);
    await attempt(renter, '/bookings', body);
  },
  accept: onTrip(isIn('requested'), ({ owner, path }) => attempt(owner, `${path}/accept`)),
  withdraw: onTrip(isIn('requested'), ({ renter, path }) => attempt(renter, `${path}/cancel`)),
  cancel: onTrip(isIn('accepted'), (trip, { party }) =>
    attempt(trip[party], `${trip.path}/cancel`),
  ),
  inspect: onTrip(isIn('accepted', 'active'), (trip) =>
    handOver(trip, trip.booking.status === 'active' ? 'return' : 'pickup'),
  ),
  claim: onTrip(
    isIn('returned'),
    async ({ owner, renter, booking, path }, { damageCents, pick }) => {
      await owner.post(`${path}/claim`, await damageReport(owner, damageCents)).expect(201);
      await renter.post(`${path}/claim/answer`, { text: 'Sorry.' }).expect(200);
      await decideClaim(api, booking, { damageCents, refundCents: pick % booking.totalCents });
    },
  ),
  payBalance: onTrip(
    ({ balanceDueCents }) => balanceDueCents,
    ({ renter, path }, { card }) =>
      attempt(renter, `${path}/claim/pay`, { card: TEST_CARDS[card] }),
  ),
  changeBank: ({ owner }, { bank }) => addPayoutAccount(owner, TEST_BANK_ACCOUNTS[bank]),
  wait: (_scene, { hours }) => api.advanceHours(hours),
};

const COMMON_MOVES = ['request', 'request', 'request', 'accept', 'accept', 'inspect', 'inspect'];
const anyMove = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(MOVES), ...COMMON_MOVES),
    pick: fc.nat(9999),
    lead: fc.nat(4),
    days: fc.nat(3),
    hours: fc.integer({ min: 1, max: 60 }),
    coverageTier: fc.constantFrom(...COVERAGE_TIER_IDS),
    card: fc.constantFrom('good', 'good', 'good', 'good', 'good', 'failsAtCapture'),
    bank: fc.constantFrom('good', 'good', 'failsAtPayout', 'returnsPayout'),
    party: fc.constantFrom('renter', 'renter', 'owner'),
    damageCents: fc.integer({ min: 1_00, max: 40_000_00 }),
  }),
);
const anyPrices = fc.array(fc.integer({ min: 1_00, max: 2_000_00 }), {
  minLength: 3,
  maxLength: 3,
});

/** Towfolk's share of a trip by the rules alone: fee and coverage, less what a claim cost it. */
async function keptOf(owner, booking) {
  if (booking.payment.state !== 'charged' || booking.status === 'cancelled') return 0;
  const { claim } = (await owner.get(`/bookings/${booking.id}/claim`)).body;
  const claimCost = claim ? claim.decision.coveredCents + claim.decision.refundCents : 0;
  return booking.serviceFeeCents + booking.coverageCents - claimCost;
}

async function expectBooksToBalance({ owner, bookingIds }) {
  await expectConsistentLedger(api);
  const ledger = (await api.gateway.ledger()).filter(({ bookingId }) =>
    bookingIds.includes(bookingId),
  );
  const moved = (kind) => sum(ledger.filter((entry) => entry.kind === kind));
  const bookings = await allPages(owner, '/bookings');
  const kept = sum(await Promise.all(bookings.map((booking) => keptOf(owner, booking))), Number);
  const { months, onTheWayCents, payoutFailure } = (await owner.get('/host/summary')).body;
  const owed = onTheWayCents + (payoutFailure?.amountCents ?? 0);
  const paid = moved('payout') - moved('payout_return');

  expect(moved('capture')).toBe(moved('refund') + paid + owed + kept);
  expect(moved('authorize') - moved('capture') - moved('void')).toBe(
    sum(bookings.filter(isIn('requested')), ({ totalCents }) => totalCents),
  );
  expect(sum(months, ({ paidCents }) => paidCents)).toBe(paid);
  for (const totals of [
    await allPages(owner, '/payouts/months'),
    await allPages(owner, '/payouts/trailers'),
  ]) {
    expect([sum(totals, (row) => row.paidCents), sum(totals, (row) => row.unpaidCents)]).toEqual([
      paid,
      owed,
    ]);
  }
  const statement = await readStatement(owner, 2027);
  const sumColumn = (name) => sum(statement, (row) => Number(row[name].replace('.', '')));
  expect([sumColumn('Amount (USD)'), sumColumn('Unpaid (USD)')]).toEqual([paid, owed]);
  return statement;
}

test('whatever happens, every captured cent is refunded, paid, owed or kept', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    anyPrices,
    fc.array(anyMove, { minLength: 70, maxLength: 70 }),
    async (prices, moves) => {
      const [owner, renter] = [await api.signUp(), await api.signUp()];
      const listings = await Promise.all(
        prices.map((dayPriceCents) => publishListing(owner, { dayPriceCents })),
      );
      const scene = { owner, renter, listings, bookingIds: [] };
      for (const move of moves) await MOVES[move.name](scene, move);
      for (const row of await expectBooksToBalance(scene)) seen.add(row.For).add(row.Status);
    },
  );
  await fc.assert(property, { numRuns: 4, endOnFailure: true });
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'Trip',
      'Late cancellation',
      'Damage coverage',
      'Renter’s damage balance',
      'Paid',
      'Pending',
    ]),
  );
}, 180_000);
