import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, SPACING, useTheme } from '../theme';
import { Button } from './Button';

export interface SwipeToDeleteProps {
  /** Completes the button's label: "Delete Lunch". */
  itemName: string;
  /** Omit it for a viewer; the row then has no gesture and no action. */
  onDelete?: () => void;
  /** Spread `accessibilityProps` on the row's focusable element to give it a Delete action. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const BUTTON_WIDTH = 132;
const LABEL_WIDTH = 48;
const ACTIVATION_DISTANCE = 10;
/** A released row settles as if it kept its speed for this long. */
const PROJECTION_SECONDS = 0.1;

/** Gesture Handler's Swipeable takes several times as long to mount, which a list pays per row. */
function SwipeableRow({
  itemName,
  onDelete,
  children,
}: Required<SwipeToDeleteProps>): ReactElement {
  const { colors } = useTheme();
  const [phase, setPhase] = useState<'closed' | 'opening' | 'open'>('closed');
  const buttonWidth = BUTTON_WIDTH + LABEL_WIDTH * (useWindowDimensions().fontScale - 1);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const restingX = phase === 'open' ? -buttonWidth : 0;

  function settleRow(isOpen: boolean): void {
    setPhase(isOpen ? 'open' : 'closed');
    offsetX.set(withTiming(isOpen ? -buttonWidth : 0, { duration: ANIMATION_DURATION_MS }));
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: phase === 'open' ? ACTIVATION_DISTANCE : -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setPhase(phase === 'closed' ? 'opening' : phase),
    onUpdate: ({ translationX }) =>
      offsetX.set(Math.min(0, Math.max(restingX + translationX, -buttonWidth))),
    onDeactivate: ({ translationX, velocityX }) =>
      settleRow(restingX + translationX + velocityX * PROJECTION_SECONDS < -buttonWidth / 2),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {phase !== 'closed' && (
          <View style={[styles.actions, { width: buttonWidth }]}>
            <Button
              label="Delete"
              aria-label={`Delete ${itemName}`}
              icon={Trash}
              variant="destructive"
              onPress={() => {
                settleRow(false);
                onDelete();
              }}
            />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          {children({
            accessibilityActions: ACCESSIBILITY_ACTIONS,
            onAccessibilityAction: ({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') {
                onDelete();
              }
            },
          })}
          {phase !== 'closed' && (
            <Pressable
              aria-hidden
              style={StyleSheet.absoluteFill}
              onPress={() => settleRow(false)}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A row on a card that reveals a Delete button when it is swiped left. */
export function SwipeToDelete({ onDelete, ...props }: SwipeToDeleteProps): ReactElement {
  return onDelete ? <SwipeableRow {...props} onDelete={onDelete} /> : <>{props.children({})}</>;
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
