import { LoadedScreen } from '../../components/layout';
import { useBooking } from '../../hooks/useBookings';
import { useTrailer } from '../../hooks/useTrailer';
import { useTripTrailer } from '../../hooks/useTripTrailer';
import { LoadPlan } from './components/LoadPlan';

const SKELETON = [32, 18, 240, 200];

function LoadedPlan({ query, isDelivered }) {
  return (
    <LoadedScreen query={query} title="Load plan" skeleton={SKELETON}>
      {(trailer) => <LoadPlan trailer={trailer} isDelivered={isDelivered} />}
    </LoadedScreen>
  );
}

export function LoadPlanScreen({ route }) {
  return <LoadedPlan query={useTrailer(route.params.listingId)} />;
}

/** Reads the trip, so it works offline and after the listing is paused. */
export function TripLoadPlanScreen({ route }) {
  const { bookingId } = route.params;
  const isDelivered = Boolean(useBooking(bookingId).data?.delivery);
  return <LoadedPlan query={useTripTrailer(bookingId)} isDelivered={isDelivered} />;
}
