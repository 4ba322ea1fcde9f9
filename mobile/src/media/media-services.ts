import type { TripState } from '@daybyday/core';
import type { TripStore } from '../database/trip-store';
import type { FileService } from '../platform/file-services';
import { MediaEditor } from './media-editor';
import { MediaFiles } from './media-files';
import { requeueUploads } from './requeue-uploads';
import { TransferEngine, type TransferEngineDependencies } from './transfer-engine';
import type { TransferQueue } from './transfer-queue';

/** The photos and tickets of one signed-in user. */
export interface MediaServices {
  files: MediaFiles;
  editor: MediaEditor;
  uploadCountStore: TransferQueue['countStore'];
  requeueUploads(tripId: string, state: TripState): Promise<void>;
}

interface MediaDependencies extends Omit<TransferEngineDependencies, 'files'> {
  trips: TripStore;
  fileService: FileService;
}

/** Also starts the transfers, which run until `dependencies.signal` is aborted. */
export function createMediaServices(dependencies: MediaDependencies): MediaServices {
  const { replicas, signal } = dependencies;
  const files = new MediaFiles({
    ...dependencies,
    userId: replicas.author.id,
    isTripAvailable: (tripId) => !signal.aborted && replicas.findSummary(tripId) !== undefined,
  });
  const transfers = new TransferEngine({ ...dependencies, files });
  transfers.startTransfers();
  const editor = new MediaEditor({ ...dependencies, files, transfers });
  return {
    files,
    editor,
    uploadCountStore: transfers.uploadQueue.countStore,
    requeueUploads: (tripId, state) => requeueUploads({ ...dependencies, files }, tripId, state),
  };
}
