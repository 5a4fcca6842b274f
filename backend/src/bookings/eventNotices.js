import { ANSWER_HOURS } from '@towfolk/domain/claims';
import { formatMoment, formatMoney } from '@towfolk/domain/format';
import { REVIEW_DAYS } from '@towfolk/domain/reviews';
import { getCancellationTerms, formatDue, otherParty } from '@towfolk/domain/trips';
import { formatDeliveryNote, formatExtrasNote } from './optionNotices.js';

const formatDeadline = (booking, deadline) => formatMoment(booking[deadline], booking.timeZone);
const formatReason = (reason) => (reason ? ` Reason: ${reason}` : '');
const formatSupportReason = (reason) =>
  reason ? ` Support confirmed it.${formatReason(reason)}` : '';
const describeReleasedHold = (booking) =>
  `The ${formatMoney(booking.totalCents)} hold on your card is released, and you weren’t charged.`;
const describeStart = (booking) =>
  booking.deliveryArea
    ? `Delivery is ${formatDeadline(booking, 'startsAt')}.`
    : `Pickup is ${formatDeadline(booking, 'startsAt')}; the address is on your trip.`;
const buildNoticeForBoth = (title, body) => ({ renter: [title, body], owner: [title, body] });

const buildWithdrawalNotice = ({ booking, names, trip, byStaff, reason }) => ({
  kind: 'cancellation',
  renter: byStaff && [
    'Support withdrew your request',
    `${trip}. ${describeReleasedHold(booking)}${formatReason(reason)}`,
  ],
  owner: [`${names.renter}’s request was withdrawn`, `${trip}. There’s nothing left to answer.`],
});

function buildCancellationNotice({ before, names, trip, actor, byStaff, cause, reason, at }) {
  const { refundCents, keptCents } = getCancellationTerms(before, actor, at);
  const getTitle = (role) => {
    if (byStaff || actor === 'system') return 'Support cancelled your trip';
    return `${role === actor ? 'You' : names[actor]} cancelled the trip`;
  };
  const earlier = before.refundCents
    ? `, besides the ${formatMoney(before.refundCents)} refunded earlier`
    : '';
  const refund = `${formatMoney(refundCents)} goes back to your card${earlier}.`;
  if (cause === 'trailer_lost') {
    const body = `${trip}. The trailer didn’t come back from an earlier trip.`;
    return {
      kind: 'cancellation',
      renter: [getTitle('renter'), `${body} ${refund}`],
      owner: [getTitle('owner'), body],
    };
  }
  const share = keptCents ? ` You get ${formatMoney(keptCents)} for the late cancellation.` : '';
  return {
    kind: 'cancellation',
    renter: [getTitle('renter'), `${trip}. ${refund}${formatReason(reason)}`],
    owner: [getTitle('owner'), `${trip}. The dates are open again.${share}${formatReason(reason)}`],
  };
}

const LOST_TRAILERS = { never_returned: 'missing', wreck: 'wrecked', theft: 'stolen' };

const announceLoss = ({ trip, cause }) => ({
  kind: 'claim',
  renter: [
    `Support opened a claim for the ${LOST_TRAILERS[cause]} trailer`,
    `${trip}. You have ${ANSWER_HOURS} hours to tell your side before support decides.`,
  ],
  owner: [
    'Support opened a claim for your trailer',
    `${trip}. Your listing is paused meanwhile. We’ll tell you as soon as it’s decided.`,
  ],
});

