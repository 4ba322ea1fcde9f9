import { UserFacingError } from '../../api/errors';
import { useBusyAction, useRunAction } from '../../components';
import type { LocalFile } from '../../platform/file-services';
import { usePlatform } from '../../platform/PlatformContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useUserData } from '../../hooks/session-hooks';
import { getMediaNoun, type MediaItem } from '../../media/media-items';
import { useSaveFile } from './useSaveFile';

/** Each action shows a toast if it fails. */
interface MediaActions {
  /** Opens the file in the system's viewer. */
  openItem: (item: MediaItem) => Promise<void>;
  shareItem: (item: MediaItem) => Promise<void>;
  saveItem: (item: MediaItem) => Promise<void>;
  retryUpload: (item: MediaItem) => Promise<void>;
  /** Asks first, and calls `onConfirm` before the item leaves the trip. */
  deleteItem: (item: MediaItem, onConfirm?: () => void) => Promise<void>;
  /** True while `openItem`, `shareItem` or `saveItem` runs, which may include a download. */
  isOpening: boolean;
}

export function useMediaActions(): MediaActions {
  const platform = usePlatform();
  const { files, editor } = useUserData().media;
  const confirmAction = useConfirm();
  const runAction = useRunAction();
  const saveFile = useSaveFile();
  const openAction = useBusyAction();

  async function ensureFile(item: MediaItem): Promise<string> {
    const noun = getMediaNoun(item);
    await files.downloadFile(item).catch((error: unknown) => {
      const message =
        item.state === 'remote'
          ? `This ${noun} hasn't been uploaded from the phone that added it yet.`
          : `This ${noun} isn't on this phone yet. Check your connection and try again.`;
      throw new UserFacingError(message, error);
    });
    return files.getPath(item);
  }

  async function viewItem(item: MediaItem): Promise<void> {
    await platform.files.viewFile(await ensureFile(item), item.mime).catch((error: unknown) => {
      throw new UserFacingError('No app on this phone could open this file.', error);
    });
  }

  async function copyItem(item: MediaItem): Promise<LocalFile> {
    return platform.files.copyToCache(await ensureFile(item), item.fileName, item.mime);
  }

  async function deleteItem(item: MediaItem, onConfirm?: () => void): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${getMediaNoun(item)}?`,
      message: item.hasRecord
        ? 'It will be removed for everyone on the trip.'
        : "It was never uploaded, so this can't be undone.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      onConfirm?.();
      await runAction(() => editor.deleteItem(item));
    }
  }

  return {
    openItem: (item) => openAction.runAction(() => viewItem(item)),
    shareItem: (item) =>
      openAction.runAction(async () => platform.shares.shareFile(await copyItem(item))),
    saveItem: (item) => openAction.runAction(async () => saveFile(await copyItem(item))),
    retryUpload: (item) => runAction(() => editor.retryUpload(item)),
    deleteItem,
    isOpening: openAction.isBusy,
  };
}
