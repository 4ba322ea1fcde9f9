import {
  CachesDirectoryPath,
  copyFile,
  exists,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import type { FileService } from '../file-services';
import {
  convertPathToUri,
  convertUriToPath,
  deleteIfPresent,
  FILE_CACHE_DIRECTORY,
  getStoragePath,
  prepareCachePath,
  prepareDestination,
} from './file-paths';
import { downloadFile, downloadToCache, uploadFile } from './file-transfers';
import { getExtensionForMime } from './file-types';
import { describeFile } from './local-files';

/** Mirrors the storage directory, so that deleting a path also deletes the previews below it. */
function getPreviewDirectory(relativePath: string): string {
  return `${CachesDirectoryPath}/previews/${relativePath}`;
}

export const files: FileService = {
  async copyToStorage(sourceUri, relativePath) {
    const path = await prepareDestination(getStoragePath(relativePath));
    await copyFile(convertUriToPath(sourceUri), path);
  },
  async writeTextToStorage(text, relativePath) {
    await writeFile(await prepareDestination(getStoragePath(relativePath)), text, 'utf8');
  },
  hasFile: (relativePath) => exists(getStoragePath(relativePath)),
  async listDirectory(relativePath) {
    const path = getStoragePath(relativePath);
    return (await exists(path)) ? readdir(path) : [];
  },
  async deletePath(relativePath) {
    await deleteIfPresent(getStoragePath(relativePath));
    await deleteIfPresent(getPreviewDirectory(relativePath));
  },
  getFileUri: (relativePath) => convertPathToUri(getStoragePath(relativePath)),
  async writeCacheFile(fileName, text, mime) {
    const path = await prepareCachePath(fileName);
    await writeFile(path, text, 'utf8');
    return describeFile(path, mime);
  },
  async copyToCache(relativePath, fileName, mime) {
    const path = await prepareCachePath(fileName);
    await copyFile(getStoragePath(relativePath), path);
    return describeFile(path, mime);
  },
  clearCache: () => deleteIfPresent(FILE_CACHE_DIRECTORY),
  uploadFile,
  downloadFile,
  downloadToCache,
  async viewFile(relativePath, mime) {
    // Viewers show the file's name, and iOS takes the type from its extension alone.
    const previewPath = await prepareDestination(
      `${getPreviewDirectory(relativePath)}/Document.${getExtensionForMime(mime)}`,
    );
    await copyFile(getStoragePath(relativePath), previewPath);
    await viewDocument({ uri: convertPathToUri(previewPath), mimeType: mime });
  },
};
