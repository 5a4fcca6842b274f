import { dayIn } from '@towfolk/domain/dates';
import { formatDay } from '@towfolk/domain/format';
import { Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

export function EarlyNotice({ booking: { status, startDate, timeZone } }) {
  const today = dayIn(useNow(), timeZone);
  if (status !== 'accepted' || today >= startDate) return null;
  return (
    <Notice
      tone="brand"
      icon="hand-left"
      title="Confirm only at the real handover"
      message={`Pickup is on ${formatDay(startDate)}. Once you both confirm, the trip starts and can’t be cancelled.`}
    />
  );
}
