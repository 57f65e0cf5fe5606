import type { UploadPart } from '@/services';

import { api } from './api';
import { invalidateWhenReachable } from './cacheTags';
import type { Product } from './generated';

interface UploadImageFileArgs {
  productId: string;
  image: UploadPart;
  idempotencyKey: string;
}

/** The generated `uploadProductImage` sends its body as JSON, so this endpoint replaces it. */
export const imageApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadImageFile: build.mutation<Product, UploadImageFileArgs>({
      query: ({ productId, image, idempotencyKey }) => {
        const body = new FormData();
        body.append('idempotencyKey', idempotencyKey);
        // The DOM typings of FormData lack React Native's file objects.
        body.append('image', image as Blob);
        return {
          url: `/products/${productId}/images`,
          method: 'POST',
          body,
        };
      },
      extraOptions: { isLargeTransfer: true },
      invalidatesTags: invalidateWhenReachable('Product', 'Order'),
    }),
  }),
});
