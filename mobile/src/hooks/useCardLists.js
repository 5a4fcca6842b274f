import { useEffect, useMemo } from 'react';
import { savedKeys, searchKeys } from '../api/keys';
import { queryClient, refresh } from '../api/queryClient';

// Every paged query of these subjects is a list of listing cards.
const CARD_SUBJECTS = [searchKeys.subject, savedKeys.subject];

function findCachedCard(listingId) {
  const card = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => CARD_SUBJECTS.includes(queryKey[0]) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === listingId);
  if (!card) return undefined;
  const coverPhoto = { id: 'cover', url: card.photoUrl, cardUrl: card.photoUrl };
  return { ...card, status: 'active', photos: [coverPhoto] };
}

/** A listing's latest cached card, with the fields that the top of its page needs. */
export const useCachedCard = (listingId) => useMemo(() => findCachedCard(listingId), [listingId]);

/** Refetches the lists of cards on mount, for a screen that found one of their listings gone. */
export function useCardListRefresh() {
  useEffect(() => {
    refresh(...CARD_SUBJECTS);
  }, []);
}
