import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { DeviceService } from '../device-services';
import { getRegionalSettings } from './regional-settings';

export const device: DeviceService = {
  getRegionalSettings,
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
