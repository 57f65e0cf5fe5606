import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, LargeHeader, MenuCard, MenuRow, ScrollScreen, SectionHeader } from '@/components';
import type { TabScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { selectAppearance, selectVendor, useAppSelector } from '@/store';

import { AlertToggles } from './AlertToggles';
import { AppearanceSheet } from './AppearanceSheet';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { ShopCard } from './ShopCard';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const vendor = useAppSelector(selectVendor);
  const appearance = useAppSelector(selectAppearance);
  const [openSheet, setOpenSheet] = useState<'appearance' | 'signOut' | null>(null);

  return (
    <>
      <ScrollScreen header={<LargeHeader title={t('tabs.Settings')} caption={vendor?.email} />}>
        <ShopCard onPress={() => navigation.navigate('EditShop')} />

        <SectionHeader title={t('settings.alerts')} />
        <NotificationPermissionBanner />
        <AlertToggles />
        <Caption>{t('settings.alertsHint')}</Caption>

        <SectionHeader title={t('settings.account')} />
        <MenuCard>
          <MenuRow
            icon="theme-light-dark"
            label={t('settings.appearance')}
            value={t(`settings.appearances.${appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
          <MenuRow
            icon="lock-outline"
            label={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <MenuRow
            icon="logout"
            label={t('auth.signOut')}
            onPress={() => setOpenSheet('signOut')}
          />
        </MenuCard>
        <MenuCard>
          <MenuRow
            icon="trash-can-outline"
            label={t('deleteAccount.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuCard>
        <Caption align="center">{t('settings.version', { version: appVersion })}</Caption>
      </ScrollScreen>
      <AppearanceSheet isVisible={openSheet === 'appearance'} onClose={() => setOpenSheet(null)} />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
