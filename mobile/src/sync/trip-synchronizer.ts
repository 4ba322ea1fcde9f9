import type { RemovalReason, TripState } from '@daybyday/core';
import { getApiErrorCode, RequestError, UserFacingError } from '../api/errors';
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
import { createRecoveryNotices } from './create-recovery-notices';
import { buildDeletedTripInsert, repeatTripDeletion } from './deleted-trips';
import { buildNoticeDeletes, buildNoticeInserts } from './notice-rows';
import type { NoticeStore } from './notice-store';
import { offerCopy } from './offer-copy';
import { pushBatch, selectBatch, type AnsweredOp } from './push-batch';
import { RemoteTripList } from './remote-trip-list';

const AWAITING_OWNER_MESSAGE =
  'The server was restored from a backup. This trip is safe on this phone, and will sync again once its owner has signed in.';

interface SynchronizerDependencies {
  api: TripsApi;
  database: UserDatabase;
  replicas: ReplicaStore;
  notices: NoticeStore;
  deviceValues: DeviceValueStore;
  clock: Clock;
  deleteTripFiles: (tripId: string) => Promise<void>;
  requeueUploads: (tripId: string, state: TripState) => Promise<void>;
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
    return hasRemoteChange || summary.pendingCount > 0 || this.isFromEarlierEpoch(tripId);
  }

  /** Pushes the ops that are queued now, with a pull after each batch. Runs must not overlap. */
  async synchronizeTrip(tripId: string): Promise<void> {
    const { api, database, clock } = this.dependencies;
    await this.remoteTrips.confirmServerVersion();
    const { databaseEpoch } = this.remoteTrips;
    try {
      await this.recoverTrip(tripId, databaseEpoch);
    } catch (error) {
      const removalReason = await this.findRemovalReason(tripId, error);
      if (removalReason) {
        return this.removeTrip(tripId, removalReason, []);
      }
      throw getApiErrorCode(error) === 'forbidden'
        ? new UserFacingError(AWAITING_OWNER_MESSAGE, error)
        : error;
    }
    let unsentOps = await database.runExclusive(() => readPendingOps(database, tripId));
    do {
      const answeredOps = await pushBatch(api, selectBatch(unsentOps), getTimestamp(clock));
      unsentOps = unsentOps.slice(answeredOps.length);
      try {
        await this.storePull(tripId, answeredOps, await this.pullTrip(tripId, databaseEpoch));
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

  private isFromEarlierEpoch(tripId: string): boolean {
    const summary = this.dependencies.replicas.findSummary(tripId);
    return summary !== undefined && summary.databaseEpoch !== this.remoteTrips.databaseEpoch;
  }

  /** Gives a restored server what this device knows of the trip, and only then replaces the copy. */
  private async recoverTrip(tripId: string, databaseEpoch: string): Promise<void> {
    const { api, database, replicas, requeueUploads } = this.dependencies;
    const entry = this.remoteTrips.entriesById.get(tripId);
    if (this.isFromEarlierEpoch(tripId)) {
      const copy = await database.runExclusive(() => replicas.readReplica(tripId));
      // A trip that was never pulled is still whole in the queue.
      if (copy.pulledState.trip.size > 0) {
        const recovery = await offerCopy(api, copy);
        await requeueUploads(tripId, copy.pulledState);
        const snapshot = await this.requestPull(tripId, databaseEpoch);
        await this.storePull(tripId, [], { ...snapshot, recovery });
      }
    } else if (!replicas.findSummary(tripId) && entry?.role === 'owner' && !entry.isRemoved) {
      await repeatTripDeletion(this.dependencies, tripId);
    }
  }

  private async requestPull(
    tripId: string,
    databaseEpoch: string,
    sinceVersion?: number,
  ): Promise<Pull> {
    const { api, clock } = this.dependencies;
    const response = await api.pullTrip(tripId, sinceVersion);
    if (response.databaseEpoch !== databaseEpoch) {
      await this.remoteTrips.refreshEntries();
      throw new RequestError(
        `databaseEpoch must be "${databaseEpoch}", received "${response.databaseEpoch}"`,
      );
    }
    return { ...response, isSnapshot: sinceVersion === undefined, receivedAt: getTimestamp(clock) };
  }

  private async pullTrip(tripId: string, databaseEpoch: string): Promise<Pull> {
    const storedVersion = this.dependencies.replicas.findSummary(tripId)?.version ?? 0;
    const pull = await this.requestPull(tripId, databaseEpoch, storedVersion || undefined);
    if (pull.version >= storedVersion) {
      return pull;
    }
    // The database was rolled back without a new epoch, so the server accepts no offer.
    return {
      ...(await this.requestPull(tripId, databaseEpoch)),
      recovery: { isSuperseded: false },
    };
  }

  /** Stores the pull, dequeues the answered ops and adds their notices, all in one batch. */
  private storePull(tripId: string, answeredOps: AnsweredOp[], pull: Pull): Promise<void> {
    const { database, replicas, notices } = this.dependencies;
    return database.runExclusive(async () => {
      const isUnchanged = !pull.recovery && pull.version === replicas.findSummary(tripId)?.version;
      if (answeredOps.length === 0 && isUnchanged) {
        return;
      }
      const storedReplica = await replicas.readReplica(tripId);
      const update = applyPull(storedReplica, answeredOps, pull);
      const replica = createReplica(update.storedTrip, replicas.author);
      const { addedNotices, deletedIds } = computeNoticeChanges(
        notices.store.getState().notices,
        replica,
        answeredOps,
        replicas.author.id,
      );
      addedNotices.push(...createRecoveryNotices(storedReplica, replica, pull, replicas.author.id));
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

      const isOwnDeletion = reason === 'trip_deleted' && summary.role === 'owner';
      await deleteTripFiles(tripId);
      await replicas.removeTrip(tripId, [
        ...(isOwnDeletion ? [buildDeletedTripInsert(tripId)] : []),
        ...oldNoticeIds.flatMap(buildNoticeDeletes),
        ...newNotices.flatMap(buildNoticeInserts),
      ]);
      notices.publishNotices(newNotices, oldNoticeIds);
      deviceValues.unloadTrip(tripId);
    });
  }
}
