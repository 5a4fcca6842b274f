import { useQuery } from '@tanstack/react-query';
import { fetchBooking, fetchBookings } from '../api/bookings';
import { queryClient } from '../api/queryClient';
import { useViewer } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

/** What goes stale when a trip changes state. */
export const TRIP_SUBJECTS = ['bookings', 'hosting', 'payouts', 'listing'];

const LISTS = ['bookings', 'list'];

/** `filters` are `when` ('upcoming' or 'past') and, optionally, `role`. */
export const useBookings = (filters) =>
  usePagedQuery([...LISTS, filters], (cursor) => fetchBookings({ ...filters, cursor }), {
    enabled: Boolean(useViewer()),
  });

/** The latest copy of a booking in any cached list, and when it was fetched. */
const findListed = (id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      data: data?.pages.flatMap((page) => page.items).find((booking) => booking.id === id),
      dataUpdatedAt,
    }))
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];

export const rememberBooking = (booking) =>
  queryClient.setQueryData(['bookings', booking.id], booking);

/** A list's row is a whole Booking, so a trip that was only listed opens at once, and offline too. */
export function useBooking(id) {
  const query = useQuery({ queryKey: ['bookings', id], queryFn: () => fetchBooking(id) });
  const listed = findListed(id);
  return listed?.dataUpdatedAt > query.dataUpdatedAt ? { ...query, ...listed } : query;
}
