import type { DeviceValueKind } from '../database/device-values';

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';

/** A file that was added on this device. Its id is that of its photo or attachment record. */
export interface Upload {
  /** The event of a ticket; null for a photo. */
  eventId: string | null;
  fileName: string;
  mime: string;
  createdAt: string;
  state: UploadState;
  /** Why the server refused the file. Such an upload is retried only by the user. */
  refusalMessage: string | null;
}

export const UPLOADS: DeviceValueKind<Upload> = { name: 'upload' };

export const NOT_EDITOR_MESSAGE = 'You can no longer edit this trip.';
