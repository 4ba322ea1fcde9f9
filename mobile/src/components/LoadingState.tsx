import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={message}
      gap="md"
      align="center"
      justify="center"
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="meta" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl },
});
