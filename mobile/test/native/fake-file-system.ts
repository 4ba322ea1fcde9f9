// Replaces @dr.pogodin/react-native-fs, with the stricter behaviour of iOS.
import { findPathsUnder, getExistingFile, listEntryNames } from '../fakes/storage-paths';

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const contentsByPath = new Map();
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

const directories = new Set([CachesDirectoryPath]);

export async function mkdir(path) {
  directories.add(path);
}

export async function exists(path) {
  return findPathsUnder(contentsByPath.keys(), path).length > 0;
}

async function assertExists(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function readdir(path) {
  await assertExists(path);
  return listEntryNames(contentsByPath.keys(), path);
}

export async function unlink(path) {
  await assertExists(path);
  findPathsUnder(contentsByPath.keys(), path).forEach((filePath) =>
    contentsByPath.delete(filePath),
  );
}

export async function stat(path) {
  return { size: Buffer.byteLength(getExistingFile(contentsByPath, path)) };
}

export async function writeFile(path, content) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no parent directory for ${path}`);
  }
  contentsByPath.set(path, content);
}

export async function copyFile(sourcePath, targetPath) {
  if (contentsByPath.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  await writeFile(targetPath, getExistingFile(contentsByPath, sourcePath));
}

export async function moveFile(sourcePath, targetPath) {
  await copyFile(sourcePath, targetPath);
  contentsByPath.delete(sourcePath);
}
