import { readFile } from 'node:fs/promises';
import { addHours } from '@towfolk/domain/dates';
import { CLEANING_FEE, createDeniableBilledTrip, getBillPath } from './support/bills.js';
import { handOver } from './support/inspections.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent } = useAgents(api);

const MIGRATION_URL = new URL(
  '../migrations/0028_later_bills_and_collections.sql',
  import.meta.url,
);

// The 1.0.0 fixture has no bills, so the test reverts this migration on current rows.
const REVERT_SQL = `
  alter table bills drop seq, drop due_at, drop collection_failed_at, drop earlier_late_days,
    drop return_denied_at, drop upheld_items;
  create unique index bills_booking_id_index on bills (booking_id);
  update bookings set late_days = late_days + earlier_late_days;
  alter table bookings drop collection_failed_at, drop earlier_late_days;
  alter table payouts drop return_notice_email;
  update charges set subject_id = booking_id where purpose = 'bill';
  update payment_operations set subject_id = booking_id where purpose = 'bill';`;

/** A trip whose bill an agent decided, before its return was denied and recorded again. */
async function createTripWithEarlierBill(decision) {
  const trip = await createDeniableBilledTrip(api);
  const { renter, owner, booking, inspection } = trip;
  await renter.post(`${getBillPath(trip)}/dispute`, { reason: 'I was on time.' }).expect(200);
  await agent
    .post(`/staff/bills/${booking.id}/decide`, { ...decision, reason: 'We checked the photos.' })
    .expect(204);
  await api.advanceHours(1);
  await owner.post(`/inspections/${inspection.id}/not-returned`).expect(200);
  api.setClock(addHours(booking.dueAt, 50));
  await handOver(trip, 'return');
  await api.waitForJobs();
  return trip;
}

test.each([
  ['fee', { lateDays: 0, feeIds: [CLEANING_FEE.id] }],
  ['late day', { lateDays: 1, feeIds: [] }],
])('a stored bill of which an agent upheld only the %s is backfilled', async (_item, decision) => {
  const trip = await createTripWithEarlierBill(decision);
  const readDraft = async () => (await trip.owner.get(getBillPath(trip)).expect(200)).body;
  const expected = await readDraft();
  await api.database.pool.query(REVERT_SQL + (await readFile(MIGRATION_URL, 'utf8')));
  expect(await readDraft()).toEqual(expected);
  await expectConsistentLedger(api);
});
