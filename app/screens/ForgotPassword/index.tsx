import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components';
import type { StackScreenProps } from '@/navigation/types';

import { ConfirmResetForm } from './ConfirmResetForm';
import { RequestCodeForm } from './RequestCodeForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setStep] = useState({
    email: route.params.email,
    isCodeSent: false,
  });

  return (
    <AuthLayout
      title={t(isCodeSent ? 'forgotPassword.codeTitle' : 'forgotPassword.title')}
      caption={
        isCodeSent ? t('forgotPassword.codeCaption', { email }) : t('forgotPassword.caption')
      }
      linkPrompt={t('forgotPassword.signInPrompt')}
      link={{ label: t('auth.signIn'), onPress: () => navigation.goBack() }}
    >
      {isCodeSent ? (
        <ConfirmResetForm email={email} onResend={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <RequestCodeForm
          defaultEmail={email}
          onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
    </AuthLayout>
  );
}
