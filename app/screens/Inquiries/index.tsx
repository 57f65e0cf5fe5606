import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LargeHeader, ScrollScreen } from '@/components';

export function InquiriesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<LargeHeader title={t('tabs.Inquiries')} />}>
      <EmptyState
        illustration="message-text-outline"
        title={t('inquiries.empty.Open.title')}
        message={t('inquiries.empty.Open.message')}
      />
    </ScrollScreen>
  );
}
