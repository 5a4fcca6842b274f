import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isRetryable } from '@towfolk/domain/changes';
import { formatDue } from '@towfolk/domain/trips';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchChangeOptions, fetchChangeQuote } from '../api/changes';
import { changeQuoteKeys } from '../api/keys';
import { refresh } from '../api/queryClient';
import { newId } from '../services/ids';
import { payments } from '../services/payments';
import { showSuccess } from '../services/toasts';
import { useAction } from './useAction';
import { rememberBooking, TRIP_SUBJECTS } from './useBookings';
import { usePayment } from './usePayment';

const UNCACHED = { staleTime: 0, gcTime: 0 };

const isConflict = (error) => error.status === 409;

const describeOutcome = (booking) =>
  booking.openChange
    ? `Sent to ${booking.otherPerson.name}`
    : `It’s yours until ${formatDue(booking)}`;

/** `quote` prices the draft, and is undefined until it is current. `slots` keeps the last one. */
function useChangeQuotes(bookingId, { id, isOpen, extensionDate, stay }) {
  const optionsQuery = useQuery({
    ...UNCACHED,
    queryKey: changeQuoteKeys.options(id),
    queryFn: () => fetchChangeOptions(bookingId),
    enabled: isOpen,
  });
  const stayQuery = useQuery({
    ...UNCACHED,
    queryKey: changeQuoteKeys.quote(id, stay),
    queryFn: () => fetchChangeQuote(bookingId, stay),
    enabled: isOpen && Boolean(stay),
    placeholderData: keepPreviousData,
  });
  if (stay) {
    const { data, error, isPlaceholderData } = stayQuery;
    const quote = error || isPlaceholderData ? undefined : data;
    return { optionsQuery, quote, slots: data, quoteError: error };
  }
  const extensions = optionsQuery.data?.extensions ?? [];
  const quote = extensions.find(({ endDate }) => !extensionDate || endDate === extensionDate);
  return { optionsQuery, quote };
}

/**
 * A renter's draft of a change: one of the offered extensions, or any `stay`. Each opening starts
 * from `initialStay`. The draft keeps its id until the trip shows it, so no retry pays twice.
 */
export function useChangeProposal(booking, { isOpen, initialStay, onSent }) {
  const [draft, setDraft] = useState(() => ({ id: newId(), isOpen, stay: initialStay }));
  const isStored = booking.changes.some((change) => change.id === draft.id && !isRetryable(change));
  if (isOpen !== draft.isOpen) {
    const id = isStored ? newId() : draft.id;
    setDraft(isOpen ? { id, isOpen, stay: initialStay } : { ...draft, isOpen });
  }
  const quotes = useChangeQuotes(booking.id, draft);

  async function sendProposal(source) {
    try {
      const changedBooking = await payments.proposeChange(
        booking.id,
        draft.id,
        quotes.quote,
        source,
      );
      rememberBooking(changedBooking);
      return changedBooking;
    } catch (error) {
      if (isConflict(error)) refresh(changeQuoteKeys.subject);
      throw error;
    }
  }

  const payment = usePayment({
    pay: sendProposal,
    refreshes: TRIP_SUBJECTS,
    success: describeOutcome,
    tripPayment: booking.payment,
    opensSheetOn: (error) => !isConflict(error),
  });
  const unpaidProposal = useAction(sendProposal, {
    refreshes: TRIP_SUBJECTS,
    onSuccess: (changedBooking) => showSuccess(describeOutcome(changedBooking)),
  });
  const busy = payment.busy || unpaidProposal.busy;
  const isSent = isStored && !busy;

  // After a lost reply too: the refetched trip then shows the change.
  const closeSheets = useEffectEvent(() => {
    payment.closeSheet();
    onSent();
  });
  useEffect(() => {
    if (isSent) closeSheets();
  }, [isSent]);

  const changeDraft = (choice) => setDraft({ id: draft.id, isOpen, ...choice });
  // After a failed charge, the renter picks the card.
  const isOneTap = payment.card && booking.changes.at(-1)?.status !== 'unpaid';
  const submitPayment = isOneTap ? payment.submit : payment.openSheet;
  return {
    ...{ ...quotes, payment, busy, isSent, stay: draft.stay },
    selectExtension: (extensionDate) => changeDraft({ extensionDate }),
    selectStay: (stay) => changeDraft({ stay }),
    submit: quotes.quote?.differenceCents > 0 ? submitPayment : unpaidProposal.run,
  };
}
