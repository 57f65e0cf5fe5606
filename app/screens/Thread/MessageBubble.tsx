import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api';
import { Text } from '@/components';
import { radii, spacing, useAppTheme } from '@/config';
import { useFormatter } from '@/store';

const SENDER_STYLES = {
  customer: { alignSelf: 'flex-start', bubble: 'card', text: 'text', time: 'secondaryText' },
  vendor: { alignSelf: 'flex-end', bubble: 'summary', text: 'onSummary', time: 'onSummary' },
} as const;

export function MessageBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTime } = useFormatter();
  const { alignSelf, bubble, text, time } = SENDER_STYLES[message.from];

  return (
    <View
      accessible
      accessibilityHint={t(`thread.sender.${message.from}`)}
      style={[styles.bubble, { alignSelf, backgroundColor: colors[bubble] }]}
    >
      <Text selectable color={text} align="auto">
        {message.text}
      </Text>
      <Text variant="footnote" color={time} align="right">
        {formatTime(message.sentAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.summary,
  },
});
