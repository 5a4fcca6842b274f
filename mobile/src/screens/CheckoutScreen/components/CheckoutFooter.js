import { formatMoney } from '@towfolk/domain/format';
import { IdExpiryGate } from '../../../components/account/IdExpiryGate';
import { SubmitFooter } from '../../../components/form';
import { Button } from '../../../components/ui';
import { getBookingWords } from '../bookingWords';

function getButtonTitle({ payment, quote }, words) {
  if (!payment.card) return 'Continue to payment';
  return quote ? words.formatAction(formatMoney(quote.totalCents)) : words.action;
}

export function CheckoutFooter({ checkout }) {
  const { listing, stay, problem, quote, quoteQuery, payment } = checkout;
  const words = getBookingWords(checkout);
  if (problem?.code === 'slot_unavailable') {
    return <Button title="Choose another time" onPress={checkout.clearTimes} />;
  }
  if (problem?.code === 'extra_unavailable') {
    return <Button title="Choose extras again" onPress={checkout.resetExtras} />;
  }
  if (problem?.fields?.deliveryZip) {
    return <Button title="Pick it up myself" onPress={checkout.delivery.clearDestination} />;
  }
  if (!stay || problem) {
    const title = problem ? 'Choose other dates' : 'Choose dates';
    return <Button title={title} onPress={checkout.openDates} />;
  }
  const amount = quote && !payment.card ? ` ${formatMoney(quote.totalCents)}` : '';
  return (
    <IdExpiryGate listingId={listing.id} stay={stay}>
      <SubmitFooter
        title={getButtonTitle(checkout, words)}
        icon={payment.card ? words.icon : undefined}
        note={words.formatFooterNote(amount)}
        busy={payment.busy || (!quote && quoteQuery.isFetching)}
        disabledReason={!quote && !quoteQuery.isFetching && 'The price hasn’t loaded yet.'}
        onPress={checkout.submit}
      />
    </IdExpiryGate>
  );
}
