import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueMinor, type Order } from '@/api';
import { Button, Card, SheetBody, SwitchRow, Text, useSubmitHandler } from '@/components';
import { queuePayment, type TransitionRequest, useAppDispatch, useFormatter } from '@/store';

import { PaymentFields } from './payments/PaymentFields';
import { usePaymentForm } from './payments/usePaymentForm';

interface DeliverFormProps {
  order: Order;
  onSubmit: (request: TransitionRequest) => Promise<void>;
}

export function DeliverForm({ order, onSubmit }: DeliverFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatter();
  const form = usePaymentForm(order);
  const [isPaymentEnabled, setIsPaymentEnabled] = useState(false);
  const dueMinor = getDueMinor(order);
  const includesPayment = isPaymentEnabled && dueMinor > 0;

  const deliverOrder = (): Promise<void> => onSubmit({ status: 'Delivered' });
  const deliverWithPayment = useSubmitHandler(form, async (request) => {
    // Queued together, so that a killed app cannot have stored one without the other.
    await Promise.all([deliverOrder(), dispatch(queuePayment(order, request))]);
  });

  return (
    <SheetBody
      footer={
        <Button
          label={t('order.deliver.submit')}
          onPress={includesPayment ? deliverWithPayment : deliverOrder}
        />
      }
    >
      <Text color="secondaryText">{t('order.deliver.message')}</Text>
      {dueMinor > 0 && (
        <Card>
          <SwitchRow
            label={t('order.deliver.recordPayment')}
            caption={t('payment.due', { amount: formatMoney(dueMinor) })}
            value={isPaymentEnabled}
            onChange={setIsPaymentEnabled}
          />
        </Card>
      )}
      {includesPayment && <PaymentFields form={form} />}
    </SheetBody>
  );
}
