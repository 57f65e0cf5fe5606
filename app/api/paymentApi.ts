import { api } from './api';
import type { ListPaymentsApiArg, PaymentPage } from './generated';
import { type Cursor, cursorPagingOptions } from './paging';

export type PaymentFilter = Omit<ListPaymentsApiArg, 'cursor' | 'limit'>;

export const paymentApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentPages: build.infiniteQuery<PaymentPage, PaymentFilter, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/payments',
        params: { ...filter, cursor },
      }),
      providesTags: ['Order'],
    }),
  }),
});
