import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetControlProps } from '@/components';
import { selectOutboxEntries, signOut, useAppDispatch, useAppSelector } from '@/store';

export function SignOutSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedCount = useAppSelector((state) => selectOutboxEntries(state).length);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage', { count: queuedCount })}
      confirmAction={{
        label: t('auth.signOut'),
        variant: queuedCount > 0 ? 'destructive' : 'primary',
        isLoading: isSigningOut,
        onPress: confirmSignOut,
      }}
      cancelLabel={t('settings.staySignedIn')}
    />
  );
}
