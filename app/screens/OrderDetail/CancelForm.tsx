import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Order } from '@/api';
import { Banner, Button, ChipGroup, useSubmitHandler, FormField, SheetBody } from '@/components';
import { limits } from '@/config';
import { type TransitionRequest, useFormatter } from '@/store';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

const COMMON_REASONS = [
  'customerRequest',
  'outOfStock',
  'unreachable',
  'outsideArea',
  'duplicate',
] as const;

interface CancelFormProps {
  order: Order;
  onSubmit: (request: TransitionRequest) => Promise<void>;
}

export function CancelForm({ order, onSubmit }: CancelFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const reasonOptions = COMMON_REASONS.map((reason) => {
    const label = t(`order.cancel.reasons.${reason}`);
    return { value: label, label };
  });

  const schema = z.object({
    cancelReason: createRequiredTextSchema(t('order.cancel.reasonRequired'), {
      max: limits.reasonLength,
    }),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { cancelReason: '' } });
  const submitForm = useSubmitHandler(form, (values) =>
    onSubmit({ status: 'Cancelled', ...values }),
  );

  return (
    <SheetBody
      footer={
        <Button
          variant="destructive"
          label={t('order.cancel.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Controller
        control={form.control}
        name="cancelReason"
        render={({ field }) => (
          <ChipGroup
            isWrapping
            options={reasonOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        form={form}
        name="cancelReason"
        label={t('order.cancel.reason')}
        placeholder={t('order.cancel.reasonPlaceholder')}
      />
      {order.paidMinor > 0 && (
        <Banner
          tone="warning"
          icon="cash-refund"
          message={t('order.cancel.refundDue', { amount: formatMoney(order.paidMinor) })}
        />
      )}
      {order.status === 'Confirmed' && (
        <Banner tone="info" icon="package-variant" message={t('order.cancel.stockReturns')} />
      )}
    </SheetBody>
  );
}
