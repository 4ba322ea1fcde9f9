import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme, type ColorName } from '../theme';

/** Hidden from screen readers, so the text or the control beside it must say what is running. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
