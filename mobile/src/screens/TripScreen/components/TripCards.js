import { findStandingReason } from '@towfolk/domain/trips';
import { getBillActionTitle } from '../../../components/bills/BillLinks';
import { ChangeCard } from '../../../components/changes/ChangeCard';
import { ClaimCard } from '../../../components/claims/ClaimCard';
import { TripReviews } from '../../../components/reviews/TripReviews';
import { AccessCodeCard } from '../../../components/selfService/AccessCodeCard';
import { OtherPerson } from '../../../components/trips/OtherPerson';
import { Quote } from '../../../components/trips/Quote';
import { TripAlert } from '../../../components/trips/TripAlert';
import { Button } from '../../../components/ui';
import { useFailedCollection } from '../../../hooks/useFailedCollection';
import { DenialTicketButton } from './DenyPickup';

/** The renter is at the lockbox. Later, the code must not push Trouble down the page. */
const isUnlockingTrailer = ({ status, access, renterRecordedPickup }) =>
  status === 'accepted' && Boolean(access?.code) && !renterRecordedPickup;

function FailedCollectionButton({ booking }) {
  const { busy, run } = useFailedCollection(booking);
  return (
    <Button
      title="It isn’t ready to collect"
      icon="alert-circle-outline"
      kind="secondary"
      compact
      busy={busy}
      onPress={() => run()}
    />
  );
}

/** What must be read or answered first, above the quick actions. Each is null unless it applies. */
export function UrgentCards({ booking }) {
  const reason = findStandingReason(booking);
  const ticketId = booking.status === 'accepted' && booking.pickupDenial?.conversationId;
  return (
    <>
      <TripAlert booking={booking} />
      {booking.role === 'owner' && <ChangeCard booking={booking} />}
      {booking.actions.includes('reportFailedCollection') && (
        <FailedCollectionButton booking={booking} />
      )}
      {isUnlockingTrailer(booking) && <AccessCodeCard booking={booking} />}
      {reason ? <Quote label="Reason" text={reason} /> : null}
      {ticketId && <DenialTicketButton conversationId={ticketId} />}
    </>
  );
}

/** What belongs to the trip's present state, below the quick actions. */
export function StateCards({ booking }) {
  const { role, status, pickup, renterRecordedPickup } = booking;
  const isRenter = role === 'renter';
  const pickupNotes = isRenter && status === 'accepted' && !renterRecordedPickup && pickup?.notes;
  return (
    <>
      {role === 'owner' && status === 'requested' && <OtherPerson booking={booking} />}
      {isRenter && !isUnlockingTrailer(booking) && <AccessCodeCard booking={booking} />}
      {pickupNotes ? <Quote label="Pickup notes" text={pickupNotes} /> : null}
      {isRenter && <ChangeCard booking={booking} />}
      <ClaimCard booking={booking} isMainAction={!getBillActionTitle(booking)} />
      <TripReviews booking={booking} />
    </>
  );
}
