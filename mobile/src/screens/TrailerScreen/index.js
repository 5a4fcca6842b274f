import { LoadedScreen } from '../../components/layout';
import { TrailerGone } from '../../components/listing/TrailerGone';
import { useTrailer } from '../../hooks/useTrailer';
import { useViewer } from '../../stores/session';
import { TrailerPage } from './components/TrailerPage';

const SKELETON = [220, 28, 14, 76, 88, 120];

const isRefused = ({ error }) => Boolean(error) && !error.isTemporary;

export function TrailerScreen({ route }) {
  const { listingId } = route.params;
  const viewer = useViewer();
  const publicQuery = useTrailer(listingId);
  // What the public can't see may still be this person's own.
  const asOwner = Boolean(viewer) && isRefused(publicQuery);
  const ownQuery = useTrailer(listingId, { asOwner: true, enabled: asOwner });
  const query = asOwner ? ownQuery : publicQuery;

  // Before the data, since a copy from before the pause may still be cached.
  if (isRefused(query)) return <TrailerGone />;
  return (
    <LoadedScreen query={query} title="Trailer" skeleton={SKELETON}>
      {(listing) => <TrailerPage key={listing.id} listing={listing} asOwner={asOwner} />}
    </LoadedScreen>
  );
}
