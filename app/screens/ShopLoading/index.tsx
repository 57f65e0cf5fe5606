import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api';
import { LargeHeader, QueryFallback, ScrollScreen, TextButton } from '@/components';
import { signOut, useAppDispatch } from '@/store';

export function ShopLoadingScreen({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOutButton = (
    <TextButton label={t('auth.signOut')} onPress={() => dispatch(signOut())} />
  );

  return (
    <ScrollScreen
      header={
        <LargeHeader title={t('common.appName')} action={query.error ? signOutButton : null} />
      }
    >
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
