import { LoadedScreen } from '../../components/layout';
import { useTrailer } from '../../hooks/useTrailer';
import { useTripTrailer } from '../../hooks/useTripTrailer';
import { LoadPlan } from './components/LoadPlan';

const SKELETON = [32, 18, 240, 200];

function LoadedPlan({ query }) {
  return (
    <LoadedScreen query={query} title="Load plan" skeleton={SKELETON}>
      {(trailer) => <LoadPlan trailer={trailer} />}
    </LoadedScreen>
  );
}

export function LoadPlanScreen({ route }) {
  return <LoadedPlan query={useTrailer(route.params.listingId)} />;
}

/** Reads the trip, so it works offline and after the listing is paused. */
export function TripLoadPlanScreen({ route }) {
  return <LoadedPlan query={useTripTrailer(route.params.bookingId)} />;
}
