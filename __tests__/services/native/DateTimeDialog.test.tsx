import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DateTimeDialog from '../../../src/services/native/components/DateTimeDialog';
import type { DateTimePickerProps } from '../../../src/services/nativeComponents';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function renderDialog(props: Partial<DateTimePickerProps> = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimeDialog mode="time" title="Start" value="09:30" {...handlers} {...props} />);
  return { ...handlers, dialog: openDialog.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

it('opens at the given date in the device’s time zone', () => {
  const { dialog } = renderDialog({ mode: 'date', value: '2027-01-13' });

  expect(dialog.value).toEqual(new Date(2027, 0, 13));
});

it.each([
  { mode: 'date', value: '2027-01-13', expected: '2027-02-01' },
  { mode: 'time', value: '09:30', expected: '23:45' },
] as const)('confirms a $mode as $expected', ({ expected, ...props }) => {
  const { dialog, onConfirm } = renderDialog(props);

  dialog.onValueChange({}, new Date(2027, 1, 1, 23, 45));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

it('cancels when the user dismisses the dialog', () => {
  const { dialog, onCancel } = renderDialog();

  dialog.onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen when its parent renders again', () => {
  renderDialog();

  screen.rerender(
    <DateTimeDialog
      mode="time"
      title="Start"
      value="09:30"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog when unmounted', () => {
  renderDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
