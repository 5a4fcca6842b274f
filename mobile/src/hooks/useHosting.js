import { useQuery } from '@tanstack/react-query';
import { fetchAttention, fetchHostSummary, fetchRequestCount } from '../api/hosting';
import { useViewer } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

function useHostFigure(name, queryFn) {
  return useQuery({ queryKey: ['hosting', name], queryFn, enabled: Boolean(useViewer()) });
}

export const useHostSummary = () => useHostFigure('summary', fetchHostSummary);

export const useRequestCount = () =>
  useHostFigure('requestCount', fetchRequestCount).data?.count ?? 0;

/** One of the dashboard's lists, which `fetchList({ ...filter, cursor })` serves. */
export const useHostList = (name, fetchList, filter, options) =>
  usePagedQuery(['hosting', name, filter], (cursor) => fetchList({ ...filter, cursor }), options);

// Time alone turns a trip into today's pickup or an overdue one, and no event tells of that.
export const useAttention = () =>
  useHostList('attention', fetchAttention, {}, { refetchInterval: 5 * 60_000 });
