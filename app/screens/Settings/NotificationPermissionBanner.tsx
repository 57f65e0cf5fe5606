import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { type NotificationPermission, useServices } from '@/services';
import { useIsAppActive } from '@/store';

export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { links, push } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<NotificationPermission>();

  // The vendor may have changed the permission in the phone's settings meanwhile.
  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        void push.getPermission().then(setPermission);
      }
    }, [isAppActive, push]),
  );

  async function enableNotifications(): Promise<void> {
    if (permission === 'denied') {
      await links.openSettings();
    } else {
      setPermission(await push.requestPermission());
    }
  }

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('settings.notificationsOff')}
      action={{ label: t('settings.turnOn'), onPress: enableNotifications }}
    />
  );
}
