import { UserFacingError } from '../../api/errors';
import { useShowToast } from '../../components';
import type { LocalFile } from '../../platform/file-services';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a function that saves a copy of a file where the user chooses, and confirms it. */
export function useSaveFile(): (file: LocalFile) => Promise<void> {
  const { shares } = usePlatform();
  const showToast = useShowToast();
  return async (file) => {
    const isSaved = await shares.saveFile(file).catch((error: unknown) => {
      throw new UserFacingError("It couldn't be saved there. Try another place.", error);
    });
    if (isSaved) {
      showToast({ message: 'Saved' });
    }
  };
}
