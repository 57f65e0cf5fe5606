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

export interface PagedQueryState extends QueryState {
  hasNextPage: boolean;
  fetchNextPage: () => PromiseLike<unknown>;
}

export type Cursor = string | null;

export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function getPageItems<Item>(data: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return data?.pages.flatMap((page) => page.items);
}
