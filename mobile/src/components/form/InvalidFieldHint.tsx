import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Text } from '../Text';

/** For a pinned footer, whose form may have scrolled the invalid field out of view. */
export function InvalidFieldHint({ errors }: { errors: FieldErrors }): ReactElement | null {
  const errorCount = Object.keys(errors).length;
  if (errorCount === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="error" align="center">
      {errorCount === 1 ? 'Check the marked field first.' : 'Check the marked fields first.'}
    </Text>
  );
}
