import { useBooking } from './useBookings';

/** A query for a trip's trailer specs. A trip cached by release 1 has none until it is fetched again. */
export function useTripTrailer(bookingId) {
  const query = useBooking(bookingId);
  return { ...query, data: query.data?.trailer };
}
