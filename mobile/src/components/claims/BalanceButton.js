import { formatMoney } from '@towfolk/domain/format';
import { useState } from 'react';
import { CLAIM_SUBJECTS } from '../../hooks/useClaim';
import { payments } from '../../services/payments';
import { showSuccess } from '../../services/toasts';
import { PaymentSheet } from '../payments/PaymentSheet';
import { Button, Text } from '../ui';

/** Stays mounted once the balance is paid, so that its sheet can close. */
export function BalanceButton({ booking, decision: { balanceCents } }) {
  const [open, setOpen] = useState(false);
  const title = `Pay ${formatMoney(balanceCents)}`;
  return (
    <>
      {booking.actions.includes('payBalance') && (
        <>
          <Button title={title} onPress={() => setOpen(true)} />
          <Text variant="caption" color="muted" center>
            You can book again once it’s paid.
          </Text>
        </>
      )}
      <PaymentSheet
        open={open}
        onClose={() => setOpen(false)}
        amountCents={balanceCents}
        actionTitle={title}
        note="Your card is charged now, and all of it goes to the host."
        pay={(card) => payments.payBalance(booking.id, card)}
        refreshes={CLAIM_SUBJECTS}
        onPaid={() => showSuccess('Balance paid')}
      />
    </>
  );
}
