import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueMinor, type Order } from '@/api';
import { Card, Divider, ListItem, Sheet, TextButton } from '@/components';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

import { OrderPayment } from './OrderPayment';
import { RecordPaymentForm } from './RecordPaymentForm';

interface PaymentsCardProps {
  order: Order;
  now: number;
}

export function PaymentsCard({ order, now }: PaymentsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isRecording, setIsRecording] = useState(false);
  const isCancelled = order.status === 'Cancelled';
  const dueMinor = getDueMinor(order);
  const paidAmount = formatMoney(order.paidMinor);

  function describeBalance(): string {
    if (isCancelled) {
      return order.paidMinor > 0
        ? t('payment.toRefund', { amount: paidAmount })
        : t('payment.nothingToRefund');
    }
    return dueMinor > 0
      ? t('payment.due', { amount: formatMoney(dueMinor) })
      : t('payment.paidInFull');
  }

  if (isCancelled && order.payments.length === 0) {
    return null;
  }
  return (
    <Card>
      <ListItem
        title={describeBalance()}
        caption={isCancelled ? undefined : t('payment.paid', { amount: paidAmount })}
        trailing={
          dueMinor > 0 && (
            <TextButton label={t('payment.record')} onPress={() => setIsRecording(true)} />
          )
        }
      />
      {order.payments.map((payment) => (
        <Fragment key={payment.id}>
          <Divider />
          <OrderPayment payment={payment} orderStatus={order.status} now={now} />
        </Fragment>
      ))}
      <Sheet
        hasForm
        isVisible={isRecording && dueMinor > 0}
        onHidden={() => setIsRecording(false)}
        title={t('payment.record')}
        caption={joinCaption(t('order.title', { orderNo: order.orderNo }), describeBalance())}
        onClose={() => setIsRecording(false)}
      >
        <RecordPaymentForm order={order} onSaved={() => setIsRecording(false)} />
      </Sheet>
    </Card>
  );
}
