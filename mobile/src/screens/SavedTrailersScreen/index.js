import { PagedList, Screen } from '../../components/layout';
import { SaveButton } from '../../components/listing/SaveButton';
import { TRAILER_CARDS_SKELETON, TrailerCard } from '../../components/listing/TrailerCard';
import { EmptyState } from '../../components/ui';
import { useSavedTrailers } from '../../hooks/useSavedTrailers';
import { useSearch } from '../../hooks/useSearch';
import { DateConflictLine } from './components/DateConflictLine';
import { PausedTrailer } from './components/PausedTrailer';

export function SavedTrailersScreen({ navigation }) {
  const { dates } = useSearch();
  const renderRow = (trailer) =>
    trailer.available ? (
      <TrailerCard
        trailer={trailer}
        action={<SaveButton key={trailer.id} listing={trailer} />}
        onPress={() => navigation.navigate('Trailer', { listingId: trailer.id, ...dates })}
      >
        {dates && !trailer.isFreeOnDates && <DateConflictLine trailer={trailer} dates={dates} />}
      </TrailerCard>
    ) : (
      <PausedTrailer trailer={trailer} />
    );
  const empty = (
    <EmptyState
      trailer="enclosed"
      title="Nothing saved yet"
      message="Tap the heart on a trailer to keep it here for your next job."
      action={{
        title: 'Find a trailer',
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      }}
    />
  );
  return (
    <Screen title="Saved trailers" scroll={false}>
      <PagedList
        query={useSavedTrailers(dates)}
        renderRow={renderRow}
        empty={empty}
        skeleton={TRAILER_CARDS_SKELETON}
      />
    </Screen>
  );
}
