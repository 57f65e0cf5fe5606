import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, type NoticeType } from '@/api';
import { Icon, MenuCard, NOTICE_TILES, SwitchRow } from '@/components';
import { useShop, useToast } from '@/store';

const NOTICE_TYPES: NoticeType[] = ['newOrder', 'payment', 'lowStock', 'inquiry'];

export function AlertToggles(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { notificationPrefs } = useShop();
  const [updatePrefs] = api.useUpdateNotificationPrefsMutation();

  async function saveToggle(type: NoticeType, isEnabled: boolean): Promise<void> {
    const { error } = await updatePrefs({ updateNotificationPrefsRequest: { [type]: isEnabled } });
    if (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <MenuCard>
      {NOTICE_TYPES.map((type) => (
        <SwitchRow
          key={type}
          leading={<Icon name={NOTICE_TILES[type].icon} color="primary" />}
          label={t(`settings.alertTypes.${type}`)}
          value={notificationPrefs[type]}
          onChange={(isEnabled) => void saveToggle(type, isEnabled)}
        />
      ))}
    </MenuCard>
  );
}
