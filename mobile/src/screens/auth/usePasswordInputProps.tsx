import { MIN_PASSWORD_LENGTH } from '@daybyday/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton, type TextFieldProps } from '../../components';

/** Returns the props that turn a text field into a password field with a Show button. */
export function usePasswordInputProps({ isNew }: { isNew: boolean }): Partial<TextFieldProps> {
  const [isVisible, setIsVisible] = useState(false);
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: isNew ? 'new-password' : 'current-password',
    enterKeyHint: 'go',
    placeholder: isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? 'Hide password' : 'Show password'}
        variant="plain"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
