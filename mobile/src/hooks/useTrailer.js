import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchCalendar, fetchQuote, fetchTrailer } from '../api/listings';
import { PUBLIC_DATA } from '../api/queryClient';

function useListingQuery(key, fetch, { asOwner = false, enabled = true } = {}) {
  return useQuery({
    queryKey: asOwner ? ['hosting', 'page', ...key] : ['listing', ...key],
    queryFn: () => fetch(key[0], asOwner),
    meta: asOwner ? undefined : PUBLIC_DATA,
    enabled,
  });
}

export const useTrailer = (id, options) => useListingQuery([id], fetchTrailer, options);

/** Its data is what findStayProblem takes: `{ today, minDays, blocked, closedDays }`. */
export const useTrailerCalendar = (id, options) =>
  useListingQuery([id, 'calendar'], fetchCalendar, options);

/** The server's price for `terms`, unless they are null. The previous one shows while it loads. */
export const useQuote = (id, terms, isCheckout = false) =>
  useQuery({
    queryKey: ['listing', id, 'quote', terms, isCheckout],
    queryFn: () => fetchQuote(id, terms, isCheckout),
    enabled: Boolean(terms),
    placeholderData: keepPreviousData,
  });
