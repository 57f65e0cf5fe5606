import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api';
import {
  Button,
  FormError,
  FormField,
  getNewPasswordInputProps,
  TextButton,
  useSubmitHandler,
} from '@/components';
import { startSession, useAppDispatch } from '@/store';
import { normalizeDigits } from '@/utils/digits';
import { createNewPasswordSchema } from '@/utils/fieldSchemas';

interface ConfirmResetFormProps {
  email: string;
  onResend: () => void;
}

export function ConfirmResetForm({ email, onResend }: ConfirmResetFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [confirmReset] = api.useConfirmPasswordResetMutation();

  const schema = z.object({
    code: z
      .string()
      .overwrite((text) => normalizeDigits(text).replace(/\s/g, ''))
      .regex(/^\d{6}$/, t('forgotPassword.codeInvalid')),
    newPassword: createNewPasswordSchema(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submitForm = useSubmitHandler(form, async (values) => {
    const confirmPasswordResetRequest = { ...values, email };
    await dispatch(startSession(await confirmReset({ confirmPasswordResetRequest }).unwrap()));
  });

  return (
    <>
      <FormError form={form} />
      <FormField
        form={form}
        name="code"
        nextName="newPassword"
        label={t('forgotPassword.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormField
        form={form}
        name="newPassword"
        label={t('changePassword.new')}
        {...getNewPasswordInputProps()}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('forgotPassword.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <TextButton label={t('forgotPassword.resend')} onPress={onResend} />
    </>
  );
}
