import { useEffect } from 'react';

import { useServices } from '@/services';
import { selectToken, useAppSelector, useAppStore } from '@/store';

import { startSync } from './startSync';
import { useNoticeAlerts } from './useNoticeAlerts';

/** Runs live updates, outbox replay and alerts while it is mounted. */
export function SyncManager(): null {
  const store = useAppStore();
  const services = useServices();
  const token = useAppSelector(selectToken);

  useEffect(
    () => (token ? startSync(store, services, token) : undefined),
    [store, services, token],
  );
  useNoticeAlerts();

  return null;
}
