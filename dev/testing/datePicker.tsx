import { Button } from 'react-native';

import type { Services } from '@/services';

/** A date dialog whose OK button picks `date`. */
export function createDatePicker(date: string): Services['datePicker'] {
  return { Dialog: ({ onSelect }) => <Button title="OK" onPress={() => onSelect(date)} /> };
}
