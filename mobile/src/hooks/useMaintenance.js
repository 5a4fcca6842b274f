import { useQuery } from '@tanstack/react-query';
import { reminderSchema } from '@towfolk/domain/maintenance';
import { hostingKeys } from '../api/keys';
import {
  createTripServiceItem,
  fetchReminders,
  fetchTripServiceItems,
  saveReminder,
} from '../api/maintenance';
import { useAction } from './useAction';
import { useHostList } from './useHosting';
import { useSchemaForm } from './useSchemaForm';

/** `data` maps the kind of each reminder that is set to its due day. */
export const useDueDays = (listingId) =>
  useQuery({
    queryKey: hostingKeys.reminders(listingId),
    queryFn: () => fetchReminders(listingId),
    select: ({ items }) => Object.fromEntries(items.map(({ kind, dueOn }) => [kind, dueOn])),
  });

export const useServiceItems = (listingId) => useHostList('serviceItems', { listingId });

export const useTripServiceItems = (bookingId) =>
  useQuery({
    queryKey: hostingKeys.tripServiceItems(bookingId),
    queryFn: () => fetchTripServiceItems(bookingId),
  });

export function useReminderEditing(listingId, kind, onSuccess) {
  const actionOptions = { refreshes: [hostingKeys.subject], onSuccess };
  const form = useSchemaForm(reminderSchema, {
    save: ({ dueOn }) => saveReminder(listingId, kind, dueOn),
    ...actionOptions,
  });
  const removal = useAction(() => saveReminder(listingId, kind, null), actionOptions);
  return { form, removal };
}

export const useTripServiceItemCreation = (bookingId, checkId) =>
  useAction(() => createTripServiceItem(bookingId, checkId), { refreshes: [hostingKeys.subject] });
