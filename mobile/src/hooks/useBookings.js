import { useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@towfolk/domain/dates';
import { findStaleAt } from '@towfolk/domain/trips';
import { fetchBooking, fetchBookings } from '../api/bookings';
import { bookingKeys, hostingKeys, listingKeys, payoutKeys } from '../api/keys';
import { queryClient } from '../api/queryClient';
import { NETWORK_JITTER_MS, serverNow } from '../stores/serverClock';
import { useViewer } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

/** What goes stale when a trip changes state. */
export const TRIP_SUBJECTS = [
  bookingKeys.subject,
  hostingKeys.subject,
  payoutKeys.subject,
  listingKeys.subject,
];

/** `filters` are `when` ('upcoming' or 'past') and, optionally, `role`. */
export const useBookings = (filters) =>
  usePagedQuery(bookingKeys.list(filters), (cursor) => fetchBookings({ ...filters, cursor }), {
    enabled: Boolean(useViewer()),
  });

/** The latest copy of a booking in any cached list, and when it was fetched. */
const findListed = (id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: bookingKeys.lists })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      data: data?.pages.flatMap((page) => page.items).find((booking) => booking.id === id),
      dataUpdatedAt,
    }))
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];

export const rememberBooking = (booking) =>
  queryClient.setQueryData(bookingKeys.detail(booking.id), booking);

/** Refetches a booking just after each deadline that changes its actions or its refund. */
function getRefetchInterval({ state: { data: booking } }) {
  // The phone knows the server's time only to within the jitter.
  const now = serverNow() - NETWORK_JITTER_MS;
  const staleAt = booking && findStaleAt(booking, now);
  // A timer can't wait for more than 24 days.
  return staleAt ? Math.min(staleAt - now, DAY_MS) : false;
}

/** A list's row is a whole Booking, so a trip that was only listed opens at once, and offline too. */
export function useBooking(id) {
  const query = useQuery({
    queryKey: bookingKeys.detail(id),
    queryFn: () => fetchBooking(id),
    refetchInterval: getRefetchInterval,
  });
  const listed = findListed(id);
  return listed?.dataUpdatedAt > query.dataUpdatedAt ? { ...query, ...listed } : query;
}
