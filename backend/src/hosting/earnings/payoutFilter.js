import { shiftMonth } from '@towfolk/domain/hosting';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { payouts } from '../../database/schema/payouts.js';

export const matchesFilter = (
  ownerId,
  { from, to, listingId },
  table = payouts,
  dayColumn = payouts.countsOn,
) =>
  and(
    eq(table.ownerId, ownerId),
    from && gte(dayColumn, `${from}-01`),
    to && lt(dayColumn, `${shiftMonth(to, 1)}-01`),
    listingId && eq(table.listingId, listingId),
  );

const sumWhere = (condition) =>
  sql`coalesce(sum(${payouts.amountCents}) filter (where ${condition}), 0)`.mapWith(Number);

export const sumPaidCents = () => sumWhere(sql`${payouts.status} = 'paid'`);
export const sumFailedCents = () => sumWhere(sql`${payouts.status} = 'failed'`);
export const sumOnTheWayCents = () => sumWhere(sql`${payouts.status} = 'pending'`);
export const sumUnpaidCents = () => sumWhere(sql`${payouts.status} <> 'paid'`);
