import { useNavigation } from '@react-navigation/native';
import { listTrailerFacts } from '@towfolk/domain/trips';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Button, Card, Column, ValueLine } from '../../../components/ui';

const FACT_NAMES = ['hitch', 'plug', 'brakes', 'capacityLb', 'emptyWeightLb', 'plate', 'vin'];

export function TrailerFacts({ booking }) {
  const navigation = useNavigation();
  return (
    <Card>
      <TripSummary booking={booking} />
      <Column gap="sm">
        {listTrailerFacts(booking, FACT_NAMES)
          .filter(({ value }) => value)
          .map(({ label, value }) => (
            <ValueLine key={label} label={label} value={value} />
          ))}
      </Column>
      <Button
        title="View the listing"
        kind="secondary"
        compact
        onPress={() => navigation.navigate('Trailer', { listingId: booking.listingId })}
      />
    </Card>
  );
}
