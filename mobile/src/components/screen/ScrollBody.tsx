import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme';
import { useScreenContentStyle } from './useScreenContentStyle';

export interface ScrollBodyProps {
  /** The footer rides above the keyboard, so the focused field must clear both. */
  footerHeight: number;
  children: ReactNode;
}

/** Keeps a field's error message visible below the caret. */
const CARET_MARGIN = 48;

export function ScrollBody({ footerHeight, children }: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useScreenContentStyle()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
