import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { ToastBar } from '../toast/ToastBar';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { BodyInsetContext } from './useScreenContentStyle';

export interface ScreenProps {
  /** Omit it for a screen without a header. Outside the tabs, the header has a back button. */
  title?: string;
  subtitle?: string;
  /** At the end of the header. */
  action?: ReactNode;
  /** Pinned below the header. */
  toolbar?: ReactNode;
  /**
   * `scroll` pads, spaces and scrolls the children, and keeps the focused field above the keyboard.
   * `fixed` is for a `ScreenList` or a map, and shrinks when the keyboard opens.
   */
  body?: 'scroll' | 'fixed';
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Content that the navigator adds below a screen's header: the sync banner of its trip. */
export const ScreenBannerContext = createContext<ReactNode>(null);

const SAFE_EDGES = ['top', 'left', 'right'] as const;

export function Screen({
  title,
  subtitle,
  action,
  toolbar,
  body = 'scroll',
  footer,
  children,
}: ScreenProps): ReactElement {
  const background = { backgroundColor: useTheme().colors.background };
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const banner = useContext(ScreenBannerContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isScrolling = body === 'scroll';
  const bottomInset = tabBarHeight ?? Math.max(insets.bottom, SPACING.sm);
  const bodyInset = footer ? 0 : bottomInset + SPACING.sm;
  const stickyProps = { enabled: isScrolling, offset: { opened: bottomInset } };
  return (
    <KeyboardAvoidingView
      enabled={!isScrolling}
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, background]}
    >
      <SafeAreaView edges={SAFE_EDGES} style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            action={action}
            hasBackButton={tabBarHeight === undefined}
          />
        )}
        {banner}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={styles.fill}>
          <BodyInsetContext value={bodyInset}>
            {isScrolling ? (
              <ScrollBody footerHeight={footer ? footerHeight : 0}>{children}</ScrollBody>
            ) : (
              children
            )}
          </BodyInsetContext>
          <KeyboardStickyView {...stickyProps} style={[styles.toast, { bottom: bodyInset }]}>
            <ToastBar />
          </KeyboardStickyView>
        </View>
        {footer ? (
          <KeyboardStickyView
            {...stickyProps}
            style={[styles.footer, background, { marginBottom: bottomInset }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </SafeAreaView>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  toast: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
