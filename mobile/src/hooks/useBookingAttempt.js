import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { fetchBooking } from '../api/bookings';
import { attemptKeys } from '../api/keys';
import { refresh } from '../api/queryClient';
import { newId } from '../services/ids';
import { payments } from '../services/payments';
import { createSavedStore, keepValidValues } from '../stores/createSavedStore';
import { useViewer } from '../stores/session';
import { rememberBooking } from './useBookings';

// By person and trailer: the id of a request that isn't known to have become a booking.
const useUnansweredIds = createSavedStore(
  'bookingIds',
  { ids: {} },
  { schema: z.object({ ids: keepValidValues(z.string()) }) },
);

const savedId = (slot) => useUnansweredIds.getState().ids[slot];
const saveId = (slot, id) =>
  useUnansweredIds.setState(({ ids }) => ({ ids: { ...ids, [slot]: id } }));

async function lookUp(slot, id) {
  const booking = await fetchBooking(id).catch((error) => {
    if (error.status !== 404) throw error;
    return null;
  });
  if (booking && savedId(slot) === id) await saveId(slot, undefined);
  return booking;
}

/**
 * Requests a trailer under an id that outlives a lost reply and a restart, so that no retry pays
 * twice. `earlier` is a query for what became of such an id: its Booking, or null.
 */
export function useBookingAttempt(listingId) {
  const slot = `${useViewer()?.id}/${listingId}`;
  const [initialId] = useState(() => savedId(slot));
  const [earlierId, setEarlierId] = useState(initialId);
  const earlier = useQuery({
    queryKey: attemptKeys.outcome(earlierId),
    queryFn: () => lookUp(slot, earlierId),
    enabled: Boolean(earlierId),
    // Only the first lookup holds up the form.
    placeholderData: earlierId === initialId ? undefined : null,
    gcTime: 0,
  });

  async function send({ coverageTier, ...request }) {
    const id = savedId(slot) ?? newId();
    await saveId(slot, id);
    try {
      const booking = await payments.authorize(id, coverageTier, { ...request, listingId });
      rememberBooking(booking);
      await saveId(slot, undefined);
      return booking;
    } catch (error) {
      // This id did become a booking, on other terms than those just sent.
      if (error.bookingId === id) await saveId(slot, undefined);
      if (error.isTemporary) {
        setEarlierId(id);
        refresh(attemptKeys.subject);
      }
      throw error;
    }
  }

  return { earlier: earlierId ? earlier : { data: null }, send };
}
