import { LoadedScreen, Screen } from '../../components/layout';
import { Column, IconButton } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { CancelTrip } from './components/CancelTrip';
import { getMainAction } from './components/mainAction';
import { QuickActions } from './components/QuickActions';
import { TrailerAndTimes } from './components/TrailerAndTimes';
import { StateCards, UrgentCards } from './components/TripCards';
import { TripHeading } from './components/TripHeading';
import { TripProgress } from './components/TripProgress';
import { TripRows } from './components/TripRows';
import { useTripActions } from './components/useTripActions';

function Trip({ booking }) {
  const { tiles, openMenu, sheet } = useTripActions(booking);
  const menuButton = <IconButton icon="ellipsis-horizontal" label="More" onPress={openMenu} />;
  return (
    <Screen title="Trip" action={menuButton} footer={getMainAction(booking)}>
      <TripHeading booking={booking} />
      <TripProgress booking={booking} />
      <UrgentCards booking={booking} />
      <QuickActions tiles={tiles} />
      <StateCards booking={booking} />
      <Column gap="md">
        <TrailerAndTimes booking={booking} />
        <TripRows booking={booking} />
      </Column>
      <CancelTrip booking={booking} />
      {sheet}
    </Screen>
  );
}

export function TripScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  return (
    <LoadedScreen title="Trip" query={query} skeleton={[100, 24, 72, 160, 170]}>
      {(booking) => <Trip key={booking.id} booking={booking} />}
    </LoadedScreen>
  );
}
