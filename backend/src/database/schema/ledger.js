import { LEDGER_ACCOUNTS } from '@towfolk/domain/ledger';
import {
  bigint,
  bigserial,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

export const ledgerAccount = pgEnum('ledger_account', Object.keys(LEDGER_ACCOUNTS));

// Triggers refuse an update, a delete, and an insert that leaves a posting unbalanced.
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    postingId: uuid().notNull(),
    // An operation's kind, a line item's source, `coverage_award` or `payout_return`.
    event: text().notNull(),
    account: ledgerAccount().notNull(),
    amountCents: integer().notNull(),
    bookingId: uuid().notNull(),
    operationId: uuid(),
    postedAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId)],
);

// A trigger adds rows for each insert of entries, and a sweep merges them. So an account's balance
// is the sum of a few rows, and postings update no shared row.
export const ledgerSubtotals = pgTable('ledger_subtotals', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  account: ledgerAccount().notNull(),
  amountCents: bigint({ mode: 'number' }).notNull(),
  // Null once merged.
  postedAt: instant(),
});
