import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader, QueryFallback, Screen, ScrollScreen } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useMarkNoticesRead } from '@/store';

import { LinkedOrder } from './LinkedOrder';
import { MessageList } from './MessageList';
import { ReplyBox } from './ReplyBox';
import { StatusButton } from './StatusButton';
import { useThread } from './useThread';

export function ThreadScreen({ route }: StackScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { thread, query } = useThread(route.params.threadId);
  useMarkNoticesRead(route.params.threadId);

  if (!thread) {
    return (
      <ScrollScreen header={<BackHeader title={t('thread.fallbackTitle')} />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Screen
        header={
          <BackHeader
            title={thread.customerName}
            caption={t(`threadStatus.${thread.status}`)}
            action={<StatusButton thread={thread} />}
          />
        }
        toolbar={<LinkedOrder thread={thread} />}
      >
        <MessageList thread={thread} />
        <ReplyBox threadId={thread.id} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
