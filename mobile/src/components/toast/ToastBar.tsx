import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADII, SPACING, useTheme } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { CurrentToastContext, useShowToast } from './ToastProvider';

export const TOAST_HEIGHT = 48;

const ENTERING_ANIMATION = FadeInDown.duration(ANIMATION_DURATION_MS);

/** Draws the current toast while its screen is focused. */
export function ToastBar(): ReactElement | null {
  const { colors } = useTheme();
  const toast = useContext(CurrentToastContext);
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const { message, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={ENTERING_ANIMATION}
      style={[styles.bar, { backgroundColor: colors.textPrimary }]}
    >
      <Text color="surface" numberOfLines={action ? 2 : undefined} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="inverse"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    borderRadius: RADII.md,
  },
  message: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
