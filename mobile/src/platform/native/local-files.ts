import { MAX_FILE_BYTES } from '@daybyday/core';
import { copyFile, stat } from '@dr.pogodin/react-native-fs';
import type { LocalFile } from '../file-services';
import { convertPathToUri, convertUriToPath, prepareCachePath } from './file-paths';
import { getMimeForFileName } from './file-types';

/** A file of another app, whose provider may omit any of the metadata. */
interface ExternalFile {
  uri: string;
  name: string | null;
  type: string | null;
  size: number | null;
}

export async function describeFile(path: string, mime: string): Promise<LocalFile> {
  const { size } = await stat(path);
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { uri: convertPathToUri(path), name, mime, sizeBytes: size };
}

/**
 * Copies `file` to the cache, because access to it is temporary. A file above `MAX_FILE_BYTES` is
 * only described, so that the caller can refuse it at once.
 */
export async function importExternalFile(file: ExternalFile): Promise<LocalFile> {
  const name = file.name ?? 'Document';
  const mime = file.type ?? getMimeForFileName(name);
  if (file.size !== null && file.size > MAX_FILE_BYTES) {
    return { uri: file.uri, name, mime, sizeBytes: file.size };
  }
  const cachePath = await prepareCachePath(name);
  await copyFile(convertUriToPath(file.uri), cachePath);
  return { ...(await describeFile(cachePath, mime)), name };
}
