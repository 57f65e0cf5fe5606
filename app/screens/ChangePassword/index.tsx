import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api';
import {
  BackHeader,
  Button,
  FormError,
  FormField,
  getNewPasswordInputProps,
  ScrollScreen,
  Text,
  useSubmitHandler,
} from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useToast } from '@/store';
import { createNewPasswordSchema } from '@/utils/fieldSchemas';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = api.useChangePasswordMutation();

  const schema = z.object({
    currentPassword: z.string().min(1, t('auth.passwordRequired')),
    newPassword: createNewPasswordSchema(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = useSubmitHandler(form, async (changePasswordRequest) => {
    await changePassword({ changePasswordRequest }).unwrap();
    showToast(t('changePassword.done'));
    navigation.goBack();
  });

  return (
    <ScrollScreen
      gap="md"
      header={<BackHeader title={t('changePassword.title')} />}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('changePassword.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('changePassword.hint')}</Text>
      <FormField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label={t('changePassword.current')}
        isPassword
        autoComplete="current-password"
      />
      <FormField
        form={form}
        name="newPassword"
        label={t('changePassword.new')}
        {...getNewPasswordInputProps()}
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
