import { useEffect, useEffectEvent } from 'react';

import { api, type Notice } from '@/api';
import { useServices } from '@/services';
import {
  dismissRejection,
  selectOutdatedRejectionId,
  selectToken,
  selectVendor,
  useAppSelector,
  useAppStore,
  useFormatter,
  useNow,
  useShop,
} from '@/store';
import { getMonthStartDate } from '@/utils/dates';

import { alertNotices } from './alertNotices';
import { subscribeToOfflineQueries } from './offlineQueries';
import { startSync } from './startSync';
import { usePushRegistration } from './usePushRegistration';

/** Runs live updates, outbox replay and alerts while it is mounted. */
export function SyncManager(): null {
  const store = useAppStore();
  const services = useServices();
  const shop = useShop();
  const formatter = useFormatter();
  const token = useAppSelector(selectToken);
  const vendorId = useAppSelector(selectVendor)?.id;
  const monthStartDate = getMonthStartDate(formatter.getShopDate(useNow()));
  const latestNotices = api.useListNoticePagesInfiniteQuery().data?.pages[0]?.items;

  const handleNotices = useEffectEvent((notices: Notice[]) =>
    store.dispatch(alertNotices(notices, shop, formatter)),
  );

  useEffect(() => {
    if (!token) {
      return undefined;
    }
    return startSync({ store, services, token, onNotice: (notice) => handleNotices([notice]) });
  }, [store, services, token]);

  useEffect(
    () => (vendorId ? subscribeToOfflineQueries(store, vendorId, monthStartDate) : undefined),
    [store, vendorId, monthStartDate],
  );

  // Covers the notices that were created while the socket was down.
  useEffect(() => {
    if (latestNotices) {
      handleNotices(latestNotices);
    }
  }, [latestNotices]);

  const outdatedRejectionId = useAppSelector(selectOutdatedRejectionId);
  useEffect(() => {
    if (outdatedRejectionId) {
      store.dispatch(dismissRejection(outdatedRejectionId));
    }
  }, [store, outdatedRejectionId]);

  usePushRegistration();

  return null;
}
