import {
  applyDefaults,
  createId,
  findMemberRole,
  pickChanges,
  type RemovalReason,
} from '@daybyday/core';
import type { PendingOp, TripReplica, TripSummary } from '../database/trip-types';
import { createConflictNotice, isConflictResolved, listLostValueNotices } from './conflict-notices';
import type { ConflictNotice, RefusedEdit, SyncNotice } from './notice-types';
import type { AnsweredOp } from './push-batch';

export interface NoticeChanges {
  addedNotices: SyncNotice[];
  deletedIds: string[];
}

export function createRefusedEdit({ changeSet, description }: PendingOp): RefusedEdit {
  const records = changeSet.ops.flatMap(({ op, entity, id, after, dayDate }) => {
    const values = op === 'create' && after ? pickChanges(after, applyDefaults(entity, {})) : after;
    return values ? { id, values: { ...values, dayDate } } : [];
  });
  return { changeSetId: changeSet.id, description, records };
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

/** Returns one notice per companion's value that the user replaced, and one per reason for rejection. */
function createResultNotices(
  replica: TripReplica,
  answeredOps: readonly AnsweredOp[],
  userId: string,
): SyncNotice[] {
  const { tripId, pulledState } = replica;
  const tripTitle = pulledState.trip.get(tripId)?.title ?? '';
  const reportableOps = listReportableOps(replica, answeredOps);

  // The user's own values arrive as `lostValue` records, unless a version 1 server merged the set.
  const conflictNotices = reportableOps
    .flatMap(({ result }) => result.conflicts)
    .filter(({ loserId }) => loserId !== userId)
    .map((conflict) => createConflictNotice(replica, conflict));

  const isViewer = findMemberRole(pulledState, userId) === 'viewer';
  const errorCodes = new Set(reportableOps.flatMap(({ result }) => result.errorCode ?? []));
  const refusalNotices = Array.from(errorCodes, (errorCode): SyncNotice => {
    const edits = reportableOps
      .filter(({ result }) => result.errorCode === errorCode)
      .map(createRefusedEdit);
    const reason = errorCode === 'forbidden' && isViewer ? 'viewer' : errorCode;
    return { id: createId(), tripId, tripTitle, kind: 'refused', reason, edits };
  });
  return [...conflictNotices, ...refusalNotices];
}

/** A pull proves that the user is a member again, so of a removal only its refused edits remain. */
function convertRemovalNotice(notice: SyncNotice): SyncNotice[] {
  return notice.kind === 'tripRemoved' && notice.edits.length > 0
    ? [{ ...notice, id: createId(), kind: 'refused', reason: 'not_member' }]
    : [];
}

/** `replica` is the trip after the pull that followed `answeredOps`. */
export function computeNoticeChanges(
  storedNotices: readonly SyncNotice[],
  replica: TripReplica,
  answeredOps: readonly AnsweredOp[],
  userId: string,
): NoticeChanges {
  const tripNotices = storedNotices.filter(({ tripId }) => tripId === replica.tripId);
  const storedIds = new Set(tripNotices.map(({ id }) => id));
  const lostValueNotices = listLostValueNotices(replica);
  const currentIds = new Set(lostValueNotices.map(({ id }) => id));
  const isConflictOutdated = ({ id, conflict, lostValueIds }: ConflictNotice): boolean =>
    lostValueIds
      ? !currentIds.has(id)
      : conflict.loser === 'stored' && isConflictResolved(replica.pulledState, conflict);
  const outdatedNotices = tripNotices.filter((notice) =>
    notice.kind === 'conflict' ? isConflictOutdated(notice) : notice.kind === 'tripRemoved',
  );
  return {
    addedNotices: [
      ...tripNotices.flatMap(convertRemovalNotice),
      ...lostValueNotices.filter(({ id }) => !storedIds.has(id)),
      ...createResultNotices(replica, answeredOps, userId),
    ],
    deletedIds: outdatedNotices.map(({ id }) => id),
  };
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
