import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockChange, StockReason } from '@/api';
import { Caption, Card, type IconName, IconTile, ListItem, Text } from '@/components';
import type { Tone } from '@/config';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

const REASON_TILES: Record<StockReason, { icon: IconName; tone: Tone }> = {
  openingBalance: { icon: 'flag-outline', tone: 'neutral' },
  orderConfirmed: { icon: 'receipt-text-outline', tone: 'primary' },
  orderCancelled: { icon: 'undo-variant', tone: 'warning' },
  restock: { icon: 'package-variant-plus', tone: 'success' },
  stockCount: { icon: 'clipboard-check-outline', tone: 'info' },
  spoilage: { icon: 'package-variant-remove', tone: 'error' },
};

export function StockChangeRow({ change }: { change: StockChange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatTime } = useFormatter();
  const { orderId, orderNo, deltaPacks } = change;
  const sign = deltaPacks < 0 ? '−' : '+';

  return (
    <Card onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}>
      <ListItem
        leading={<IconTile {...REASON_TILES[change.reason]} />}
        title={t(`stockReason.${change.reason}`, { orderNo })}
        caption={joinCaption(formatTime(change.createdAt), change.note)}
        lineCount={0}
        trailing={
          <>
            <Text variant="bodyBold" color={deltaPacks > 0 ? 'success' : 'text'}>
              {sign + formatNumber(Math.abs(deltaPacks))}
            </Text>
            <Caption>{t('stock.balance', { packs: formatNumber(change.balancePacks) })}</Caption>
          </>
        }
      />
    </Card>
  );
}
