import type { OrderStatus } from '@/api';
import type { IconName } from '@/components';

export const STATUS_ICONS: Record<OrderStatus, IconName> = {
  Pending: 'clock-outline',
  Confirmed: 'check',
  Dispatched: 'truck-outline',
  Delivered: 'home-outline',
  Cancelled: 'close',
};
