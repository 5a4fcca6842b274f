import { formatPrice } from '../format/index.js';
import { getTripCoverage } from '../pricing/index.js';
import { FREE_CANCEL_HOURS, LATE_REFUND_PERCENT } from '../trips/index.js';

function describeCoverage(booking) {
  const { name, capCents } = getTripCoverage(booking);
  return capCents
    ? `${name} covers damage up to ${formatPrice(capCents)}. You pay for any damage beyond that.`
    : 'None. You pay for any damage.';
}

/** What the renter of a Booking agreed to at checkout, as `{ title, text }`. */
export function listAgreedTerms(booking) {
  const { payment, fees = [], rules } = booking;
  return [
    { title: 'Damage coverage', text: describeCoverage(booking) },
    {
      title: 'Cancelling',
      text: `A full refund more than ${FREE_CANCEL_HOURS} hours before pickup, or if the host cancels. After that, ${LATE_REFUND_PERCENT}% of the rent is refunded, and coverage, fees and any extras or delivery in full.`,
    },
    {
      title: 'Late days and fees',
      // Version 1.0.0 kept no card, so its renters never agreed to this.
      text:
        payment.paymentMethodId && 'This trip’s card also pays for any late days and listed fees.',
    },
    {
      title: 'Listed fees',
      text: fees.map(({ name, priceCents }) => `${name}: ${formatPrice(priceCents)}`).join('\n'),
    },
    { title: 'The host’s rules', text: rules },
  ].filter(({ text }) => text);
}
