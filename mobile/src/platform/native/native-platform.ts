import { Platform } from 'react-native';
import type { PlatformServices } from '../platform-services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createAppleSignIn } from './apple-sign-in';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { readAppConfig } from './config';
import { createDatabaseService } from './database';
import { device } from './device';
import { showDialog } from './dialogs';
import { files } from './files';
import { createGoogleSignIn } from './google-sign-in';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createKeychainService } from './keychain';
import { MapView } from './MapView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPdfService } from './pdf';
import { pickers } from './pickers';
import { settingsStorage } from './settings-storage';
import { createShareService } from './shares';

/** Registers process-wide event handlers, so call it once, while the bundle loads. */
export function createNativePlatform(): PlatformServices {
  return {
    config: readAppConfig(),
    database: createDatabaseService(),
    keychain: createKeychainService(settingsStorage),
    settingsStorage,
    network: createNetworkService(),
    device,
    notifications: createNotificationService(settingsStorage),
    calendar,
    pickers,
    files,
    shares: createShareService(),
    pdf: createPdfService(),
    clipboard,
    dialogs: { showDialog },
    haptics,
    appleSignIn: createAppleSignIn(),
    googleSignIn: createGoogleSignIn(),
    MapView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
