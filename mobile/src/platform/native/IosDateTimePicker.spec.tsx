import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

function openPicker(overrides) {
  const props = {
    mode: 'date',
    title: 'End',
    value: '2027-06-03',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<IosDateTimePicker {...props} {...overrides} />, { wrapper: NavigationContainer });
  return props;
}

function selectDate(date) {
  const nativeEvent = { timestamp: Date.parse(`${date}T12:00Z`), utcOffset: 0 };
  fireEvent(screen.getByTestId('date-time-picker'), 'change', { nativeEvent });
}

it('confirms the selected date on Done', () => {
  const { onConfirm } = openPicker();

  selectDate('2027-06-05');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-06-05']]);
});

it('discards the selection on Close', () => {
  const { onConfirm, onCancel } = openPicker();

  selectDate('2027-06-05');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it.each([
  ['minimumDate', '2027-07-01'],
  ['maximumDate', '2027-05-01'],
])('confirms %s when the value lies beyond it', (limitName, limit) => {
  const { onConfirm } = openPicker({ [limitName]: limit });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(limit);
});
