import type { ApiErrorCode } from '@daybyday/core';
import { getApiErrorCode, getHttpStatus, STORAGE_FULL_MESSAGE } from '../api/errors';
import type { MediaApi } from '../api/media';
import { putDeviceValue, type DeviceValueStore } from '../database/device-values';
import type { MediaFiles, MediaKey } from './media-files';
import { NOT_EDITOR_MESSAGE, UPLOADS, type Upload, type UploadState } from './upload-values';

export interface UploadDependencies {
  api: MediaApi;
  deviceValues: DeviceValueStore;
  files: MediaFiles;
}

const REFUSAL_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  forbidden: NOT_EDITOR_MESSAGE,
  too_large: "It's too large to upload.",
  storage_quota_exceeded: STORAGE_FULL_MESSAGE,
  unsupported_file: "The file is damaged or isn't a picture.",
};

function findRefusalMessage(error: unknown): string | undefined {
  // A reverse proxy's 413 has no error code.
  const errorCode =
    getApiErrorCode(error) ?? (getHttpStatus(error) === 413 ? 'too_large' : undefined);
  return errorCode && REFUSAL_MESSAGES[errorCode];
}

/** A stored `uploading` state is due too, because the app may have ended during that request. */
export function isUploadDue(upload: Upload | undefined): upload is Upload {
  return upload !== undefined && upload.state !== 'done' && upload.refusalMessage === null;
}

export async function saveUploadState(
  deviceValues: DeviceValueStore,
  { tripId, id }: MediaKey,
  state: UploadState,
  refusalMessage: string | null = null,
): Promise<void> {
  const upload = (await deviceValues.loadValues(tripId, UPLOADS)).get(id);
  if (upload) {
    const write = putDeviceValue(UPLOADS, id, { ...upload, state, refusalMessage });
    await deviceValues.writeValues(tripId, [write]);
  }
}

/** Sends the file if its upload is still due. Rejects if a later attempt may succeed. */
export async function uploadFile(
  { api, deviceValues, files }: UploadDependencies,
  key: MediaKey,
): Promise<void> {
  const { tripId, id } = key;
  const upload = (await deviceValues.loadValues(tripId, UPLOADS)).get(id);
  if (!isUploadDue(upload)) {
    return;
  }
  const { eventId, fileName, mime } = upload;
  const request = { tripId, id, fileName, mime, relativePath: files.getPath(key) };
  await saveUploadState(deviceValues, key, 'uploading');
  try {
    await api.uploadMedia(eventId === null ? 'photos' : 'attachments', request);
    await saveUploadState(deviceValues, key, 'done');
  } catch (error) {
    const refusalMessage = findRefusalMessage(error);
    await saveUploadState(deviceValues, key, 'failed', refusalMessage);
    if (!refusalMessage) {
      throw error;
    }
  }
}
