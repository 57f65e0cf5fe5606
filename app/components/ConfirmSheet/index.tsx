import type { ReactElement } from 'react';

import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Sheet, SheetBody, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmAction: ButtonProps;
  cancelLabel: string;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmAction,
  cancelLabel,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SheetBody
        footer={
          <>
            {error ? <Banner message={error} /> : null}
            <Button {...confirmAction} />
            <Button variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
          </>
        }
      >
        <Text color="secondaryText">{message}</Text>
      </SheetBody>
    </Sheet>
  );
}
