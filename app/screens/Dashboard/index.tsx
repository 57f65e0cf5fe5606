import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import {
  BlockSkeleton,
  FirstProductPrompt,
  LargeHeader,
  QueryFallback,
  ScrollScreen,
} from '@/components';
import { useFormatter, useNow, useShop } from '@/store';
import { joinCaption } from '@/utils/text';

import { BellButton } from './BellButton';
import { CountTiles } from './CountTiles';
import { LatestOrders } from './LatestOrders';
import { PaymentsCard } from './PaymentsCard';
import { SalesCard } from './SalesCard';

const SKELETON_ROWS = [
  { height: 155 },
  { height: 86, columnCount: 3 },
  { height: 64 },
  { height: 72 },
  { height: 72 },
];

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { formatDate, getShopDate } = useFormatter();
  const now = useNow();
  const today = getShopDate(now);
  const query = api.useGetDashboardQuery();
  const { data: dashboard, refetch } = query;

  // Midnight changes the figures without any live event.
  useEffect(() => {
    void refetch();
  }, [refetch, today]);

  return (
    <ScrollScreen
      query={query}
      header={
        <LargeHeader
          title={t('tabs.Dashboard')}
          caption={joinCaption(shop.name, formatDate(today, 'weekdayDayMonth'))}
          action={<BellButton unreadCount={dashboard?.unreadNoticeCount ?? 0} />}
        />
      }
    >
      {dashboard ? (
        <>
          <SalesCard dashboard={dashboard} today={today} />
          <CountTiles dashboard={dashboard} />
          {dashboard.productCount === 0 && dashboard.latestOrders.length === 0 ? (
            <FirstProductPrompt />
          ) : (
            <>
              <PaymentsCard dashboard={dashboard} />
              <LatestOrders orderIds={dashboard.latestOrders.map((order) => order.id)} now={now} />
            </>
          )}
        </>
      ) : (
        <QueryFallback query={query} skeleton={<BlockSkeleton rows={SKELETON_ROWS} />} />
      )}
    </ScrollScreen>
  );
}
