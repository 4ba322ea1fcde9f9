import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useUserData } from '../../hooks/session-hooks';
import type { MediaKey, MediaVariant } from '../../media/media-files';

/** Returns the URI of a stored photo or ticket; undefined while it is not on the device. */
export function useFileUri(key: MediaKey, variant: MediaVariant): string | undefined {
  const platform = usePlatform();
  const { files } = useUserData().media;
  const runAction = useRunAction();
  const isStored = useStore(files.store, () => files.hasFile(key, variant));
  const { tripId } = key;

  useEffect(() => {
    runAction(() => files.loadFileNames(tripId));
  }, [runAction, files, tripId]);

  return isStored ? platform.files.getFileUri(files.getPath(key, variant)) : undefined;
}
