import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api';
import { Button, emailInputProps, FormError, FormField, useSubmitHandler } from '@/components';
import { createEmailSchema } from '@/utils/fieldSchemas';

interface RequestCodeFormProps {
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function RequestCodeForm({ defaultEmail, onSent }: RequestCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [requestReset] = api.useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: defaultEmail },
  });

  const submitForm = useSubmitHandler(form, async (values) => {
    await requestReset({ passwordResetRequest: values }).unwrap();
    onSent(values.email);
  });

  return (
    <>
      <FormError form={form} />
      <FormField
        form={form}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submitForm}
        {...emailInputProps}
      />
      <Button
        label={t('forgotPassword.send')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
