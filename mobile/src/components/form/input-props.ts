import type { TextFieldProps } from './TextField';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
} satisfies Partial<TextFieldProps>;

export const CODE_INPUT_PROPS = {
  isMonospace: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

/** Returns the props that make the keyboard's return key move to another field. */
export function getNextFieldProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
