import { useBusyAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { formatCount } from '../../format';
import { useUserData } from '../../hooks/session-hooks';
import type { MediaTarget } from '../../media/media-editor';
import { getMediaNoun } from '../../media/media-items';
import { usePickFiles, type OpenPicker } from './usePickFiles';

interface AddFilesAction {
  addFiles: (openPicker: OpenPicker) => Promise<void>;
  isAdding: boolean;
}

/** Adds the files that the user picks to `target`, and names those that are too large. */
export function useAddFiles(target: MediaTarget): AddFilesAction {
  const { dialogs } = usePlatform();
  const { editor } = useUserData().media;
  const noun = getMediaNoun(target);
  const pickFiles = usePickFiles(`add a ${noun}`);
  const { runAction, isBusy } = useBusyAction();

  async function addPickedFiles(openPicker: OpenPicker): Promise<void> {
    const errorMessages = await editor.addFiles(target, await pickFiles(openPicker));
    if (errorMessages.length > 0) {
      await dialogs.showDialog<never>({
        title: `Couldn't add ${formatCount(errorMessages.length, noun)}`,
        message: errorMessages.join('\n'),
        cancelLabel: 'OK',
        actions: [],
      });
    }
  }

  return {
    addFiles: (openPicker) => runAction(() => addPickedFiles(openPicker)),
    isAdding: isBusy,
  };
}
