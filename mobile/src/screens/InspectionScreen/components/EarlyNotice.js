import { formatDay } from '@towfolk/domain/format';
import { isBeforePickupDay } from '@towfolk/domain/inspections';
import { Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';

const CONSEQUENCES = {
  renter: 'Once you submit or confirm this, the trip can’t be cancelled.',
  owner: 'Once you both confirm, the trip starts and can’t be cancelled.',
};

export function EarlyNotice({ booking }) {
  if (!isBeforePickupDay(booking, useNow())) return null;
  return (
    <Notice
      tone="brand"
      icon="hand-left"
      title="Confirm only at the real handover"
      message={`Pickup is on ${formatDay(booking.startDate)}. ${CONSEQUENCES[booking.role]}`}
    />
  );
}
