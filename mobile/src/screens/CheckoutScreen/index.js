import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { Pending, Screen } from '../../components/layout';
import { TrailerGone } from '../../components/listing/TrailerGone';
import { EmptyState } from '../../components/ui';
import { useBookingAttempt } from '../../hooks/useBookingAttempt';
import { useSavedCards } from '../../hooks/useSavedCards';
import { useTrailer, useTrailerCalendar } from '../../hooks/useTrailer';
import { useUnpaidBalance } from '../../hooks/useUnpaidBalance';
import { useViewer } from '../../stores/session';
import { BalanceDue } from './components/BalanceDue';
import { EarlierRequest } from './components/EarlierRequest';
import { RequestForm } from './components/RequestForm';

const FRAME = { title: 'Request to book', closes: true };

const isOpenForDates = (booking, { startDate, endDate }) =>
  OPEN_STATUSES.includes(booking?.status) &&
  booking.startDate === startDate &&
  booking.endDate === endDate;

export function CheckoutScreen({ route, navigation }) {
  const { listingId } = route.params;
  const viewer = useViewer();
  const trailer = useTrailer(listingId);
  const calendar = useTrailerCalendar(listingId);
  const { earlier, send } = useBookingAttempt(listingId);
  const balance = useUnpaidBalance();
  const savedCards = useSavedCards();

  // Checked before the data, which may have been cached before the listing was paused.
  if (trailer.error?.status === 404) return <TrailerGone />;
  const loading =
    [trailer, calendar, earlier].find(({ data }) => data === undefined) ??
    // The form works without these two, so only their first load is awaited.
    [balance, savedCards].find(({ isLoading, isFetched }) => isLoading && !isFetched);
  if (loading) {
    return (
      <Screen {...FRAME}>
        <Pending query={loading} skeleton={[60, 220, 160]} />
      </Screen>
    );
  }
  if (trailer.data.ownerId === viewer?.id) {
    const openCalendar = () => navigation.replace('ListingCalendar', { listingId });
    return (
      <Screen {...FRAME}>
        <EmptyState
          trailer={trailer.data.type}
          title="This is your own trailer"
          message="To keep it for yourself on some days, block them on its calendar."
          action={{ title: 'Open its calendar', onPress: openCalendar }}
        />
      </Screen>
    );
  }
  if (isOpenForDates(earlier.data, route.params)) {
    const clearDates = () => navigation.replaceParams({ listingId });
    return <EarlierRequest frame={FRAME} booking={earlier.data} onAnother={clearDates} />;
  }
  if (balance.data) return <BalanceDue frame={FRAME} balance={balance.data} />;
  return <RequestForm frame={FRAME} listing={trailer.data} calendar={calendar.data} send={send} />;
}
