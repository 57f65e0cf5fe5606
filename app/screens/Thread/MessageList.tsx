import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { api, getPageItems, loadNextPage, type Message, type Thread } from '@/api';
import { Caption, Column, EmptyState, NextPageIndicator, QueryFallback } from '@/components';
import { spacing } from '@/config';
import { selectIsOffline, useAppSelector, useFormatter, useIsAppActive, useNow } from '@/store';

import { MessageBubble } from './MessageBubble';

/** Marks the thread read up to the newest message that the vendor has had on screen. */
function useMarkRead({ id, unreadForVendor }: Thread, lastMessageId: string | undefined): void {
  const [markThreadRead] = api.useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useAppSelector(selectIsOffline);
  const shouldMark = unreadForVendor > 0 && isFocused && isAppActive && !isOffline;

  useEffect(() => {
    if (shouldMark && lastMessageId) {
      void markThreadRead({ id, markThreadReadRequest: { lastMessageId } });
    }
  }, [id, lastMessageId, markThreadRead, shouldMark]);
}

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, getShopDate } = useFormatter();
  const now = useNow();
  const query = api.useListMessagePagesInfiniteQuery(thread.id);
  const messages = getPageItems(query.data);
  useMarkRead(thread, messages?.[0]?.id);

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>): ReactElement {
    const olderMessage = messages?.[index + 1];
    const startsDay =
      !olderMessage || getShopDate(olderMessage.sentAt) !== getShopDate(message.sentAt);

    return (
      <Column gap="sm" style={styles.cell}>
        {startsDay && (
          <Caption role="heading" align="center">
            {formatDay(message.sentAt, now)}
          </Caption>
        )}
        <MessageBubble message={message} />
      </Column>
    );
  }

  if (!messages) {
    return (
      <Column fill style={[styles.content, styles.fallback]}>
        <QueryFallback query={query} />
      </Column>
    );
  }
  if (messages.length === 0) {
    return (
      <EmptyState
        illustration="message-text-outline"
        title={t('thread.emptyTitle')}
        message={t('thread.emptyMessage')}
      />
    );
  }
  return (
    <FlatList
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={query.hasNextPage ? () => void loadNextPage(query) : undefined}
      ListFooterComponent={query.hasNextPage ? <NextPageIndicator query={query} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  fallback: { overflow: 'hidden' },
  cell: { paddingBottom: spacing.sm },
});
