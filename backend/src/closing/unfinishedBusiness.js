import { OPEN_BILL_STATUSES } from '@towfolk/domain/bills';
import { formatCount, formatMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { and, eq, gt, inArray, ne, or, sql, sum } from 'drizzle-orm';
import { isTripOf } from '../bookings/bookingWrites.js';
import { balances as balanceTable } from '../database/schema/balances.js';
import { bills as billTable } from '../database/schema/bills.js';
import { bookings } from '../database/schema/bookings.js';
import { payouts } from '../database/schema/payouts.js';

const TRIPS_NAMED = 3;
const lists = new Intl.ListFormat('en-US');

/** What deleting an account has to wait for. `trips` names the soonest of `tripCount`. */
export async function findUnfinishedBusiness(db, userId) {
  const { id, title, startDate, endDate, startsAt, balanceDueCents } = bookings;
  const isOpen = and(isTripOf(userId), inArray(bookings.status, OPEN_STATUSES));
  // Trips come first: one that ends meanwhile may leave a bill, that a balance, and that a payout.
  const tripRows = await db
    .select({ trip: { id, title, startDate, endDate }, tripCount: sql`(count(*) over ())::int` })
    .from(bookings)
    .where(isOpen)
    // Sorted by starts_at alone, the planner would walk that table-wide index through all past trips.
    .orderBy(startDate, startsAt, id)
    .limit(TRIPS_NAMED);
  const trips = tripRows.map(({ trip }) => trip);
  const tripCount = tripRows[0]?.tripCount ?? 0;
  const bills = await db
    .select({ bookingId: id, title, amountCents: billTable.totalCents })
    .from(billTable)
    .innerJoin(bookings, eq(bookings.id, billTable.bookingId))
    .where(
      and(
        or(eq(billTable.renterId, userId), eq(billTable.ownerId, userId)),
        inArray(billTable.status, OPEN_BILL_STATUSES),
      ),
    );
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
  const ready = !trips.length && !bills.length && !balances.length && !unpaidPayoutCents;
  return { ready, trips, tripCount, bills, balances, waivableBalances, unpaidPayoutCents };
}

/** "1 open trip and $120.00 in unpaid payouts" */
export const describeUnfinishedBusiness = ({ tripCount, bills, balances, unpaidPayoutCents }) =>
  lists.format(
    [
      tripCount && formatCount(tripCount, 'open trip'),
      bills.length && formatCount(bills.length, 'open bill'),
      ...balances.map(({ amountCents }) => `a balance of ${formatMoney(amountCents)}`),
      unpaidPayoutCents && `${formatMoney(unpaidPayoutCents)} in unpaid payouts`,
    ].filter(Boolean),
  );
