import { createStore, delMany, entries, set } from 'idb-keyval';
import type { FileService, TransferRequest } from '../../../mobile/src/platform/file-services';
import {
  findPathsUnder,
  getExistingFile,
  listEntryNames,
} from '../../../mobile/test/fakes/storage-paths';
import { convertToLocalFile } from './local-files';

const fileStore = createStore('daybyday-files', 'files');

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function sendRequest(request: TransferRequest, options?: RequestInit): Promise<Response> {
  return fetch(request.url, {
    ...options,
    headers: request.headers,
    signal: AbortSignal.timeout(request.timeoutMs),
  });
}

/** Creates a URL for each stored file up front, because `getFileUri` is synchronous. */
export async function createFileService(): Promise<FileService> {
  const storedBlobs = await entries<string, Blob>(fileStore);
  const urlsByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function storeBlob(blob: Blob, relativePath: string): Promise<void> {
    await set(relativePath, blob, fileStore);
    urlsByPath.set(relativePath, URL.createObjectURL(blob));
  }

  return {
    copyToStorage: async (sourceUri, path) => storeBlob(await readBlob(sourceUri), path),
    writeTextToStorage: (text, path) =>
      storeBlob(new Blob([text], { type: 'text/plain;charset=utf-8' }), path),
    hasFile: async (path) => urlsByPath.has(path),
    listDirectory: async (path) => listEntryNames(urlsByPath.keys(), path),
    async deletePath(path) {
      const filePaths = findPathsUnder(urlsByPath.keys(), path);
      await delMany(filePaths, fileStore);
      filePaths.forEach((filePath) => urlsByPath.delete(filePath));
    },
    getFileUri: (path) => urlsByPath.get(path) ?? `blob:missing/${path}`,
    writeCacheFile: async (fileName, text, mime) =>
      convertToLocalFile(new File([text], fileName, { type: mime })),
    async copyToCache(path, fileName, mime) {
      const blob = await readBlob(getExistingFile(urlsByPath, path));
      return convertToLocalFile(new File([blob], fileName, { type: mime }));
    },
    // The preview's cache files exist only in the page's memory.
    clearCache: () => Promise.resolve(),
    async uploadFile(request) {
      const blob = await readBlob(getExistingFile(urlsByPath, request.relativePath));
      const body = new FormData();
      Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new File([blob], request.fileName, { type: request.mime }));
      const response = await sendRequest(request, { method: 'POST', body });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(request) {
      const response = await sendRequest(request);
      if (response.status === 200) {
        await storeBlob(await response.blob(), request.relativePath);
      }
      return { status: response.status, body: '' };
    },
    async downloadToCache({ url, headers, signal, fileName, mime, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (response.status !== 200) {
        return { status: response.status, file: null };
      }
      const totalBytes = Number(response.headers.get('Content-Length'));
      let receivedBytes = 0;
      const counter = new TransformStream<Uint8Array>({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress({ receivedBytes, totalBytes });
          controller.enqueue(chunk);
        },
      });
      const blob = await new Response(response.body?.pipeThrough(counter)).blob();
      return { status: 200, file: convertToLocalFile(new File([blob], fileName, { type: mime })) };
    },
    async viewFile(path) {
      window.open(getExistingFile(urlsByPath, path));
    },
  };
}
