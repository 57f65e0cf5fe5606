import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Order } from '@/api';
import { Banner, Button, useSubmitHandler, FormField, SheetBody } from '@/components';
import { limits } from '@/config';
import type { TransitionRequest } from '@/store';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

interface CancelFormProps {
  order: Order;
  onSubmit: (request: TransitionRequest) => Promise<void>;
}

export function CancelForm({ order, onSubmit }: CancelFormProps): ReactElement {
  const { t } = useTranslation();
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
      <FormField form={form} name="cancelReason" label={t('order.cancel.reason')} />
      {order.status === 'Confirmed' && (
        <Banner tone="info" icon="package-variant" message={t('order.cancel.stockReturns')} />
      )}
    </SheetBody>
  );
}
