import { useQuery } from '@tanstack/react-query';
import { fetchClaim } from '../api/claims';
import { claimKeys } from '../api/keys';
import { pauseListing } from '../api/ownListings';
import { useAction } from './useAction';
import { TRIP_SUBJECTS } from './useBookings';

export const CLAIM_SUBJECTS = [claimKeys.subject, ...TRIP_SUBJECTS];

/** Its `data` is `{ claim, offerPause }`; `claim` is null for a trip without one. */
export const useClaim = (bookingId) =>
  useQuery({ queryKey: claimKeys.detail(bookingId), queryFn: () => fetchClaim(bookingId) });

export const useDamagedListingPause = (listingId) =>
  useAction(() => pauseListing(listingId), {
    refreshes: CLAIM_SUBJECTS,
    success: 'Paused. Resume it from the Host tab.',
  });
