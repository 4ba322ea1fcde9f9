import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchInput(props: TextFieldProps): ReactElement {
  const clearButton = (
    <IconButton icon={X} label="Clear" variant="plain" onPress={() => props.onChange('')} />
  );
  return (
    <TextField
      icon={Search}
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
