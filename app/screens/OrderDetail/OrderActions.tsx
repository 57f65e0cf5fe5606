import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canTransition, type NextStatus, type Order, type OrderStatus } from '@/api';
import { Button, Column, Row } from '@/components';

import { STATUS_ICONS } from './statusIcons';
import { useQueueTransition } from './useQueueTransition';

interface OrderActionsProps {
  order: Order;
  nextStatus: NextStatus;
  onOpenSheet: (targetStatus: OrderStatus) => void;
}

export function OrderActions({ order, nextStatus, onOpenSheet }: OrderActionsProps): ReactElement {
  const { t } = useTranslation();
  const queueTransition = useQueueTransition(order);

  function advanceOrder(): void {
    if (nextStatus === 'Confirmed') {
      void queueTransition({ status: nextStatus });
    } else {
      onOpenSheet(nextStatus);
    }
  }

  return (
    <Row gap="sm">
      {canTransition(order.status, 'Cancelled') && (
        <Button
          variant="secondary"
          label={t('order.cancel.open')}
          onPress={() => onOpenSheet('Cancelled')}
        />
      )}
      <Column fill>
        <Button
          icon={STATUS_ICONS[nextStatus]}
          label={t(`order.advance.${nextStatus}`)}
          onPress={advanceOrder}
        />
      </Column>
    </Row>
  );
}
