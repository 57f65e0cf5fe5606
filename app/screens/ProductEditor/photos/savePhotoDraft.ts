import { shallowEqual } from 'react-redux';

import { api, imageApi, type Product } from '@/api';
import type { AppThunk } from '@/store';

export interface DraftPhoto {
  /** For a new photo, also the idempotency key of its upload. */
  id: string;
  /** The address to display, local or remote. */
  uri: string;
  /** The photo's entry in the product's `imageUrls`; absent until it is uploaded. */
  imageUrl?: string;
}

export interface PhotoDraft {
  photos: DraftPhoto[];
  removedUrls: string[];
}

/** Sorts `storedUrls` as in `draftUrls`. Images that another phone added meanwhile go last. */
function sortImageUrls(storedUrls: string[], draftUrls: string[]): string[] {
  return [...new Set([...draftUrls, ...storedUrls])].filter((url) => storedUrls.includes(url));
}

function uploadPhoto(productId: string, photo: DraftPhoto): AppThunk<Promise<Product>> {
  return async (dispatch, _getState, { services }) => {
    const image = await services.photos.createUploadPart(photo.uri);
    const args = { productId, image, idempotencyKey: photo.id };
    return dispatch(imageApi.endpoints.uploadImageFile.initiate(args)).unwrap();
  };
}

/**
 * Makes the product's images match `draft`. It starts from the server's current images, so a call
 * after a failure does only the remaining work.
 */
export function savePhotoDraft(
  id: Product['id'],
  draft: PhotoDraft,
  onUpload: (uploadedPhoto: DraftPhoto) => void,
): AppThunk<Promise<void>> {
  const { getProduct, deleteProductImage, reorderProductImages } = api.endpoints;

  return async (dispatch) => {
    const fetchOptions = { subscribe: false, forceRefetch: true };
    let product = await dispatch(getProduct.initiate({ id }, fetchOptions)).unwrap();

    // Deletions go first, to make room under the image limit.
    for (const url of product.imageUrls.filter((url) => draft.removedUrls.includes(url))) {
      const fileName = url.slice(url.lastIndexOf('/') + 1);
      product = await dispatch(deleteProductImage.initiate({ id, fileName })).unwrap();
    }

    const draftUrls: string[] = [];
    for (const photo of draft.photos) {
      let { imageUrl } = photo;
      if (!imageUrl) {
        product = await dispatch(uploadPhoto(id, photo));
        // The server appends each upload.
        imageUrl = product.imageUrls.at(-1) as string;
        onUpload({ ...photo, imageUrl });
      }
      draftUrls.push(imageUrl);
    }

    const imageUrls = sortImageUrls(product.imageUrls, draftUrls);
    if (!shallowEqual(imageUrls, product.imageUrls)) {
      const args = { id, reorderProductImagesRequest: { imageUrls } };
      await dispatch(reorderProductImages.initiate(args)).unwrap();
    }
  };
}
