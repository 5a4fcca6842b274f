import { formatMiles, SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { TRAILER_CARDS_SKELETON } from '../../../components/listing/TrailerCard';
import { getRemedyAction } from '../../../components/search';
import { Button, EmptyState, Skeleton } from '../../../components/ui';
import { useSearchRemedy } from '../../../hooks/useSearchRemedy';
import { styles } from '../ExploreScreen.styles';
import { EmptyCityActions } from './EmptyCityActions';
import { TopCities } from './TopCities';

function describeRemedy({ filter, distanceMi }) {
  const distance = formatMiles(distanceMi).toLowerCase();
  return filter
    ? `Without “${filter.label}”, the nearest is ${distance} away.`
    : `None can be booked for your dates. On other dates, the nearest is ${distance} away.`;
}

export function NoResults({ search, onOpenSheet }) {
  const { isLoading, isAreaEmpty, remedy } = useSearchRemedy(search);
  const range = `within ${SEARCH_RADIUS_MI} miles of ${search.place.label}`;
  if (isLoading) return <Skeleton heights={TRAILER_CARDS_SKELETON} />;
  if (isAreaEmpty) {
    return (
      <>
        <EmptyState
          icon="trail-sign"
          title="No trailers here yet"
          message={`Nobody has listed one ${range}.`}
        />
        <EmptyCityActions place={search.place} />
        <TopCities />
      </>
    );
  }
  const clearAction = { title: 'Clear filters', onPress: search.clearFilters };
  const isSoleFilter = remedy?.filter && search.activeFilters.length === 1;
  const remedyAction = remedy && !isSoleFilter ? getRemedyAction(remedy, onOpenSheet) : null;
  return (
    <>
      <EmptyState
        trailer={search.filters.type ?? 'utility'}
        title="No trailers match"
        message={remedy ? describeRemedy(remedy) : `Nothing ${range} fits this search.`}
        action={remedyAction ?? clearAction}
      />
      {remedyAction && <Button kind="link" style={styles.secondAction} {...clearAction} />}
    </>
  );
}
