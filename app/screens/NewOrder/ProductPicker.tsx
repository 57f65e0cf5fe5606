import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesProductFilter, type Product } from '@/api';
import {
  Button,
  Card,
  DataList,
  EmptyState,
  Icon,
  ListItem,
  ProductImage,
  SearchSheetBody,
  StockBadge,
  Touchable,
} from '@/components';
import { useCatalogue, useFormatter } from '@/store';
import { createSearch } from '@/utils/search';
import { joinCaption } from '@/utils/text';

import type { Cart } from './useCart';

export function ProductPicker({ cart, onDone }: { cart: Cart; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPackSize } = useFormatter();
  const { products, query } = useCatalogue();
  const [searchText, setSearchText] = useState('');
  const searchProducts = useMemo(
    () => products && createSearch(products, (product) => product.name),
    [products],
  );

  function renderProduct(product: Product): ReactElement {
    const isPicked = cart.hasProduct(product);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isPicked}
        onPress={() => cart.toggleProduct(product)}
      >
        <Card>
          <ListItem
            leading={<ProductImage url={product.thumbnailUrl} />}
            title={product.name}
            caption={joinCaption(formatPackSize(product), formatMoney(product.priceMinor))}
            captionAccessory={<StockBadge product={product} />}
            trailing={
              <Icon
                name={isPicked ? 'check-circle' : 'plus-circle-outline'}
                size={26}
                color={isPicked ? 'primary' : 'secondaryText'}
              />
            }
          />
        </Card>
      </Touchable>
    );
  }

  return (
    <SearchSheetBody
      placeholder={t('products.search')}
      searchText={searchText}
      onSearch={setSearchText}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <DataList
        items={searchProducts?.(searchText).filter((product) =>
          matchesProductFilter(product, 'all'),
        )}
        query={query}
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            illustration="magnify"
            title={t('products.noResults')}
            message={t('newOrder.noProductsHint')}
          />
        }
      />
    </SearchSheetBody>
  );
}
