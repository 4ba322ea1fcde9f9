import {
  listEventTickets,
  listLiveRecords,
  type Attachment,
  type Photo,
  type TripState,
} from '@daybyday/core';
import type { OpenTrip } from '../database/trip-types';
import type { MediaKey } from './media-files';
import { NOT_EDITOR_MESSAGE, type Upload, type UploadState } from './upload-values';

/** A photo or a ticket as the screens show it. */
export interface MediaItem extends MediaKey, Omit<Upload, 'state'> {
  /** Null if it is unknown, or the item has no record. */
  authorId: string | null;
  caption: string;
  /** `remote` means that another device has yet to upload the file. */
  state: UploadState | 'remote';
  /** False if the server refused the create op, so that only the upload and its file are left. */
  hasRecord: boolean;
}

type UploadsById = ReadonlyMap<string, Upload>;

export function getMediaEntity({ eventId }: Pick<Upload, 'eventId'>): 'photo' | 'attachment' {
  return eventId === null ? 'photo' : 'attachment';
}

/** Returns the user's word for the item. */
export function getMediaNoun({ eventId }: Pick<Upload, 'eventId'>): string {
  return eventId === null ? 'photo' : 'ticket';
}

export function createItem(record: Photo | Attachment, upload: Upload | undefined): MediaItem {
  const isUploaded = record.storageKey !== null;
  // The server stores each photo as JPEG; the device that added it keeps the original.
  const isPng = upload?.mime === 'image/png';
  return {
    caption: '',
    eventId: null,
    fileName: isPng ? 'Photo.png' : 'Photo.jpg',
    mime: isPng ? 'image/png' : 'image/jpeg',
    ...record,
    state: isUploaded ? 'done' : (upload?.state ?? 'remote'),
    refusalMessage: isUploaded ? null : (upload?.refusalMessage ?? null),
    hasRecord: true,
  };
}

function listRecords(state: TripState, eventId: string | null): (Photo | Attachment)[] {
  return eventId === null ? listLiveRecords(state.photo) : listEventTickets(state, eventId);
}

/** Returns the tickets of `eventId`, or the trip's photos if it is null; oldest first. */
export function listMediaItems(
  tripId: string,
  { state, role }: OpenTrip,
  uploadsById: UploadsById,
  eventId: string | null,
): MediaItem[] {
  const refusedItems = Array.from(uploadsById)
    .filter(([id, upload]) => upload.eventId === eventId && !state[getMediaEntity(upload)].has(id))
    .map(([id, upload]): MediaItem => ({
      ...upload,
      tripId,
      id,
      authorId: null,
      caption: '',
      state: 'failed',
      refusalMessage: role === 'viewer' ? NOT_EDITOR_MESSAGE : "It wasn't added to the trip.",
      hasRecord: false,
    }));
  return listRecords(state, eventId)
    .map((record) => createItem(record, uploadsById.get(record.id)))
    .concat(refusedItems)
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? -1 : 1));
}
