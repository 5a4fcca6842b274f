import { FeeListCard } from '../../components/bills/FeeListRow';
import { Rules } from '../../components/listing/TrailerDetails/HostSections';
import { CoverageLine } from '../../components/trips/CoverageLine';
import { LoadedTrip } from '../../components/trips/LoadedTrip';
import { Timeline } from '../../components/trips/Timeline';

export const TripTimelineScreen = () => (
  <LoadedTrip title="Rules and timeline">
    {(booking) => (
      <>
        <Rules listing={booking} title={booking.role === 'owner' ? 'Your rules' : undefined} />
        <FeeListCard fees={booking.fees} />
        <Timeline booking={booking} />
        <CoverageLine booking={booking} />
      </>
    )}
  </LoadedTrip>
);
