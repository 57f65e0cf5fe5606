import { Fragment, type ReactElement } from 'react';

import type { Order } from '@/api';
import { Card, Divider, ListItem, OrderTotals, ProductImage, Text } from '@/components';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

export function ItemsCard({ order }: { order: Order }): ReactElement {
  const { formatMoney, formatNumber, formatPackSize } = useFormatter();

  return (
    <Card>
      {order.items.map((item, index) => (
        // One product can be on several lines, and an order's lines never change.
        <Fragment key={index}>
          <ListItem
            leading={<ProductImage url={item.thumbnailUrl} size={40} />}
            title={item.nameSnapshot}
            caption={joinCaption(
              formatPackSize(item),
              `${formatNumber(item.qty)} × ${formatMoney(item.priceMinor)}`,
            )}
            trailing={<Text variant="bodyMedium">{formatMoney(item.lineMinor)}</Text>}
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
