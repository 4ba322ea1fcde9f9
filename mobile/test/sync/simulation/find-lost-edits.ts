import type { ChangeSet, FieldValues, Op, ProcessedChangeSet, TripState } from '@daybyday/core';
import { dequal } from 'dequal/lite';
import type { SyncNotice } from '../../../src/sync/notice-types';
import { isVisibleRecord } from './random-edits';

export interface SimulationHistory {
  /** The edits that a phone reported as saved. */
  savedChangeSets: Pick<ChangeSet, 'id' | 'ops'>[];
  /** The ids of the edits that a phone reported as undone. */
  requestedUndoIds: Set<string>;
  notices: SyncNotice[];
  /** In the order of arrival. */
  serverLog: readonly ProcessedChangeSet[];
  finalState: TripState;
}

/** Whether `laterOp` replaced or deleted the value while its author had that value on screen. */
function isReplacedBy(laterOp: Op, op: Op, fieldName: string) {
  const before = laterOp.before ?? {};
  const value = op.after?.[fieldName];
  if (laterOp.id === op.id) {
    return dequal(before[fieldName], value);
  }
  const deletedBooking = op.entity === 'booking' ? (before.booking as FieldValues) : undefined;
  const deletedChildIds = (before.childIds ?? []) as string[];
  return dequal(deletedBooking?.[fieldName], value) || deletedChildIds.includes(op.id);
}

function isValueAccountedFor(
  history: SimulationHistory,
  op: Op,
  fieldName: string,
  laterOps: Op[],
) {
  const value = op.after?.[fieldName];
  const record = history.finalState[op.entity].get(op.id);
  const isPresent =
    record && isVisibleRecord(history.finalState, record) && dequal(record[fieldName], value);
  const isReported = history.notices.some(
    (notice) =>
      notice.kind === 'conflict' &&
      notice.conflict.id === op.id &&
      dequal(notice.conflict.lostValues[fieldName], value),
  );
  return (
    isPresent || isReported || laterOps.some((laterOp) => isReplacedBy(laterOp, op, fieldName))
  );
}

/** A deleted record may return by a later create, or by the undo of a concurrent delete. */
function isDeleteAccountedFor(history: SimulationHistory, op: Op, laterOps: Op[]) {
  const record = history.finalState[op.entity].get(op.id);
  const undoneOps = history.savedChangeSets
    .filter(({ id }) => history.requestedUndoIds.has(id))
    .flatMap(({ ops }) => ops);
  return (
    !record ||
    !isVisibleRecord(history.finalState, record) ||
    laterOps.some((laterOp) => laterOp.id === op.id && laterOp.op === 'create') ||
    undoneOps.some((undoneOp) => undoneOp.id === op.id && undoneOp.op === 'delete')
  );
}

function listLostParts(history: SimulationHistory, op: Op, laterOps: Op[]) {
  if (!op.after) {
    return isDeleteAccountedFor(history, op, laterOps) ? [] : [`delete ${op.entity} ${op.id}`];
  }
  // The merge itself rewrites `dayId` when the day is removed.
  return Object.keys(op.after)
    .filter((name) => name !== 'dayId' && !isValueAccountedFor(history, op, name, laterOps))
    .map((name) => `${op.op} ${op.entity} ${op.id}: ${name} = ${op.after?.[name]}`);
}

/**
 * Describes each saved value that is not in the final trip, although nobody undid it, replaced it
 * on purpose, or was told about it.
 */
export function findLostEdits(history: SimulationHistory): string[] {
  const appliedSets = history.serverLog
    .filter(({ status }) => status === 'applied')
    .flatMap(({ changeSet }) => changeSet ?? []);
  const undoneIds = new Set(appliedSets.map((changeSet) => changeSet.undoneChangeSetId));
  const effectiveSets = appliedSets.filter(({ id }) => !undoneIds.has(id));
  const refusedIds = history.notices
    .flatMap((notice) => (notice.kind === 'conflict' ? [] : notice.edits))
    .map((edit) => edit.changeSetId);

  return history.savedChangeSets.flatMap(({ id, ops }) => {
    const logIndex = effectiveSets.findIndex((changeSet) => changeSet.id === id);
    if (logIndex === -1) {
      return history.requestedUndoIds.has(id) || refusedIds.includes(id) ? [] : `change set ${id}`;
    }
    const laterOps = effectiveSets.slice(logIndex).flatMap((changeSet) => changeSet.ops);
    return ops.flatMap((op) => listLostParts(history, op, laterOps));
  });
}
