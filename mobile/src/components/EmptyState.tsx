import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../theme';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Stack gap="xs" align="center">
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  message: { maxWidth: 280, marginBottom: SPACING.sm },
});
