import { formatCount, formatMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { and, eq, gt, inArray, ne, sql, sum } from 'drizzle-orm';
import { isTripOf } from '../bookings/bookingWrites.js';
import { balances as balanceTable } from '../database/schema/balances.js';
import { bookings } from '../database/schema/bookings.js';
import { payouts } from '../database/schema/payouts.js';

const TRIPS_NAMED = 3;
const lists = new Intl.ListFormat('en-US');

/** What deleting an account has to wait for. `trips` names the soonest of `tripCount`. */
export async function findUnfinishedBusiness(db, userId) {
  const { id, title, startDate, endDate, startsAt, balanceDueCents } = bookings;
  const isOpen = and(isTripOf(userId), inArray(bookings.status, OPEN_STATUSES));
  // Trips come first: one that ends meanwhile may leave a balance, and that in turn a payout.
  const tripRows = await db
    .select({ trip: { id, title, startDate, endDate }, tripCount: sql`(count(*) over ())::int` })
    .from(bookings)
    .where(isOpen)
    // Sorted by starts_at alone, the planner would walk that table-wide index through all past trips.
    .orderBy(startDate, startsAt, id)
    .limit(TRIPS_NAMED);
  const trips = tripRows.map(({ trip }) => trip);
  const tripCount = tripRows[0]?.tripCount ?? 0;
  const balances = await db
    .select({ bookingId: id, title, amountCents: balanceDueCents })
    .from(bookings)
    .where(and(eq(bookings.renterId, userId), gt(balanceDueCents, 0)));
  // An owner's share of a balance counts as an unpaid payout, until it is collected or waived.
  const waivableBalances = await db
    .select({ id: balanceTable.id, bookingId: id, title, amountCents: balanceTable.ownerCents })
    .from(balanceTable)
    .innerJoin(bookings, eq(bookings.id, balanceTable.bookingId))
    .where(
      and(
        eq(balanceTable.ownerId, userId),
        eq(balanceTable.status, 'due'),
        gt(balanceTable.ownerCents, 0),
      ),
    );
  const [unpaid] = await db
    .select({ cents: sum(payouts.amountCents) })
    .from(payouts)
    .where(and(eq(payouts.ownerId, userId), ne(payouts.status, 'paid')));
  const unpaidPayoutCents = sumAmounts(waivableBalances) + Number(unpaid.cents);
  const ready = !trips.length && !balances.length && !unpaidPayoutCents;
  return { ready, trips, tripCount, balances, waivableBalances, unpaidPayoutCents };
}

/** "1 open trip and $120.00 in unpaid payouts" */
export const describeUnfinishedBusiness = ({ tripCount, balances, unpaidPayoutCents }) =>
  lists.format(
    [
      tripCount && formatCount(tripCount, 'open trip'),
      ...balances.map(({ amountCents }) => `a damage balance of ${formatMoney(amountCents)}`),
      unpaidPayoutCents && `${formatMoney(unpaidPayoutCents)} in unpaid payouts`,
    ].filter(Boolean),
  );
