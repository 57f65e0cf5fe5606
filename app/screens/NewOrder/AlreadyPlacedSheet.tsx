import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, SheetBody, Text } from '@/components';

interface AlreadyPlacedSheetProps {
  orderNo: number;
  onHidden: () => void;
}

export function AlreadyPlacedSheet({ orderNo, onHidden }: AlreadyPlacedSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);

  function closeSheet(): void {
    setIsVisible(false);
  }

  return (
    <Sheet
      title={t('newOrder.alreadyPlaced.title', { orderNo })}
      isVisible={isVisible}
      onClose={closeSheet}
      onHidden={onHidden}
    >
      <SheetBody footer={<Button label={t('newOrder.alreadyPlaced.open')} onPress={closeSheet} />}>
        <Text color="secondaryText">{t('newOrder.alreadyPlaced.message')}</Text>
      </SheetBody>
    </Sheet>
  );
}
