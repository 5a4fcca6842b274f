import { useRoute } from '@react-navigation/native';
import { useBooking } from '../../hooks/useBookings';
import { Loaded, Screen } from '../layout';

/** A page of the trip that the route's `bookingId` names. `children(booking)` is its content. */
export function LoadedTrip({ title, children }) {
  const query = useBooking(useRoute().params.bookingId);
  return (
    <Screen title={title}>
      <Loaded query={query} skeleton={[190, 140]}>
        {children}
      </Loaded>
    </Screen>
  );
}
