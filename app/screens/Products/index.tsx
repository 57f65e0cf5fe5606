import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesProductFilter, PRODUCT_FILTERS, type ProductFilter } from '@/api';
import { Button, ChipGroup, DataList, LargeHeader, Screen, SearchField } from '@/components';
import type { TabScreenProps } from '@/navigation/types';
import { useTabSearchText } from '@/navigation/useTabSearchText';
import { useCatalogue } from '@/store';
import { createSearch } from '@/utils/search';
import { joinCaption } from '@/utils/text';

import { ProductRow } from './ProductRow';
import { ProductsEmptyState } from './ProductsEmptyState';

export function ProductsScreen({ navigation, route }: TabScreenProps<'Products'>): ReactElement {
  const { t } = useTranslation();
  const { filter } = route.params;
  const [searchText, setSearchText] = useTabSearchText();
  const { products, query } = useCatalogue();

  const searchProducts = useMemo(
    () => products && createSearch(products, (product) => product.name),
    [products],
  );
  const listedProducts = searchProducts?.(searchText).filter((product) =>
    matchesProductFilter(product, filter),
  );

  function countProducts(countedFilter: ProductFilter): number {
    return products?.filter((product) => matchesProductFilter(product, countedFilter)).length ?? 0;
  }

  const lowStockCount = countProducts('lowStock');
  const caption = joinCaption(
    t('products.count', { count: countProducts('all') }),
    lowStockCount > 0 && t('products.lowCount', { count: lowStockCount }),
  );

  return (
    <Screen
      header={
        <LargeHeader
          title={t('tabs.Products')}
          caption={products && caption}
          action={
            <Button
              shape="pill"
              icon="plus"
              label={t('products.add')}
              onPress={() => navigation.navigate('ProductEditor', {})}
            />
          }
        />
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('products.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <ChipGroup
            options={PRODUCT_FILTERS.map((value) => ({
              value,
              label: t(`products.filters.${value}`),
            }))}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <DataList
        key={filter}
        items={listedProducts}
        query={query}
        renderItem={(product) => <ProductRow product={product} />}
        emptyState={<ProductsEmptyState filter={filter} isSearching={searchText.trim() !== ''} />}
      />
    </Screen>
  );
}
