import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TripStore } from '../database/trip-store';
import type { UserDatabase } from '../database/user-database';
import { buildLostValueOps } from './lost-values';
import { buildNoticeDeletes } from './notice-rows';
import type { ConflictNotice, SyncNotice } from './notice-types';

/** What sync has to tell the user. A notice stays until the user dismisses it. */
export class NoticeStore {
  readonly store: StoreApi<{ notices: readonly SyncNotice[] }>;
  private readonly database: UserDatabase;
  private readonly trips: TripStore;

  constructor(database: UserDatabase, trips: TripStore, notices: readonly SyncNotice[]) {
    this.database = database;
    this.trips = trips;
    this.store = createStore(() => ({ notices }));
  }

  dismissNotice(noticeId: string): Promise<void> {
    return this.database.runExclusive(async () => {
      await this.database.executeBatch(buildNoticeDeletes(noticeId));
      this.publishNotices([], [noticeId]);
    });
  }

  /** Commits the values that lost as a new edit, and dismisses the notice. */
  async applyLostValues({ id, tripId, conflict, recordLabel }: ConflictNotice): Promise<void> {
    await this.trips.commitChangeSet(tripId, {
      description: {
        code: conflict.kind === 'deleted' ? 'record_restored' : 'record_changed',
        label: recordLabel,
      },
      buildOps: (state) => buildLostValueOps(state, conflict),
    });
    await this.dismissNotice(id);
  }

  /** Updates `store` after a batch has inserted and deleted notices. */
  publishNotices(addedNotices: readonly SyncNotice[], deletedIds: readonly string[] = []): void {
    if (addedNotices.length > 0 || deletedIds.length > 0) {
      this.store.setState(({ notices }) => ({
        notices: [...notices.filter(({ id }) => !deletedIds.includes(id)), ...addedNotices],
      }));
    }
  }
}
