import { sharesContacts } from '@towfolk/domain/trips';
import { ClaimCard } from '../../components/claims/ClaimCard';
import { LoadedScreen, Screen } from '../../components/layout';
import { Rules } from '../../components/listing/TrailerDetails/OwnerSections';
import { TripReviews } from '../../components/reviews/TripReviews';
import { useBooking } from '../../hooks/useBookings';
import { CancelTrip } from './components/CancelTrip';
import { InspectionRows } from './components/InspectionRows';
import { mainActionOf } from './components/mainAction';
import { OtherPerson } from './components/OtherPerson';
import { OwnerEarnings } from './components/OwnerEarnings';
import { PickupPlace } from './components/PickupPlace';
import { Receipt } from './components/Receipt';
import { Timeline } from './components/Timeline';
import { TripHeading } from './components/TripHeading';
import { TripLinks } from './components/TripLinks';

function Trip({ booking }) {
  return (
    <Screen title="Trip" footer={mainActionOf(booking)}>
      <TripHeading booking={booking} />
      <ClaimCard booking={booking} />
      <TripReviews booking={booking} />
      <OtherPerson booking={booking} />
      <PickupPlace booking={booking} />
      {sharesContacts(booking) && <InspectionRows booking={booking} />}
      <Timeline booking={booking} />
      {booking.role === 'renter' ? (
        <Receipt booking={booking} />
      ) : (
        <OwnerEarnings booking={booking} />
      )}
      <Rules listing={booking} title={booking.role === 'owner' ? 'Your rules' : undefined} />
      <TripLinks booking={booking} />
      <CancelTrip booking={booking} />
    </Screen>
  );
}

export function TripScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  return (
    <LoadedScreen title="Trip" query={query} skeleton={[170, 28, 190, 140]}>
      {(booking) => <Trip key={booking.id} booking={booking} />}
    </LoadedScreen>
  );
}
