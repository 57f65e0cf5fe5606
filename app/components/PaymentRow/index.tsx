import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPaymentStatus, type OrderStatus, type Payment, type PaymentMethod } from '@/api';
import type { Tone } from '@/config';
import { useFormatter } from '@/store';

import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListItem } from '../ListItem';
import { SyncBadge } from '../OrderBadges';
import { Text } from '../Text';

export const PAYMENT_METHOD_TILES: Record<PaymentMethod, { icon: IconName; tone: Tone }> = {
  cashOnDelivery: { icon: 'cash', tone: 'success' },
  bankTransfer: { icon: 'bank-outline', tone: 'warning' },
  card: { icon: 'credit-card-outline', tone: 'info' },
  wallet: { icon: 'wallet-outline', tone: 'primary' },
};

interface PaymentRowProps {
  payment: Payment;
  orderStatus: OrderStatus;
  title: string;
  caption: string;
  isQueued?: boolean;
}

export function PaymentRow({
  payment,
  orderStatus,
  title,
  caption,
  isQueued,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const status = getPaymentStatus(payment, orderStatus);
  const isVoided = status === 'voided';
  const statusBadge = status !== 'received' && (
    <Badge
      label={t(`paymentStatus.${status}`)}
      tone={status === 'refundDue' ? 'error' : 'neutral'}
    />
  );

  return (
    <ListItem
      leading={<IconTile {...PAYMENT_METHOD_TILES[payment.method]} />}
      title={title}
      titleAccessory={
        <Text
          variant="bodyBold"
          color={isVoided ? 'secondaryText' : 'text'}
          style={isVoided && styles.voided}
        >
          {formatMoney(payment.amountMinor)}
        </Text>
      }
      caption={caption}
      captionAccessory={isQueued ? <SyncBadge syncState="queued" /> : statusBadge}
    />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
