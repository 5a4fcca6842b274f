import { filterFormSchema, formatTrailerTally, toSearchCriteria } from '@towfolk/domain/search';
import { useWatch } from 'react-hook-form';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNearestTrailers } from '../../hooks/useSearchResults';
import { Column, IconLine } from '../ui';

const DEBOUNCE_MS = 300;

function describeMatches(trailers, place) {
  if (trailers.data?.length === 0) return 'Nothing nearby fits. Try fewer filters.';
  if (trailers.data) {
    const tally = { count: trailers.data.length, more: trailers.hasNextPage };
    return `${formatTrailerTally(tally)} near ${place.label}`;
  }
  return trailers.isFetching ? 'Counting trailers…' : `Near ${place.label}`;
}

/** Runs the search for the unapplied filters in `form`, which also caches it for the result list. */
export function FilterMatchCount({ form, search }) {
  const formValues = useDebouncedValue(useWatch({ control: form.control }), DEBOUNCE_MS);
  const { success, data: draftFilters } = filterFormSchema.safeParse(formValues);
  const trailers = useNearestTrailers({
    // A null place disables the query while a field is invalid.
    place: success ? search.place : null,
    criteria: toSearchCriteria({ ...search, filters: { ...search.filters, ...draftFilters } }),
    isPreview: true,
  });
  return (
    <Column aria-live="polite">
      <IconLine icon="search-outline">{describeMatches(trailers, search.place)}</IconLine>
    </Column>
  );
}
