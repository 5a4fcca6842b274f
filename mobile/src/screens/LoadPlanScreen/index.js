import { LoadedScreen } from '../../components/layout';
import { useTrailer } from '../../hooks/useTrailer';
import { LoadPlan } from './components/LoadPlan';

const SKELETON = [32, 18, 240, 200];

export function LoadPlanScreen({ route }) {
  return (
    <LoadedScreen query={useTrailer(route.params.listingId)} title="Load plan" skeleton={SKELETON}>
      {(listing) => <LoadPlan trailer={listing} />}
    </LoadedScreen>
  );
}
