import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getPageItems } from '@/api';
import { SectionHeader, ThreadRow } from '@/components';

interface OrderThreadsProps {
  orderId: string;
  now: number;
}

export function OrderThreads({ orderId, now }: OrderThreadsProps): ReactElement | null {
  const { t } = useTranslation();
  const threads = getPageItems(api.useListThreadPagesInfiniteQuery({ orderId }).data) ?? [];

  if (threads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('order.threads')} />
      {threads.map((thread) => (
        <ThreadRow key={thread.id} thread={thread} now={now} />
      ))}
    </>
  );
}
