import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { hostingKeys, listingKeys } from '../api/keys';
import { fetchCalendar, fetchQuote, fetchTrailer } from '../api/listings';
import { PUBLIC_DATA } from '../api/queryClient';

function useListingQuery(
  id,
  { getPublicKey, getOwnerKey, fetch },
  { asOwner = false, enabled = true } = {},
) {
  return useQuery({
    queryKey: asOwner ? getOwnerKey(id) : getPublicKey(id),
    queryFn: () => fetch(id, asOwner),
    meta: asOwner ? undefined : PUBLIC_DATA,
    enabled,
  });
}

export const useTrailer = (id, options) =>
  useListingQuery(
    id,
    { getPublicKey: listingKeys.detail, getOwnerKey: hostingKeys.listingPage, fetch: fetchTrailer },
    options,
  );

/** Its data is what findStayProblem takes: `{ today, minDays, blocked, closedDays }`. */
export const useTrailerCalendar = (id, options) =>
  useListingQuery(
    id,
    {
      getPublicKey: listingKeys.calendar,
      getOwnerKey: hostingKeys.listingPageCalendar,
      fetch: fetchCalendar,
    },
    options,
  );

/** The server's price for `terms`, unless they are null. The previous one shows while it loads. */
export const useQuote = (id, terms, isCheckout = false) =>
  useQuery({
    queryKey: listingKeys.quote(id, terms, isCheckout),
    queryFn: () => fetchQuote(id, terms, isCheckout),
    enabled: Boolean(terms),
    placeholderData: keepPreviousData,
  });
