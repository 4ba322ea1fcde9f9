import { createId } from '@daybyday/core';
import {
  CachesDirectoryPath,
  downloadFile as startDownload,
  moveFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import type { TransferRequest, TransferResponse, UploadRequest } from '../file-services';
import {
  convertPathToUri,
  deleteIfPresent,
  getStoragePath,
  prepareDestination,
} from './file-paths';

export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const body = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
  const uri = convertPathToUri(getStoragePath(request.relativePath));
  body.append('file', { uri, name: request.fileName, type: request.mime });

  const controller = new AbortController();
  const upload = fetch(request.url, {
    method: 'POST',
    headers: request.headers,
    body,
    signal: controller.signal,
  });
  try {
    const response = await pTimeout(upload, { milliseconds: request.timeoutMs });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    controller.abort();
    throw error;
  }
}

export async function downloadFile(request: TransferRequest): Promise<TransferResponse> {
  // Android writes to the target as bytes arrive, and leaves a partial file after a failure.
  const temporaryPath = `${CachesDirectoryPath}/${createId()}.download`;
  const { jobId, promise } = startDownload({
    fromUrl: request.url,
    toFile: temporaryPath,
    headers: request.headers,
    cacheable: false,
    connectionTimeout: request.timeoutMs,
    readTimeout: request.timeoutMs,
  });
  try {
    // On iOS, `promise` never settles after an interruption that the system could resume.
    const { statusCode } = await pTimeout(promise, { milliseconds: request.timeoutMs });
    if (statusCode === 200) {
      await moveFile(temporaryPath, await prepareDestination(getStoragePath(request.relativePath)));
    }
    return { status: statusCode, body: '' };
  } catch (error) {
    stopDownload(jobId);
    throw error;
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}
