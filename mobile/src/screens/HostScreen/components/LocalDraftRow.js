import { useNavigation } from '@react-navigation/native';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { ListRow, RowGroup } from '../../../components/ui';
import { isLocalDraft } from '../../../services/listingDrafts';
import { useListingDrafts } from '../../../stores/listingDrafts';
import { useViewer } from '../../../stores/session';

/** Links to the viewer's draft that hasn't reached the server, which no API list includes. */
export function LocalDraftRow() {
  const navigation = useNavigation();
  const viewerId = useViewer()?.id;
  const entry = Object.entries(useListingDrafts()).find(
    ([, draft]) => draft.ownerId === viewerId && isLocalDraft(draft),
  );
  if (!entry) return null;
  const [listingId, { edits }] = entry;
  return (
    <RowGroup>
      <ListRow
        leading={<TrailerThumb trailer={{ type: edits.type }} />}
        title="Continue your draft"
        detail="Saved on this phone"
        onPress={() => navigation.navigate('ListingEditor', { listingId })}
      />
    </RowGroup>
  );
}
