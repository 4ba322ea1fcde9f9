import type { DeviceService } from '../../../mobile/src/platform/device-services';
import { getRegionalSettings } from '../../../mobile/src/platform/native/regional-settings';
import { openAppSettings } from './permissions';

export const device: DeviceService = {
  getRegionalSettings,
  openAppSettings,
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async hideSplashScreen() {},
};
