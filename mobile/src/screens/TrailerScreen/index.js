import { Pending, Screen } from '../../components/layout';
import { TrailerGone } from '../../components/listing/TrailerGone';
import { TrailerPage } from './components/TrailerPage';
import { useTrailerPage } from './useTrailerPage';

const SKELETON = [220, 28, 14, 76, 88, 120];

export function TrailerScreen({ route }) {
  const page = useTrailerPage(route.params.listingId);
  // Before the data, since a copy from before the pause may still be cached.
  if (page.isGone) return <TrailerGone />;
  if (page.listing) return <TrailerPage key={page.listing.id} page={page} />;
  return (
    <Screen title="Trailer">
      <Pending query={page.query} skeleton={SKELETON} />
    </Screen>
  );
}
