import { MAX_FILE_BYTES } from '@daybyday/core';
import type { LocalFile } from '../platform/file-services';
import type { PlatformServices } from '../platform/platform-services';
import { sendAuthorizedTransfer, type AccessTokenSource } from './client';
import { RequestError, UserFacingError } from './errors';

/** Enough for a file of `MAX_FILE_BYTES` at 0.5 Mbit/s. */
const MEDIA_TRANSFER_TIMEOUT_MS = 180_000;

export interface MediaTransfer {
  tripId: string;
  /** The id of the photo or attachment record. */
  id: string;
  /** The file in the app's storage. */
  relativePath: string;
}

export interface MediaUpload extends MediaTransfer {
  fileName: string;
  mime: string;
}

export interface MediaApi {
  /** The trip must have been synced. Repeating an upload is safe. */
  uploadMedia(collection: 'photos' | 'attachments', upload: MediaUpload): Promise<void>;
  /** Only a photo has a thumbnail. */
  downloadMedia(transfer: MediaTransfer, variant?: 'full' | 'thumbnail'): Promise<void>;
}

type SizedFile = Pick<LocalFile, 'name' | 'sizeBytes'>;

/** Returns the message for a file that the server would refuse, or null. */
export function findFileSizeError({ name, sizeBytes }: SizedFile): string | null {
  return sizeBytes > MAX_FILE_BYTES
    ? `“${name}” is too large. The limit for a file is 10 MB.`
    : null;
}

/** Throws if the server would refuse `file`. Call it before copying the file to storage. */
export function assertFileSize(file: SizedFile): void {
  const message = findFileSizeError(file);
  if (message) {
    throw new UserFacingError(message);
  }
}

export function createMediaApi(
  { config, files }: Pick<PlatformServices, 'config' | 'files'>,
  tokens: AccessTokenSource,
): MediaApi {
  const timeoutMs = MEDIA_TRANSFER_TIMEOUT_MS;
  return {
    async uploadMedia(collection, { tripId, id, relativePath, fileName, mime }) {
      const url = `${config.apiUrl}/trips/${tripId}/${collection}`;
      const request = { url, relativePath, fields: { id }, fileName, mime, timeoutMs };
      const { body } = await sendAuthorizedTransfer(tokens, (headers) =>
        files.uploadFile({ ...request, headers }),
      );
      // A Wi-Fi login page can answer with status 200.
      if (!body.includes(id)) {
        throw new RequestError(`Upload response does not contain id ${id}`);
      }
    },
    async downloadMedia({ tripId, id, relativePath }, variant = 'full') {
      const url = `${config.apiUrl}/trips/${tripId}/media/${id}?variant=${variant}`;
      await sendAuthorizedTransfer(tokens, (headers) =>
        files.downloadFile({ url, relativePath, headers, timeoutMs }),
      );
    },
  };
}
