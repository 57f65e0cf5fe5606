import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FULFILMENT_STATUSES, type Order } from '@/api';
import { Card, Column, Divider, SyncBadge } from '@/components';
import { selectIsOffline, selectOrderSyncState, useAppSelector } from '@/store';
import { joinCaption } from '@/utils/text';

import { DetailLine } from './DetailLine';
import { TimelineStep } from './TimelineStep';

interface TimelineCardProps {
  order: Order;
  now: number;
}

export function TimelineCard({ order, now }: TimelineCardProps): ReactElement {
  // Online, an entry is sent within moments, and a badge would only flicker.
  const isWaiting = useAppSelector(
    (state) => selectIsOffline(state) && selectOrderSyncState(state, order.id) === 'queued',
  );
  const isCancelled = order.status === 'Cancelled';
  const statuses = isCancelled ? order.history.map((entry) => entry.status) : FULFILMENT_STATUSES;
  const detail = isCancelled ? order.cancelReason : joinCaption(order.courier, order.trackingRef);

  return (
    <Card>
      <View role="list" style={styles.steps}>
        {statuses.map((status, index) => (
          <TimelineStep
            key={status}
            status={status}
            reachedAt={order.history.find((entry) => entry.status === status)?.at}
            hasConnector={index > 0}
            now={now}
          />
        ))}
      </View>
      {isWaiting && (
        <Column align="center">
          <SyncBadge syncState="queued" />
        </Column>
      )}
      {detail ? (
        <>
          <Divider />
          <DetailLine icon={isCancelled ? 'information-outline' : 'truck-outline'} text={detail} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
});
