import { existsSync } from 'node:fs';
import { access, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import type { StorageConfig } from '../config/app-config.ts';
import { runWithClient } from '../database/run-with-client.ts';

/** Tells the media directory from the empty mount point that a missing volume leaves. */
export const MARKER_FILE_NAME = '.daybyday-media';
export const JOURNAL_DIRECTORY_NAME = 'access-journal';

const STORED_PATHS_SQL = `
  SELECT storage_key || suffix AS path
  FROM photos, unnest(ARRAY['.full', '.thumbnail']) suffix WHERE storage_key IS NOT NULL
  UNION ALL
  SELECT storage_key || '.full' FROM attachments WHERE storage_key IS NOT NULL`;

/** Returns the files that the database names, relative to the media directory. */
export async function listStoredPaths(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ path: string }>(STORED_PATHS_SQL);
  return rows.map(({ path }) => path);
}

export async function createMediaDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await writeFile(join(directory, MARKER_FILE_NAME), '');
}

export function assertMediaDirectory(directory: string): Promise<void> {
  return access(join(directory, MARKER_FILE_NAME));
}

/**
 * Sets the directory up for a database without files, and marks one that version 1 filled. It
 * leaves a directory that has none of the database's files unmarked, so that uploads fail.
 */
export async function prepareMediaDirectory(config: StorageConfig): Promise<void> {
  const hasFile = (path: string): boolean => existsSync(join(config.MEDIA_DIRECTORY, path));
  if (hasFile(MARKER_FILE_NAME)) {
    return;
  }
  const paths = await runWithClient(config.DATABASE_URL, listStoredPaths);
  if (paths.length === 0 || paths.some(hasFile)) {
    await createMediaDirectory(config.MEDIA_DIRECTORY);
  }
}
