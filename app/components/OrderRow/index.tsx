import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDueMinor, getRefundDueMinor, type Order } from '@/api';
import { spacing } from '@/config';
import { selectOrderSyncState, useAppSelector, useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

import { Card } from '../Card';
import { Row } from '../Layout';
import { ListItem } from '../ListItem';
import { PaymentStateBadge, StatusBadge, SyncBadge } from '../OrderBadges';
import { OrderImage } from '../ProductImage';
import { Text } from '../Text';

const IMAGE_SIZE = 48;

export interface OrderRowProps {
  order: Order;
  now: number;
  /** For lists that mix statuses. */
  showsStatus?: boolean;
  /** Shows the amount still to collect or refund in place of the total. */
  showsBalance?: boolean;
  /** Replaces the default action, which opens the order. */
  onSelect?: (order: Order) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  now,
  showsStatus,
  showsBalance,
  onSelect,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatMoney } = useFormatter();
  const syncState = useAppSelector((state) => selectOrderSyncState(state, order.id));
  const amountMinor = showsBalance
    ? getDueMinor(order) + getRefundDueMinor(order)
    : order.totalMinor;

  return (
    <Card
      style={styles.card}
      onPress={() =>
        onSelect ? onSelect(order) : navigation.navigate('OrderDetail', { orderId: order.id })
      }
    >
      <ListItem
        leading={<OrderImage order={order} size={IMAGE_SIZE} />}
        title={order.customerName}
        caption={joinCaption(
          `#${order.orderNo}`,
          t('orders.itemCount', { count: order.items.length }),
          formatAge(order.createdAt, now),
        )}
        titleAccessory={<Text variant="bodyBold">{formatMoney(amountMinor)}</Text>}
        captionAccessory={
          <Row gap="xs">
            {showsStatus && <StatusBadge status={order.status} />}
            <PaymentStateBadge order={order} />
          </Row>
        }
      />
      {syncState !== 'synced' && (
        <Row style={styles.syncLine}>
          <SyncBadge syncState={syncState} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  syncLine: { paddingLeft: IMAGE_SIZE + spacing.md },
});
