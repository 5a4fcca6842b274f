import { useNavigation } from '@react-navigation/native';
import { describeConfirmation } from '@towfolk/domain/trips';
import { LoadedScreen, Screen } from '../../components/layout';
import { QuickActions } from '../../components/trips/QuickActions';
import { Column, IconButton } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { CancelTrip } from './components/CancelTrip';
import { Confirmation } from './components/Confirmation';
import { getMainAction } from './components/mainAction';
import { TrailerAndTimes } from './components/TrailerAndTimes';
import { StateCards, UrgentCards } from './components/TripCards';
import { TripHeading } from './components/TripHeading';
import { TripProgress } from './components/TripProgress';
import { TripRows } from './components/TripRows';
import { useTripActions } from './components/useTripActions';

function Headline({ booking, isNew }) {
  const navigation = useNavigation();
  const confirmation = isNew && describeConfirmation(booking);
  if (confirmation) {
    const onDismiss = () => navigation.setParams({ isNew: undefined });
    return <Confirmation {...{ booking, confirmation, onDismiss }} />;
  }
  return (
    <>
      <TripHeading booking={booking} />
      <TripProgress booking={booking} />
    </>
  );
}

function Trip({ booking, isNew }) {
  const { tiles, openMenu, sheet } = useTripActions(booking);
  const menuButton = <IconButton icon="ellipsis-horizontal" label="More" onPress={openMenu} />;
  return (
    <Screen title="Trip" action={menuButton} footer={getMainAction(booking)}>
      <Headline booking={booking} isNew={isNew} />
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
      {(booking) => <Trip key={booking.id} booking={booking} isNew={route.params.isNew} />}
    </LoadedScreen>
  );
}
