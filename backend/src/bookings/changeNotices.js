import { CHANGE_CAUSES, formatDifference, formatNewTimes } from '@towfolk/domain/changes';
import { formatMoment, formatMoney } from '@towfolk/domain/format';
import { formatDue } from '@towfolk/domain/trips';

const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

const describeNewTimes = ({ booking, change }) =>
  `${booking.title}. ${formatNewTimes(change, booking.timeZone)}.`;

const describeEarnings = ({ change }) =>
  `You earn ${formatDifference(change.payoutDifferenceCents)}.`;

const describeUnchangedTrip = ({ booking, change, trip }) =>
  joinSentences(
    `${trip}.`,
    CHANGE_CAUSES[change.cause],
    `The trip stays as booked, due back ${formatDue(booking)}.`,
    change.reason && `“${change.reason}”`,
  );

function describePayment({ change: { differenceCents }, refundCents }) {
  if (differenceCents > 0) return `Your card was charged ${formatMoney(differenceCents)}.`;
  return refundCents > 0 && `${formatMoney(refundCents)} is going back to your card.`;
}

/** By the change's new status: see BookingNotifier.notifyParties. */
export const CHANGE_NOTICES = {
  requested: (facts) => ({
    kind: 'request',
    owner: [
      `${facts.names.renter} asks to change a trip`,
      joinSentences(
        describeNewTimes(facts),
        describeEarnings(facts),
        `Answer by ${formatMoment(facts.change.respondBy, facts.booking.timeZone)}.`,
      ),
    ],
  }),
  accepted: (facts) => ({
    kind: 'answer',
    updatesCalendar: true,
    renter: [
      'Your trip is changed',
      joinSentences(describeNewTimes(facts), describePayment(facts)),
    ],
    owner: [
      facts.change.isInstant
        ? `${facts.names.renter} is keeping your trailer longer`
        : `${facts.names.renter}’s trip is changed`,
      joinSentences(describeNewTimes(facts), describeEarnings(facts)),
    ],
  }),
  declined: (facts) => ({
    kind: 'answer',
    renter: ['Your change was declined', describeUnchangedTrip(facts)],
  }),
  withdrawn: (facts) => ({
    kind: 'cancellation',
    owner: [`${facts.names.renter} withdrew a change`, describeUnchangedTrip(facts)],
  }),
  expired: (facts) => ({
    kind: 'expiry',
    renter: ['Your change expired', describeUnchangedTrip(facts)],
  }),
  unpaid: (facts) => ({
    kind: 'payment',
    renter: [
      'We couldn’t charge your card for the change',
      `${describeUnchangedTrip(facts)} You can try again with another card.`,
    ],
    owner: !facts.change.isInstant && [
      `${facts.names.renter}’s change wasn’t paid`,
      describeUnchangedTrip(facts),
    ],
  }),
};
