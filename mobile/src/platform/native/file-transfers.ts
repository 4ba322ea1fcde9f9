import { createId } from '@daybyday/core';
import {
  CachesDirectoryPath,
  downloadFile as startDownload,
  moveFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import type {
  CacheDownloadRequest,
  CacheDownloadResponse,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../file-services';
import {
  convertPathToUri,
  deleteIfPresent,
  FILE_CACHE_DIRECTORY,
  getStoragePath,
  prepareDestination,
} from './file-paths';
import { describeFile } from './local-files';

const DOWNLOAD_DIRECTORY = `${FILE_CACHE_DIRECTORY}/download`;
const IDLE_TIMEOUT_MS = 60_000;
const MAX_DOWNLOAD_DURATION_MS = 24 * 60 * 60_000;
const PROGRESS_INTERVAL_MS = 250;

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

/** Resolves with the HTTP status. */
function runCacheDownload(
  { url, headers, signal, onProgress }: CacheDownloadRequest,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // iOS applies this to foreground downloads too.
      backgroundTimeout: MAX_DOWNLOAD_DURATION_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress({ receivedBytes: bytesWritten, totalBytes: contentLength }),
      // iOS calls this instead of settling `promise`.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    promise.then(({ statusCode }) => resolve(statusCode), reject);

    function abortDownload(): void {
      stopDownload(jobId);
      reject(new Error('The download was aborted'));
    }
    signal.addEventListener('abort', abortDownload);
    if (signal.aborted) {
      abortDownload();
    }
  });
}

export async function downloadToCache(
  request: CacheDownloadRequest,
): Promise<CacheDownloadResponse> {
  await deleteIfPresent(DOWNLOAD_DIRECTORY);
  const path = await prepareDestination(`${DOWNLOAD_DIRECTORY}/${createId()}/${request.fileName}`);
  try {
    const status = await runCacheDownload(request, path);
    return { status, file: status === 200 ? await describeFile(path, request.mime) : null };
  } catch (error) {
    await deleteIfPresent(path);
    throw error;
  }
}
