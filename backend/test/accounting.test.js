import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { ChargePurposes } from '../src/payments/chargePurposes.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, readTrip } from './support/trips.js';

const api = useTestApi();
const { lead } = useAgents(api);

const runSql = (text) => api.database.pool.query(text);

const saveTexasRate = (ratePercent) =>
  lead.put('/staff/tax-rates/TX', { name: 'Sales tax', ratePercent }).expect(200);

async function readLedgerBalances() {
  const { items } = (await lead.get('/staff/ledger/balances').expect(200)).body;
  const nonZero = items.filter(({ balanceCents }) => balanceCents !== 0);
  return Object.fromEntries(nonZero.map(({ account, balanceCents }) => [account, balanceCents]));
}

async function readTaxExport(month) {
  const { text } = await lead.get('/staff/tax-export', { month }).expect(200);
  return parse(text, { bom: true }).slice(1);
}

describe('the $219 trip, paid late on Jan 31 and cancelled in February 47 hours ahead', () => {
  const EXPECTED_BALANCES = { gateway: 66_00, owner_payable: -60_00, tax_payable: -6_00 };
  let trip;

  beforeAll(async () => {
    await saveTexasRate(10);
    api.setClock('2027-02-01T05:30:00Z');
    trip = await acceptedTrip(api, { startDate: '2027-02-10', totalCents: 219_00 });
    await saveTexasRate(20);
    api.setClock('2027-02-08T16:00:00Z');
    await trip.renter
      .post(`/bookings/${trip.booking.id}/cancel`, { refundCents: 153_00 })
      .expect(200);
    await api.waitForJobs();
  });

  test('keeps half the rent and its tax, at the frozen rate', async () => {
    const { receipt, adjustments } = await readTrip(trip.renter, trip.booking);
    expect(receipt.paidCents).toBe(66_00);
    expect(adjustments.slice(-2)).toMatchObject([
      { code: 'late_cancellation', amountCents: 60_00 },
      { code: 'tax', label: 'Sales tax (10%)', amountCents: 6_00 },
    ]);
  });

  test('agrees with the gateway', () => expectConsistentLedger(api));

  test('is in the ledger’s balances', async () => {
    expect(await readLedgerBalances()).toEqual(EXPECTED_BALANCES);
  });

  test('has the same balances once a sweep has merged the subtotals', async () => {
    api.setClock('2027-02-08T17:00:00Z');
    await api.advanceHours(0);
    expect(
      (await runSql('select from ledger_subtotals where posted_at is not null')).rowCount,
    ).toBe(0);
    expect(await readLedgerBalances()).toEqual(EXPECTED_BALANCES);
  });

  test.each([
    ['2027-01', [['TX', 'Sales tax', '10', 'No', '120.00', '12.00', '0.00', '12.00']]],
    ['2027-02', [['TX', 'Sales tax', '10', 'No', '-60.00', '0.00', '6.00', '-6.00']]],
    ['2027-03', []],
  ])('gives the tax export of %s', async (month, expectedRows) => {
    expect(await readTaxExport(month)).toEqual(expectedRows);
  });
});

describe('PostgreSQL refuses', () => {
  test('an unbalanced posting', async () => {
    const insert = `insert into ledger_entries (posting_id, event, account, amount_cents, booking_id, posted_at)
      values ('${randomUUID()}', 'capture', 'gateway', 100, '${randomUUID()}', now())`;
    await expect(runSql(insert)).rejects.toThrow('must sum to zero');
  });

  test.each([
    'update ledger_entries set amount_cents = 0',
    'delete from ledger_entries',
    'update line_items set amount_cents = 0',
    'delete from line_items',
  ])('%s', (statement) => expect(runSql(statement)).rejects.toThrow('append-only'));
});

describe('a charge purpose stops the boot', () => {
  test('if a handler is missing', () => {
    expect(() => new ChargePurposes().onModuleInit()).toThrow('"trip" has no verifyHold handler');
  });

  test('if a handler is registered twice', () => {
    const register = () => api.app.get(ChargePurposes).registerHandlers('trip', { onHeld() {} });
    expect(register).toThrow('"trip" has two onHeld handlers');
  });
});
