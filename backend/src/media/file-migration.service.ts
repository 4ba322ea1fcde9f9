import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { BackgroundTasks } from '../background/background-tasks.ts';
import { DatabaseService } from '../database/database.service.ts';
import { MediaStorage, type MediaEntity } from '../storage/media-storage.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { eraseImageLocation } from './erase-image-location.ts';
import { storedFiles } from './stored-files.table.ts';

interface FileRecordKey {
  entity: MediaEntity;
  tripId: string;
  recordId: string;
}

const UNCOUNTED_FILES_SQL = `
  SELECT entity, trip_id AS "tripId", id AS "recordId" FROM (
    SELECT 'attachment' AS entity, trip_id, id, storage_key FROM attachments
    UNION ALL
    SELECT 'photo', trip_id, id, storage_key FROM photos
  ) records LEFT JOIN stored_files USING (trip_id, storage_key)
  WHERE storage_key IS NOT NULL AND record_id IS NULL
  ORDER BY trip_id`;

/**
 * Erases the location of the ticket images that version 1 stored, and counts its files towards the
 * storage quota. It runs in the background, and continues at the next start if it is interrupted.
 */
@Injectable()
export class FileMigrationService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(FileMigrationService.name);
  private isStopped = false;

  constructor(
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly storage: MediaStorage,
    private readonly tripStore: TripStore,
  ) {}

  onApplicationBootstrap(): void {
    this.backgroundTasks.startTask('file migration', () => this.migrateFiles());
  }

  onModuleDestroy(): void {
    this.isStopped = true;
  }

  async migrateFiles(): Promise<void> {
    const { rows } = await this.database.pool.query<FileRecordKey>(UNCOUNTED_FILES_SQL);
    for (const key of rows) {
      if (this.isStopped) {
        return;
      }
      await this.tripStore
        .runWithLock(key.tripId, (trip) => this.migrateFile(trip, key))
        .catch((error: unknown) => this.logger.error('migration of a file failed', error));
    }
  }

  private async migrateFile(
    { state, transaction }: LockedTrip,
    { entity, tripId, recordId }: FileRecordKey,
  ): Promise<void> {
    const record = state[entity].get(recordId);
    const storageKey = record?.storageKey;
    const fullByteCount = storageKey && (await this.storage.findFileSize(storageKey, 'full'));
    if (!storageKey || !fullByteCount) {
      return;
    }
    if (entity === 'attachment') {
      await this.eraseStoredLocation(storageKey);
    }
    const thumbnailByteCount = (await this.storage.findFileSize(storageKey, 'thumbnail')) ?? 0;
    const byteCount = fullByteCount + thumbnailByteCount;
    const uploaderId = record.authorId ?? record.updatedBy;
    await transaction.orm
      .insert(storedFiles)
      .values({ tripId, storageKey, recordId, uploaderId, byteCount })
      .onConflictDoNothing();
  }

  private async eraseStoredLocation(storageKey: string): Promise<void> {
    const storedBytes = await this.storage.readFile(storageKey, 'full');
    const bytes = await eraseImageLocation(storedBytes);
    if (!bytes.equals(storedBytes)) {
      await this.storage.writeFile(storageKey, 'full', bytes);
    }
  }
}
