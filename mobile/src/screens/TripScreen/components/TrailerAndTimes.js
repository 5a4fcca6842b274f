import { useNavigation } from '@react-navigation/native';
import { formatFacts } from '@towfolk/domain/format';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { TripOptionLines } from '../../../components/trips/TripOptionLines';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Card, Divider, Icon, Tappable } from '../../../components/ui';
import { findHandoverAddress } from './TripHeading';

export function TrailerAndTimes({ booking }) {
  const navigation = useNavigation();
  const plate = booking.role === 'renter' && booking.identification?.plate;
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('TripDetails', { bookingId: booking.id })}>
        <TripSummary
          booking={booking}
          detail={formatFacts([
            booking.otherPerson.name,
            plate ? `Plate ${plate}` : booking.approxCity,
          ])}
          trailing={<Icon name="chevron-forward" size={18} color="muted" />}
        />
      </Tappable>
      <Divider />
      <HandoverTimes trip={booking} />
      <TripOptionLines booking={booking} hidesAddress={Boolean(findHandoverAddress(booking))} />
    </Card>
  );
}
