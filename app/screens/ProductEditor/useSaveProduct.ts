import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';

import { api, getErrorResponse, isUnreachableError, type Product } from '@/api';
import { useFormatter } from '@/store';

import { getProductChanges } from './productChanges';
import type { ProductForm, ProductValues } from './productSchema';
import { convertToInput } from './useProductForm';

interface ProductSaver {
  /** Creates or updates the product. Repeated calls create it only once. */
  saveProduct: (values: ProductValues) => Promise<Product>;
  /** The archived product whose name a new product tried to take. */
  archivedDuplicateId: string | null | undefined;
}

export function useSaveProduct(form: ProductForm, product: Product | undefined): ProductSaver {
  const formatter = useFormatter();
  const [createProduct, creation] = api.useCreateProductMutation();
  const [updateProduct] = api.useUpdateProductMutation();
  const [fetchProduct] = api.useLazyGetProductQuery();
  const [idempotencyKey] = useState(() => nanoid());
  // The state of the product that the vendor's edits are relative to.
  const baselineRef = useRef(product);

  // A field follows changes made elsewhere, such as a sale, until the vendor edits it.
  useEffect(() => {
    if (!product) {
      return;
    }
    const input = convertToInput(product, formatter);
    for (const name of Object.keys(input) as (keyof ProductValues)[]) {
      const baseline = baselineRef.current;
      if (baseline && baseline[name] !== product[name] && !form.getFieldState(name).isDirty) {
        baselineRef.current = { ...baseline, [name]: product[name] };
        form.resetField(name, { defaultValue: input[name] });
      }
    }
  }, [form, formatter, product]);

  async function createBaseline(values: ProductValues): Promise<Product> {
    // A retry keeps the opening stock of the attempt before it, which may have succeeded and
    // sold packs since. Only a change by the vendor then counts as an edit of the stock.
    const unansweredRequest = isUnreachableError(creation.error)
      ? creation.originalArgs?.createProductRequest
      : undefined;
    const stockPacks = unansweredRequest?.stockPacks ?? values.stockPacks;
    const createProductRequest = { ...values, stockPacks, idempotencyKey };
    return { ...(await createProduct({ createProductRequest }).unwrap()), stockPacks };
  }

  async function saveChanges(values: ProductValues, baseline: Product): Promise<Product> {
    const { id } = baseline;
    const updateProductRequest = getProductChanges(values, baseline);
    if (Object.keys(updateProductRequest).length === 0) {
      return baseline;
    }
    try {
      return await updateProduct({ id, updateProductRequest }).unwrap();
    } catch (error) {
      // The error tells the vendor the new stock, so saving again overwrites it knowingly.
      if (getErrorResponse(error)?.body.code === 'stockChanged') {
        const currentProduct = await fetchProduct({ id }).unwrap();
        baselineRef.current = { ...baseline, stockPacks: currentProduct.stockPacks };
      }
      throw error;
    }
  }

  async function saveProduct(values: ProductValues): Promise<Product> {
    // After a lost response, the repeat returns the first attempt's product. Edits made since
    // then differ from it, and follow as an update.
    baselineRef.current ??= await createBaseline(values);
    const savedProduct = await saveChanges(values, baselineRef.current);
    baselineRef.current = { ...savedProduct, ...values };
    return savedProduct;
  }

  const creationError = getErrorResponse(creation.error)?.body;
  return {
    saveProduct,
    archivedDuplicateId: creationError?.code === 'archivedName' ? creationError.productId : null,
  };
}
