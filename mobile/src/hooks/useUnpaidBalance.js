import { useQuery } from '@tanstack/react-query';
import { sumAmounts } from '@towfolk/domain/pricing';
import { fetchBalances } from '../api/payments';
import { useViewer } from '../stores/session';

// One payment settles every balance of a trip.
function mergeOldestTripBalances({ items }) {
  if (items.length === 0) return null;
  const [{ bookingId, title }] = items;
  const balances = items.filter((balance) => balance.bookingId === bookingId);
  const lineItems = balances.flatMap((balance) => balance.lineItems);
  return { bookingId, title, lineItems, amountCents: sumAmounts(balances) };
}

/** What the viewer owes on their oldest unpaid trip. Its data is null if they owe nothing. */
export const useUnpaidBalance = () =>
  useQuery({
    queryKey: ['bookings', 'balances'],
    queryFn: () => fetchBalances({ role: 'renter' }),
    select: mergeOldestTripBalances,
    enabled: Boolean(useViewer()),
  });
