import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@/api';
import { useFormatter } from '@/store';

import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

type OrderTotalsProps = Pick<Order, 'subtotalMinor' | 'deliveryFeeMinor' | 'totalMinor'>;

export function OrderTotals({
  subtotalMinor,
  deliveryFeeMinor,
  totalMinor,
}: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return (
    <Column gap="xxs">
      <Row accessible style={styles.line}>
        <Caption>{t('order.subtotal')}</Caption>
        <Text>{formatMoney(subtotalMinor)}</Text>
      </Row>
      <Row accessible style={styles.line}>
        <Caption>{t('order.deliveryFee')}</Caption>
        <Text>{formatMoney(deliveryFeeMinor)}</Text>
      </Row>
      <Row accessible style={styles.line}>
        <Text variant="bodyBold">{t('order.total')}</Text>
        <Text variant="button">{formatMoney(totalMinor)}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between' },
});
