import { formatMoney } from '@towfolk/domain/format';
import { DateRangeSheet } from '../../../components/calendar';
import { Screen } from '../../../components/layout';
import { Rules } from '../../../components/listing/TrailerDetails/OwnerSections';
import { PaymentSheet } from '../../../components/payments/PaymentSheet';
import { TowCheckCard } from '../../../components/towing/TowCheckCard';
import { useCheckout } from '../../../hooks/useCheckout';
import { getBookingWords } from '../bookingWords';
import { CheckoutFooter } from './CheckoutFooter';
import { OptionRows } from './OptionRows';
import { QuoteCard } from './QuoteCard';
import { StaySummary } from './StaySummary';

export function RequestForm({ frame, listing, calendar, send }) {
  const checkout = useCheckout({ listing, calendar, send });
  const { stay, problem, quote } = checkout;
  const words = getBookingWords(checkout);
  return (
    <Screen {...frame} title={words.title} footer={<CheckoutFooter checkout={checkout} />}>
      <StaySummary checkout={checkout} />
      <OptionRows checkout={checkout} />
      {stay && !problem && <QuoteCard checkout={checkout} />}
      {checkout.vehicle && <TowCheckCard listing={listing} />}
      <Rules listing={listing} />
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
          getRemedy={({ bookingId }) =>
            bookingId && { title: 'View that trip', onPress: () => checkout.showTrip(bookingId) }
          }
        />
      )}
    </Screen>
  );
}
