import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Card, Column, Icon, Row, Text, Touchable } from '@/components';
import { useShop } from '@/store';
import { joinCaption } from '@/utils/text';

export function ShopCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();

  return (
    <Touchable accessibilityHint={t('shop.edit')} onPress={onPress}>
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
          <Icon name="pencil-outline" color="onSummary" />
        </Row>
      </Card>
    </Touchable>
  );
}
