import {
  listLiveEventTickets,
  upsertRecords,
  type Attachment,
  type TripState,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { MediaStorage, type MediaVariant } from '../storage/media-storage.ts';
import { eraseImageLocation } from './erase-image-location.ts';

export interface MediaFile {
  bytes: Buffer;
  fileName: string;
}

function canReadAttachment(state: TripState, userId: string, attachment: Attachment): boolean {
  return attachment.authorId === userId
    ? !attachment.isDeleted
    : listLiveEventTickets(state).includes(attachment);
}

@Injectable()
export class MediaService {
  constructor(
    private readonly tripStore: TripStore,
    private readonly storage: MediaStorage,
  ) {}

  /** Reads a photo or an attachment. `variant` applies to photos only. */
  async readMedia(
    tripId: string,
    userId: string,
    mediaId: string,
    variant: MediaVariant,
  ): Promise<MediaFile> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, userId, 'viewer');
    const photo = state.photo.get(mediaId);
    if (photo?.storageKey && !photo.isDeleted) {
      const bytes = await this.storage.readFile(photo.storageKey, variant);
      return { bytes, fileName: `${photo.id}.jpg` };
    }
    return this.readAttachment(state, userId, mediaId);
  }

  /** Throws the same 404 for an attachment that is unknown, not uploaded or hidden from `userId`. */
  async readAttachment(state: TripState, userId: string, attachmentId: string): Promise<MediaFile> {
    const attachment = state.attachment.get(attachmentId);
    if (!attachment?.storageKey || !canReadAttachment(state, userId, attachment)) {
      throw new ApiException('not_found', `The trip has no file with id ${attachmentId}`);
    }
    const bytes = await this.storage.readFile(attachment.storageKey, 'full');
    // `FileMigrationService` may not have reached this file yet.
    return { bytes: await eraseImageLocation(bytes), fileName: attachment.fileName };
  }

  /** Erases the attachments of `userId` that are not tickets. Their files go after the commit. */
  async deletePrivateAttachments(trip: LockedTrip, userId: string): Promise<void> {
    const attachments = Array.from(trip.state.attachment.values()).filter(
      (attachment) => attachment.authorId === userId && attachment.eventId === null,
    );
    const tombstones = attachments.map((attachment) => ({
      ...attachment,
      isDeleted: true,
      fileName: '',
      storageKey: null,
    }));
    await trip.saveState(upsertRecords(trip.state, { attachment: tombstones }));
    const storageKeys = attachments.flatMap((attachment) => attachment.storageKey ?? []);
    trip.transaction.runAfterCommit(() => this.storage.deleteFiles(storageKeys));
  }
}
