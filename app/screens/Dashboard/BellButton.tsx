import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, IconButton } from '@/components';

export function BellButton({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t('notices.bell', { count: unreadCount })}
        onPress={() => navigation.navigate('Notifications')}
      />
      <CountBadge count={unreadCount} />
    </View>
  );
}
