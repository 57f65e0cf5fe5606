import { useFieldArray, useWatch } from 'react-hook-form';

import type { Product } from '@/api';
import { useCatalogue, useFormatter } from '@/store';
import type { DecimalResult } from '@/utils/decimal';

import type { OrderForm } from './orderForm';

export interface CartLine {
  product: Product;
  /** False once the product has been deleted or archived. */
  isAvailable: boolean;
  qty: number;
  lineMinor: number;
}

export interface Cart {
  lines: CartLine[];
  totalMinor: number;
  hasProduct: (product: Product) => boolean;
  toggleProduct: (product: Product) => void;
}

/** Text that is not a number counts as 0 in the running total; submitting reports it. */
function getValueOrZero(result: DecimalResult): number {
  return 'error' in result ? 0 : result.scaledValue;
}

export function useCart({ control }: OrderForm): Cart {
  const { parseMoney, parseNumber } = useFormatter();
  const { findProduct } = useCatalogue();
  const { append, remove } = useFieldArray({ control, name: 'items' });
  const [items, feeText] = useWatch({ control, name: ['items', 'deliveryFeeMinor'] });

  const lines = items.map((item) => {
    const currentProduct = findProduct(item.product.id);
    const isAvailable = currentProduct !== undefined && !currentProduct.archived;
    const product = currentProduct ?? item.product;
    const qty = getValueOrZero(parseNumber(item.qty, 0));
    return { product, isAvailable, qty, lineMinor: qty * product.priceMinor };
  });
  const productIds = lines.map((line) => line.product.id);
  const subtotalMinor = lines.reduce((sum, line) => sum + line.lineMinor, 0);

  function toggleProduct(product: Product): void {
    const index = productIds.indexOf(product.id);
    if (index === -1) {
      append({ product, qty: '1' }, { shouldFocus: false });
    } else {
      remove(index);
    }
  }

  return {
    lines,
    totalMinor: subtotalMinor + getValueOrZero(parseMoney(feeText)),
    hasProduct: (product) => productIds.includes(product.id),
    toggleProduct,
  };
}
