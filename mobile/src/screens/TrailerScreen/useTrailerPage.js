import { findRangeProblem } from '@towfolk/domain/trips';
import { stayOf } from '../../components/calendar';
import { useCachedCard } from '../../hooks/useCardLists';
import { useDatesInRoute } from '../../hooks/useDatesInRoute';
import { usePublishedReviews } from '../../hooks/useReviews';
import { useSearch } from '../../hooks/useSearch';
import { useOtherListings } from '../../hooks/useSearchResults';
import { useQuote, useTrailer, useTrailerCalendar } from '../../hooks/useTrailer';
import { chooseDates } from '../../stores/search';
import { useViewer } from '../../stores/session';

const isRefused = ({ error }) => Boolean(error) && !error.isTemporary;

/** useDatesInRoute, which also hands complete or cleared dates to the search. */
function useSharedDates() {
  const [picked, setPicked] = useDatesInRoute();
  const { today } = useSearch();
  function changeDates(dates) {
    setPicked(dates);
    if (!dates || (dates.endDate && !findRangeProblem(dates, today))) chooseDates(dates);
  }
  return [picked, changeDates];
}

/** All that the trailer page reads, requested in one round. `listing` is a search card until `query` has data. */
export function useTrailerPage(listingId) {
  const viewer = useViewer();
  const publicQuery = useTrailer(listingId);
  // What the public can't see may still be this person's own.
  const asOwner = Boolean(viewer) && isRefused(publicQuery);
  const ownQuery = useTrailer(listingId, { asOwner: true, enabled: asOwner });
  const query = asOwner ? ownQuery : publicQuery;
  const card = useCachedCard(listingId);
  const [picked, changeDates] = useSharedDates();
  // Starts the request that the footer and the price will read.
  useQuote(listingId, query.data ? null : stayOf(picked));
  return {
    query,
    listing: query.data ?? card,
    isGone: isRefused(query),
    isOwn: Boolean(viewer) && viewer.id === query.data?.ownerId,
    asOwner,
    dates: [picked, changeDates],
    calendar: useTrailerCalendar(listingId, { asOwner }),
    reviews: usePublishedReviews({ listingId }).data?.reviews,
    otherListings: useOtherListings(listingId).data ?? [],
  };
}
