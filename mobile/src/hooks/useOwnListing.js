import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { applyDayChanges, blockNoteSchema, daysFromTo } from '@towfolk/domain/listings';
import { hostingKeys } from '../api/keys';
import {
  changeBlockedDays,
  fetchListingDefaults,
  fetchOwnListing,
  fetchSchedule,
} from '../api/ownListings';
import { cacheReply } from '../services/listingDrafts';
import { showError } from '../services/toasts';
import { useSchemaForm } from './useSchemaForm';

export const useOwnListing = (id, options) =>
  useQuery({ queryKey: hostingKeys.listing(id), queryFn: () => fetchOwnListing(id), ...options });

export const useSchedule = (id, options) =>
  useQuery({ queryKey: hostingKeys.schedule(id), queryFn: () => fetchSchedule(id), ...options });

/** A schedule whose changes show at once and are sent in order. One that fails is undone, saying why. */
export function useLiveSchedule(id) {
  const query = useSchedule(id);
  const mutationKey = hostingKeys.schedule(id);
  const { mutate } = useMutation({
    mutationKey,
    scope: { id },
    networkMode: 'always',
    mutationFn: (changes) => changeBlockedDays(id, changes),
    onSuccess: (schedule) => cacheReply(hostingKeys.schedule(id), schedule),
    onError: showError,
  });
  const unconfirmed = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const schedule = query.data && {
    // A reply cached by version 1 has neither.
    ...{ imports: [], notes: {} },
    ...query.data,
    blocked: unconfirmed.reduce(applyDayChanges, query.data.blocked),
  };
  return { query, schedule, change: mutate, saving: unconfirmed.length > 0 };
}

/** `{ listingCount, fields }`, where `fields` are what a new listing starts with. */
export const useListingDefaults = (options) =>
  useQuery({ queryKey: hostingKeys.listingDefaults, queryFn: fetchListingDefaults, ...options });

export const useBlockNoteForm = (listingId, { firstDay, lastDay, note }, onSuccess) =>
  useSchemaForm(blockNoteSchema, {
    defaultValues: { note },
    save: (fields) =>
      changeBlockedDays(listingId, { ...fields, block: daysFromTo(firstDay, lastDay) }),
    refreshes: [hostingKeys.subject],
    onSuccess,
  });
