import {
  countRecords,
  MAX_RECORDS_PER_TRIP,
  MAX_TRIP_BYTES,
  measureTripBytes,
  upsertRecords,
  type RecordMetadata,
  type TripState,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { NIL } from 'uuid';
import { ApiException } from '../common/api-exception.ts';
import { KeyedQueue } from '../common/keyed-queue.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { detectMime } from './detect-mime.ts';
import { eraseImageLocation } from './erase-image-location.ts';
import { PhotoConverter } from './photo-converter.ts';
import { StorageQuota } from './storage-quota.ts';
import { createStorageKey, MediaStorage, type MediaEntity } from '../storage/media-storage.ts';

export interface Upload {
  tripId: string;
  userId: string;
  id: string;
  bytes: Buffer;
}

export interface UploadResponse {
  id: string;
  storageKey: string;
}

/** For a record whose create op has not arrived. The nil `revisionId` lets that op still apply. */
function createMetadata(state: TripState, { tripId, userId, id }: Upload): RecordMetadata {
  if (countRecords(state) >= MAX_RECORDS_PER_TRIP || measureTripBytes(state) >= MAX_TRIP_BYTES) {
    throw new ApiException(
      'too_large',
      `A trip holds at most ${MAX_RECORDS_PER_TRIP} records and ${MAX_TRIP_BYTES} bytes`,
    );
  }
  const time = new Date().toISOString();
  return {
    id,
    tripId,
    revisionId: NIL,
    isDeleted: false,
    hiddenAt: null,
    isErased: false,
    createdAt: time,
    updatedAt: time,
    updatedBy: userId,
    fieldUpdatedAt: {},
  };
}

@Injectable()
export class MediaUploadService {
  private readonly userQueue = new KeyedQueue();

  constructor(
    private readonly tripStore: TripStore,
    private readonly storage: MediaStorage,
    private readonly quota: StorageQuota,
    private readonly photoConverter: PhotoConverter,
  ) {}

  async storePhoto(upload: Upload): Promise<UploadResponse> {
    const { full, thumbnail } = await this.userQueue.runTask(upload.userId, () =>
      this.photoConverter.convertPhoto(upload.bytes),
    );
    const byteCount = full.length + thumbnail.length;
    return this.storeOnce('photo', upload, byteCount, async (state, storageKey) => {
      const photo = state.photo.get(upload.id) ?? {
        ...createMetadata(state, upload),
        caption: '',
        authorId: upload.userId,
      };
      await this.storage.writeFile(storageKey, 'full', full);
      await this.storage.writeFile(storageKey, 'thumbnail', thumbnail);
      return upsertRecords(state, { photo: [{ ...photo, storageKey }] });
    });
  }

  async storeAttachment(upload: Upload, fileName: string): Promise<UploadResponse> {
    const mime = await detectMime(upload.bytes);
    const bytes = await eraseImageLocation(upload.bytes);
    return this.storeOnce('attachment', upload, bytes.length, async (state, storageKey) => {
      const attachment = state.attachment.get(upload.id) ?? {
        ...createMetadata(state, upload),
        fileName,
        authorId: upload.userId,
        eventId: null,
        wasShared: false,
      };
      await this.storage.writeFile(storageKey, 'full', bytes);
      return upsertRecords(state, { attachment: [{ ...attachment, mime, storageKey }] });
    });
  }

  /** Runs `storeFiles` and saves the state that it returns, unless the record has a file or is erased. */
  private storeOnce(
    entity: MediaEntity,
    { tripId, userId, id }: Upload,
    byteCount: number,
    storeFiles: (state: TripState, storageKey: string) => Promise<TripState>,
  ): Promise<UploadResponse> {
    return this.tripStore.runWithLock(tripId, async (trip) => {
      assertRole(trip.state, userId, 'editor');
      const record = trip.state[entity].get(id);
      if (record && 'authorId' in record && record.authorId !== userId) {
        throw new ApiException('forbidden', `Attachment ${id} belongs to another user`);
      }
      const storageKey = createStorageKey(tripId, entity, id);
      if (!record?.storageKey && !record?.isErased) {
        const file = { tripId, storageKey, recordId: id, uploaderId: userId, byteCount };
        await this.quota.reserveSpace(trip.transaction, file);
        await trip.saveState(await storeFiles(trip.state, storageKey));
      }
      return { id, storageKey };
    });
  }
}
