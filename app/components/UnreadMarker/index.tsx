import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/config';

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      role="img"
      aria-label={t('common.unread')}
      style={[styles.marker, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  marker: { width: 10, height: 10, marginVertical: spacing.xs, borderRadius: radii.pill },
});
