interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What a screen needs from a query hook to show its error and refresh it. */
export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<{ error?: unknown }>;
}

interface PagingResult {
  data?: { pages: unknown[] };
  error?: unknown;
  hasNextPage: boolean;
}

export interface PagedQueryState extends QueryState, PagingResult {
  fetchNextPage: () => PromiseLike<PagingResult>;
}

export type Cursor = string | null;

export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function getPageItems<Item>(data: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}

/** RTK Query ignores `fetchNextPage` while a refetch is running, so it is repeated after one. */
export async function loadNextPage(query: PagedQueryState): Promise<void> {
  const pageCount = query.data?.pages.length;
  let result: PagingResult;
  do {
    result = await query.fetchNextPage();
  } while (result.hasNextPage && !result.error && result.data?.pages.length === pageCount);
}
