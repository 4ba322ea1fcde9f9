import {
  ENTITIES,
  eraseHiddenRecords,
  getDeclaration,
  listLiveRecords,
  MS_PER_DAY,
  RETENTION_DAYS,
  upsertRecords,
  type Erasure,
  type TripRecord,
} from '@daybyday/core';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { BackgroundTasks } from '../background/background-tasks.ts';
import { DatabaseService } from '../database/database.service.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import {
  listExpiredTripIds,
  pruneChangeSets,
  pruneExpiredChangeSets,
} from './retention-queries.ts';

export const ERASURE_INTERVAL_MS = 60 * 60_000;

/** A record without an author counts as the content of the user who last wrote or deleted it. */
function getContentOwnerId(record: TripRecord): string {
  return ('authorId' in record && record.authorId) || record.updatedBy;
}

/** Erases deleted content and old change sets. Several processes may run it at once. */
@Injectable()
export class RetentionService implements OnApplicationBootstrap, OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly mediaStorage: MediaStorage,
    private readonly tripStore: TripStore,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(
      () => this.backgroundTasks.startTask('erasure', () => this.eraseExpiredContent()),
      ERASURE_INTERVAL_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async eraseExpiredContent(): Promise<void> {
    const cutoffTime = new Date(Date.now() - RETENTION_DAYS * MS_PER_DAY).toISOString();
    await pruneExpiredChangeSets(this.database.pool, cutoffTime);
    for (const tripId of await listExpiredTripIds(this.database.pool, cutoffTime)) {
      await this.tripStore.runWithLock(tripId, (trip) =>
        this.saveErasure(
          trip,
          eraseHiddenRecords(trip.state, (_record, hiddenAt) => hiddenAt < cutoffTime),
        ),
      );
    }
  }

  /** Erases the deleted content and private records of `userId` now, for an account that is being deleted. */
  eraseDeletedContent(trip: LockedTrip, userId: string): Promise<void> {
    const hiddenAt = new Date().toISOString();
    const privateEntries = ENTITIES.filter((entity) => getDeclaration(entity).isPrivate).map(
      (entity) => [
        entity,
        listLiveRecords<TripRecord>(trip.state[entity])
          .filter((record) => getContentOwnerId(record) === userId)
          .map((record) => ({ ...record, isDeleted: true, hiddenAt })),
      ],
    );
    const state = upsertRecords(trip.state, Object.fromEntries(privateEntries));
    return this.saveErasure(
      trip,
      eraseHiddenRecords(state, (record) => getContentOwnerId(record) === userId),
    );
  }

  /** Also prunes the sets that last wrote the records, so that no undo brings the content back. */
  private async saveErasure(trip: LockedTrip, { state, erasedRecords }: Erasure): Promise<void> {
    const revisionIds = erasedRecords.map(({ revisionId }) => revisionId);
    const storageKeys = erasedRecords.flatMap(
      (record) => ('storageKey' in record && record.storageKey) || [],
    );
    await trip.saveState(state);
    await pruneChangeSets(trip.transaction.client, trip.id, revisionIds);
    trip.transaction.runAfterCommit(() => this.mediaStorage.deleteFiles(storageKeys));
  }
}
