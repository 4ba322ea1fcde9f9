import { listLiveRecords } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessJournal } from '../access-journal/access-journal.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { changeSets } from './change-sets.table.ts';
import type { LockedTrip } from './trip-store.ts';
import { tripRemovals, trips } from './trips.table.ts';

@Injectable()
export class TripDeletionService {
  constructor(
    private readonly accessJournal: AccessJournal,
    private readonly mediaStorage: MediaStorage,
  ) {}

  /**
   * Erases a trip's content. What remains is a removal row per member, and the status of each
   * change set, which answers a repeated request.
   */
  async eraseTrip({ id: tripId, state, transaction }: LockedTrip): Promise<void> {
    const removals = listLiveRecords(state.tripMember).flatMap(({ userId, role, status }) =>
      userId && status !== 'removed'
        ? [{ userId, tripId, role, reason: 'trip_deleted' as const }]
        : [],
    );
    const { orm } = transaction;
    await orm.insert(tripRemovals).values(removals);
    await orm
      .update(changeSets)
      .set({ ops: [], conflicts: [], previousRecords: [] })
      .where(eq(changeSets.tripId, tripId));
    await orm.delete(trips).where(eq(trips.id, tripId));
    this.accessJournal.addEntry(transaction, { kind: 'trip_deleted', id: tripId });
    transaction.runAfterCommit(() => this.mediaStorage.deleteTripFiles(tripId));
  }
}
