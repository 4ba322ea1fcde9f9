import { Platform } from 'react-native';
import { formatCount } from '../../format';
import { usePlatform } from '../../platform/PlatformContext';
import {
  PermissionDeniedError,
  type LocalFile,
  type PickerResult,
  type PickerService,
} from '../../platform/file-services';

export type OpenPicker = (pickers: PickerService) => Promise<PickerResult>;

/**
 * Returns a function that opens a picker, and tells the user of photos that were skipped. If the
 * permission is denied, it offers the system's settings and resolves with no files. `purpose`
 * completes "To …": "add photos".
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

  async function explainUnavailablePhotos(photoCount: number): Promise<void> {
    const cloudName = Platform.OS === 'ios' ? 'iCloud' : 'your online library';
    const pronoun = photoCount === 1 ? 'it' : 'them';
    await dialogs.showDialog<never>({
      title: `${formatCount(photoCount, 'photo was', 'photos were')} skipped`,
      message: `This phone couldn't download ${pronoun} from ${cloudName}. Check your connection, then choose ${pronoun} again.`,
      cancelLabel: 'OK',
      actions: [],
    });
  }

  return async (openPicker) => {
    try {
      const { files, unavailableCount } = await openPicker(pickers);
      if (unavailableCount > 0) {
        await explainUnavailablePhotos(unavailableCount);
      }
      return files;
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      await offerSettings();
      return [];
    }
  };
}
