import { useQuery } from '@tanstack/react-query';
import { calendarImportFormSchema } from '@towfolk/domain/calendars';
import { MINUTE_MS } from '@towfolk/domain/dates';
import {
  addCalendarImport,
  dismissCalendarClash,
  fetchCalendarFeed,
  fetchCalendarImports,
  removeCalendarImport,
  resetCalendarFeed,
  syncCalendarImport,
} from '../api/calendars';
import { hostingKeys, listingKeys } from '../api/keys';
import { showError, showSuccess } from '../services/toasts';
import { useAction } from './useAction';
import { useSchemaForm } from './useSchemaForm';

const IMPORT_SUBJECTS = [hostingKeys.subject, listingKeys.subject];

export const useCalendarFeed = (listingId) =>
  useQuery({
    queryKey: hostingKeys.calendarFeed(listingId),
    queryFn: () => fetchCalendarFeed(listingId),
  });

export const useCalendarImports = (listingId) =>
  useQuery({
    queryKey: hostingKeys.calendarImports(listingId),
    queryFn: () => fetchCalendarImports(listingId),
    // A sync that changes nothing sends no event, yet it moves the time of the last sync.
    refetchInterval: 5 * MINUTE_MS,
  });

export const useCalendarFeedReset = (listingId) =>
  useAction(() => resetCalendarFeed(listingId), {
    refreshes: [hostingKeys.subject],
    success: 'You have a new link',
  });

export const useCalendarImportSync = (listingId, id) =>
  useAction(() => syncCalendarImport(listingId, id), {
    refreshes: IMPORT_SUBJECTS,
    onSuccess: (synced) => (synced.failure ? showError(synced.failure) : showSuccess('Up to date')),
  });

export const useClashDismissal = (listingId, id, days) =>
  useAction(() => dismissCalendarClash(listingId, id, days), {
    refreshes: [hostingKeys.subject],
    success: 'Marked as the same trip',
  });

export const useCalendarImportRemoval = (listingId, id) =>
  useAction(() => removeCalendarImport(listingId, id), {
    refreshes: IMPORT_SUBJECTS,
    success: 'Calendar removed',
  });

export const useCalendarImportForm = (listingId, id, onSuccess) =>
  useSchemaForm(calendarImportFormSchema, {
    defaultValues: { url: '', name: '' },
    save: (fields) => addCalendarImport(listingId, { ...fields, id }),
    refreshes: IMPORT_SUBJECTS,
    success: 'Calendar imported',
    inlineError: true,
    onSuccess,
  });
