import { SEARCH_RADIUS_MI } from '@towfolk/domain/search';
import { EmptyState } from '../../../components/ui';
import { TopCities } from './TopCities';

export function NoResults({ search, onChangePlace }) {
  const range = `within ${SEARCH_RADIUS_MI} miles of ${search.place.label}`;
  if (search.isNarrowed) {
    const demand = search.activeFilters.length ? 'fits this search' : 'is free on these dates';
    return (
      <EmptyState
        trailer={search.filters.type ?? 'utility'}
        title="No trailers match"
        message={`Nothing ${range} ${demand}.`}
        action={{ title: 'Clear filters', onPress: search.clearFilters }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="trail-sign"
        title="No trailers here yet"
        message={`Nobody has listed one ${range}.`}
        action={{ title: 'Try another place', onPress: onChangePlace }}
      />
      <TopCities />
    </>
  );
}
