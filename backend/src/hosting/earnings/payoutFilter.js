import { shiftMonth } from '@towfolk/domain/hosting';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { payouts } from '../../database/schema/payouts.js';

export const matchesFilter = (ownerId, { from, to, listingId }) =>
  and(
    eq(payouts.ownerId, ownerId),
    from && gte(payouts.countsOn, `${from}-01`),
    to && lt(payouts.countsOn, `${shiftMonth(to, 1)}-01`),
    listingId && eq(payouts.listingId, listingId),
  );

const sumWhere = (condition) =>
  sql`coalesce(sum(${payouts.amountCents}) filter (where ${condition}), 0)`.mapWith(Number);

export const paidCents = () => sumWhere(sql`${payouts.status} = 'paid'`);
export const sumFailedCents = () => sumWhere(sql`${payouts.status} = 'failed'`);
export const sumOnTheWayCents = () => sumWhere(sql`${payouts.status} = 'pending'`);
export const unpaidCents = () => sumWhere(sql`${payouts.status} <> 'paid'`);
