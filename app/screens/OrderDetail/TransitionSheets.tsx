import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canTransition, type Order, type OrderStatus } from '@/api';
import { Sheet } from '@/components';
import type { TransitionRequest } from '@/store';
import { joinCaption } from '@/utils/text';

import { CancelForm } from './CancelForm';
import { DeliverForm } from './DeliverForm';
import { DispatchForm } from './DispatchForm';
import { useQueueTransition } from './useQueueTransition';

interface TransitionSheetsProps {
  order: Order;
  /** The transition whose sheet is open. */
  targetStatus: OrderStatus | null;
  onClose: () => void;
}

export function TransitionSheets({
  order,
  targetStatus,
  onClose,
}: TransitionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const queueTransition = useQueueTransition(order);
  // Another phone may move the order while a sheet is open.
  const openStatus =
    targetStatus && canTransition(order.status, targetStatus) ? targetStatus : null;
  const sheetProps = {
    caption: joinCaption(t('order.title', { orderNo: order.orderNo }), order.customerName),
    hasForm: true,
    onClose,
  };

  async function submitTransition(request: TransitionRequest): Promise<void> {
    await queueTransition(request);
    onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} isVisible={openStatus === 'Cancelled'} title={t('order.cancel.title')}>
        <CancelForm order={order} onSubmit={submitTransition} />
      </Sheet>
      <Sheet
        {...sheetProps}
        isVisible={openStatus === 'Dispatched'}
        title={t('order.dispatch.title')}
      >
        <DispatchForm onSubmit={submitTransition} />
      </Sheet>
      <Sheet
        {...sheetProps}
        isVisible={openStatus === 'Delivered'}
        title={t('order.deliver.title')}
      >
        <DeliverForm order={order} onSubmit={submitTransition} />
      </Sheet>
    </>
  );
}
