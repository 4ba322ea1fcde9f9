import { createChangeSet, findUndoBlocker, getRecordLabel, type UndoBlocker } from '@daybyday/core';
import { REJECTION_MESSAGES } from '../api/errors';
import { describeChange, type ChangeDescription } from '../format/describe-change';
import { describeRecord } from '../format/describe-record';
import { getTimestamp, type Clock } from '../timing/clock';
import type { ReplicaStore } from './replica-store';
import { readUndoPatches } from './trip-queries';
import { appendPendingOps, listUndoableChanges } from './trip-replica';
import { buildPendingOpInsert } from './trip-statements';
import type { Change, PendingOp, TripReplica } from './trip-types';
import { getPreviousRecords } from './undo-patches';
import type { UserDatabase } from './user-database';

export type UndoResult =
  | { status: 'undone'; description: ChangeDescription }
  | { status: 'empty' }
  | { status: 'blocked'; changeSetId: string; message: string; hasEarlierChange: boolean };

export interface UndoDependencies {
  database: UserDatabase;
  replicas: ReplicaStore;
  clock: Clock;
  onOpQueued: (tripId: string) => void;
}

/** Returns a sentence that names the later edit and its author. */
function describeUndoBlocker(
  { state, history }: TripReplica,
  { previous, editorId }: UndoBlocker,
  userId: string,
): string {
  const recordName = describeRecord(getRecordLabel(state, previous.entity, previous.id));
  if (editorId !== userId) {
    const editor = Array.from(state.tripMember.values()).find(
      (member) => member.userId === editorId,
    );
    return `${editor?.displayName || 'Someone else'} changed ${recordName} afterwards.`;
  }
  const revisionId = state[previous.entity].get(previous.id)?.revisionId;
  const laterChange = history.find(({ id, isUndoable }) => id === revisionId && !isUndoable);
  const detail = laterChange ? ` (${describeChange(laterChange.description)})` : '';
  return `You changed ${recordName} afterwards${detail}.`;
}

function createBlockedResult(
  replica: TripReplica,
  changeSetId: string,
  userId: string,
): UndoResult {
  const { state, undoPatchesById } = replica;
  const previousRecords = getPreviousRecords(state, undoPatchesById.get(changeSetId) ?? []);
  const blocker = findUndoBlocker(state, changeSetId, previousRecords);
  return {
    status: 'blocked',
    changeSetId,
    message: blocker
      ? describeUndoBlocker(replica, blocker, userId)
      : REJECTION_MESSAGES.undo_blocked,
    hasEarlierChange: listUndoableChanges(replica).length > 1,
  };
}

/**
 * Queues an undo set. An unsynced set is undone in the same way and stays in the queue, because
 * the server may have applied it already and only the response was lost.
 */
export async function undoChange(
  { database, replicas, clock, onOpQueued }: UndoDependencies,
  tripId: string,
  { id, description }: Change,
): Promise<UndoResult> {
  const storedReplica = await replicas.readReplica(tripId);
  const patches =
    storedReplica.undoPatchesById.get(id) ?? (await readUndoPatches(database, tripId, id));
  const undoPatchesById = new Map(storedReplica.undoPatchesById).set(id, patches);

  const appliedAt = getTimestamp(clock);
  const changeSet = createChangeSet({ tripId, appliedAt, undoneChangeSetId: id });
  const pendingOp: PendingOp = { changeSet, description: { code: 'undone', change: description } };
  const replica = appendPendingOps(
    { ...storedReplica, undoPatchesById },
    [pendingOp],
    replicas.author,
  );
  if (replica.rejectionsById.has(changeSet.id)) {
    return createBlockedResult(replica, id, replicas.author.id);
  }
  await replicas.saveReplica(replica, [buildPendingOpInsert(pendingOp)]);
  onOpQueued(tripId);
  return { status: 'undone', description };
}
