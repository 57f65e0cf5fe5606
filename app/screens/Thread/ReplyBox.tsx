import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { api, getErrorMessage } from '@/api';
import { Banner, Column, FieldError, IconButton, Row, useDiscardGuard } from '@/components';
import { limits, sizes, spacing, typography, useAppTheme } from '@/config';

export function ReplyBox({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > limits.messageLength;
  const { discardSheet } = useDiscardGuard(text !== '');
  const [createMessage, { isLoading, error }] = api.useCreateMessageMutation();
  // Sending the same text again after a failure reuses its key, so that it cannot arrive twice.
  const attemptRef = useRef<{ text: string; idempotencyKey: string }>(null);

  async function sendReply(): Promise<void> {
    if (attemptRef.current?.text !== text) {
      attemptRef.current = { text, idempotencyKey: nanoid() };
    }
    const { data: message } = await createMessage({
      id: threadId,
      createMessageRequest: attemptRef.current,
    });
    if (message) {
      attemptRef.current = null;
      // Keeps whatever was typed while the request was in flight.
      setDraft((currentDraft) => currentDraft.replace(text, '').trimStart());
    }
  }

  return (
    <Column
      gap="sm"
      style={[
        styles.box,
        { borderTopColor: colors.border, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {isTooLong && (
        <FieldError message={t('validation.tooLong', { count: limits.messageLength })} />
      )}
      {error && text ? (
        <Banner
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: sendReply }}
        />
      ) : null}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('thread.reply')}
          placeholder={t('thread.reply')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, { backgroundColor: colors.card, color: colors.text }]}
        />
        <IconButton
          icon="send"
          label={t('thread.send')}
          color="onPrimary"
          backgroundColor="primary"
          isLoading={isLoading}
          isDisabled={!text || isTooLong}
          onPress={sendReply}
        />
      </Row>
      {discardSheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.touchTarget / 2,
  },
});
