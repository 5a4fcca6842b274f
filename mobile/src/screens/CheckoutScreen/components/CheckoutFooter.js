import { formatMoney } from '@towfolk/domain/format';
import { IdExpiryGate } from '../../../components/account/IdExpiryGate';
import { SubmitFooter } from '../../../components/form';
import { Button } from '../../../components/ui';

function getButtonTitle({ payment, quote }) {
  if (!payment.card) return 'Continue to payment';
  return quote ? `Send request · ${formatMoney(quote.totalCents)}` : 'Send request';
}

export function CheckoutFooter({ checkout }) {
  const { listing, stay, problem, quote, quoteQuery, payment } = checkout;
  if (!stay || problem) {
    const title = problem ? 'Choose other dates' : 'Choose dates';
    return <Button title={title} onPress={checkout.openDates} />;
  }
  const amount = quote && !payment.card ? ` ${formatMoney(quote.totalCents)}` : '';
  return (
    <IdExpiryGate listingId={listing.id} stay={stay}>
      <SubmitFooter
        title={getButtonTitle(checkout)}
        note={`You pay${amount} only if the host accepts.`}
        busy={payment.busy || (!quote && quoteQuery.isFetching)}
        disabledReason={!quote && !quoteQuery.isFetching && 'The price hasn’t loaded yet.'}
        onPress={checkout.submit}
      />
    </IdExpiryGate>
  );
}
