import {
  createId,
  getRecordLabel,
  type Conflict,
  type RecordLabel,
  type RejectionCode,
  type RemovalReason,
  type TripState,
} from '@daybyday/core';
import type { PendingOp, TripReplica, TripSummary } from '../database/trip-types';
import { listTypedTexts } from './describe-notice';
import { findConflictParent } from './lost-values';
import type { RefusedEdit, SyncNotice } from './notice-types';
import type { AnsweredOp } from './push-batch';

export function createRefusedEdit({ changeSet, description }: PendingOp): RefusedEdit {
  const texts = new Set(changeSet.ops.flatMap((op) => listTypedTexts(op.after ?? {})));
  return { changeSetId: changeSet.id, description, texts: Array.from(texts) };
}

function getConflictLabel(state: TripState, conflict: Conflict): RecordLabel {
  const parent = findConflictParent(state, conflict);
  return conflict.kind === 'deleted' && parent?.record.isDeleted
    ? getRecordLabel(state, parent.entity, parent.record.id)
    : getRecordLabel(state, conflict.entity, conflict.id);
}

/** Leaves out each set that the user undid and that is indeed not in effect, and its undo. */
function listReportableOps(replica: TripReplica, answeredOps: readonly AnsweredOp[]): AnsweredOp[] {
  const appliedIds = new Set(replica.history.map(({ id }) => id));
  const undoneIds = new Set(
    answeredOps
      .flatMap(({ changeSet }) => changeSet.undoneChangeSetId ?? [])
      .filter((id) => !appliedIds.has(id)),
  );
  return answeredOps.filter(
    ({ changeSet }) => !undoneIds.has(changeSet.undoneChangeSetId ?? changeSet.id),
  );
}

/**
 * Returns one notice per conflict, and one per reason for rejection. `replica` is the trip after
 * the pull that followed `answeredOps`.
 */
export function createResultNotices(
  replica: TripReplica,
  answeredOps: readonly AnsweredOp[],
): SyncNotice[] {
  const { tripId, pulledState } = replica;
  const tripFields = { tripId, tripTitle: pulledState.trip.get(tripId)?.title ?? '' };
  const reportableOps = listReportableOps(replica, answeredOps);

  // A value that the user's later edit replaced is reported too, because that edit can be undone.
  const conflicts = reportableOps.flatMap(({ result }) => result.conflicts);
  const conflictNotices = conflicts.map((conflict): SyncNotice => {
    const recordLabel = getConflictLabel(pulledState, conflict);
    return { ...tripFields, id: createId(), kind: 'conflict', conflict, recordLabel };
  });

  const reasons = new Set<RejectionCode>(
    reportableOps.flatMap(({ result }) => result.errorCode ?? []),
  );
  const refusalNotices = Array.from(reasons, (reason): SyncNotice => {
    const edits = reportableOps
      .filter(({ result }) => result.errorCode === reason)
      .map(createRefusedEdit);
    return { ...tripFields, id: createId(), kind: 'refused', reason, edits };
  });
  return [...conflictNotices, ...refusalNotices];
}

/** Returns no notice if the user left or deleted the trip and no edit of theirs was refused. */
export function createRemovalNotices(
  { trip, role }: TripSummary,
  reason: RemovalReason,
  edits: RefusedEdit[],
): SyncNotice[] {
  const isOwnAction = reason === 'member_left' || (reason === 'trip_deleted' && role === 'owner');
  if (isOwnAction && edits.length === 0) {
    return [];
  }
  return [
    { id: createId(), tripId: trip.id, tripTitle: trip.title, kind: 'tripRemoved', reason, edits },
  ];
}
