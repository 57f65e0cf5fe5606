import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api';
import { Sheet } from '@/components';
import type { TransitionRequest } from '@/store';
import { joinCaption } from '@/utils/text';

import { CancelForm } from './CancelForm';
import { DeliverForm } from './DeliverForm';
import { DispatchForm } from './DispatchForm';
import { useQueueTransition } from './useQueueTransition';

export type OrderSheetName = 'cancel' | 'dispatch' | 'deliver';

interface OrderSheetsProps {
  order: Order;
  openSheet: OrderSheetName | null;
  onClose: () => void;
}

export function OrderSheets({ order, openSheet, onClose }: OrderSheetsProps): ReactElement {
  const { t } = useTranslation();
  const queueTransition = useQueueTransition(order);
  const sheetProps = {
    caption: joinCaption(t('order.title', { orderNo: order.orderNo }), order.customerName),
    onClose,
  };

  async function submitTransition(request: TransitionRequest): Promise<void> {
    await queueTransition(request);
    onClose();
  }

  return (
    <>
      <Sheet {...sheetProps} isVisible={openSheet === 'cancel'} title={t('order.cancel.title')}>
        <CancelForm order={order} onSubmit={submitTransition} />
      </Sheet>
      <Sheet {...sheetProps} isVisible={openSheet === 'dispatch'} title={t('order.dispatch.title')}>
        <DispatchForm onSubmit={submitTransition} />
      </Sheet>
      <Sheet {...sheetProps} isVisible={openSheet === 'deliver'} title={t('order.deliver.title')}>
        <DeliverForm order={order} onSubmit={submitTransition} />
      </Sheet>
    </>
  );
}
