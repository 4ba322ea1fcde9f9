import { canPullIncrementally, type RemovalReason } from '@daybyday/core';
import { getApiErrorCode } from '../api/errors';
import type { TripsApi } from '../api/trips';
import type { DeviceValueStore } from '../database/device-values';
import type { ReplicaStore } from '../database/replica-store';
import { readAttemptCount, readPendingOps } from '../database/trip-queries';
import { createReplica } from '../database/trip-replica';
import { buildAttemptsIncrement } from '../database/trip-statements';
import type { UserDatabase } from '../database/user-database';
import { applyPull, type Pull } from './apply-pull';
import { getTimestamp, type Clock } from '../timing/clock';
import { computeNoticeChanges, createRefusedEdit, createRemovalNotices } from './create-notices';
import { buildNoticeDeletes, buildNoticeInserts } from './notice-rows';
import type { NoticeStore } from './notice-store';
import { pushBatch, selectBatch, type AnsweredOp } from './push-batch';
import { RemoteTripList } from './remote-trip-list';

interface SynchronizerDependencies {
  api: TripsApi;
  database: UserDatabase;
  replicas: ReplicaStore;
  notices: NoticeStore;
  deviceValues: DeviceValueStore;
  clock: Clock;
  deleteTripFiles: (tripId: string) => Promise<void>;
}

/** The device's side of the sync protocol. `SyncEngine` decides when it runs. */
export class TripSynchronizer {
  private readonly dependencies: SynchronizerDependencies;
  private readonly remoteTrips: RemoteTripList;

  constructor(dependencies: SynchronizerDependencies) {
    this.dependencies = dependencies;
    this.remoteTrips = new RemoteTripList(dependencies.api);
  }

  /** Polls the server, and returns the trips that are on either side. */
  async fetchTripIds(): Promise<string[]> {
    await this.remoteTrips.refreshEntries();
    const { summariesById } = this.dependencies.replicas.store.getState();
    const tripIds = new Set([...summariesById.keys(), ...this.remoteTrips.entriesById.keys()]);
    return Array.from(tripIds);
  }

  /** Whether the trip has something to push, pull or remove, as of the last poll. */
  isTripOutdated(tripId: string): boolean {
    const summary = this.dependencies.replicas.findSummary(tripId);
    const entry = this.remoteTrips.entriesById.get(tripId);
    if (!summary) {
      return entry?.isRemoved === false;
    }
    const hasRemoteChange = entry && (entry.isRemoved || entry.version !== summary.version);
    return hasRemoteChange || summary.pendingCount > 0;
  }

  /** Pushes the ops that are queued now, with a pull after each batch. Runs must not overlap. */
  async synchronizeTrip(tripId: string): Promise<void> {
    const { api, database, clock } = this.dependencies;
    await this.remoteTrips.confirmServerVersion();
    let unsentOps = await database.runExclusive(() => readPendingOps(database, tripId));
    do {
      const answeredOps = await pushBatch(api, selectBatch(unsentOps), getTimestamp(clock));
      unsentOps = unsentOps.slice(answeredOps.length);
      try {
        await this.storePull(tripId, answeredOps, await this.pullTrip(tripId));
      } catch (error) {
        const removalReason = await this.findRemovalReason(tripId, error);
        if (!removalReason) {
          throw error;
        }
        return this.removeTrip(tripId, removalReason, answeredOps);
      }
    } while (unsentOps.length > 0);
  }

  /** Returns how often the trip's oldest pending op has now failed; 0 if no op is pending. */
  recordFailedAttempt(tripId: string): Promise<number> {
    const { database } = this.dependencies;
    return database.runExclusive(async () => {
      await database.executeBatch([buildAttemptsIncrement(tripId)]);
      return readAttemptCount(database, tripId);
    });
  }

  private async pullTrip(tripId: string): Promise<Pull> {
    const { api, replicas } = this.dependencies;
    const storedVersion = replicas.findSummary(tripId)?.version ?? 0;
    if (storedVersion > 0) {
      const changes = await api.pullTrip(tripId, storedVersion);
      if (canPullIncrementally(storedVersion, changes.version)) {
        return { ...changes, isSnapshot: false };
      }
    }
    return { ...(await api.pullTrip(tripId, undefined)), isSnapshot: true };
  }

  /** Stores the pull, dequeues the answered ops and adds their notices, all in one batch. */
  private storePull(tripId: string, answeredOps: AnsweredOp[], pull: Pull): Promise<void> {
    const { database, replicas, notices } = this.dependencies;
    return database.runExclusive(async () => {
      if (answeredOps.length === 0 && pull.version === replicas.findSummary(tripId)?.version) {
        return;
      }
      const update = applyPull(await replicas.readReplica(tripId), answeredOps, pull);
      const replica = createReplica(update.storedTrip, replicas.author);
      const { addedNotices, deletedIds } = computeNoticeChanges(
        notices.store.getState().notices,
        replica,
        answeredOps,
        replicas.author.id,
      );
      await replicas.saveReplica(replica, [
        ...update.statements,
        ...deletedIds.flatMap(buildNoticeDeletes),
        ...addedNotices.flatMap(buildNoticeInserts),
      ]);
      notices.publishNotices(addedNotices, deletedIds);
    });
  }

  /** A 403 alone never removes a trip: a trip list fetched after it must say `isRemoved`. */
  private async findRemovalReason(
    tripId: string,
    pullError: unknown,
  ): Promise<RemovalReason | undefined> {
    if (getApiErrorCode(pullError) !== 'forbidden') {
      return undefined;
    }
    await this.remoteTrips.refreshEntries();
    const entry = this.remoteTrips.entriesById.get(tripId);
    return entry?.isRemoved ? (entry.removalReason ?? 'member_removed') : undefined;
  }

  /** The removal notice replaces the trip's earlier notices, and takes over their refused edits. */
  private async removeTrip(
    tripId: string,
    reason: RemovalReason,
    answeredOps: AnsweredOp[],
  ): Promise<void> {
    const { database, replicas, notices, deviceValues, deleteTripFiles } = this.dependencies;
    const statusesById = new Map(answeredOps.map(({ result }) => [result.id, result.status]));
    await database.runExclusive(async () => {
      const summary = replicas.findSummary(tripId);
      if (!summary) {
        return;
      }
      const refusedOps = (await readPendingOps(database, tripId)).filter(
        ({ changeSet }) => statusesById.get(changeSet.id) !== 'applied',
      );
      const oldNotices = notices.store
        .getState()
        .notices.filter((notice) => notice.tripId === tripId);
      const oldNoticeIds = oldNotices.map(({ id }) => id);
      const newNotices = createRemovalNotices(summary, reason, [
        ...oldNotices.flatMap((notice) => (notice.kind === 'conflict' ? [] : notice.edits)),
        ...refusedOps.map(createRefusedEdit),
      ]);

      await deleteTripFiles(tripId);
      await replicas.removeTrip(tripId, [
        ...oldNoticeIds.flatMap(buildNoticeDeletes),
        ...newNotices.flatMap(buildNoticeInserts),
      ]);
      notices.publishNotices(newNotices, oldNoticeIds);
      deviceValues.unloadTrip(tripId);
    });
  }
}
