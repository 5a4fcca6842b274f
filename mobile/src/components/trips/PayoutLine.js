import { formatMoment, formatMoney, UNKNOWN_STATUS_MESSAGE } from '@towfolk/domain/format';
import { PAYOUT_WAITS } from '@towfolk/domain/payouts';
import { useNow } from '../../hooks/useNow';
import { IconLine } from '../ui';

const MARKS = {
  pending: { icon: 'time-outline' },
  paid: { icon: 'checkmark-circle', iconColor: 'good' },
  failed: { icon: 'alert-circle', color: 'bad' },
};

function describe({ status, paidAt, releaseAt, waitingFor, failureReason }, timeZone, now) {
  if (status === 'paid') return `Paid ${formatMoment(paidAt, timeZone)}`;
  if (status === 'failed') return `The payout failed. ${failureReason}`;
  if (status !== 'pending') return UNKNOWN_STATUS_MESSAGE;
  // Every trip that lies ahead waits for its pickup; that is news only once the payout is late.
  const isOnTrack = !waitingFor || (waitingFor === 'pickup' && now < new Date(releaseAt));
  if (isOnTrack) return `Pays out ${formatMoment(releaseAt, timeZone)}`;
  return PAYOUT_WAITS[waitingFor] ?? UNKNOWN_STATUS_MESSAGE;
}

/** When a payout goes or went out, or why it waits or failed. */
export function PayoutLine({ payout, timeZone, withAmount }) {
  return (
    <IconLine {...(MARKS[payout.status] ?? MARKS.pending)}>
      {withAmount && `${formatMoney(payout.amountCents)}: `}
      {describe(payout, timeZone, useNow())}
    </IconLine>
  );
}
