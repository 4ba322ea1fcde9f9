import { createContext, useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { TOAST_HEIGHT } from '../toast/ToastBar';

/** How many points at the bottom of a screen's body the tab bar or the home indicator covers. */
export const BodyInsetContext = createContext(0);

/**
 * Returns the `contentContainerStyle` of a scroll view inside a `Screen`: the side margins, and
 * space to scroll the last item clear of the tab bar and a toast.
 */
export function useScreenContentStyle(): ViewStyle {
  const bodyInset = useContext(BodyInsetContext);
  return useMemo(
    () => ({ paddingHorizontal: SPACING.lg, paddingBottom: bodyInset + TOAST_HEIGHT + SPACING.sm }),
    [bodyInset],
  );
}
