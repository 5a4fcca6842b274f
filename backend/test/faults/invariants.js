import { findLedgerViolations } from '../support/ledgerInvariants.js';
import { TEST_BANK_ACCOUNTS, TEST_CARDS } from '../support/trips.js';

const OCCUPIES_DATES = `status in ('accepted', 'active', 'returned', 'disputed', 'completed')`;

const SECRET_PATTERN = new RegExp(
  [
    ...Object.values(TEST_CARDS).map(({ number }) => number),
    ...Object.values(TEST_BANK_ACCOUNTS).map(({ accountNumber }) => accountNumber),
    // Three digits occur anywhere by chance, so a CVC is matched only after its field name.
    'cvc\\W+\\d{3}',
  ].join('|'),
  'gi',
);

/** Returns `getCents(bookingId, kind)` for `entries` of `{ bookingId, kind, amountCents }`. */
function indexTotals(entries) {
  const totals = new Map();
  const getCents = (bookingId, kind) => totals.get(`${bookingId} ${kind}`) ?? 0;
  for (const { bookingId, kind, amountCents } of entries) {
    totals.set(`${bookingId} ${kind}`, getCents(bookingId, kind) + amountCents);
  }
  return getCents;
}

const findDoubleBookings = (cluster) =>
  cluster.queryRows(`
    select listing_id, (start_date + day_index)::text as date
    from bookings, generate_series(0, days - 1) as day_index
    where ${OCCUPIES_DATES} group by 1, 2 having count(*) > 1`);

const findCalendarMismatches = (cluster) =>
  cluster.queryRows(`
    select id, status from bookings
    where (select count(*) from blocked_dates where booking_id = bookings.id)
      <> case when ${OCCUPIES_DATES} then days else 0 end`);

/** Compares the gateway's ledger with the operations that Towfolk recorded as succeeded. */
async function findLedgerMismatches(cluster, ledger) {
  const operations = await cluster.queryRows(`
    select booking_id as "bookingId", kind, amount_cents as "amountCents"
    from payment_operations where status = 'succeeded'`);
  const getGatewayCents = indexTotals(ledger);
  const getRecordedCents = indexTotals(operations);
  return [...ledger, ...operations].filter(
    ({ bookingId, kind }) => getGatewayCents(bookingId, kind) !== getRecordedCents(bookingId, kind),
  );
}

/** A hold is live exactly while it is the charge of an open request or change. */
const findStrayHolds = (cluster) =>
  cluster.queryRows(`
    select charges.id, charges.status from charges
    left join bookings on bookings.id = charges.booking_id and bookings.charge_id = charges.id
    left join trip_changes on trip_changes.charge_id = charges.id
    where purpose in ('trip', 'change', 'balance') and (charges.status = 'held')
      <> coalesce(bookings.status = 'requested', trip_changes.status = 'requested', false)`);

/** Every notification is mailed at least once, except those for chat messages. */
async function findLostMail(cluster) {
  const expectedMail = await cluster.queryRows(`
    select email, title, count(*)::integer as "expectedCount"
    from notifications join users on users.id = user_id
    where kind not in ('message', 'support') group by 1, 2`);
  const countReceived = ({ email, title }) =>
    cluster.mailSink.messages.filter(({ to, subject }) => to === email && subject === title).length;
  return expectedMail.filter((mail) => countReceived(mail) < mail.expectedCount);
}

const findCrashes = (cluster) =>
  cluster.processes
    .filter(({ isRunning, wasKilled }) => !isRunning && !wasKilled)
    .map(({ output }) => output.slice(-2000));

/** Searches every table, queued job and server log for a card number, CVC or account number. */
export async function findLeakedSecrets(cluster) {
  const tables = await cluster.queryRows(`
    select tablename as source,
      query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), false, false, '') as text
    from pg_tables where schemaname in ('public', 'pgboss')`);
  const logs = cluster.processes.map(({ output }) => ({ source: 'log', text: output }));
  return [...tables, ...logs].flatMap(({ source, text }) =>
    (text.match(SECRET_PATTERN) ?? []).map((secret) => ({ source, secret })),
  );
}

/** The violations in the whole cluster, by invariant. Empty if it is consistent. Run recovery first. */
export async function findViolations(cluster) {
  const ledger = await cluster.gateway.readLedger();
  const violations = {
    crashes: findCrashes(cluster),
    doubleBookings: await findDoubleBookings(cluster),
    calendarMismatches: await findCalendarMismatches(cluster),
    ledgerMismatches: await findLedgerMismatches(cluster, ledger),
    wrongAmounts: await findLedgerViolations((text) => cluster.queryRows(text), ledger),
    strayHolds: await findStrayHolds(cluster),
    lostMail: await findLostMail(cluster),
    leakedSecrets: await findLeakedSecrets(cluster),
  };
  return Object.fromEntries(Object.entries(violations).filter(([, items]) => items.length));
}
