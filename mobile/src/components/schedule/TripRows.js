import { useNavigation } from '@react-navigation/native';
import { formatDayRange, formatTime } from '@towfolk/domain/format';
import { statusLabel } from '@towfolk/domain/trips';
import { Avatar, ListRow, RowGroup } from '../ui';

export function useOpenTrip() {
  const navigation = useNavigation();
  return (trip) => navigation.navigate('Trip', { bookingId: trip.id });
}

/** A trailer's trips in brief. Each row opens its trip, after `onOpen`. */
export function TripRows({ trips, onOpen }) {
  const openTrip = useOpenTrip();
  return (
    <RowGroup>
      {trips.map((trip) => (
        <ListRow
          key={trip.id}
          leading={<Avatar person={trip.renter} size={36} />}
          title={`${formatDayRange(trip.startDate, trip.endDate)}, at ${formatTime(trip.handoverTime)}`}
          detail={`${trip.renter.name} · ${statusLabel({ ...trip, role: 'owner' }).label}`}
          onPress={() => {
            onOpen?.();
            openTrip(trip);
          }}
        />
      ))}
    </RowGroup>
  );
}
