import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppConfig } from '../device-services';

const DEVELOPMENT_API_PORT = 3001;

/**
 * Returns the host that served the bundle: `localhost` on the iOS simulator and over `adb reverse`,
 * `10.0.2.2` on the Android emulator, and the computer's network address on an iPhone.
 */
function getMetroHostname(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return new URL(scriptURL).hostname || 'localhost';
}

function getApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, received "${apiUrl}"`);
  }
  return apiUrl;
}

export function readAppConfig(): AppConfig {
  const mapsKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_API_KEY : Config.GOOGLE_MAPS_ANDROID_API_KEY;
  return { apiUrl: getApiUrl(), hasMapsKey: Boolean(mapsKey) };
}
