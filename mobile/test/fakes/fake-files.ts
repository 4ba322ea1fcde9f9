import type {
  CacheDownloadRequest,
  FileService,
  LocalFile,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../../src/platform/file-services';
import type { FakeNetwork } from './fake-device';
import { findPathsUnder, getExistingFile, listEntryNames } from './storage-paths';

const STORAGE_URI = 'file:///storage/';

export interface FakeFiles extends FileService {
  /** The content of each stored file, by relative path. */
  storedFiles: Map<string, string>;
  uploads: UploadRequest[];
  downloads: TransferRequest[];
  viewedPaths: string[];
  /** Replace these to control the server's answer. A download's `body` becomes the file. */
  respondToUpload(request: UploadRequest): Promise<TransferResponse>;
  respondToDownload(request: TransferRequest): Promise<TransferResponse>;
  respondToCacheDownload(request: CacheDownloadRequest): Promise<TransferResponse>;
  /** Creates a file outside the app's storage, as a picker or another app does. */
  createTemporaryFile(name: string, mime: string, content?: string): LocalFile;
  readFile(uri: string): string;
}

export function createFakeFiles(network: FakeNetwork): FakeFiles {
  const storedFiles = new Map<string, string>();
  const temporaryFiles = new Map<string, string>();

  function assertOnline(): void {
    if (!network.isOnline) {
      throw new TypeError('Network request failed');
    }
  }

  const fake: FakeFiles = {
    storedFiles,
    uploads: [],
    downloads: [],
    viewedPaths: [],
    respondToUpload: async ({ fields: { id } }) => ({
      status: 200,
      body: JSON.stringify({ id, storageKey: `media/${id}` }),
    }),
    respondToDownload: async () => ({ status: 200, body: 'downloaded content' }),
    respondToCacheDownload: async () => ({ status: 200, body: 'downloaded content' }),
    createTemporaryFile(name, mime, content = 'file content') {
      const uri = `file:///cache/${temporaryFiles.size}/${encodeURIComponent(name)}`;
      temporaryFiles.set(uri, content);
      return { uri, name, mime, sizeBytes: content.length };
    },
    readFile: (uri) =>
      temporaryFiles.get(uri) ?? getExistingFile(storedFiles, uri.replace(STORAGE_URI, '')),
    async copyToStorage(sourceUri, relativePath) {
      storedFiles.set(relativePath, fake.readFile(sourceUri));
    },
    async writeTextToStorage(text, relativePath) {
      storedFiles.set(relativePath, text);
    },
    hasFile: async (relativePath) => storedFiles.has(relativePath),
    listDirectory: async (relativePath) => listEntryNames(storedFiles.keys(), relativePath),
    async deletePath(relativePath) {
      findPathsUnder(storedFiles.keys(), relativePath).forEach((path) => storedFiles.delete(path));
    },
    getFileUri: (relativePath) => STORAGE_URI + relativePath,
    writeCacheFile: async (fileName, text, mime) => fake.createTemporaryFile(fileName, mime, text),
    copyToCache: async (relativePath, fileName, mime) =>
      fake.createTemporaryFile(fileName, mime, getExistingFile(storedFiles, relativePath)),
    clearCache: async () => temporaryFiles.clear(),
    async uploadFile(request) {
      assertOnline();
      getExistingFile(storedFiles, request.relativePath);
      fake.uploads.push(request);
      return fake.respondToUpload(request);
    },
    async downloadFile(request) {
      assertOnline();
      fake.downloads.push(request);
      const { status, body } = await fake.respondToDownload(request);
      if (status === 200) {
        storedFiles.set(request.relativePath, body);
      }
      return { status, body: '' };
    },
    async downloadToCache(request) {
      assertOnline();
      const { status, body } = await fake.respondToCacheDownload(request);
      const file =
        status === 200 ? fake.createTemporaryFile(request.fileName, request.mime, body) : null;
      return { status, file };
    },
    async viewFile(relativePath) {
      getExistingFile(storedFiles, relativePath);
      fake.viewedPaths.push(relativePath);
    },
  };
  return fake;
}
