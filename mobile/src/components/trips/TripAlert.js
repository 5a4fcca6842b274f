import { useNavigation } from '@react-navigation/native';
import { describeTripAlert } from '@towfolk/domain/trips';
import { Button, Notice } from '../ui';

/** What stands in a trip's way, or nothing. */
export function TripAlert({ booking }) {
  const navigation = useNavigation();
  const alert = describeTripAlert(booking);
  if (!alert) return null;
  return (
    <Notice tone="bad" title={alert.title} message={alert.message}>
      {alert.code === 'dates_unavailable' && (
        <Button
          title="Open the calendar"
          kind="secondary"
          compact
          onPress={() => navigation.navigate('ListingCalendar', { listingId: booking.listingId })}
        />
      )}
    </Notice>
  );
}
