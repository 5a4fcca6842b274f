import { useQuery } from '@tanstack/react-query';
import { formatMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import { bookingKeys } from '../api/keys';
import { fetchBalances, waiveBalance } from '../api/payments';
import { useViewer } from '../stores/session';
import { useAction } from './useAction';
import { CLAIM_SUBJECTS } from './useClaim';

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
    queryKey: bookingKeys.balances,
    queryFn: () => fetchBalances({ role: 'renter' }),
    select: mergeOldestTripBalances,
    enabled: Boolean(useViewer()),
  });

export const useBalanceWaiver = (balanceId, shareCents) =>
  useAction(() => waiveBalance(balanceId, { amountCents: shareCents }), {
    refreshes: CLAIM_SUBJECTS,
    success: `${formatMoney(shareCents)} waived`,
  });
