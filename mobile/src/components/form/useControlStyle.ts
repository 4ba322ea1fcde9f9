import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../../theme';

export const CONTROL_PADDING = 14;

/** Returns the outlined box that text, picker and stepper fields share. */
export function useControlStyle({ hasError = false, isFocused = false }): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.control,
    { backgroundColor: colors.surface, borderColor: isFocused ? colors.accent : colors.border },
    hasError && { borderColor: colors.error },
  ];
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
});
