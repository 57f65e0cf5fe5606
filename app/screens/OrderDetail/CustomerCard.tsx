import type { ReactElement } from 'react';

import type { Order } from '@/api';
import { Avatar, Card, Divider, ListItem } from '@/components';

import { DetailLine } from './DetailLine';

export function CustomerCard({ order }: { order: Order }): ReactElement {
  return (
    <Card>
      <ListItem
        leading={<Avatar name={order.customerName} />}
        title={order.customerName}
        caption={order.customerPhone}
        lineCount={0}
      />
      <Divider />
      <DetailLine icon="map-marker-outline" text={order.deliveryAddress} />
      {order.note ? <DetailLine icon="note-text-outline" text={order.note} /> : null}
    </Card>
  );
}
