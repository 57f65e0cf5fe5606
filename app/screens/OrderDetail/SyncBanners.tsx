import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import {
  dismissRejection,
  retryOrderEntries,
  selectOrderSyncState,
  selectRejections,
  useAppDispatch,
  useAppSelector,
} from '@/store';

/** Reports the order's changes that the server rejected or keeps failing on. */
export function SyncBanners({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const syncState = useAppSelector((state) => selectOrderSyncState(state, orderId));
  const rejections = useAppSelector(selectRejections).filter(
    (rejection) => rejection.orderId === orderId,
  );

  return (
    <>
      {syncState === 'suspended' && (
        <Banner
          message={t('sync.suspendedDetail')}
          action={{ label: t('common.retry'), onPress: () => dispatch(retryOrderEntries(orderId)) }}
        />
      )}
      {rejections.map((rejection) => (
        <Banner
          key={rejection.id}
          message={rejection.error.message}
          onDismiss={() => dispatch(dismissRejection(rejection.id))}
        />
      ))}
    </>
  );
}
