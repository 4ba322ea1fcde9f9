import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

function openPicker() {
  jest.clearAllMocks();
  const props = {
    mode: 'time',
    title: 'Start',
    value: '09:00',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<AndroidDateTimePicker {...props} />);
  return { props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

it('shows the wall-clock time in UTC', () => {
  expect(openPicker().dialog).toMatchObject({
    value: new Date('2000-01-01T09:00Z'),
    timeZoneName: 'UTC',
  });
});

it('confirms the picked time', () => {
  const { props, dialog } = openPicker();

  dialog.onValueChange({}, new Date('2027-03-28T02:30Z'));

  expect(props.onConfirm).toHaveBeenCalledWith('02:30');
});

it.each(['onDismiss', 'onError'])('cancels on %s', (callbackName) => {
  const { props, dialog } = openPicker();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalled();
});

it('does not reopen on a re-render', () => {
  const { props } = openPicker();

  screen.rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  openPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
