import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefundDueMinor, type Order, type OrderStatus, type PaymentState } from '@/api';
import type { Tone } from '@/config';
import type { OrderSyncState } from '@/store';

import { Badge } from '../Badge';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  Pending: 'warning',
  Confirmed: 'info',
  Dispatched: 'primary',
  Delivered: 'success',
  Cancelled: 'neutral',
};

const PAYMENT_STATE_TONES: Record<PaymentState, Tone> = {
  Unpaid: 'neutral',
  Partial: 'warning',
  Paid: 'success',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`orderStatus.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PaymentStateBadge({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { paymentState } = order;

  if (getRefundDueMinor(order) > 0) {
    return <Badge label={t('paymentStatus.refundDue')} tone="error" />;
  }
  if (order.payments.some((payment) => payment.refundedAt)) {
    return <Badge label={t('paymentStatus.refunded')} tone="neutral" />;
  }
  return (
    <Badge label={t(`paymentState.${paymentState}`)} tone={PAYMENT_STATE_TONES[paymentState]} />
  );
}

export function SyncBadge({ syncState }: { syncState: OrderSyncState }): ReactElement | null {
  const { t } = useTranslation();

  if (syncState === 'synced') {
    return null;
  }
  if (syncState === 'queued') {
    return <Badge label={t('sync.queued')} tone="info" icon="cloud-upload-outline" />;
  }
  return <Badge label={t(`sync.${syncState}`)} tone="error" icon="alert-circle-outline" />;
}
