import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../theme';
import { guardTouchPoint, type TouchPoint } from './DoubleTapGuard';

/** True inside a swipeable row, where a swipe must cancel a press. */
export const IsSwipeableContext = createContext(false);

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
  // Gesture Handler's Pressable is a button; with another role it can miss presses.
  const isButton = (props.role ?? 'button') === 'button';
  const Component = useContext(IsSwipeableContext) && isButton ? GesturePressable : Pressable;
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
    <Component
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
