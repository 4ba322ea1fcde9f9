import { createElement } from 'react';
import type { AppleCredential, GoogleCredential } from '../../src/platform/device-services';
import type { DateTimePickerProps, MapViewProps } from '../../src/platform/platform-components';
import type { PlatformServices } from '../../src/platform/platform-services';
import { createFakeCalendar } from './fake-calendar';
import { createFakeDatabaseService } from './fake-database';
import {
  createFakeClipboard,
  createFakeDevice,
  createFakeHaptics,
  createFakeIdentityProvider,
  createFakeNetwork,
} from './fake-device';
import { createFakeDialogs } from './fake-dialogs';
import { createFakePdf, createFakePickers, createFakeShares } from './fake-documents';
import { createFakeFiles } from './fake-files';
import { createFakeNotifications } from './fake-notifications';
import { createFakeKeychain, createFakeSettingsStorage } from './fake-storage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** Creates one simulated phone. It does not import react-native, so it also runs in plain Node. */
export function createFakePlatform({ apiUrl = 'https://api.test' } = {}) {
  const network = createFakeNetwork();
  const files = createFakeFiles(network);
  const services = {
    config: { apiUrl, hasMapsKey: true as boolean },
    database: createFakeDatabaseService(),
    keychain: createFakeKeychain(),
    settingsStorage: createFakeSettingsStorage(),
    network,
    device: createFakeDevice(),
    notifications: createFakeNotifications(),
    calendar: createFakeCalendar(),
    pickers: createFakePickers(),
    files,
    shares: createFakeShares(files),
    pdf: createFakePdf(files),
    clipboard: createFakeClipboard(),
    dialogs: createFakeDialogs(),
    haptics: createFakeHaptics(),
    appleSignIn: createFakeIdentityProvider<AppleCredential>(),
    googleSignIn: createFakeIdentityProvider<GoogleCredential>(),
    MapView: (props: MapViewProps) => createElement('MapView', { testID: 'map-view', ...props }),
    DateTimePicker: (props: DateTimePickerProps) =>
      createElement('DateTimePicker', { testID: 'date-time-picker', ...props }),
  } satisfies PlatformServices;

  return {
    ...services,
    /** Invalidates the running app's database connections. Stored data is kept. */
    simulateRestart: services.database.closeAllConnections,
  };
}
