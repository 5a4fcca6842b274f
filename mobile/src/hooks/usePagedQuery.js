import { useInfiniteQuery } from '@tanstack/react-query';

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** A list that `fetchPage(cursor)` serves page by page. Its `data` is every item so far. */
export const usePagedQuery = (queryKey, fetchPage, options) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...options,
  });
