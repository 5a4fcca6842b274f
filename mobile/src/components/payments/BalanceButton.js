import { formatMoney } from '@towfolk/domain/format';
import { CLAIM_SUBJECTS } from '../../hooks/useClaim';
import { usePayment } from '../../hooks/usePayment';
import { payments } from '../../services/payments';
import { SubmitFooter } from '../form';
import { PaymentSheet } from './PaymentSheet';

/** Pays `amountCents`, all that the renter owes on a trip. */
export function BalanceButton({ bookingId, amountCents, tripPayment }) {
  const payment = usePayment({
    pay: (source) => payments.payBalance(bookingId, source, amountCents),
    refreshes: CLAIM_SUBJECTS,
    success: () => 'Balance paid',
    tripPayment,
  });
  return (
    <>
      <SubmitFooter
        title="Pay the balance"
        note="You can book again once it’s paid."
        onPress={payment.openSheet}
      />
      <PaymentSheet
        payment={payment}
        amountCents={amountCents}
        actionTitle={`Pay ${formatMoney(amountCents)}`}
        note="Your card is charged now."
      />
    </>
  );
}
