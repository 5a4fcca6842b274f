import { addDays, addHours } from '@towfolk/domain/dates';
import { BLANK_FIGURES } from '@towfolk/domain/figures';
import { parse } from 'csv-parse/sync';
import { Deadlines } from '../src/clock/deadlines.js';
import { pendingFacts } from '../src/database/schema/figures.js';
import { Ledger } from '../src/ledger/ledger.js';
import { ROLL_UP_FACTS } from '../src/staff/figures/rollups.js';
import { CLEANING_FEE, createBilledTrip, getBillPath } from './support/bills.js';
import { applyChange, buildExtension } from './support/changes.js';
import { publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { TEST_START, useTestApi } from './support/testApi.js';
import { acceptedTrip, acceptTrip, requestedTrip, TEST_CARDS } from './support/trips.js';
import { createTripWithBalance, decideClaim, disputedTrip } from './support/tripStates.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const DENVER = { lat: 39.7392, lng: -104.9903 };
const SEATTLE = { lat: 47.6062, lng: -122.3321 };
const BOISE = { lat: 43.615, lng: -116.2023 };
const OMAHA = { lat: 41.2565, lng: -95.9345 };
const PERIOD = { lastDay: '2027-03-01', weekCount: 13 };

const readFigures = async (query) =>
  (await lead.get('/staff/figures', { ...PERIOD, ...query }).expect(200)).body;

const listCities = async (query) =>
  (await lead.get('/staff/figures/cities', { ...PERIOD, ...query }).expect(200)).body;

const rollUpFacts = () => api.app.get(Deadlines).settleDue(['figure rollups']);

async function createHost(listingFields) {
  const owner = await api.signUp();
  return { owner, listing: await publishListing(owner, listingFields) };
}

const cancelTrip = ({ renter, booking }) =>
  renter.post(`/bookings/${booking.id}/cancel`, { reason: 'My plans changed.' }).expect(200);

describe('after changes, cancellations, a bill, a refund and claims', () => {
  const ACCOUNT_FIGURES = [
    ['serviceFeeCents', 'Service fees (USD)', 'service_fee_income', -1],
    ['coverageCents', 'Coverage income (USD)', 'coverage_income', -1],
    ['taxCents', 'Tax owed (USD)', 'tax_payable', -1],
    ['claimsCents', 'Claims paid (USD)', 'claims_expense', 1],
    ['goodwillCents', 'Goodwill refunds (USD)', 'goodwill_expense', 1],
  ];

  // The $207 trip with 8.25% tax.
  const TAXED_TRIP = { totalCents: 224_08 };

  const SCENARIOS = [
    async function extendTrip() {
      const trip = await acceptedTrip(api, TAXED_TRIP);
      await applyChange(trip, await buildExtension(trip, 1));
    },
    async function shortenTripInDenver() {
      const trip = await acceptedTrip(api, await createHost(DENVER));
      await applyChange(trip, await buildExtension(trip, -1));
    },
    async function cancelEarly() {
      await cancelTrip(await acceptedTrip(api, TAXED_TRIP));
    },
    async function cancelLate() {
      const trip = await acceptedTrip(api, TAXED_TRIP);
      api.setClock(addHours(trip.booking.startsAt, -5));
      await cancelTrip(trip);
    },
    async function refundAsGoodwill() {
      const { booking } = await acceptedTrip(api, TAXED_TRIP);
      const refund = { reason: 'A flat tire.', amountCents: 25_01, refundedCents: 0 };
      await agent.post(`/staff/bookings/${booking.id}/refund`, refund).expect(204);
    },
    async function payBill() {
      const trip = await createBilledTrip(api, { ...TAXED_TRIP, fees: [CLEANING_FEE] });
      await trip.renter.post(`${getBillPath(trip)}/pay`, {}).expect(200);
    },
    async function awardCoveredClaim() {
      await decideClaim(api, (await disputedTrip(api, TAXED_TRIP)).booking, {
        damageCents: 333_33,
      });
    },
    async function payUncoveredClaim() {
      const { renter, booking } = await createTripWithBalance(api, { totalCents: 142_89 });
      const payment = { card: TEST_CARDS.good };
      await renter.post(`/bookings/${booking.id}/balance/pay`, payment).expect(200);
    },
  ];

  beforeAll(async () => {
    const rate = { name: 'Sales tax', ratePercent: 8.25, includesFees: true };
    await lead.put('/staff/tax-rates/TX', rate).expect(200);
    for (const playScenario of SCENARIOS) {
      // The last scenario's facts stay pending, so the tests read both kinds of subtotal.
      await rollUpFacts();
      api.setClock(TEST_START);
      await playScenario();
    }
  });

  const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

  /** One figure's total as each view reports it. */
  async function readTotals(name, heading) {
    const { totals, weeks } = await readFigures();
    const { text } = await lead.get('/staff/figures/export', PERIOD).expect(200);
    const records = parse(text, { bom: true, columns: true });
    return [
      totals[name],
      sumValues(weeks.map((week) => week[name])),
      sumValues((await listCities()).items.map((city) => city[name])),
      sumValues(records.map((record) => Math.round(record[heading] * 100))),
    ];
  }

  test.each(ACCOUNT_FIGURES)(
    '%s equals its ledger balance in the totals, weeks, cities and CSV',
    async (name, heading, account, sign) => {
      const { items } = (await lead.get('/staff/ledger/balances').expect(200)).body;
      const expectedCents = sign * items.find((item) => item.account === account).balanceCents;
      expect(expectedCents).toBeGreaterThan(0);
      expect(await readTotals(name, heading)).toEqual(Array(4).fill(expectedCents));
    },
  );

  test('rent is the hosts’ sales without damage', async () => {
    // In the order of SCENARIOS, at $40 a day. The bill has two late days and a $50 fee.
    const expectedCents = 100 * (160 + 80 + 0 + 60 + 120 + (120 + 80 + 50) + 120 + 120);
    expect(await readTotals('rentCents', 'Rent (USD)')).toEqual(Array(4).fill(expectedCents));
  });

  test('net revenue is fees and coverage less claims and goodwill', async () => {
    const { totals } = await readFigures();
    const expectedCents = totals.serviceFeeCents + totals.coverageCents - 333_33 - 25_01;
    expect(await readTotals('revenueCents', 'Net revenue (USD)')).toEqual(
      Array(4).fill(expectedCents),
    );
  });

  test('each paid booking counts once', async () => {
    expect((await readFigures()).totals.bookingCount).toBe(SCENARIOS.length);
  });

  test('a city’s figures leave out other cities', async () => {
    const { totals } = await readFigures({ city: 'Denver, CO' });
    expect(totals).toMatchObject({ bookingCount: 1, rentCents: 80_00, taxCents: 0 });
  });

  test('cities are paged by rent, highest first', async () => {
    const firstPage = await listCities({ limit: 1 });
    const secondPage = await listCities({ limit: 1, cursor: firstPage.nextCursor });
    expect(firstPage.items).toMatchObject([{ city: 'Austin, TX' }]);
    expect(secondPage).toMatchObject({ items: [{ city: 'Denver, CO' }], nextCursor: null });
  });

  test.each([' DENV', 'denver co', 'Denver, CO'])('"%s" finds one city', async (q) => {
    expect((await listCities({ q })).items).toMatchObject([{ city: 'Denver, CO' }]);
  });

  test('a city whose value is zero follows the others', async () => {
    const firstPage = await listCities({ sortBy: 'taxCents', limit: 1 });
    const { items } = await listCities({ sortBy: 'taxCents', cursor: firstPage.nextCursor });
    expect(items).toMatchObject([{ city: 'Denver, CO', taxCents: 0 }]);
  });

  test('rolling up the pending facts changes no reply', async () => {
    const readReplies = async () => [
      await readFigures(),
      await listCities(),
      (await lead.get('/staff/figures/export', PERIOD).expect(200)).text,
      (await lead.get('/staff/tax-export', { month: '2027-01' }).expect(200)).text,
    ];
    const expectedReplies = await readReplies();
    expect(await api.db.$count(pendingFacts)).toBeGreaterThan(0);

    await Promise.all([rollUpFacts(), api.db.execute(ROLL_UP_FACTS)]);

    expect(await api.db.$count(pendingFacts)).toBe(0);
    expect(await readReplies()).toEqual(expectedReplies);
  });
});

describe('a posting to a week that is rolled up', () => {
  let bookingId;
  beforeAll(async () => {
    api.setClock(TEST_START);
    bookingId = (await acceptedTrip(api, await createHost(OMAHA))).booking.id;
    await rollUpFacts();
  });

  const postAward = (db, amountCents) =>
    api.app.get(Ledger).postTransfer(db, 'coverage_award', { bookingId, amountCents });

  /** How much `work()` and a later rollup add to the claims paid. */
  async function measureAddedCents(work) {
    const readCents = async () => (await readFigures({ city: 'Omaha, NE' })).totals.claimsCents;
    const earlierCents = await readCents();
    await work();
    await rollUpFacts();
    return (await readCents()) - earlierCents;
  }

  test('counts if it commits after a later posting was rolled up', async () => {
    const addedCents = await measureAddedCents(() =>
      api.database.transaction(async (tx) => {
        await postAward(tx, 1_00);
        await postAward(api.db, 20_00);
        await api.db.execute(ROLL_UP_FACTS);
      }),
    );
    expect(addedCents).toBe(21_00);
  });

  test('commits while a rollup holds that week’s rows', async () => {
    const addedCents = await measureAddedCents(async () => {
      await postAward(api.db, 1_00);
      await api.database.transaction(async (tx) => {
        await tx.execute(ROLL_UP_FACTS);
        await postAward(api.db, 20_00);
      });
    });
    expect(addedCents).toBe(21_00);
  });
});

test('a sale on Sunday night counts in that week of the listing’s time zone', async () => {
  api.setClock('2027-01-10T23:30:00-08:00');
  await acceptedTrip(api, await createHost(SEATTLE));
  const readCount = async (lastDay) =>
    (await readFigures({ city: 'Seattle, WA', lastDay, weekCount: 1 })).totals.bookingCount;
  expect([await readCount('2027-01-10'), await readCount('2027-01-11')]).toEqual([1, 0]);
});

describe('of requests that were accepted, declined, ignored, withdrawn and instant', () => {
  let totals;
  beforeAll(async () => {
    api.setClock(TEST_START);
    const sendRequest = async (fields) =>
      requestedTrip(api, await createHost({ ...BOISE, ...fields }));
    const [accepted, declined] = [await sendRequest(), await sendRequest()];
    await sendRequest();
    await cancelTrip(await sendRequest());
    await sendRequest({ instantBook: true });
    api.setClock(addHours(TEST_START, 1));
    await acceptTrip(accepted.owner, accepted.booking);
    await rollUpFacts();
    api.setClock(addHours(TEST_START, 2));
    await declined.owner
      .post(`/bookings/${declined.booking.id}/decline`, { reason: 'It is in the shop.' })
      .expect(200);
    await api.advanceHours(24);
    ({ totals } = await readFigures({ city: 'Boise, ID' }));
  });

  test('the acceptance rate counts those that the host had to answer', () => {
    expect(totals).toMatchObject({
      acceptedCount: 1,
      declinedCount: 1,
      expiredCount: 1,
      acceptancePercent: 33,
    });
  });

  test('the reply time is the median of those that the host answered', () => {
    expect(totals.medianReplyMinutes).toBe(90);
  });
});

describe('the top city by rent', () => {
  // No other test posts within 13 weeks of it.
  const SALE_DAY = '2027-09-01';
  const bookingIds = {};

  const postRent = (cityName, amountCents) =>
    api.app.get(Ledger).postLineItems(api.db, {
      bookingId: bookingIds[cityName],
      source: 'change',
      lineItems: [{ code: 'rent', payee: 'owner', amountCents }],
    });

  const readTopCity = async (lastDay) => (await listCities({ lastDay, limit: 1 })).items[0].city;

  /** The top city while `centsByCity` is pending. Reverses the postings afterwards. */
  async function readTopCityWithPending(centsByCity) {
    api.setClock(`${SALE_DAY}T18:00:00Z`);
    for (const [name, cents] of Object.entries(centsByCity)) await postRent(name, cents);
    const topCity = await readTopCity(SALE_DAY);
    for (const [name, cents] of Object.entries(centsByCity)) await postRent(name, -cents);
    await rollUpFacts();
    return topCity;
  }

  // Seattle has $420, Omaha $320, Denver $220 and Boise $120. The next week has the reverse order.
  beforeAll(async () => {
    const positions = { Boise: BOISE, Denver: DENVER, Omaha: OMAHA, Seattle: SEATTLE };
    for (const [index, [name, position]] of Object.entries(positions).entries()) {
      api.setClock(`${SALE_DAY}T18:00:00Z`);
      bookingIds[name] = (await acceptedTrip(api, await createHost(position))).booking.id;
      await postRent(name, 100_00 * index);
      await rollUpFacts();
      api.setClock(`${addDays(SALE_DAY, 7)}T18:00:00Z`);
      await postRent(name, 4 - index);
      await rollUpFacts();
    }
  });

  test('counts a sale in the period’s first week', async () => {
    expect(await readTopCity(addDays(SALE_DAY, 7 * 12))).toBe('Seattle, WA');
  });

  test('leaves out a sale in the week before the period', async () => {
    expect(await readTopCity(addDays(SALE_DAY, 7 * 13))).toBe('Boise, ID');
  });

  test('can be the last one, after a pending sale', async () => {
    expect(await readTopCityWithPending({ Boise: 900_00 })).toBe('Boise, ID');
  });

  test('can be the third one, after pending refunds in the first two', async () => {
    expect(await readTopCityWithPending({ Seattle: -400_00, Omaha: -300_00 })).toBe('Denver, CO');
  });
});

test('a period without activity has blank weeks', async () => {
  expect(await readFigures({ lastDay: '2020-01-01', weekCount: 2 })).toEqual({
    totals: BLANK_FIGURES,
    weeks: ['2019-12-23', '2019-12-30'].map((weekStart) => ({ weekStart, ...BLANK_FIGURES })),
  });
});

test('a period of more than 52 weeks is refused', async () => {
  const { body } = await lead.get('/staff/figures', { ...PERIOD, weekCount: 53 }).expect(400);
  expect(body.fields).toEqual({ weekCount: 'A period has 1 to 52 weeks.' });
});

test.each(['', '/cities', '/export'])('/staff/figures%s is for leads only', async (suffix) => {
  const { body } = await agent.get(`/staff/figures${suffix}`, PERIOD).expect(403);
  expect(body.code).toBe('lead_only');
});
