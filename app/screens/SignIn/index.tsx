import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { api } from '@/api';
import {
  AuthLayout,
  Banner,
  Button,
  Column,
  useSubmitHandler,
  emailInputProps,
  FormError,
  FormField,
  TextButton,
} from '@/components';
import { spacing } from '@/config';
import type { StackScreenProps } from '@/navigation/types';
import { selectIsSessionExpired, startSession, useAppDispatch, useAppSelector } from '@/store';
import { createEmailSchema } from '@/utils/fieldSchemas';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [logIn] = api.useLogInMutation();

  const schema = z.object({
    email: createEmailSchema(),
    password: z.string().min(1, t('auth.passwordRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { isSubmitted, isSubmitting } = form.formState;

  const submitForm = useSubmitHandler(form, async (credentials) => {
    await dispatch(startSession(await logIn({ credentials }).unwrap()));
  });

  return (
    <AuthLayout
      title={t('common.appName')}
      caption={t('auth.tagline')}
      linkPrompt={t('auth.registerPrompt')}
      link={{ label: t('auth.registerLink'), onPress: () => navigation.navigate('Register') }}
    >
      {isSessionExpired && !isSubmitted && (
        <Banner tone="info" icon="information-outline" message={t('auth.sessionExpired')} />
      )}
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
        isPassword
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <Column align="flex-end" style={styles.forgotLink}>
        <TextButton
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </Column>
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotLink: { marginVertical: -spacing.sm },
});
