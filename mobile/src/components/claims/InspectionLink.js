import { RouteRow } from '../account/RouteRow';
import { RowGroup } from '../ui';

/** A trailer that never came back has only a pickup inspection. */
export function InspectionLink({ booking }) {
  const wasReturned = booking.history.some(({ status }) => status === 'returned');
  return (
    <RowGroup>
      <RouteRow
        to="Inspection"
        params={{ bookingId: booking.id, kind: wasReturned ? 'return' : 'pickup' }}
        icon="images-outline"
        title="Inspection photos"
        detail={wasReturned ? 'Compare pickup and return' : 'See it at pickup'}
      />
    </RowGroup>
  );
}
