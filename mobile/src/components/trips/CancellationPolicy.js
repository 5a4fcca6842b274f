import { formatMoment, formatMoney, preventLineBreaks } from '@towfolk/domain/format';
import {
  FREE_CANCEL_HOURS,
  freeCancelUntil,
  isLateToCancel,
  lateCancellationCents,
} from '@towfolk/domain/trips';
import { useNow } from '../../hooks/useNow';
import { IconLine, Notice } from '../ui';

/** What a renter gets back by cancelling a paid trip. `price` is a quote or a Booking. */
export function CancellationPolicy({ price, startsAt, timeZone }) {
  if (!isLateToCancel(startsAt, useNow()) || price.lateFeeWaived) {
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
  const keptCents = lateCancellationCents(price.subtotalCents);
  return (
    <Notice
      tone="brand"
      icon="time"
      title={`Pickup is within ${FREE_CANCEL_HOURS} hours`}
      message={`If you cancel ${when}, you get ${formatMoney(price.totalCents - keptCents)} back and the host keeps ${formatMoney(keptCents)}.`}
    />
  );
}
