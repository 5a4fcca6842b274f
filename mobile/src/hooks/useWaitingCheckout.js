import { useRoute } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { waitingCheckoutSchema } from '@towfolk/domain/verification';
import { useEffect, useMemo } from 'react';
import { accountKeys } from '../api/keys';
import { refresh } from '../api/queryClient';
import { fetchWaitingCheckout, saveWaitingCheckout } from '../api/verification';

// Other gated routes have a `listingId` too: the host's own listing.
const CHECKOUT_ROUTE_NAMES = ['Checkout', 'Verification'];

/** The checkout that led to this verification screen, or undefined. */
export function useCheckoutInRoute() {
  const { name, params } = useRoute();
  return useMemo(
    () =>
      CHECKOUT_ROUTE_NAMES.includes(name)
        ? waitingCheckoutSchema.safeParse(params).data
        : undefined,
    [name, params],
  );
}

/** The checkout that the server keeps with the person's latest ID, or null. */
export function useWaitingCheckout() {
  const { data } = useQuery({
    queryKey: accountKeys.waitingCheckout,
    queryFn: fetchWaitingCheckout,
  });
  return data?.checkout ?? null;
}

/** Makes a checkout that is opened during an ID review the one that waits for it. */
export function useSaveCheckoutInRoute() {
  const checkout = useCheckoutInRoute();
  const { mutate } = useMutation({
    mutationFn: saveWaitingCheckout,
    onSuccess: () => refresh(accountKeys.subject),
    // A paused mutation could resume in the next person's session.
    networkMode: 'always',
  });
  useEffect(() => {
    if (checkout) mutate(checkout);
  }, [checkout, mutate]);
}
