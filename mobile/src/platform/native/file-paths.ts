import { createId } from '@daybyday/core';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** At four bytes each, this leaves room for an extension within the 255-byte limit of a name. */
const MAX_STEM_CODE_POINTS = 60;

export const FILE_CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

export function getStoragePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/storage/${relativePath}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips the scheme from a file URI but does not decode it. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Creates the parent directory and deletes `path`, because iOS never copies or moves over a file. */
export async function prepareDestination(path: string): Promise<string> {
  await mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  await deleteIfPresent(path);
  return path;
}

function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const stem = [...fileName.slice(0, fileName.length - extension.length)]
    .slice(0, MAX_STEM_CODE_POINTS)
    .join('')
    .replace(/[\\/:*?"<>|.\s]+/g, ' ')
    .trim();
  return (stem || 'Untitled') + extension;
}

/** Returns an unused path in the cache, the only private directory that Android's share sheet reads. */
export function prepareCachePath(fileName: string): Promise<string> {
  return prepareDestination(`${FILE_CACHE_DIRECTORY}/${createId()}/${sanitizeFileName(fileName)}`);
}
