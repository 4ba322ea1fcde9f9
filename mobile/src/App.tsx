import { useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { PlatformServices } from './platform/platform-services';
import { createAppServices } from './context/app-services';

export interface AppProps {
  platform: PlatformServices;
}

export function App({ platform }: AppProps): ReactElement {
  const [services] = useState(() => createAppServices(platform, { appState: AppState }));
  return (
    <AppProviders platform={platform} services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
