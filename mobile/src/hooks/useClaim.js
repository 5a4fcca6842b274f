import { useQuery } from '@tanstack/react-query';
import { fetchClaim } from '../api/claims';
import { TRIP_SUBJECTS } from './useBookings';

export const CLAIM_SUBJECTS = ['claims', ...TRIP_SUBJECTS];

/** Its `data` is `{ claim, offerPause }`; `claim` is null for a trip without one. */
export const useClaim = (bookingId) =>
  useQuery({ queryKey: ['claims', bookingId], queryFn: () => fetchClaim(bookingId) });
