import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone, useAppTheme } from '@/config';

import { useAnnouncement } from '../Announcement';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextButtonProps;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'error',
  icon = 'alert-circle-outline',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const containerColor = `${tone}Container` as const;
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Row
      gap="sm"
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        { backgroundColor: colors[containerColor] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Text role="alert" color={tone} style={[styles.text, styles.message]}>
        {title ? (
          <>
            <Text variant="bodyBold" color={tone} style={styles.text}>
              {title}
            </Text>
            {' · '}
          </>
        ) : null}
        {message}
      </Text>
      <Row gap="xxs">
        {action && <TextButton {...action} color={tone} />}
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color={tone}
            backgroundColor={containerColor}
            onPress={onDismiss}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
  },
  dismissible: { paddingRight: 0 },
  text: { fontSize: 14, lineHeight: 20 },
  message: { flex: 1, paddingVertical: spacing.md },
});
