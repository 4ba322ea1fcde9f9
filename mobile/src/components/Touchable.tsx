import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';
import { guardTouchPoint, type TouchPoint } from './DoubleTapGuard';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  /** Called instead of `onPress` once a press lasts `delayLongPress` milliseconds. */
  onLongPress?: () => void;
  delayLongPress?: number;
  isDisabled?: boolean;
  /** Accepts quick taps in a row, as a stepper does. See `DoubleTapGuard`. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a minimum touch target and pressed feedback. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const isDimmed = isDisabled && !props['aria-busy'];
  // A screen reader's activation has no touch point.
  const touchPoint = useRef<TouchPoint | null>(null);

  function storeTouchPoint({ nativeEvent: { pageX, pageY } }: { nativeEvent: TouchPoint }): void {
    touchPoint.current = { pageX, pageY };
  }

  function handlePress(): void {
    if (touchPoint.current && !isRepeatable) {
      guardTouchPoint(touchPoint.current);
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      aria-disabled={isDisabled}
      onPressIn={storeTouchPoint}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.45 },
});
