import type { PackUnit, Product, ProductCategory } from './generated';

export const PRODUCT_CATEGORIES = [
  'nuts',
  'driedFruit',
  'seeds',
  'mixes',
  'other',
] as const satisfies ProductCategory[];
export const PACK_UNITS = ['g', 'kg', 'piece'] as const satisfies PackUnit[];
export const PRODUCT_FILTERS = ['all', 'lowStock', 'outOfStock', 'hidden'] as const;

export type ProductFilter = (typeof PRODUCT_FILTERS)[number];
export type StockLevel = 'inStock' | 'low' | 'outOfStock';

export function getStockLevel(product: Product): StockLevel {
  if (product.stockPacks === 0) {
    return 'outOfStock';
  }
  return product.stockPacks <= product.lowStockThreshold ? 'low' : 'inStock';
}

/** In minor units. Undefined for packs that are counted and not weighed. */
export function getPricePerKilogram({
  priceMinor,
  packSize,
  unit,
}: Pick<Product, 'priceMinor' | 'packSize' | 'unit'>): number | undefined {
  if (unit === 'piece') {
    return undefined;
  }
  const unitsPerKilogram = unit === 'g' ? 1000 : 1;
  return Math.round((priceMinor * unitsPerKilogram) / packSize);
}

export function matchesProductFilter(product: Product, filter: ProductFilter): boolean {
  if (product.archived) {
    return filter === 'hidden';
  }
  switch (filter) {
    case 'all':
      return true;
    case 'lowStock':
      return getStockLevel(product) !== 'inStock';
    case 'outOfStock':
      return getStockLevel(product) === 'outOfStock';
    case 'hidden':
      return !product.visible;
  }
}
