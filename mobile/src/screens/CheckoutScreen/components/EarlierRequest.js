import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../components/layout';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Button, Card, EmptyState } from '../../../components/ui';

export function EarlierRequest({ frame, booking, onAnother }) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        title="View trip"
        onPress={() => navigation.replace('Trip', { bookingId: booking.id })}
      />
      <Button title="Request other dates" kind="secondary" onPress={onAnother} />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <EmptyState
        icon="checkmark"
        tone="good"
        title="Your request went through"
        message="The connection dropped before we could tell you. There’s no need to pay again."
      />
      <Card>
        <TripSummary booking={booking} />
      </Card>
    </Screen>
  );
}
