import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { fetchCalendarFeed, fetchCalendarImports } from '../api/calendars';

export const useCalendarFeed = (listingId) =>
  useQuery({
    queryKey: ['hosting', 'calendarFeed', listingId],
    queryFn: () => fetchCalendarFeed(listingId),
  });

export const useCalendarImports = (listingId) =>
  useQuery({
    queryKey: ['hosting', 'calendarImports', listingId],
    queryFn: () => fetchCalendarImports(listingId),
    // A sync that changes nothing sends no event, yet it moves the time of the last sync.
    refetchInterval: 5 * MINUTE_MS,
  });
