import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { canTransition, type NextStatus, type Order, type OrderStatus } from '@/api';
import { Button, Column, Row } from '@/components';

import { STATUS_ICONS } from './statusIcons';
import { useQueueTransition } from './useQueueTransition';

// Confirm turns into Dispatch under the finger, where the second half of a double tap would land.
const DOUBLE_TAP_WINDOW_MS = 400;

interface OrderActionsProps {
  order: Order;
  nextStatus: NextStatus;
  onOpenSheet: (targetStatus: OrderStatus) => void;
}

export function OrderActions({ order, nextStatus, onOpenSheet }: OrderActionsProps): ReactElement {
  const { t } = useTranslation();
  const queueTransition = useQueueTransition(order);
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  function advanceOrder(): void {
    if (nextStatus === 'Confirmed') {
      setIsLocked(true);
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
      {isLocked && <Pressable accessible={false} style={StyleSheet.absoluteFill} />}
    </Row>
  );
}
