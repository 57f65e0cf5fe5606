import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, LargeHeader, ListItem, ScrollScreen, SectionHeader } from '@/components';
import { selectVendor, useAppSelector } from '@/store';

import { ShopCard } from './ShopCard';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const vendor = useAppSelector(selectVendor);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <ScrollScreen header={<LargeHeader title={t('tabs.Settings')} caption={vendor?.email} />}>
        <ShopCard />
        <SectionHeader title={t('settings.account')} />
        <Card onPress={() => setIsSignOutOpen(true)}>
          <ListItem leading={<Icon name="logout" color="primary" />} title={t('auth.signOut')} />
        </Card>
      </ScrollScreen>
      <SignOutSheet isVisible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
