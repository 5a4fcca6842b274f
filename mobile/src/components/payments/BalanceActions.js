import { BalanceButton } from './BalanceButton';
import { WaiveButton } from './WaiveButton';

/** What the viewer can do about a trip's unpaid balance from `source`: pay it, or waive their share. */
export function BalanceActions({ booking, source, sourceId }) {
  const balance = booking.balances.find(
    (one) =>
      one.status === 'due' && one.source === source && (!sourceId || one.sourceId === sourceId),
  );
  if (!balance) return null;
  if (booking.role === 'owner') {
    return (
      balance.ownerCents > 0 && (
        <WaiveButton balanceId={balance.id} shareCents={balance.ownerCents} />
      )
    );
  }
  return (
    <BalanceButton
      bookingId={booking.id}
      amountCents={booking.balanceDueCents}
      tripPayment={booking.payment}
    />
  );
}
