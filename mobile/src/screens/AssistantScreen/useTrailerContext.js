import { useDatesInRoute } from '../../hooks/useDatesInRoute';
import { useTrailer, useTrailerCalendar } from '../../hooks/useTrailer';

/** What `replyTo` knows of a trailer. Until it loads, or without signal, Help still answers. */
export function useTrailerContext(listingId) {
  const options = { enabled: Boolean(listingId) };
  const [picked] = useDatesInRoute();
  const hasDates = picked?.endDate >= picked?.startDate;
  const { blocked, closedDays } = useTrailerCalendar(listingId, options).data ?? {};
  return {
    listing: useTrailer(listingId, options).data,
    blocked,
    closedDays,
    dates: hasDates ? picked : undefined,
  };
}
