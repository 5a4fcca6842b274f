import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone } from '@towfolk/domain/format';
import { findStayProblem } from '@towfolk/domain/trips';
import { stayOf } from '../components/calendar';
import { useNow } from './useNow';
import { useQuote } from './useTrailer';

/** The trailer's `today`, the `picked` dates as a `stay`, and any `problem` that its calendar shows. */
export function useStayCheck({ listing, blocked = {}, closedDays, picked }) {
  const today = dayIn(useNow(), listing.timeZone ?? getDeviceTimeZone());
  const stay = stayOf(picked);
  const problem =
    stay && findStayProblem(stay, { today, minDays: listing.minDays, blocked, closedDays });
  return { today, stay, problem };
}

/**
 * useStayCheck, with the server's `quote` for the stay and `choices` (further quote parameters). A
 * refused quote is a `problem` too. `quote` is undefined until the one for these very terms is known.
 */
export function useStayOffer({ choices, isPreview, isCheckout, ...selection }) {
  const { listing } = selection;
  const { today, stay, problem } = useStayCheck(selection);
  const isQuotable = stay && !problem && !isPreview && !listing.unbookableReason;
  const quoteQuery = useQuote(listing.id, isQuotable ? { ...stay, ...choices } : null, isCheckout);
  const { data, error, isPlaceholderData } = quoteQuery;
  const refusal = error && !error.isTemporary ? error : null;
  const quote = refusal || isPlaceholderData ? undefined : data;
  return { today, stay, problem: problem || refusal, quote, quoteQuery };
}
