import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectHasStorageFailed,
  selectIsOffline,
  selectOutboxEntries,
  useAppSelector,
} from '@/store';

import { Banner } from '../Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const queuedCount = useAppSelector((state) => selectOutboxEntries(state).length);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);

  if (!isOffline) {
    return null;
  }
  if (hasStorageFailed && queuedCount > 0) {
    return <Banner title={t('sync.offline')} message={t('sync.storageFailed')} />;
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('sync.offline')}
      message={t('sync.offlineDetail', { count: queuedCount })}
    />
  );
}