/** For each event, what the renter and the owner are told: see BookingNotifier.notifyParties. */
export const EVENT_NOTICES = {
  request: ({ booking, names, trip }) => ({
    kind: 'request',
    owner: !booking.isInstant && [
      `${names.renter} wants to rent your trailer`,
      `${trip}.${formatDeliveryNote(booking)}${formatExtrasNote(booking)} You’d earn ${formatMoney(booking.payoutCents)}. Answer by ${formatDeadline(booking, 'respondBy')}.`,
    ],
  }),
  accept: ({ booking, names, trip }) => ({
    kind: 'answer',
    updatesCalendar: true,
    renter: [
      booking.isInstant ? 'Your trip is booked' : `${names.owner} accepted your request`,
      `${trip}. Your card was charged ${formatMoney(booking.totalCents)}. ${describeStart(booking)}`,
    ],
    owner: booking.isInstant && [
      `${names.renter} booked your trailer`,
      `${trip}. Instant book accepted it for you, and you earn ${formatMoney(booking.payoutCents)}. Pickup is ${formatDeadline(booking, 'startsAt')}.${formatExtrasNote(booking)}`,
    ],
  }),
  decline: ({ booking, trip, reason }) => ({
    kind: 'answer',
    renter: [
      'Your request was declined',
      `${trip}. ${describeReleasedHold(booking)}${formatReason(reason)}`,
    ],
  }),
  expire({ booking, names, trip, cause }) {
    const hasFailedCharge = cause === 'capture_failed';
    return {
      kind: 'expiry',
      renter: [
        'Your request expired',
        `${trip}. ${hasFailedCharge ? 'The host tried to accept, but your card couldn’t be charged.' : 'It wasn’t accepted in time.'} ${describeReleasedHold(booking)}`,
      ],
      owner: [
        `${names.renter}’s request expired`,
        `${trip}. ${hasFailedCharge ? 'Their card couldn’t be charged.' : 'It wasn’t accepted in time.'}`,
      ],
    };
  },
  cancel: (facts) =>
    facts.booking.acceptedAt
      ? { ...buildCancellationNotice(facts), updatesCalendar: true }
      : buildWithdrawalNotice(facts),
  pickup: ({ booking, reason }) => ({
    kind: 'inspection',
    ...buildNoticeForBoth(
      'Pickup confirmed',
      `${booking.title} is due back ${formatDue(booking)}.${formatSupportReason(reason)}`,
    ),
  }),
  return: ({ booking, reason }) => ({
    kind: 'inspection',
    ...buildNoticeForBoth(
      'Return confirmed',
      `${booking.title} is back. Damage can be reported, and any late days or listed fees billed, until ${formatDeadline(booking, 'claimBy')}.${formatSupportReason(reason)}`,
    ),
  }),
  // The inspection that is set aside has its own notice.
  denyReturn: () => ({}),
  claim: ({ names, trip, actor }) => ({
    kind: 'claim',
    [otherParty(actor)]: [
      `${names[actor]} reported damage`,
      `${trip}. You have ${ANSWER_HOURS} hours to tell your side before support decides.`,
    ],
  }),
  escalate: announceLoss,
  reportLoss: announceLoss,
  withdrawDispute({ trip, reason }) {
    const title = 'Support withdrew the claim';
    const body = `${trip}. Do the return inspection as usual.`;
    return {
      kind: 'claim',
      renter: [title, body + formatReason(reason)],
      owner: [
        title,
        `${body} Resume your listing when the trailer is ready.${formatReason(reason)}`,
      ],
    };
  },
  resolve({ booking: { balanceDueCents, lossCause, keptByRenter }, trip }) {
    const title = lossCause ? 'The claim is decided' : 'The damage claim is decided';
    const body = `${trip}. See who pays what, and why, on your trip.`;
    const review = ' You can leave a review there too.';
    const balance = balanceDueCents
      ? ` You owe ${formatMoney(balanceDueCents)}, to be paid before you book again.`
      : '';
    return {
      kind: 'claim',
      renter: [title, body + (keptByRenter ? '' : review) + balance],
      owner: [title, body + review],
    };
  },
  complete: ({ names, trip }) => ({
    kind: 'review',
    renter: ['How was the trailer?', `${trip}. You have ${REVIEW_DAYS} days to leave a review.`],
    owner: [
      `How was ${names.renter} as a renter?`,
      `${trip}. You have ${REVIEW_DAYS} days to leave a review.`,
    ],
  }),
};
