import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateDialog, IosCalendar } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

it.each([0, 23])('returns the phone’s calendar date for a pick at hour %d', (hour) => {
  const onSelect = jest.fn();
  render(<IosCalendar date="2027-01-08" onSelect={onSelect} />);

  const [props] = jest.mocked(DateTimePicker).mock.lastCall;
  props.onValueChange({}, new Date(2027, 0, 5, hour));

  expect(onSelect).toHaveBeenCalledWith('2027-01-05');
});

it('reports a dismissed Android dialog as cancelled', () => {
  const onCancel = jest.fn();
  render(<AndroidDateDialog date="2027-01-08" onSelect={jest.fn()} onCancel={onCancel} />);

  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  options.onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

it('does not reopen the Android dialog when its parent renders', () => {
  const createDialog = () => (
    <AndroidDateDialog date="2027-01-08" onSelect={jest.fn()} onCancel={jest.fn()} />
  );
  const { rerender } = render(createDialog());

  rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
