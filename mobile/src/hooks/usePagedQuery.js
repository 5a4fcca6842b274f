import { useInfiniteQuery } from '@tanstack/react-query';
import { pagedQuery } from '../api/pagedQuery';

/** A list that `fetchPage(cursor)` serves page by page. Its `data` is every item so far. */
export const usePagedQuery = (queryKey, fetchPage, options) =>
  useInfiniteQuery({ ...pagedQuery(queryKey, fetchPage), ...options });
