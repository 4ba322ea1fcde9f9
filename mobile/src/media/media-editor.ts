import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createSortedIds,
  type Op,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../api/errors';
import { findFileSizeError } from '../api/media';
import {
  putDeviceValue,
  removeDeviceValue,
  type DeviceValueStore,
} from '../database/device-values';
import type { TripStore } from '../database/trip-store';
import type { LocalFile } from '../platform/file-services';
import { getTimestamp, type Clock } from '../timing/clock';
import type { MediaFiles } from './media-files';
import { getMediaEntity, type MediaItem } from './media-items';
import { saveUploadState } from './media-uploads';
import type { TransferEngine } from './transfer-engine';
import { UPLOADS } from './upload-values';

/** Where files are added: the tickets of `eventId`, or the trip's photos if it is null. */
export interface MediaTarget {
  tripId: string;
  eventId: string | null;
}

interface MediaEditorDependencies {
  trips: TripStore;
  deviceValues: DeviceValueStore;
  files: MediaFiles;
  transfers: TransferEngine;
  clock: Clock;
}

type NewItem = Pick<MediaItem, 'id' | 'fileName' | 'mime'>;

const COPY_FAILURE_MESSAGE = "Couldn't copy the file. Free up some storage and try again.";

function buildDeleteOps(state: TripState, item: MediaItem): Op[] {
  const isCover = state.trip.get(item.tripId)?.coverPhotoId === item.id;
  return [
    buildDeleteOp(state, getMediaEntity(item), item.id),
    ...(isCover ? buildUpdateOps(state, 'trip', item.tripId, { coverPhotoId: null }) : []),
  ];
}

/** Adds and deletes photos and tickets. No method needs a connection. */
export class MediaEditor {
  private readonly dependencies: MediaEditorDependencies;

  constructor(dependencies: MediaEditorDependencies) {
    this.dependencies = dependencies;
  }

  /** Adds the files within the size limit as one change. Returns a message for each other file. */
  async addFiles(target: MediaTarget, pickedFiles: readonly LocalFile[]): Promise<string[]> {
    const { files } = this.dependencies;
    const { tripId } = target;
    const ids = createSortedIds(pickedFiles.length);
    const items = pickedFiles
      .filter((file) => !findFileSizeError(file))
      .map(({ uri, name, mime }, index) => ({ tripId, id: ids[index], uri, fileName: name, mime }));
    try {
      for (const item of items) {
        await files.copyFile(item.uri, item).catch((error: unknown) => {
          throw new UserFacingError(COPY_FAILURE_MESSAGE, error);
        });
      }
      await this.createRecords(target, items);
    } catch (error) {
      await Promise.allSettled(items.map((item) => files.deleteFile(item)));
      throw error;
    }
    return pickedFiles.flatMap((file) => findFileSizeError(file) ?? []);
  }

  async retryUpload(item: MediaItem): Promise<void> {
    const { deviceValues, transfers } = this.dependencies;
    if (!item.hasRecord) {
      return this.createRecords(item, [item]);
    }
    await saveUploadState(deviceValues, item, 'local');
    transfers.scheduleTrip(item.tripId);
    transfers.retryTransfers();
  }

  /** Keeps the file and its upload for Undo, unless the item has no record to restore. */
  async deleteItem(item: MediaItem): Promise<void> {
    const { trips, deviceValues, files } = this.dependencies;
    if (item.hasRecord) {
      await trips.commitChangeSet(item.tripId, {
        description: { code: 'file_deleted', entity: getMediaEntity(item) },
        buildOps: (state) => buildDeleteOps(state, item),
      });
    } else {
      await deviceValues.writeValues(item.tripId, [removeDeviceValue(UPLOADS, item.id)]);
      await files.deleteFile(item);
    }
  }

  /** Stores the records and their uploads in one batch. */
  private async createRecords(target: MediaTarget, items: readonly NewItem[]): Promise<void> {
    const { trips, clock } = this.dependencies;
    const { tripId, eventId } = target;
    const createdAt = getTimestamp(clock);
    const upload = { eventId, createdAt, state: 'local', refusalMessage: null } as const;
    await trips.commitChangeSet(tripId, {
      description: { code: 'files_added', entity: getMediaEntity(target), count: items.length },
      buildOps: (state) =>
        items.map(({ id, fileName, mime }) =>
          eventId === null
            ? buildCreateOp(state, 'photo', id, {})
            : buildCreateOp(state, 'attachment', id, { eventId, fileName, mime }),
        ),
      buildDeviceWrites: () =>
        items.map(({ id, fileName, mime }) =>
          putDeviceValue(UPLOADS, id, { ...upload, fileName, mime }),
        ),
    });
  }
}
