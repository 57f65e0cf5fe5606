import type { Request } from 'express';

const DEFAULT_PAGE_SIZE = 50;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function getPage<Item>(
  items: Item[],
  query: Request['query'],
  pageSize: number = DEFAULT_PAGE_SIZE,
): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + pageSize;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
