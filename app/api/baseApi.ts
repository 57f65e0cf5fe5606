import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const CACHE_TAGS = ['Shop', 'Product', 'Order', 'Notice', 'Thread'] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

export const baseApi = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  // Restored entries can be of any age: show them at once and refresh behind them.
  refetchOnMountOrArgChange: true,
  // The default waits for every request to settle, so a photo upload would delay new orders.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
