import { Alert } from 'react-native';
import { showDialog } from './dialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = showDialog({
    title: 'Shorten the trip?',
    actions: [
      { label: 'Delete events', value: 'delete', isDestructive: true },
      { label: 'Move events', value: 'move' },
    ],
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

it('shows Cancel before the actions', () => {
  expect(openDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete events', style: 'destructive' },
    { text: 'Move events', style: 'default' },
  ]);
});

it.each([
  [0, null],
  [2, 'move'],
])('resolves button %i with %p', async (buttonIndex, expected) => {
  const { answer, buttons } = openDialog();

  buttons[buttonIndex].onPress();

  expect(await answer).toBe(expected);
});

it("resolves with null on Android's back button", async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBeNull();
});
