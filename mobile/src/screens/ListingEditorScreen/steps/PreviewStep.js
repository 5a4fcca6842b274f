import { publicName } from '@towfolk/domain/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { TrailerDetails, TrailerOverview } from '../../../components/listing/TrailerDetails';
import { Segments } from '../../../components/ui';
import { useViewer } from '../../../stores/session';
import { SearchCard } from '../components/SearchCard';
import { useStyles } from '../ListingEditorScreen.styles';

const VIEWS = [
  { value: 'page', label: 'Its page' },
  { value: 'search', label: 'In search' },
];

export function PreviewStep({ form: { listing, schedule } }) {
  const styles = useStyles();
  const viewer = useViewer();
  const [view, setView] = useState('page');
  const owner = { ...viewer, name: publicName(viewer.name) };
  const asPublic = { ...listing, owner, lat: listing.publicLat, lng: listing.publicLng };
  return (
    <>
      <Segments options={VIEWS} value={view} onChange={setView} />
      {view === 'search' ? (
        <SearchCard listing={asPublic} />
      ) : (
        <View style={styles.preview}>
          <TrailerOverview listing={asPublic}>
            <TrailerDetails listing={asPublic} blocked={schedule.blocked} preview />
          </TrailerOverview>
        </View>
      )}
    </>
  );
}
