import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers; for example in a message composer. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs" style={style}>
      {!isLabelHidden && <Text variant="meta">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}
