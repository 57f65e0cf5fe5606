import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SheetBody, Text } from '@/components';
import type { TransitionRequest } from '@/store';

interface DeliverFormProps {
  onSubmit: (request: TransitionRequest) => Promise<void>;
}

export function DeliverForm({ onSubmit }: DeliverFormProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SheetBody
      footer={
        <Button
          label={t('order.deliver.submit')}
          onPress={() => onSubmit({ status: 'Delivered' })}
        />
      }
    >
      <Text color="secondaryText">{t('order.deliver.message')}</Text>
    </SheetBody>
  );
}
