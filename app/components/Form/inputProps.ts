import { t } from 'i18next';

import { limits } from '@/config';

import type { TextFieldProps } from '../TextField';

export const emailInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export function getNewPasswordInputProps(): TextFieldProps {
  return {
    hint: t('auth.passwordHint', { count: limits.passwordLength.min }),
    isPassword: true,
    autoComplete: 'new-password',
  };
}
