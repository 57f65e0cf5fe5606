import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/api';
import { Badge, Card, ListItem, ProductImage, StockBadge, Text } from '@/components';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

export const ProductRow = memo(function ProductRow({
  product,
}: {
  product: Product;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPackSize } = useFormatter();
  const stockDaysLeft = product.stockPacks > 0 ? product.stockDaysLeft : null;
  const isHidden = !product.visible && !product.archived;

  return (
    <Card onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}>
      <ListItem
        leading={<ProductImage url={product.thumbnailUrl} size={56} />}
        title={product.name}
        caption={joinCaption(
          formatPackSize(product),
          stockDaysLeft === null
            ? t(`productCategory.${product.category}`)
            : t('stock.daysLeft', { count: stockDaysLeft }),
          isHidden && t('products.filters.hidden'),
        )}
        titleAccessory={<Text variant="bodyBold">{formatMoney(product.priceMinor)}</Text>}
        captionAccessory={
          product.archived ? (
            <Badge tone="neutral" icon="archive-outline" label={t('products.archived')} />
          ) : (
            <StockBadge product={product} />
          )
        }
      />
    </Card>
  );
});
