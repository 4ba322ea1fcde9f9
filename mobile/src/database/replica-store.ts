import type { Author } from '@daybyday/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlStatement } from '../platform/storage-services';
import { readStoredTrip } from './trip-queries';
import { createReplica } from './trip-replica';
import { buildSummaryUpsert, buildTripDeletes } from './trip-statements';
import type { OpenTrip, TripReplica, TripSummary } from './trip-types';
import {
  createOpenTrip,
  createTripsState,
  createTripSummary,
  replaceTrip,
  type TripsState,
} from './trips-state';
import type { UserDatabase } from './user-database';

/**
 * Moves trips between SQLite and memory. Memory changes only after a write has succeeded. Call the
 * async methods inside `UserDatabase.runExclusive`.
 */
export class ReplicaStore {
  readonly store: StoreApi<TripsState>;
  readonly author: Author;
  private readonly database: UserDatabase;
  private readonly openReplicasById = new Map<string, TripReplica>();

  constructor(database: UserDatabase, author: Author, summaries: readonly TripSummary[]) {
    this.database = database;
    this.author = author;
    this.store = createStore(() => createTripsState(summaries));
  }

  findSummary(tripId: string): TripSummary | undefined {
    return this.store.getState().summariesById.get(tripId);
  }

  /** Does not keep the trip in memory, so syncing many trips holds only a few at a time. */
  async readReplica(tripId: string): Promise<TripReplica> {
    const summary = this.findSummary(tripId);
    return (
      this.openReplicasById.get(tripId) ??
      createReplica(await readStoredTrip(this.database, tripId, summary), this.author)
    );
  }

  /** Keeps the trip in memory from now on. Returns undefined if it is unknown or deleted. */
  async openTrip(tripId: string): Promise<OpenTrip | undefined> {
    const summary = this.findSummary(tripId);
    if (summary && !this.openReplicasById.has(tripId)) {
      this.publishOpenReplica(await this.readReplica(tripId), summary);
    }
    return this.store.getState().openTripsById.get(tripId);
  }

  /**
   * Writes `statements`, which must store the difference to `replica`, then publishes it. `onPublish`
   * runs in the same tick, so React renders its store updates together with the trip.
   */
  async saveReplica(
    replica: TripReplica,
    statements: SqlStatement[],
    onPublish?: () => void,
  ): Promise<void> {
    const summary = createTripSummary(replica, this.author.id);
    await this.database.executeBatch([...statements, buildSummaryUpsert(summary)]);
    if (this.openReplicasById.has(summary.id)) {
      this.publishOpenReplica(replica, summary);
    } else {
      this.store.setState((state) => replaceTrip(state, summary.id, { summary }));
    }
    onPublish?.();
  }

  /** Deletes every row of the trip, in one batch with `statements`. */
  async removeTrip(tripId: string, statements: SqlStatement[]): Promise<void> {
    await this.database.executeBatch([...buildTripDeletes(tripId), ...statements]);
    this.openReplicasById.delete(tripId);
    this.store.setState((state) => replaceTrip(state, tripId, {}));
  }

  private publishOpenReplica(replica: TripReplica, summary: TripSummary): void {
    this.openReplicasById.set(summary.id, replica);
    this.store.setState((state) => {
      const openTrip = summary.trip.isDeleted
        ? undefined
        : createOpenTrip(replica, summary, state.openTripsById.get(summary.id));
      return replaceTrip(state, summary.id, { summary, openTrip });
    });
  }
}
