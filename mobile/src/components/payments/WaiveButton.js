import { formatMoney } from '@towfolk/domain/format';
import { useBalanceWaiver } from '../../hooks/useUnpaidBalance';
import { confirm } from '../../stores/question';
import { Button } from '../ui';

/** Lets a host give up `shareCents`, their share of an unpaid balance. Other props are Button's. */
export function WaiveButton({ balanceId, shareCents, ...buttonProps }) {
  const amount = formatMoney(shareCents);
  const { run, busy } = useBalanceWaiver(balanceId, shareCents);

  async function confirmWaiver() {
    const isConfirmed = await confirm({
      title: `Waive ${amount}?`,
      message: 'The renter no longer owes it, and you won’t be paid it. This can’t be undone.',
      confirmLabel: 'Waive for good',
      cancelLabel: 'Keep waiting',
      destructive: true,
    });
    if (isConfirmed) run();
  }

  return (
    <Button
      kind="link"
      compact
      title={`Waive your ${amount}`}
      busy={busy}
      onPress={confirmWaiver}
      {...buttonProps}
    />
  );
}
