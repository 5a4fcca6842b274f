import { formatMoment, formatMoney, preventLineBreaks } from '../format/index.js';
import { isPickupUnderWay } from './custody.js';

/** `{ title, steps }` for the renter of a Booking that was just made, or null once it has moved on. */
export function describeConfirmation(booking) {
  const { status, isInstant, selfService, payment, otherPerson, timeZone } = booking;
  const total = formatMoney(booking.totalCents);
  const formatInstant = (instant) => preventLineBreaks(formatMoment(instant, timeZone));
  if (isInstant && status === 'accepted' && !isPickupUnderWay(booking)) {
    return {
      title: 'Your trip is booked',
      steps: [
        `You paid ${total}, and ${otherPerson.name} has been told.`,
        `Pickup is ${formatInstant(booking.startsAt)}.${selfService ? ' Your access code opens here just before.' : ''}`,
        'Photograph all four sides of the trailer before you drive off.',
      ],
    };
  }
  const awaitsAnswer = status === 'requested' && payment.state === 'held' && !payment.captureFailed;
  if (isInstant || !awaitsAnswer) return null;
  return {
    title: 'Request sent',
    steps: [
      `${otherPerson.name} has until ${formatInstant(booking.respondBy)} to answer. We’ll let you know.`,
      `${total} is held on your card, and charged only if they accept.`,
      booking.delivery
        ? 'They then get your address, and their phone number appears here.'
        : 'The address and their phone number then appear here.',
    ],
  };
}
