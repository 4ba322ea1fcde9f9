import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PASSWORD } from './fake-backend';
import { flushUpdates, TAB_TRANSITION_MS } from './render-app';

type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';

/** Waits for the control called `name`, presses it, and lets the resulting updates run. */
export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates(role === 'tab' ? TAB_TRANSITION_MS : 0);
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

export async function submitSignInForm(email: string, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Delivers `url` to the running app, as the system does when the user taps a link. */
export async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url }));
}
