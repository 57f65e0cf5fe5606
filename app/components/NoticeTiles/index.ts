import type { NoticeType } from '@/api';
import type { Tone } from '@/config';

import type { IconName } from '../Icon';

export const NOTICE_TILES: Record<NoticeType, { icon: IconName; tone: Tone }> = {
  newOrder: { icon: 'receipt-text-outline', tone: 'primary' },
  payment: { icon: 'cash', tone: 'success' },
  lowStock: { icon: 'package-variant', tone: 'warning' },
  inquiry: { icon: 'message-text-outline', tone: 'info' },
};
