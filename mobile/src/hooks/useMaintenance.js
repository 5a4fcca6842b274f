import { useQuery } from '@tanstack/react-query';
import { fetchReminders, fetchServiceItems, fetchTripServiceItems } from '../api/maintenance';
import { useHostList } from './useHosting';

/** `data` maps the kind of each reminder that is set to its due day. */
export const useDueDays = (listingId) =>
  useQuery({
    queryKey: ['hosting', 'reminders', listingId],
    queryFn: () => fetchReminders(listingId),
    select: ({ items }) => Object.fromEntries(items.map(({ kind, dueOn }) => [kind, dueOn])),
  });

export const useServiceItems = (listingId) =>
  useHostList('serviceItems', fetchServiceItems, { listingId });

export const useTripServiceItems = (bookingId) =>
  useQuery({
    queryKey: ['hosting', 'tripServiceItems', bookingId],
    queryFn: () => fetchTripServiceItems(bookingId),
  });
