import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api';
import {
  AuthLayout,
  Button,
  useSubmitHandler,
  emailInputProps,
  FormError,
  FormField,
  getNewPasswordInputProps,
} from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { startSession, useAppDispatch } from '@/store';
import { createEmailSchema, createNewPasswordSchema } from '@/utils/fieldSchemas';

export function RegisterScreen({ navigation }: StackScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [registerVendor] = api.useRegisterVendorMutation();

  const schema = z.object({ email: createEmailSchema(), password: createNewPasswordSchema() });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = useSubmitHandler(form, async (credentials) => {
    await dispatch(startSession(await registerVendor({ credentials }).unwrap()));
  });

  return (
    <AuthLayout
      title={t('auth.registerTitle')}
      caption={t('auth.registerCaption')}
      linkPrompt={t('auth.signInPrompt')}
      link={{ label: t('auth.signIn'), onPress: () => navigation.goBack() }}
    >
      <FormError form={form} />
      <FormField
        form={form}
        name="email"
        nextName="password"
        label={t('auth.email')}
        {...emailInputProps}
      />
      <FormField
        form={form}
        name="password"
        label={t('auth.password')}
        {...getNewPasswordInputProps()}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.register')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
