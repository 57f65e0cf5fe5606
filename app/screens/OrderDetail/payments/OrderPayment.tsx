import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPaymentStatus, type OrderStatus, type Payment } from '@/api';
import { Column, PaymentRow, Row, Sheet, TextButton } from '@/components';
import { spacing } from '@/config';
import { selectOutboxEntries, selectQueuedOrderIds, useAppSelector, useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

import { RefundSheet } from './RefundSheet';
import { VoidPaymentForm } from './VoidPaymentForm';

interface OrderPaymentProps {
  payment: Payment;
  orderStatus: OrderStatus;
  now: number;
}

export function OrderPayment({ payment, orderStatus, now }: OrderPaymentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'void' | 'refund' | null>(null);
  const isQueued = useAppSelector((state) =>
    selectOutboxEntries(state).some(({ id }) => id === payment.id),
  );

  // A void or refund goes straight to the server, which must first have the queued changes.
  const hasQueuedChanges = useAppSelector((state) =>
    selectQueuedOrderIds(state).includes(payment.orderId),
  );

  const status = getPaymentStatus(payment, orderStatus);
  const canRefund = status === 'refundDue';
  const canVoid = payment.source === 'manual' && (status === 'received' || canRefund);
  const methodLabel = t(`paymentMethod.${payment.method}`);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Column>
      <PaymentRow
        payment={payment}
        orderStatus={orderStatus}
        isQueued={isQueued}
        title={methodLabel}
        caption={joinCaption(
          formatDayAndTime(payment.receivedAt, now),
          payment.source === 'storefront' && t('payment.storefront'),
          payment.reference,
          payment.voidReason,
        )}
      />
      {!hasQueuedChanges && (canRefund || canVoid) && (
        <Row gap="xl" style={styles.actions}>
          {canVoid && (
            <TextButton
              label={t('payment.void.open')}
              color="secondaryText"
              onPress={() => setOpenSheet('void')}
            />
          )}
          {canRefund && (
            <TextButton label={t('payment.refund.open')} onPress={() => setOpenSheet('refund')} />
          )}
        </Row>
      )}
      <Sheet
        hasForm
        isVisible={openSheet === 'void'}
        title={t('payment.void.title')}
        caption={joinCaption(formatMoney(payment.amountMinor), methodLabel)}
        onClose={closeSheet}
      >
        <VoidPaymentForm payment={payment} onVoided={closeSheet} />
      </Sheet>
      <RefundSheet payment={payment} isVisible={openSheet === 'refund'} onClose={closeSheet} />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
