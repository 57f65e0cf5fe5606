import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOrderedPacks, type Order, type OrderItem } from '@/api';
import { Badge, Card, Divider, ListItem, OrderTotals, ProductImage, Text } from '@/components';
import { useCatalogue, useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

export function ItemsCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPackSize } = useFormatter();
  const { findProduct } = useCatalogue();

  function renderShortage({ productId }: OrderItem): ReactElement | null {
    const product = order.status === 'Pending' ? findProduct(productId) : undefined;
    if (!product || product.stockPacks >= getOrderedPacks(order, productId)) {
      return null;
    }
    return (
      <Badge
        tone="error"
        icon="alert-outline"
        label={t('stock.available', { count: product.stockPacks })}
      />
    );
  }

  return (
    <Card>
      {order.items.map((item, index) => (
        // One product can be on several lines, and an order's lines never change.
        <Fragment key={index}>
          <ListItem
            leading={<ProductImage url={item.thumbnailUrl} size={40} />}
            title={item.nameSnapshot}
            titleAccessory={<Text variant="bodyMedium">{formatMoney(item.lineMinor)}</Text>}
            caption={joinCaption(
              formatPackSize(item),
              `${formatNumber(item.qty)} × ${formatMoney(item.priceMinor)}`,
            )}
            captionAccessory={renderShortage(item)}
            lineCount={0}
          />
          <Divider />
        </Fragment>
      ))}
      <OrderTotals
        subtotalMinor={order.subtotalMinor}
        deliveryFeeMinor={order.deliveryFeeMinor}
        totalMinor={order.totalMinor}
      />
    </Card>
  );
}
