import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  getPageItems,
  PAYMENT_METHODS,
  type PaymentListItem,
  type PaymentMethod,
} from '@/api';
import {
  BackHeader,
  Card,
  ChipGroup,
  DataList,
  EmptyState,
  IconButton,
  PaymentRow,
  Screen,
  Sheet,
} from '@/components';
import type { StackScreenProps } from '@/navigation/types';
import { useAppSelector, useFormatter, useNow, useTrimPagesOnUnmount } from '@/store';
import { formatDateRange } from '@/utils/dateRange';
import { joinCaption } from '@/utils/text';

import { type DateFilter, getDateRange } from './dateFilter';
import { DateFilterForm } from './DateFilterForm';
import { PaymentTotals } from './PaymentTotals';
import { selectQueuedPayments } from './queuedPayments';

export function PaymentsScreen({ navigation }: StackScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDate, formatDay, formatTime, getShopDate } = useFormatter();
  const [dateFilter, setDateFilter] = useState<DateFilter>('thisMonth');
  const [method, setMethod] = useState<PaymentMethod | 'all'>('all');
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  useTrimPagesOnUnmount('listPaymentPages');

  const today = getShopDate(now);
  const range = getDateRange(dateFilter, today);
  const rangeLabel = range
    ? formatDateRange(range, today, formatDate)
    : t('paymentHistory.presets.allTime');
  // An open end keeps the cache key from day to day, so the stored list is there offline.
  const endDate = range?.to === today ? undefined : range?.to;
  const query = api.useListPaymentPagesInfiniteQuery({
    from: range?.from,
    to: endDate,
    method: method === 'all' ? undefined : method,
  });

  const sentPayments = getPageItems(query.currentData);
  const queuedPayments = useAppSelector(selectQueuedPayments).filter(
    (payment) => !endDate && (method === 'all' || method === payment.method),
  );

  function applyDateFilter(filter: DateFilter): void {
    setDateFilter(filter);
    setIsChoosingDates(false);
  }

  function renderPayment(payment: PaymentListItem): ReactElement {
    return (
      <Card onPress={() => navigation.navigate('OrderDetail', { orderId: payment.orderId })}>
        <PaymentRow
          payment={payment}
          orderStatus={payment.orderStatus}
          isQueued={queuedPayments.includes(payment)}
          title={payment.customerName}
          caption={joinCaption(
            `#${payment.orderNo}`,
            t(`paymentMethod.${payment.method}`),
            formatTime(payment.receivedAt),
          )}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('paymentHistory.title')}
          caption={rangeLabel}
          action={
            <IconButton
              icon="calendar-range-outline"
              label={t('paymentHistory.chooseDates')}
              onPress={() => setIsChoosingDates(true)}
            />
          }
        />
      }
      toolbar={
        <>
          <PaymentTotals totals={query.currentData?.pages[0]} balances={query.data?.pages[0]} />
          <ChipGroup
            options={[
              { value: 'all', label: t('paymentHistory.allMethods') },
              ...PAYMENT_METHODS.map((value) => ({ value, label: t(`paymentMethod.${value}`) })),
            ]}
            value={method}
            onChange={setMethod}
          />
        </>
      }
    >
      <DataList
        key={rangeLabel + method}
        items={sentPayments && [...queuedPayments, ...sentPayments]}
        query={query}
        getSectionTitle={(payment) => formatDay(payment.receivedAt, now)}
        renderItem={renderPayment}
        emptyState={
          <EmptyState
            illustration="cash-multiple"
            title={t('paymentHistory.emptyTitle')}
            message={t('paymentHistory.emptyMessage')}
          />
        }
      />
      <Sheet
        title={t('paymentHistory.chooseDates')}
        isVisible={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
      >
        <DateFilterForm filter={dateFilter} today={today} onSubmit={applyDateFilter} />
      </Sheet>
    </Screen>
  );
}
