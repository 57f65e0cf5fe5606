import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDueMinor, type Order } from '@/api';
import { Banner, Button, SheetBody, useSubmitHandler } from '@/components';
import { queuePayment, useAppDispatch, useFormatter, useToast } from '@/store';
import { createMoneySchema } from '@/utils/fieldSchemas';

import { PaymentFields } from './PaymentFields';
import { usePaymentForm } from './usePaymentForm';

interface RecordPaymentFormProps {
  order: Order;
  onSaved: () => void;
}

export function RecordPaymentForm({ order, onSaved }: RecordPaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const showToast = useToast();
  const form = usePaymentForm(order);

  const amountText = useWatch({ control: form.control, name: 'amountMinor' });
  const amountMinor = createMoneySchema(formatter).safeParse(amountText).data ?? 0;
  const remainingMinor = getDueMinor(order) - amountMinor;

  const submitForm = useSubmitHandler(form, async (request) => {
    await dispatch(queuePayment(order, request));
    showToast(t('payment.recorded', { amount: formatter.formatMoney(request.amountMinor) }));
    onSaved();
  });

  return (
    <SheetBody
      footer={
        <Button
          label={t('payment.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PaymentFields form={form} />
      {remainingMinor === 0 && (
        <Banner tone="success" icon="check-circle-outline" message={t('payment.paysInFull')} />
      )}
      {remainingMinor > 0 && (
        <Banner
          tone="warning"
          icon="clock-outline"
          message={t('payment.remaining', { amount: formatter.formatMoney(remainingMinor) })}
        />
      )}
    </SheetBody>
  );
}
