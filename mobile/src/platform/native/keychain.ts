import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeychainService, SettingsStorage } from '../storage-services';

const SERVICE = 'com.daybydaytrip.app.session';
/** iOS keeps keychain entries when the app is uninstalled, but deletes this marker. */
const MARKER_KEY = 'keychain.isWrittenByThisInstallation';

export function createKeychainService(settingsStorage: SettingsStorage): KeychainService {
  async function deleteSecret(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }

  return {
    deleteSecret,
    async readSecret() {
      if ((await settingsStorage.getItem(MARKER_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      const result = await setGenericPassword('session', secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keystore did not store the entry for ${SERVICE}`);
      }
      await settingsStorage.setItem(MARKER_KEY, 'true');
    },
  };
}
