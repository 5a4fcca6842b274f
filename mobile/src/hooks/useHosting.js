import { useQuery } from '@tanstack/react-query';
import {
  fetchAgenda,
  fetchAttention,
  fetchFleet,
  fetchFleetWeek,
  fetchHostSummary,
  fetchRequestCount,
  fetchRequests,
} from '../api/hosting';
import { hostingKeys } from '../api/keys';
import { fetchServiceItems } from '../api/maintenance';
import { fetchMonthTotals, fetchPayouts, fetchTrailerTotals } from '../api/payouts';
import { refresh } from '../api/queryClient';
import { useViewer } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

function useHostFigure(queryKey, queryFn) {
  return useQuery({ queryKey, queryFn, enabled: Boolean(useViewer()) });
}

export const useHostSummary = () => useHostFigure(hostingKeys.summary, fetchHostSummary);

export const useRequestCount = () =>
  useHostFigure(hostingKeys.requestCount, fetchRequestCount).data?.count ?? 0;

const LIST_FETCHERS = {
  attention: fetchAttention,
  fleet: fetchFleet,
  requests: fetchRequests,
  agenda: fetchAgenda,
  week: fetchFleetWeek,
  months: fetchMonthTotals,
  trailers: fetchTrailerTotals,
  payouts: fetchPayouts,
  serviceItems: fetchServiceItems,
};

export const useHostList = (name, filter, options) =>
  usePagedQuery(
    hostingKeys.list(name, filter),
    (cursor) => LIST_FETCHERS[name]({ ...filter, cursor }),
    options,
  );

// Time alone turns a trip into today's pickup or an overdue one, and no event tells of that.
export const useAttention = (options) =>
  useHostList('attention', {}, { refetchInterval: 5 * 60_000, ...options });

export const refreshDashboard = () => refresh(hostingKeys.subject);
