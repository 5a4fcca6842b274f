const GATEWAY_SIGNS = { capture: 1, refund: -1, payout: -1, payout_return: 1 };
const HOLD_SIGNS = { authorize: 1, capture: -1, void: -1 };

// For each booking id, pairs of amounts that must be equal.
const SELECT_AMOUNTS = `
  with ids as (select distinct booking_id as id from payment_operations)
  select ids.id as "bookingId", to_jsonb(ledger) as ledger, to_jsonb(charge) as charge,
    (select coalesce(sum(amount_cents), 0)::integer from payouts
      where booking_id = ids.id and status <> 'paid') as "unpaidPayouts",
    (select coalesce(sum(amount_cents), 0)::integer from line_items
      where booking_id = ids.id and b.accepted_at is not null) as "chargedLines",
    (select coalesce(sum(amount_cents), 0)::integer from line_items
      where booking_id = ids.id and source in ('trip', 'change')) as "priceLines",
    coalesce(b.total_cents, 0) as total,
    (select coalesce(sum(amount_cents), 0)::integer from balances
      where booking_id = ids.id and status = 'due') as "dueBalances",
    coalesce(b.balance_due_cents, 0) as "balanceDue",
    (select coalesce(sum(total_cents), 0)::integer from bills
      where booking_id = ids.id and status = 'paid') as "paidBills",
    (select coalesce(sum(captured_cents), 0)::integer from charges
      join bills on bills.charge_id = charges.id and bills.id = charges.subject_id
      where charges.booking_id = ids.id) as "billCaptures",
    (select coalesce(sum(coalesce((upheld_items ->> 'lateDays')::integer, late_days)), 0)::integer
      from bills where booking_id = ids.id and return_denied_at is not null
        and status <> 'dismissed') as "deniedReturnDays",
    coalesce(b.earlier_late_days, 0) as "earlierLateDays",
    (select count(*)::integer from payouts join users on users.id = payouts.owner_id
      where booking_id = ids.id and status <> 'paid' and successor_id is not null) as "unmovedPayouts"
  from ids
  left join bookings b on b.id = ids.id
  cross join lateral (
    select coalesce(sum(amount_cents) filter (where account = 'gateway'), 0) as gateway,
      -coalesce(sum(amount_cents) filter (where account = 'owner_payable'), 0) as owner,
      -coalesce(sum(amount_cents) filter (where account = 'renter_payable'), 0) as renter
    from ledger_entries where booking_id = ids.id) ledger
  cross join lateral (
    select coalesce(sum(held_cents) filter (where status in ('held', 'capturing')), 0) as held,
      coalesce(sum(refund_pending_cents), 0) as "refundPending",
      coalesce(sum(captured_cents - refunded_cents - refund_pending_cents), 0) as kept
    from charges where booking_id = ids.id) charge`;

/**
 * Compares each booking's ledger with the gateway's, and with its charges, line items, balances and
 * payouts. Returns the amounts that differ. No operation may be unsettled.
 */
export async function findLedgerViolations(queryRows, gatewayEntries) {
  const violations = [];
  for (const { bookingId, ledger, charge, ...sums } of await queryRows(SELECT_AMOUNTS)) {
    const sumAtGateway = (signs) =>
      gatewayEntries
        .filter((entry) => entry.bookingId === bookingId)
        .reduce((sum, { kind, amountCents }) => sum + (signs[kind] ?? 0) * amountCents, 0);
    const pairs = {
      gatewayAccount: [ledger.gateway, sumAtGateway(GATEWAY_SIGNS)],
      liveHolds: [charge.held, sumAtGateway(HOLD_SIGNS)],
      ownerPayable: [ledger.owner, sums.unpaidPayouts],
      renterPayable: [ledger.renter, charge.refundPending],
      chargedLines: [sums.chargedLines, charge.kept],
      total: [sums.total, sums.priceLines],
      balanceDue: [sums.balanceDue, sums.dueBalances],
      paidBills: [sums.paidBills, sums.billCaptures],
      earlierLateDays: [sums.earlierLateDays, sums.deniedReturnDays],
      unmovedPayouts: [sums.unmovedPayouts, 0],
    };
    for (const [name, [actual, expected]] of Object.entries(pairs)) {
      if (actual !== expected) violations.push({ bookingId, name, actual, expected });
    }
  }
  return violations;
}

export async function expectConsistentLedger(api) {
  await api.waitForJobs();
  const queryRows = async (text) => (await api.database.pool.query(text)).rows;
  expect(await findLedgerViolations(queryRows, await api.gateway.ledger())).toEqual([]);
}
