import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { getLineItemAccount, LEDGER_ACCOUNTS } from '@towfolk/domain/ledger';
import { sumAmounts } from '@towfolk/domain/pricing';
import { sql, sum } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { ledgerEntries, ledgerSubtotals } from '../database/schema/ledger.js';

/** The accounts that each kind of transfer debits and credits. */
const TRANSFERS = {
  capture: { debit: 'gateway', credit: 'renter_payable' },
  refund: { debit: 'renter_payable', credit: 'gateway' },
  payout: { debit: 'owner_payable', credit: 'gateway' },
  payout_return: { debit: 'gateway', credit: 'owner_payable' },
  coverage_award: { debit: 'claims_expense', credit: 'owner_payable' },
};

const MERGE_SUBTOTALS = sql`
  with removed as (delete from ledger_subtotals returning account, amount_cents)
  insert into ledger_subtotals (account, amount_cents)
  select account, sum(amount_cents) from removed group by account`;

/** The double-entry ledger. A capture credits the renter, and line items then spend that credit. */
@Injectable()
@Dependencies(Database, Deadlines, CLOCK)
export class Ledger {
  constructor(database, deadlines, clock) {
    Object.assign(this, { db: database.db, clock });
    deadlines.register('ledger subtotals', {
      table: ledgerSubtotals,
      // Only the newest row is due, so that a sweep merges once.
      where: sql`id = (select max(id) from ledger_subtotals)`,
      dueAt: ledgerSubtotals.postedAt,
      settle: (tx) => tx.execute(MERGE_SUBTOTALS),
    });
  }

  /** `event` is a key of TRANSFERS. */
  postTransfer(tx, event, { bookingId, operationId, amountCents }) {
    const { debit, credit } = TRANSFERS[event];
    const amounts = { [debit]: amountCents, [credit]: -amountCents };
    return this.#insertPosting(tx, { event, bookingId, operationId }, amounts);
  }

  postOperation(tx, operation, event = operation.kind) {
    return this.postTransfer(tx, event, { ...operation, operationId: operation.id });
  }

  postLineItems(tx, { bookingId, source, lineItems }) {
    const amounts = { renter_payable: sumAmounts(lineItems) };
    for (const line of lineItems) {
      const account = getLineItemAccount(line);
      amounts[account] = (amounts[account] ?? 0) - line.amountCents;
    }
    return this.#insertPosting(tx, { event: source, bookingId }, amounts);
  }

  /** `{ account, label, balanceCents }` for every account. They sum to zero. */
  async listBalances() {
    const totals = await this.db
      .select({ account: ledgerSubtotals.account, cents: sum(ledgerSubtotals.amountCents) })
      .from(ledgerSubtotals)
      .groupBy(ledgerSubtotals.account);
    return Object.entries(LEDGER_ACCOUNTS).map(([account, label]) => ({
      account,
      label,
      balanceCents: Number(totals.find((total) => total.account === account)?.cents ?? 0),
    }));
  }

  async #insertPosting(tx, posting, amountsByAccount) {
    const shared = { ...posting, postingId: randomUUID(), postedAt: this.clock.now() };
    const entries = Object.entries(amountsByAccount)
      .filter(([, amountCents]) => amountCents !== 0)
      .map(([account, amountCents]) => ({ ...shared, account, amountCents }));
    if (entries.length) await tx.insert(ledgerEntries).values(entries);
  }
}
