import type { CacheTag } from './baseApi';
import { isUnreachableError } from './errors';
import { generatedApi } from './generated';

/** Invalidation drops unobserved entries, which must not happen while they cannot be refetched. */
export function invalidateWhenReachable(
  ...tags: CacheTag[]
): (result: unknown, error: unknown) => CacheTag[] {
  return (_result, error) => (isUnreachableError(error) ? [] : tags);
}

export const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getShop: { providesTags: ['Shop'] },
    saveShop: { invalidatesTags: invalidateWhenReachable('Shop') },
    updateNotificationPrefs: {
      invalidatesTags: invalidateWhenReachable('Shop'),
      // A switch moves at the tap, and moves back if the request fails.
      onQueryStarted: ({ updateNotificationPrefsRequest }, { dispatch, queryFulfilled }): void => {
        const patch = dispatch(
          generatedApi.util.updateQueryData('getShop', undefined, (shop) => {
            Object.assign(shop.notificationPrefs, updateNotificationPrefsRequest);
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
    getDashboard: { providesTags: ['Shop', 'Order', 'Product', 'Notice', 'Thread'] },

    getReport: { providesTags: ['Shop', 'Order', 'Product'] },
    exportReport: { keepUnusedDataFor: 0, extraOptions: { isLargeTransfer: true } },

    listProducts: { providesTags: ['Product'], extraOptions: { isLargeTransfer: true } },
    // The first product locks the shop's currency.
    createProduct: { invalidatesTags: invalidateWhenReachable('Product', 'Shop') },
    updateProduct: { invalidatesTags: invalidateWhenReachable('Product') },
    createStockChange: { invalidatesTags: invalidateWhenReachable('Product') },
    reorderProductImages: { invalidatesTags: invalidateWhenReachable('Product', 'Order') },
    deleteProductImage: { invalidatesTags: invalidateWhenReachable('Product', 'Order') },
    deleteProduct: { invalidatesTags: invalidateWhenReachable('Product', 'Shop') },

    getOrder: { providesTags: ['Order'] },
    getOrderCounts: { providesTags: ['Order'] },
    listCustomers: { providesTags: ['Order'] },
    createOrder: { invalidatesTags: invalidateWhenReachable('Order') },
    createPayment: { invalidatesTags: invalidateWhenReachable('Order') },
    voidPayment: { invalidatesTags: invalidateWhenReachable('Order') },
    refundPayment: { invalidatesTags: invalidateWhenReachable('Order') },
    updateOrderStatus: { invalidatesTags: invalidateWhenReachable('Order', 'Product') },

    getThread: { providesTags: ['Thread'] },
    updateThread: { invalidatesTags: invalidateWhenReachable('Thread') },
    createMessage: { invalidatesTags: invalidateWhenReachable('Thread') },
    markThreadRead: { invalidatesTags: invalidateWhenReachable('Thread') },

    markNoticeRead: { invalidatesTags: invalidateWhenReachable('Notice') },
    markAllNoticesRead: { invalidatesTags: invalidateWhenReachable('Notice') },
  },
});
