import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ChipGroup, useSubmitHandler, FormField, SheetBody } from '@/components';
import { limits } from '@/config';
import { type TransitionRequest, useAppSelector } from '@/store';
import { createOptionalTextSchema } from '@/utils/fieldSchemas';

import { selectRecentCouriers } from './recentCouriers';

interface DispatchFormProps {
  onSubmit: (request: TransitionRequest) => Promise<void>;
}

export function DispatchForm({ onSubmit }: DispatchFormProps): ReactElement {
  const { t } = useTranslation();
  const courierOptions = useAppSelector(selectRecentCouriers).map((courier) => ({
    value: courier,
    label: courier,
  }));

  const schema = z.object({
    courier: createOptionalTextSchema(limits.referenceLength),
    trackingRef: createOptionalTextSchema(limits.referenceLength),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { courier: '', trackingRef: '' },
  });
  const submitForm = useSubmitHandler(form, (values) =>
    onSubmit({ status: 'Dispatched', ...values }),
  );

  return (
    <SheetBody
      footer={
        <Button
          label={t('order.dispatch.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormField
        form={form}
        name="courier"
        nextName="trackingRef"
        label={t('order.dispatch.courier')}
        autoCapitalize="words"
      />
      {courierOptions.length > 0 && (
        <Controller
          control={form.control}
          name="courier"
          render={({ field }) => (
            <ChipGroup
              isWrapping
              options={courierOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormField
        form={form}
        name="trackingRef"
        label={t('order.dispatch.trackingRef')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </SheetBody>
  );
}
