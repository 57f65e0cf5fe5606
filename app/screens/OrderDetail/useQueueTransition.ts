import { useTranslation } from 'react-i18next';

import type { Order } from '@/api';
import { queueTransition, type TransitionRequest, useAppDispatch, useToast } from '@/store';

export function useQueueTransition(order: Order): (request: TransitionRequest) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async (request) => {
    await dispatch(queueTransition(order, request));
    showToast(
      t('order.moved', { orderNo: order.orderNo, status: t(`orderStatus.${request.status}`) }),
    );
  };
}
