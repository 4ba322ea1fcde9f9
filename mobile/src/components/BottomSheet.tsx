import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADII, SPACING, useTheme } from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  /** `content` is as tall as its children and scrolls them; `full` is for a list that scrolls itself. */
  height?: 'content' | 'full';
  /** The user asks to close the sheet. */
  onClose: () => void;
  /** iOS only: the sheet has left the screen. */
  onDismiss?: () => void;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

const ENTERING_ANIMATION = FadeInDown.duration(ANIMATION_DURATION_MS);

export function BottomSheet({
  isOpen,
  title,
  height = 'content',
  onClose,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A reminder, share or link can cover the screen. iOS would then leave the sheet above the new
  // screen, and Android would dismiss it without an event, so that it could not be opened again.
  const isScreenFocused = useIsFocused();
  const sheetStyle = { backgroundColor: colors.background, paddingBottom: insets.bottom };
  return (
    <Modal
      visible={isOpen && isScreenFocused}
      aria-label={title}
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
        style={[
          styles.backdrop,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          entering={ENTERING_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, height === 'full' && styles.fullHeight, sheetStyle]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {height === 'full' ? (
            <Stack isFlexible style={styles.body}>
              {children}
            </Stack>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>

      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  fullHeight: { flex: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1, minWidth: 0, paddingLeft: SPACING.xs },
  body: { rowGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
