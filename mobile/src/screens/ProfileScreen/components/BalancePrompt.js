import { formatMoney } from '@towfolk/domain/format';
import { RouteRow } from '../../../components/account/RouteRow';
import { IconDisc, RowGroup } from '../../../components/ui';
import { useUnpaidBalance } from '../../../hooks/useUnpaidBalance';

export function BalancePrompt() {
  const { data: balance } = useUnpaidBalance();
  if (!balance) return null;
  return (
    <RowGroup>
      <RouteRow
        to="Receipt"
        params={{ bookingId: balance.bookingId }}
        leading={<IconDisc name="wallet" tone="bad" size={44} />}
        title={`Pay your ${formatMoney(balance.amountCents)} balance`}
        detail="You can book again once it’s paid."
      />
    </RowGroup>
  );
}
