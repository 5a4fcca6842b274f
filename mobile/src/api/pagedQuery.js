const PAGES_KEPT = 2;

const allItems = ({ pages }) => pages.flatMap((page) => page.items);

/** The options of a list that `fetchPage(cursor)` serves page by page. */
export const pagedQuery = (queryKey, fetchPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: allItems,
});

/** The part of a long list's data that is worth keeping; undefined if there is nothing to cut. */
export function firstPagesOf(data) {
  if (!(data?.pages?.length > PAGES_KEPT)) return undefined;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}
