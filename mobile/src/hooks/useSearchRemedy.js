import { useQueries } from '@tanstack/react-query';
import { NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { PUBLIC_DATA } from '../api/queryClient';
import { searchTrailers } from '../api/search';

function buildProbeQuery(search, enabled) {
  const { lat, lng } = search.place;
  const params = { lat, lng, ...toSearchCriteria(search), limit: 1 };
  return {
    queryKey: ['search', 'probe', params],
    queryFn: () => searchTrailers(params),
    select: ({ items }) => items[0] ?? null,
    gcTime: 0,
    meta: PUBLIC_DATA,
    enabled,
  };
}

/**
 * Explains an empty search by repeating it without each criterion in turn. `remedy` is the omission
 * with the nearest match: `{ distanceMi, filter }`, or `{ distanceMi }` if it is the dates.
 */
export function useSearchRemedy(search, { enabled = true } = {}) {
  const { activeFilters, dates, isNarrowed } = search;
  const omissions = [
    ...activeFilters.map((filter) => ({ filter, changes: { filters: filter.without } })),
    ...(dates ? [{ changes: { dates: null } }] : []),
  ];
  const probes = useQueries({
    queries: [{ changes: { filters: NO_FILTERS, dates: null } }, ...omissions].map(
      ({ changes }, index) => {
        const query = buildProbeQuery({ ...search, ...changes }, enabled && isNarrowed);
        // With one criterion, two probes have the same parameters, and useQueries needs distinct keys.
        return { ...query, queryKey: [...query.queryKey, index] };
      },
    ),
  });
  const [unfilteredProbe, ...omissionProbes] = probes;
  const remedies = omissionProbes
    .flatMap(({ data: match }, index) =>
      match ? [{ filter: omissions[index].filter, distanceMi: match.distanceMi }] : [],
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
