import { formatMoment, formatMoney, preventLineBreaks } from '@towfolk/domain/format';
import {
  getCancellationTerms,
  FREE_CANCEL_HOURS,
  freeCancelUntil,
  isLateToCancel,
} from '@towfolk/domain/trips';
import { useNow } from '../../hooks/useNow';
import { IconLine, Notice } from '../ui';

/** What a renter gets back by cancelling a paid trip. `price` is a quote or a Booking. */
export function CancellationPolicy({ price, startsAt, timeZone }) {
  const now = useNow();
  const isPickupNear = isLateToCancel(startsAt, now);
  if ((!isPickupNear && !price.changedLateAt) || price.lateFeeWaived) {
    const deadline = price.lateFeeWaived
      ? 'the pickup'
      : preventLineBreaks(formatMoment(freeCancelUntil(startsAt), timeZone));
    return (
      <IconLine icon="time-outline" iconColor="good">
        {`Full refund if you cancel before ${deadline}.`}
      </IconLine>
    );
  }
  const when = price.status === 'accepted' ? 'now' : 'after the host accepts';
  const paidTrip = { refundCents: 0, ...price, startsAt, status: 'accepted', acceptedAt: now };
  const { refundCents, keptCents } = getCancellationTerms(paidTrip, 'renter', now);
  return (
    <Notice
      tone="brand"
      icon="time"
      title={
        isPickupNear
          ? `Pickup is within ${FREE_CANCEL_HOURS} hours`
          : `Changed within ${FREE_CANCEL_HOURS} hours of pickup`
      }
      message={`If you cancel ${when}, you get ${formatMoney(refundCents)} back and the host keeps ${formatMoney(keptCents)}.`}
    />
  );
}
