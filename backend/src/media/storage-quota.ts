import { Inject, Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import type { Transaction } from '../database/database.service.ts';
import { storedFiles } from './stored-files.table.ts';

// A file is on disk for as long as its record has its `storage_key`.
const USED_BYTES_SQL = `
  SELECT coalesce(sum(byte_count), 0)::float8 AS "usedBytes"
  FROM stored_files JOIN (
    SELECT trip_id, id AS record_id, storage_key FROM photos
    UNION ALL
    SELECT trip_id, id, storage_key FROM attachments
  ) records USING (trip_id, record_id, storage_key)
  WHERE uploader_id = $1`;

@Injectable()
export class StorageQuota {
  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {}

  /** Counts `file` towards its uploader's quota, or throws 413 if it does not fit. */
  async reserveSpace(
    { client, orm }: Transaction,
    file: typeof storedFiles.$inferInsert,
  ): Promise<void> {
    // Serialises one user's uploads to different trips.
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      `storage-quota/${file.uploaderId}`,
    ]);
    const { rows } = await client.query<{ usedBytes: number }>(USED_BYTES_SQL, [file.uploaderId]);
    const quotaMegabytes = this.config.STORAGE_QUOTA_MB;
    if (rows[0].usedBytes + file.byteCount > quotaMegabytes * 1e6) {
      throw new ApiException(
        'storage_quota_exceeded',
        `An account stores at most ${quotaMegabytes} MB of files`,
      );
    }
    await orm
      .insert(storedFiles)
      .values(file)
      .onConflictDoUpdate({ target: [storedFiles.tripId, storedFiles.storageKey], set: file });
  }
}
