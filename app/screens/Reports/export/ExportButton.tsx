import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/components';

import { ExportOptions, type ExportPeriod } from './ExportOptions';

export function ExportButton({ period, date }: ExportPeriod): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        label={t('reportExport.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('reportExport.title')}
        caption={t('reportExport.caption')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ExportOptions period={period} date={date} />
      </Sheet>
    </>
  );
}
