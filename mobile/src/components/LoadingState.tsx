import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { Text } from './Text';

export interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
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
      <Spinner />
      <Text variant="meta" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl },
});
