import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay, formatISO, parseISO } from 'date-fns';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '@/config';

import type { CalendarProps, DateDialogProps, DatePickerViews } from '../types';

// The pickers and date-fns both work in the phone's zone, so the calendar date never shifts.
function convertProps({ date, minimumDate, maximumDate, onSelect }: CalendarProps): BaseProps {
  return {
    value: parseISO(date),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_event, value) => onSelect(formatISO(value, { representation: 'date' })),
  };
}

export function AndroidDateDialog(props: DateDialogProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...convertProps(props), onDismiss: props.onCancel }),
  );

  // The library's component would reset the open dialog's selection on every render.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function IosCalendar(props: CalendarProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <DateTimePicker
      {...convertProps(props)}
      display="inline"
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}

export const datePicker: DatePickerViews =
  Platform.OS === 'android' ? { Dialog: AndroidDateDialog } : { Calendar: IosCalendar };
