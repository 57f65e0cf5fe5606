import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getPageItems, THREAD_STATUSES } from '@/api';
import { ChipGroup, DataList, EmptyState, LargeHeader, Screen, ThreadRow } from '@/components';
import type { TabScreenProps } from '@/navigation/types';
import { selectDashboard, useAppSelector, useNow } from '@/store';

export function InquiriesScreen({ navigation, route }: TabScreenProps<'Inquiries'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { status } = route.params;
  const query = api.useListThreadPagesInfiniteQuery({ status });
  const dashboard = useAppSelector(selectDashboard);

  return (
    <Screen
      header={
        <LargeHeader
          title={t('tabs.Inquiries')}
          caption={dashboard && t('inquiries.unreadCount', { count: dashboard.unreadThreadCount })}
        />
      }
      toolbar={
        <ChipGroup
          options={THREAD_STATUSES.map((value) => ({ value, label: t(`threadStatus.${value}`) }))}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      }
    >
      <DataList
        key={status}
        items={getPageItems(query.currentData)}
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        emptyState={
          <EmptyState
            illustration="message-text-outline"
            title={t(`inquiries.empty.${status}.title`)}
            message={t(`inquiries.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
