import { taggedApi } from './cacheTags';
import type {
  ListOrdersApiArg,
  ListPaymentsApiArg,
  ListStockChangesApiResponse,
  ListThreadsApiArg,
  MessagePage,
  NoticePage,
  OrderPage,
  PaymentPage,
  ThreadPage,
} from './generated';
import { getNextStatus } from './orderRules';
import { type Cursor, cursorPagingOptions } from './paging';

export type OrderFilter = Omit<ListOrdersApiArg, 'cursor' | 'limit'>;
type PaymentFilter = Omit<ListPaymentsApiArg, 'cursor' | 'limit'>;
type ThreadFilter = Omit<ListThreadsApiArg, 'cursor' | 'limit'>;

const PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;

/** Open orders come in the largest pages, so that a busy day's work is all available offline. */
function getOrderPageSize({ status }: OrderFilter): number {
  return status && getNextStatus(status) ? MAX_PAGE_SIZE : PAGE_SIZE;
}

/** The generated endpoints, plus the kinds that the generator cannot produce. */
export const api = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listOrderPages: build.infiniteQuery<OrderPage, OrderFilter, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/orders',
        params: { ...filter, cursor, limit: getOrderPageSize(filter) },
      }),
      providesTags: ['Order'],
    }),
    listPaymentPages: build.infiniteQuery<PaymentPage, PaymentFilter, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/payments',
        params: { ...filter, cursor, limit: PAGE_SIZE },
      }),
      providesTags: ['Order'],
    }),
    listStockChangePages: build.infiniteQuery<ListStockChangesApiResponse, string, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: productId, pageParam: cursor }) => ({
        url: `/products/${productId}/stock-changes`,
        params: { cursor, limit: PAGE_SIZE },
      }),
      providesTags: ['Product'],
    }),
    listThreadPages: build.infiniteQuery<ThreadPage, ThreadFilter, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/threads',
        params: { ...filter, cursor, limit: PAGE_SIZE },
      }),
      providesTags: ['Thread'],
    }),
    listMessagePages: build.infiniteQuery<MessagePage, string, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: threadId, pageParam: cursor }) => ({
        url: `/threads/${threadId}/messages`,
        params: { cursor, limit: PAGE_SIZE },
      }),
      providesTags: ['Thread'],
    }),
    listNoticePages: build.infiniteQuery<NoticePage, void, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam: cursor }) => ({ url: '/notices', params: { cursor, limit: PAGE_SIZE } }),
      providesTags: ['Notice'],
    }),
  }),
});
