import type { PlatformServices } from '../../../mobile/src/platform/platform-services';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { database } from './database';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { showDialog } from './dialogs';
import { createFileService } from './files';
import { keychain } from './keychain';
import { MapView } from './MapView';
import { network } from './network';
import { createNotificationService } from './notifications';
import { pdf } from './pdf';
import { pickers } from './pickers';
import { settingsStorage } from './settings-storage';
import { createShareService } from './shares';
import { appleSignIn, googleSignIn } from './sign-in';
import './system-ui.css';

export async function createBrowserPlatform(options: {
  apiUrl: string;
}): Promise<PlatformServices> {
  return {
    config: { apiUrl: options.apiUrl, hasMapsKey: true },
    database,
    keychain,
    settingsStorage,
    network,
    device,
    notifications: createNotificationService(),
    calendar,
    pickers,
    files: await createFileService(),
    shares: createShareService(),
    pdf,
    clipboard,
    dialogs: { showDialog },
    haptics: { triggerFeedback() {} },
    appleSignIn,
    googleSignIn,
    MapView,
    DateTimePicker,
  };
}
