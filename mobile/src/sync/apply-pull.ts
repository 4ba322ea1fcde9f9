import {
  EMPTY_TRIP_STATE,
  upsertRecords,
  type RecoveryResponse,
  type TripPullResponse,
  type TripState,
} from '@daybyday/core';
import { dequal } from 'dequal';
import { buildSyncedHistoryExpiry } from '../database/expire-history';
import {
  buildHistoryDeletes,
  buildHistorySyncUpdate,
  buildPendingOpDelete,
  buildRecordUpserts,
  buildTripRowsDelete,
  buildUndoPatchInserts,
} from '../database/trip-statements';
import type { StoredTrip } from '../database/trip-types';
import { correctUndoPatches } from '../database/undo-patches';
import type { SqlStatement } from '../platform/storage-services';
import type { AnsweredOp } from './push-batch';

export interface Pull extends TripPullResponse {
  /** Whether `records` is the whole trip, and not only what changed. */
  isSnapshot: boolean;
  /** On the device's clock. */
  receivedAt: string;
  /** Set if this snapshot replaces a copy from before a restore of the server. */
  recovery?: RecoveryResponse;
}

/** A trip's next state, and the statements that store it. */
interface TripUpdate {
  storedTrip: StoredTrip;
  statements: SqlStatement[];
}

/** Returns the ids of the sets that the server rejected or undid. */
function listRevertedIds(answeredOps: readonly AnsweredOp[]): string[] {
  return answeredOps.flatMap(({ changeSet, result }) =>
    result.status === 'rejected' ? changeSet.id : (changeSet.undoneChangeSetId ?? []),
  );
}

/** Takes `answeredOps` out of the queue, and keeps what an offline undo of each will need. */
function acknowledgeOps(
  trip: StoredTrip,
  answeredOps: readonly AnsweredOp[],
  time: string,
): TripUpdate {
  const resultsById = new Map(answeredOps.map(({ changeSet, result }) => [changeSet.id, result]));
  const revertedIds = new Set(listRevertedIds(answeredOps));
  const pendingOps = trip.pendingOps.filter(({ changeSet }) => !resultsById.has(changeSet.id));
  const history = trip.history.filter(({ id }) => !revertedIds.has(id));
  const undoPatchesById = new Map(trip.undoPatchesById);

  const patchInserts = history.flatMap(({ id, isUndoable }) => {
    const result = resultsById.get(id);
    if (!result || !isUndoable) {
      return [];
    }
    const patches = correctUndoPatches(undoPatchesById.get(id) ?? [], result.conflicts);
    undoPatchesById.set(id, patches);
    return buildUndoPatchInserts(trip.tripId, id, patches);
  });
  return {
    storedTrip: { ...trip, pendingOps, history, undoPatchesById },
    statements: [
      ...Array.from(resultsById.keys(), buildPendingOpDelete),
      ...Array.from(resultsById.keys(), (id) => buildHistorySyncUpdate(id, time)),
      ...Array.from(revertedIds).flatMap((id) => buildHistoryDeletes(trip.tripId, id)),
      ...patchInserts,
    ],
  };
}

function expireSyncedHistory(trip: StoredTrip): TripUpdate {
  const pendingIds = new Set(trip.pendingOps.map(({ changeSet }) => changeSet.id));
  const history = trip.history.map((entry) =>
    pendingIds.has(entry.id) ? entry : { ...entry, isUndoable: false },
  );
  return { storedTrip: { ...trip, history }, statements: buildSyncedHistoryExpiry(trip.tripId) };
}

/** Every pull has the trip record. If only its version is new, the stored one keeps its identity. */
function applyChanges(state: TripState, { records, version }: Pull): TripState {
  const trip = records.trip?.filter(
    (record) => !dequal({ ...record, version }, { ...state.trip.get(record.id), version }),
  );
  return upsertRecords(state, { ...records, trip });
}

/** `pull` must have been requested after `answeredOps` were answered, so that it contains them. */
export function applyPull(
  trip: StoredTrip,
  answeredOps: readonly AnsweredOp[],
  pull: Pull,
): TripUpdate {
  const { version, databaseEpoch, records, isSnapshot } = pull;
  const base = pull.recovery ? expireSyncedHistory(trip) : { storedTrip: trip, statements: [] };
  const { storedTrip, statements } = acknowledgeOps(base.storedTrip, answeredOps, pull.receivedAt);
  const pulledState = isSnapshot
    ? upsertRecords(EMPTY_TRIP_STATE, records)
    : applyChanges(trip.pulledState, pull);
  return {
    storedTrip: { ...storedTrip, version, databaseEpoch, pulledState },
    statements: [
      ...base.statements,
      ...statements,
      ...(isSnapshot ? [buildTripRowsDelete('records', trip.tripId)] : []),
      ...buildRecordUpserts(trip.tripId, records),
    ],
  };
}
