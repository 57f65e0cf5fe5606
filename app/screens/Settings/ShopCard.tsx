import type { ReactElement } from 'react';

import { Caption, Card, Column, Icon, Row, Text } from '@/components';
import { useShop } from '@/store';
import { joinCaption } from '@/utils/text';

export function ShopCard(): ReactElement {
  const shop = useShop();

  return (
    <Card variant="summary">
      <Row>
        <Icon name="storefront-outline" size={30} color="onSummary" />
        <Column fill>
          <Text variant="heading" color="onSummary">
            {shop.name}
          </Text>
          <Caption color="onSummary" numberOfLines={2}>
            {joinCaption(shop.addressText, shop.currency)}
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}
