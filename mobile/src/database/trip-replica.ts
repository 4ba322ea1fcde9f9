import { mergeChangeSet, type Author } from '@daybyday/core';
import type { HistoryEntry, PendingOp, StoredTrip, TripReplica } from './trip-types';
import { createUndoPatches, getPreviousRecords } from './undo-patches';

/** Queues `pendingOps` and merges each into the replica's state, as the server will. */
export function appendPendingOps(
  replica: TripReplica,
  pendingOps: readonly PendingOp[],
  author: Author,
): TripReplica {
  let { state } = replica;
  const undoPatchesById = new Map(replica.undoPatchesById);
  const rejectionsById = new Map(replica.rejectionsById);

  for (const { changeSet } of pendingOps) {
    const patches = undoPatchesById.get(changeSet.undoneChangeSetId ?? '') ?? [];
    const result = mergeChangeSet(state, changeSet, {
      author,
      time: changeSet.appliedAt,
      undoneRecords: getPreviousRecords(state, patches),
    });
    if (result.status === 'applied') {
      state = result.state;
      undoPatchesById.set(changeSet.id, createUndoPatches(state, result.previousRecords));
    } else {
      rejectionsById.set(changeSet.id, result.errorCode);
      undoPatchesById.delete(changeSet.id);
    }
  }
  return {
    ...replica,
    state,
    pendingOps: [...replica.pendingOps, ...pendingOps],
    undoPatchesById,
    rejectionsById,
  };
}

export function createReplica(storedTrip: StoredTrip, author: Author): TripReplica {
  const pulledReplica: TripReplica = {
    ...storedTrip,
    state: storedTrip.pulledState,
    pendingOps: [],
    rejectionsById: new Map(),
  };
  return appendPendingOps(pulledReplica, storedTrip.pendingOps, author);
}

/** Returns the history entries whose change sets are in effect, oldest first. */
export function listAppliedChanges(replica: TripReplica): HistoryEntry[] {
  const { history, pendingOps, rejectionsById } = replica;
  const undoneIds = new Set(
    pendingOps
      .filter(({ changeSet }) => !rejectionsById.has(changeSet.id))
      .map(({ changeSet }) => changeSet.undoneChangeSetId),
  );
  return history.filter(({ id }) => !rejectionsById.has(id) && !undoneIds.has(id));
}

export function listUndoableChanges(replica: TripReplica): HistoryEntry[] {
  return listAppliedChanges(replica).filter((entry) => entry.isUndoable);
}
