import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './render-app';

type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';

/** Waits for the control called `name`, presses it, and lets the resulting updates run. */
export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the `DateTimeField` called `label` and confirms a `LocalDate` or a `LocalTime`. */
export async function pickDateTime(label: string, value: string) {
  await pressControl(new RegExp(`^${label}, `));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value);
  await flushUpdates();
}
