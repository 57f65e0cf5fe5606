import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Thread } from '@/api';
import { Button } from '@/components';

import { useThreadUpdater } from './useThread';

const STATUS_ICONS = { Resolved: 'check', Open: 'restore' } as const;
// On a narrower screen, the customer's name needs the icon's room.
const MIN_WIDTH_FOR_ICON = 360;

export function StatusButton({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { saveThread, isSaving } = useThreadUpdater(thread.id);
  const { width } = useWindowDimensions();
  const status = thread.status === 'Open' ? 'Resolved' : 'Open';

  return (
    <Button
      variant="secondary"
      shape="pill"
      icon={width < MIN_WIDTH_FOR_ICON ? undefined : STATUS_ICONS[status]}
      label={t(`thread.setStatus.${status}`)}
      isLoading={isSaving}
      onPress={() => saveThread({ status }, t(`thread.statusSet.${status}`))}
    />
  );
}
