import { formatCard } from '@towfolk/domain/cards';
import { formatDay, formatMoney } from '@towfolk/domain/format';

export const getFirstName = ({ name }) => name.split(' ')[0];

export function describeAvailability({ extensions, availableUntil }) {
  if (extensions.length === 0) return 'This trailer isn’t free for another day after your trip.';
  return availableUntil
    ? `Available until ${formatDay(availableUntil)}.`
    : 'Extra days are at the rates you booked.';
}

/** The title of the button that sends `quote`. */
export function formatProposalAction(booking, quote) {
  const price = quote?.differenceCents > 0 && formatMoney(quote.differenceCents);
  if (quote?.isInstant) return price ? `Extend for ${price}` : 'Extend for free';
  return [`Ask ${getFirstName(booking.otherPerson)}`, price].filter(Boolean).join(' · ');
}

/** What happens to the renter's money. `card` is null if one must be typed. */
export function describeProposalPayment(booking, quote, card) {
  const { differenceCents, refundCents, isInstant } = quote;
  const host = getFirstName(booking.otherPerson);
  if (refundCents > 0) return `You get ${formatMoney(refundCents)} back if ${host} agrees.`;
  if (differenceCents < 0) return 'This trip is already refunded in full.';
  if (differenceCents === 0) return 'Your total stays the same.';
  const cardName = card ? formatCard(card) : 'Your card';
  return `${cardName} is charged ${isInstant ? 'now' : `only if ${host} agrees`}.`;
}
