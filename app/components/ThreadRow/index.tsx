import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api';
import { useFormatter } from '@/store';

import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListItem } from '../ListItem';
import { Caption } from '../Text';
import { UnreadMarker } from '../UnreadMarker';

interface ThreadRowProps {
  thread: Thread;
  now: number;
}

export function ThreadRow({ thread, now }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatter();
  const { lastMessage } = thread;
  const isUnread = thread.unreadForVendor > 0;

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <ListItem
        leading={<Avatar name={thread.customerName} />}
        title={thread.customerName}
        caption={
          lastMessage
            ? t(`inquiries.preview.${lastMessage.from}`, { text: lastMessage.text })
            : t('thread.emptyTitle')
        }
        lineCount={1}
        isEmphasized={isUnread}
        trailing={
          <>
            <Caption>{formatAge(thread.lastMessageAt, now)}</Caption>
            {isUnread && <UnreadMarker />}
          </>
        }
      />
    </Card>
  );
}
