import { ChangeSetRejection, createChangeSet, type Op } from '@daybyday/core';
import { getTimestamp } from '../timing/clock';
import { appendPendingOps } from './trip-replica';
import { buildHistoryInsert, buildPendingOpInsert } from './trip-statements';
import type { UndoDependencies } from './undo-change';

/** At three bytes a character, and with one more op, a set stays below `MAX_CHANGE_SET_BYTES`. */
const MAX_SET_CHARACTERS = 250_000;

/** The merge accepts a new trip only with all of its days, so those stay in the first part. */
function splitOps(ops: readonly Op[]): Op[][] {
  const lastDayIndex = ops.map(({ entity }) => entity).lastIndexOf('day');
  const parts: Op[][] = [[]];
  let characterCount = 0;
  for (const [opIndex, op] of ops.entries()) {
    if (opIndex > lastDayIndex && characterCount > MAX_SET_CHARACTERS) {
      parts.push([]);
      characterCount = 0;
    }
    parts[parts.length - 1].push(op);
    characterCount += JSON.stringify(op).length;
  }
  return parts;
}

/**
 * Queues the `ops` that create a trip, whole or not at all. A copy of a large trip takes several
 * change sets.
 */
export async function queueNewTrip(
  { replicas, clock, onOpQueued }: UndoDependencies,
  tripId: string,
  ops: readonly Op[],
): Promise<void> {
  const appliedAt = getTimestamp(clock);
  const description = { code: 'trip_created' } as const;
  const changeSets = splitOps(ops).map((part) => createChangeSet({ tripId, appliedAt, ops: part }));
  const pendingOps = changeSets.map((changeSet) => ({ changeSet, description }));
  const history = changeSets.map(({ id }) => ({ id, description, isUndoable: false }));
  const replica = appendPendingOps(await replicas.readReplica(tripId), pendingOps, replicas.author);
  const [errorCode] = Array.from(replica.rejectionsById.values());
  if (errorCode) {
    throw new ChangeSetRejection(errorCode);
  }
  await replicas.saveReplica({ ...replica, history }, [
    ...pendingOps.map((pendingOp) => buildPendingOpInsert(pendingOp)),
    ...history.map((entry) => buildHistoryInsert(tripId, entry)),
  ]);
  onOpQueued(tripId);
}
