import { useQueries } from '@tanstack/react-query';
import { NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { searchKeys } from '../api/keys';
import { PUBLIC_DATA } from '../api/queryClient';
import { searchTrailers } from '../api/search';

function buildProbeQuery(omission, search) {
  const { lat, lng } = search.place;
  const params = { lat, lng, ...toSearchCriteria(search), limit: 1 };
  return {
    queryKey: searchKeys.probe(omission, params),
    queryFn: () => searchTrailers({ ...params, isPreview: true }),
    select: ({ items }) => items[0] ?? null,
    gcTime: 0,
    meta: PUBLIC_DATA,
  };
}

/**
 * Explains an empty search by repeating it without each criterion in turn. `remedy` is the omission
 * with the nearest match: `{ distanceMi, filter }`, or `{ distanceMi }` if it is the dates.
 */
export function useSearchRemedy(search, { enabled = true } = {}) {
  const { activeFilters, dates, isNarrowed } = search;
  const queries = [
    buildProbeQuery('all', { ...search, filters: NO_FILTERS, dates: null }),
    ...activeFilters.map(({ label, without }) =>
      buildProbeQuery(label, { ...search, filters: without }),
    ),
    ...(dates ? [buildProbeQuery('dates', { ...search, dates: null })] : []),
  ];
  const probes = useQueries({
    queries: queries.map((query) => ({ ...query, enabled: enabled && isNarrowed })),
  });
  const [unfilteredProbe, ...omissionProbes] = probes;
  const remedies = omissionProbes
    .flatMap(({ data: match }, index) =>
      match ? [{ filter: activeFilters[index], distanceMi: match.distanceMi }] : [],
    )
    .sort((a, b) => a.distanceMi - b.distanceMi);
  // Another type of trailer rarely does the same job, so it is the last resort.
  const keepsType = ({ filter }) => !filter?.isType;
  return {
    isLoading: probes.some((probe) => probe.isLoading),
    isAreaEmpty: !isNarrowed || unfilteredProbe.data === null,
    remedy: remedies.find(keepsType) ?? remedies[0],
  };
}
