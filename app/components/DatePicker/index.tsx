import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarProps, type DateDialogProps, useServices } from '@/services';

import { Button } from '../Button';
import { Column } from '../Layout';
import { Sheet, SheetBody } from '../Sheet';

interface DatePickerProps extends DateDialogProps {
  title: string;
}

interface CalendarSheetProps extends DatePickerProps {
  Calendar: ComponentType<CalendarProps>;
}

function CalendarSheet({
  Calendar,
  title,
  onSelect,
  onCancel,
  ...options
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(options.date);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');

  return (
    <Sheet
      title={title}
      isVisible={status === 'open'}
      onClose={() => setStatus('cancelled')}
      onHidden={() => (status === 'confirmed' ? onSelect(date) : onCancel())}
    >
      <SheetBody
        footer={<Button label={t('common.done')} onPress={() => setStatus('confirmed')} />}
      >
        <Column align="center">
          <Calendar {...options} date={date} onSelect={setDate} />
        </Column>
      </SheetBody>
    </Sheet>
  );
}

/** Shows the phone's date picker while it is mounted. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { datePicker } = useServices();

  if ('Dialog' in datePicker) {
    return <datePicker.Dialog {...props} />;
  }
  return <CalendarSheet {...props} Calendar={datePicker.Calendar} />;
}
