import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api';
import { Button } from '@/components';

import { useThreadUpdater } from './useThread';

export function StatusButton({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { saveThread, isSaving } = useThreadUpdater(thread.id);
  const status = thread.status === 'Open' ? 'Resolved' : 'Open';

  return (
    <Button
      variant="secondary"
      shape="pill"
      icon={status === 'Resolved' ? 'check' : 'restore'}
      label={t(`thread.setStatus.${status}`)}
      isLoading={isSaving}
      onPress={() => saveThread({ status }, t(`thread.statusSet.${status}`))}
    />
  );
}
