import { useNavigation } from '@react-navigation/native';
import { describeTripAlert } from '@towfolk/domain/trips';
import { ChangeCardButton } from '../payments/ChangeCardButton';
import { Button, Notice } from '../ui';

const REMEDIES = {
  dates_unavailable: ({ listingId }) => ({
    title: 'Open the calendar',
    route: 'ListingCalendar',
    params: { listingId },
  }),
  overlap: ({ overlappingTripId }) => ({
    title: 'Open the other trip',
    route: 'Trip',
    params: { bookingId: overlappingTripId },
  }),
  verification_required: () => ({ title: 'Open ID verification', route: 'Verification' }),
};

/** What stands in a trip's way, or nothing. */
export function TripAlert({ booking }) {
  const navigation = useNavigation();
  const alert = describeTripAlert(booking);
  if (!alert) return null;
  const remedy = REMEDIES[alert.code]?.(booking);
  return (
    <Notice tone="bad" title={alert.title} message={alert.message}>
      {remedy && (
        <Button
          title={remedy.title}
          kind="secondary"
          compact
          onPress={() => navigation.navigate(remedy.route, remedy.params)}
        />
      )}
      {booking.actions.includes('changeCard') && <ChangeCardButton booking={booking} />}
    </Notice>
  );
}
