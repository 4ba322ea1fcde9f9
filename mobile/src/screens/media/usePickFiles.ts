import { usePlatform } from '../../platform/PlatformContext';
import {
  PermissionDeniedError,
  type LocalFile,
  type PickerService,
} from '../../platform/file-services';

export type OpenPicker = (pickers: PickerService) => Promise<LocalFile[]>;

/**
 * Returns a function that opens a picker. If its permission is denied, the function offers the
 * system's settings and resolves with no files. `purpose` completes "To …": "add photos".
 */
export function usePickFiles(purpose: string): (openPicker: OpenPicker) => Promise<LocalFile[]> {
  const { device, dialogs, pickers } = usePlatform();

  async function offerSettings(): Promise<void> {
    const answer = await dialogs.showDialog({
      title: 'Access is turned off',
      message: `To ${purpose}, allow the camera and photos in Settings.`,
      cancelLabel: 'Not now',
      actions: [{ label: 'Open Settings', value: 'settings' }],
    });
    if (answer) {
      await device.openAppSettings();
    }
  }

  return async (openPicker) => {
    try {
      return await openPicker(pickers);
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      await offerSettings();
      return [];
    }
  };
}
