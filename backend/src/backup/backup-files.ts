import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { JOURNAL_DIRECTORY_NAME, MARKER_FILE_NAME } from '../storage/media-directory.ts';

export const DUMP_FILE_NAME = 'database.dump';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const MEDIA_DIRECTORY_NAME = 'media';

/** A volume that holds no media may still have these entries. */
const IGNORED_ENTRY_NAMES = [MARKER_FILE_NAME, JOURNAL_DIRECTORY_NAME, 'lost+found'];

/** Written last, so a backup that has one is complete. Checksums are SHA-256 hex digests. */
export interface BackupManifest {
  createdAt: string;
  dumpChecksum: string;
  rowCountsByTable: Record<string, number>;
  checksumsByMediaPath: Record<string, string>;
}

export interface BackupSummary {
  manifest: BackupManifest;
  /** The files that the database names and that could not be found. */
  missingPaths: string[];
  /** Something for the operator to do before starting the server. */
  warning?: string;
}

/** A fault that the operator can correct. Its message is printed without a stack trace. */
export class BackupError extends Error {}

export async function computeChecksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export async function assertChecksum(path: string, expectedChecksum: string): Promise<void> {
  if (!existsSync(path) || (await computeChecksum(path)) !== expectedChecksum) {
    throw new BackupError(`${path} is missing or does not match its checksum`);
  }
}

export async function copyVerifiedFile(
  sourcePath: string,
  targetPath: string,
  expectedChecksum: string,
): Promise<void> {
  await mkdir(dirname(targetPath), { recursive: true, mode: 0o700 });
  await copyFile(sourcePath, targetPath);
  await assertChecksum(targetPath, expectedChecksum);
}

export async function assertEmptyDirectory(directory: string): Promise<void> {
  const entryNames = existsSync(directory) ? await readdir(directory) : [];
  if (entryNames.some((name) => !IGNORED_ENTRY_NAMES.includes(name))) {
    throw new BackupError(`${directory} must be a new or empty directory`);
  }
}
