import { useKeyboardState } from 'react-native-keyboard-controller';

/** Sets the keyboard state that components read from their next render on. */
export function setKeyboardVisible(isVisible: boolean) {
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue({ isVisible }));
}
