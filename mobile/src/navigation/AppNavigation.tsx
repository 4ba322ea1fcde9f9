import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';
import { ErrorState } from '../components';
import { useAppServices } from '../context/AppServicesContext';
import { usePlatform } from '../platform/PlatformContext';
import { useSession } from '../hooks/session-hooks';
import { useTheme } from '../theme';
import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';
import type { RootParamList } from '../routes/routes';
import { SignedInEffects } from './SignedInEffects';

export type AppNavigationProps = Pick<
  ComponentProps<typeof NavigationContainer<RootParamList>>,
  'initialState' | 'ref'
>;

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

/** Keeps the splash screen up until the stored session is read, then shows the navigator. */
export function AppNavigation(props: AppNavigationProps): ReactElement | null {
  const { device } = usePlatform();
  const { session } = useAppServices();
  const sessionState = useSession();
  const theme = useNavigationTheme();
  const isLoading = sessionState.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  if (isLoading) {
    return null;
  }
  if (sessionState.status === 'failed') {
    return (
      <ErrorState
        title="Couldn't open your trips"
        message={sessionState.errorMessage}
        onRetry={() => session.restoreSession()}
      />
    );
  }
  return (
    <NavigationContainer theme={theme} linking={LINKING} {...props}>
      <RootNavigator isSignedIn={sessionState.status === 'signedIn'} />
      {sessionState.status === 'signedIn' && <SignedInEffects key={sessionState.user.id} />}
    </NavigationContainer>
  );
}
