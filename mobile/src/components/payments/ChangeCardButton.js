import { formatMoney } from '@towfolk/domain/format';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { NEW_CARD_ID, usePayment } from '../../hooks/usePayment';
import { payments } from '../../services/payments';
import { Button } from '../ui';
import { PaymentSheet } from './PaymentSheet';

/** Moves a request whose charge failed to another card. */
export function ChangeCardButton({ booking }) {
  const payment = usePayment({
    pay: (source) => payments.replaceCard(booking.id, source),
    refreshes: TRIP_SUBJECTS,
    success: () => `Card changed. We’ve told ${booking.otherPerson.name}`,
  });

  function openWithOtherCard() {
    const otherCard = payment.cards.find(
      ({ last4, isExpired }) => last4 !== booking.payment.cardLast4 && !isExpired,
    );
    payment.openSheet();
    payment.selectCard(otherCard?.id ?? NEW_CARD_ID);
  }

  return (
    <>
      <Button title="Change card" compact onPress={openWithOtherCard} />
      <PaymentSheet
        payment={payment}
        amountCents={booking.totalCents}
        actionTitle="Use this card"
        note={`We hold ${formatMoney(booking.totalCents)} on it, and release the old hold.`}
      />
    </>
  );
}
