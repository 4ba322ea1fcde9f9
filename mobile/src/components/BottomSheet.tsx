import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { MAX_TEXT_SCALE, MaxTextScaleContext } from './Text';

export interface BottomSheetProps extends SheetPanelProps {
  /** iOS only: the sheet has left the screen. */
  onDismiss?: () => void;
}

/** A sheet that is closing keeps its last content, and costs the next screen no render. */
const SheetContent = memo(
  function SheetContent({ children }: Pick<SheetPanelProps, 'isOpen' | 'children'>): ReactNode {
    // A sheet scrolls, so it does not inherit the lower text scale of a pinned bar that opens it.
    return <MaxTextScaleContext value={MAX_TEXT_SCALE}>{children}</MaxTextScaleContext>;
  },
  (_previousProps, { isOpen }) => !isOpen,
);

/** A `Modal` gives the sheet the back button and confines screen readers to it. */
export function BottomSheet({
  onDismiss,
  children,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const { isOpen, onClose } = panelProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A reminder, share or link can cover the screen. iOS would then leave the sheet above the new
  // screen, and Android would dismiss it without an event, so that it could not be opened again.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <SheetPanel key={panelProps.height ?? 'content'} {...panelProps}>
            <SheetContent isOpen={isOpen}>{children}</SheetContent>
          </SheetPanel>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
