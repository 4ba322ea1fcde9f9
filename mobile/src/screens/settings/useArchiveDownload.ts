import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { downloadArchive } from '../../api/archive';
import { useAppServices } from '../../context/AppServicesContext';
import { useUserData } from '../../hooks/session-hooks';
import type { DownloadProgress, LocalFile } from '../../platform/file-services';
import { usePlatform } from '../../platform/PlatformContext';
import { createExportFileName } from './export-file-name';

const NO_PROGRESS: DownloadProgress = { receivedBytes: 0, totalBytes: 0 };

interface ArchiveDownload {
  startDownload: () => void;
  cancelDownload: () => void;
  /** Null unless a download is running. */
  progress: DownloadProgress | null;
  file: LocalFile | null;
  error: Error | null;
}

/** Syncs, then downloads the account's ZIP. Unmounting cancels it. */
export function useArchiveDownload(): ArchiveDownload {
  const platform = usePlatform();
  const { tokens } = useAppServices();
  const { sync } = useUserData();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const download = useMutation({
    async mutationFn(signal: AbortSignal) {
      // A failed sync must not block the export. The screen counts what it leaves out.
      await sync.syncAllTrips().catch(() => undefined);
      const fileName = createExportFileName('zip');
      return downloadArchive(platform, tokens, { fileName, signal, onProgress: setProgress });
    },
  });

  return {
    startDownload() {
      controller.current = new AbortController();
      setProgress(NO_PROGRESS);
      download.mutate(controller.current.signal);
    },
    cancelDownload() {
      controller.current?.abort();
      download.reset();
    },
    progress: download.isPending ? progress : null,
    file: download.data ?? null,
    error: download.error,
  };
}
