import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './components';
import { AppServicesProvider } from './context/AppServicesProvider';
import { PlatformContext } from './platform/PlatformContext';
import { QueryProvider } from './context/QueryProvider';
import { FormattersProvider } from './format';
import { RenderFailure } from './navigation/screen-layout';
import type { PlatformServices } from './platform/platform-services';
import type { AppServices } from './context/app-services';
import { ThemeContext, useSystemTheme } from './theme';

export interface AppProvidersProps {
  platform: PlatformServices;
  services: AppServices;
  children: ReactNode;
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </GestureHandlerRootView>
  );
}

/** The error boundary is innermost, so the session and the sync queue outlive a render error. */
export function AppProviders({ platform, services, children }: AppProvidersProps): ReactElement {
  return (
    <ThemedRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <AppServicesProvider services={services}>
              <QueryProvider>
                <FormattersProvider>
                  <ToastProvider>
                    <ErrorBoundary
                      FallbackComponent={RenderFailure}
                      onError={() => platform.device.hideSplashScreen()}
                    >
                      {children}
                    </ErrorBoundary>
                  </ToastProvider>
                </FormattersProvider>
              </QueryProvider>
            </AppServicesProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
