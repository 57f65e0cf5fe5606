import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api, type Payment } from '@/api';
import { Button, FormError, FormField, SheetBody, Text, useSubmitHandler } from '@/components';
import { limits } from '@/config';
import { cacheOrder, useAppDispatch, useToast } from '@/store';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

interface VoidPaymentFormProps {
  payment: Payment;
  onVoided: () => void;
}

export function VoidPaymentForm({ payment, onVoided }: VoidPaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [voidPayment] = api.useVoidPaymentMutation();

  const schema = z.object({
    reason: createRequiredTextSchema(t('payment.void.reasonRequired'), {
      max: limits.reasonLength,
    }),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });

  const submitForm = useSubmitHandler(form, async (voidPaymentRequest) => {
    dispatch(cacheOrder(await voidPayment({ id: payment.id, voidPaymentRequest }).unwrap()));
    showToast(t('payment.void.done'));
    onVoided();
  });

  return (
    <SheetBody
      footer={
        <>
          <FormError form={form} />
          <Button
            variant="destructive"
            label={t('payment.void.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('payment.void.message')}</Text>
      <FormField form={form} name="reason" label={t('order.cancel.reason')} />
    </SheetBody>
  );
}
