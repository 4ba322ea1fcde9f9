import type { FieldValues, TripState } from '@daybyday/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '../api/errors';
import type { TripStore } from '../database/trip-store';
import type { UserDatabase } from '../database/user-database';
import { buildLostValueOps, combineTexts } from './lost-values';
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

  /** A synced notice also leaves the user's other phones. */
  async dismissNotices(notices: readonly SyncNotice[]): Promise<void> {
    for (const tripId of new Set(notices.map((notice) => notice.tripId))) {
      const lostValueIds = notices.flatMap((notice) =>
        notice.kind === 'conflict' && notice.tripId === tripId ? (notice.lostValueIds ?? []) : [],
      );
      if (lostValueIds.length > 0) {
        await this.trips.dismissLostValues(tripId, lostValueIds);
      }
    }
    await this.deleteNotices(notices.map(({ id }) => id));
  }

  /** Commits the values that lost as a new edit, and dismisses the notice. */
  applyLostValues(notice: ConflictNotice): Promise<void> {
    return this.resolveConflict(notice, () => notice.conflict.lostValues);
  }

  /** Appends the text that lost to the current one, and dismisses the notice. */
  keepBothTexts(notice: ConflictNotice): Promise<void> {
    return this.resolveConflict(notice, (state) => {
      const values = combineTexts(state, notice.conflict);
      if (!values) {
        throw new UserFacingError("The text has changed again, and the two can't be combined.");
      }
      return values;
    });
  }

  /** Updates `store` after a batch has inserted and deleted notices. */
  publishNotices(addedNotices: readonly SyncNotice[], deletedIds: readonly string[] = []): void {
    if (addedNotices.length > 0 || deletedIds.length > 0) {
      this.store.setState(({ notices }) => ({
        notices: [...notices.filter(({ id }) => !deletedIds.includes(id)), ...addedNotices],
      }));
    }
  }

  private async resolveConflict(
    notice: ConflictNotice,
    getValues: (state: TripState) => FieldValues,
  ): Promise<void> {
    const { id, tripId, conflict, recordLabel, lostValueIds } = notice;
    const changeSetId = await this.trips.commitChangeSet(tripId, {
      description: {
        code: conflict.kind === 'deleted' ? 'record_restored' : 'record_changed',
        label: recordLabel,
      },
      dismissedIds: lostValueIds,
      buildOps: (state) => buildLostValueOps(state, { ...conflict, lostValues: getValues(state) }),
    });
    await (changeSetId ? this.deleteNotices([id]) : this.dismissNotices([notice]));
  }

  private deleteNotices(noticeIds: readonly string[]): Promise<void> {
    return this.database.runExclusive(async () => {
      await this.database.executeBatch(noticeIds.flatMap(buildNoticeDeletes));
      this.publishNotices([], noticeIds);
    });
  }
}
