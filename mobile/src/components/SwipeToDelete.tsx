import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING, useTheme } from '../theme';
import { Button } from './Button';
import { IsSwipeableContext } from './Touchable';

export interface SwipeToDeleteProps {
  /** Completes the button's label: "Delete Lunch". */
  itemName: string;
  /** Omit it for a viewer; the row then has no gesture and no action. */
  onDelete?: () => void;
  /** Spread `accessibilityProps` on the row's focusable element to give it a Delete action. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A row on a card that reveals a Delete button when it is swiped left. */
export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  if (!onDelete) {
    return <>{children({})}</>;
  }
  return (
    <IsSwipeableContext value>
      <ReanimatedSwipeable
        overshootRight={false}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
        renderRightActions={(_progress, _translation, swipeable) => (
          <View
            accessibilityElementsHidden
            importantForAccessibility="no-hide-descendants"
            style={styles.actions}
          >
            <Button
              label="Delete"
              aria-label={`Delete ${itemName}`}
              icon={Trash}
              variant="destructive"
              onPress={() => {
                swipeable.reset();
                onDelete();
              }}
            />
          </View>
        )}
      >
        {children({
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: ({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') {
              onDelete();
            }
          },
        })}
      </ReanimatedSwipeable>
    </IsSwipeableContext>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
