import { fetchSavedCards } from '../api/payments';
import { usePagedQuery } from './usePagedQuery';

export const SAVED_CARDS_SUBJECT = 'paymentMethods';

/** Newest first. */
export const useSavedCards = () =>
  usePagedQuery([SAVED_CARDS_SUBJECT], (cursor) => fetchSavedCards({ cursor }));
