import { formatMoney } from '@towfolk/domain/format';
import { DateRangeSheet } from '../../../components/calendar';
import { DeliveryOffer } from '../../../components/delivery/DeliveryOffer';
import { Screen } from '../../../components/layout';
import { Rules } from '../../../components/listing/TrailerDetails/HostSections';
import { PaymentSheet } from '../../../components/payments/PaymentSheet';
import { TowCheckCard } from '../../../components/towing/TowCheckCard';
import { useCheckout } from '../../../hooks/useCheckout';
import { getBookingWords } from '../bookingWords';
import { CheckoutFooter } from './CheckoutFooter';
import { DeliverySheet } from './DeliverySheet';
import { OptionRows } from './OptionRows';
import { QuoteCard } from './QuoteCard';
import { StaySummary } from './StaySummary';

function findRemedy({ bookingId, fields }, { showTrip, payment, delivery }) {
  if (bookingId) return { title: 'View that trip', onPress: () => showTrip(bookingId) };
  if (!fields?.deliveryAddress && !fields?.deliveryZip) return null;
  return {
    title: 'Edit the address',
    onPress() {
      payment.closeSheet();
      delivery.openSheet();
    },
  };
}

export function RequestForm({ frame, listing, calendar, send }) {
  const checkout = useCheckout({ listing, calendar, send });
  const { stay, problem, quote, delivery } = checkout;
  const words = getBookingWords(checkout);
  return (
    <Screen {...frame} title={words.title} footer={<CheckoutFooter checkout={checkout} />}>
      <StaySummary checkout={checkout} />
      <OptionRows checkout={checkout} />
      {stay && !problem && <QuoteCard checkout={checkout} />}
      {checkout.vehicle && !delivery.destination && <TowCheckCard listing={listing} />}
      {listing.delivery && !delivery.destination && (
        <DeliveryOffer listing={listing} onChoose={delivery.openSheet} />
      )}
      <Rules listing={listing} />
      {listing.delivery && <DeliverySheet checkout={checkout} />}
      <DateRangeSheet
        {...calendar}
        today={checkout.today}
        open={checkout.isPickingDates}
        onClose={checkout.closeDates}
        value={problem ? null : stay}
        onChange={checkout.changeStay}
      />
      {quote && (
        <PaymentSheet
          payment={checkout.payment}
          amountCents={quote.totalCents}
          actionTitle={words.action}
          note={`${words.formatSheetNote(formatMoney(quote.totalCents))} This card also pays for any late days and listed fees.`}
          getRemedy={(error) => findRemedy(error, checkout)}
        />
      )}
    </Screen>
  );
}
