import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, getPageItems } from '@/api';
import { BackHeader, DataList, EmptyState, IconButton, Screen } from '@/components';
import {
  selectDashboard,
  useAppSelector,
  useFormatter,
  useNow,
  useToast,
  useTrimPagesOnUnmount,
} from '@/store';

import { NoticeRow } from './NoticeRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const now = useNow();
  const showToast = useToast();
  const query = api.useListNoticePagesInfiniteQuery();
  useTrimPagesOnUnmount('listNoticePages');
  const unreadCount = useAppSelector((state) => selectDashboard(state)?.unreadNoticeCount ?? 0);
  const [markAllNoticesRead, { isLoading }] = api.useMarkAllNoticesReadMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markAllNoticesRead();
    showToast(error ? getErrorMessage(error) : t('notices.markedAllRead'));
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('notices.title')}
          caption={t('inquiries.unreadCount', { count: unreadCount })}
          action={
            unreadCount > 0 && (
              <IconButton
                icon="check-all"
                color="primary"
                label={t('notices.markAllRead')}
                isLoading={isLoading}
                onPress={markAllRead}
              />
            )
          }
        />
      }
    >
      <DataList
        items={getPageItems(query.data)}
        query={query}
        getSectionTitle={(notice) => formatDay(notice.createdAt, now)}
        renderItem={(notice) => <NoticeRow notice={notice} now={now} />}
        emptyState={
          <EmptyState
            illustration="bell-outline"
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
