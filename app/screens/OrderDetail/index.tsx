import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextStatus, type OrderStatus } from '@/api';
import { BackHeader, BlockSkeleton, QueryFallback, ScrollScreen, StatusBadge } from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useFormatter, useMarkNoticesRead, useNow, useOrder } from '@/store';

import { CustomerCard } from './CustomerCard';
import { ItemsCard } from './ItemsCard';
import { OrderActions } from './OrderActions';
import { OrderThreads } from './OrderThreads';
import { PaymentsCard } from './payments/PaymentsCard';
import { ReceiptCard } from './ReceiptCard';
import { SyncBanners } from './SyncBanners';
import { TimelineCard } from './TimelineCard';
import { TransitionSheets } from './TransitionSheets';

const SKELETON_ROWS = [{ height: 90 }, { height: 116 }, { height: 224 }, { height: 68 }];

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const { order, query } = useOrder(route.params.orderId);
  const [targetStatus, setTargetStatus] = useState<OrderStatus | null>(null);

  useMarkNoticesRead(route.params.orderId);

  if (!order) {
    return (
      <ScrollScreen header={<BackHeader title={t('order.fallbackTitle')} />}>
        <QueryFallback query={query} skeleton={<BlockSkeleton rows={SKELETON_ROWS} />} />
      </ScrollScreen>
    );
  }

  const nextStatus = getNextStatus(order.status);
  return (
    <>
      <ScrollScreen
        query={query}
        header={
          <BackHeader
            title={t('order.title', { orderNo: order.orderNo })}
            caption={formatDayAndTime(order.createdAt, now)}
            action={<StatusBadge status={order.status} />}
          />
        }
        toolbar={<SyncBanners orderId={order.id} />}
        footer={
          nextStatus && (
            <OrderActions order={order} nextStatus={nextStatus} onOpenSheet={setTargetStatus} />
          )
        }
      >
        <TimelineCard order={order} now={now} />
        <CustomerCard order={order} />
        <ItemsCard order={order} />
        <PaymentsCard order={order} now={now} />
        {order.status !== 'Cancelled' && <ReceiptCard order={order} />}
        <OrderThreads orderId={order.id} now={now} />
      </ScrollScreen>
      <TransitionSheets
        order={order}
        targetStatus={targetStatus}
        onClose={() => setTargetStatus(null)}
      />
    </>
  );
}
