import {
  createId,
  getFieldAuthorId,
  getRecordLabel,
  listLiveRecords,
  WRITABLE_ENTITIES,
  type Conflict,
  type LostValue,
  type RecordLabel,
  type TripState,
} from '@daybyday/core';
import type { TripReplica } from '../database/trip-types';
import { findConflictParent } from './lost-values';
import type { ConflictNotice } from './notice-types';

function getConflictLabel(state: TripState, conflict: Conflict): RecordLabel {
  const parent = findConflictParent(state, conflict);
  return conflict.kind === 'deleted' && parent?.record.isDeleted
    ? getRecordLabel(state, parent.entity, parent.record.id)
    : getRecordLabel(state, conflict.entity, conflict.id);
}

/** `conflict.loser` is `submitted` if the lost values are the user's own. */
export function createConflictNotice(
  { tripId, pulledState }: TripReplica,
  conflict: Conflict,
): ConflictNotice {
  const otherUserId = conflict.loser === 'submitted' ? conflict.winnerId : conflict.loserId;
  const members = Array.from(pulledState.tripMember.values());
  return {
    id: createId(),
    tripId,
    tripTitle: pulledState.trip.get(tripId)?.title ?? '',
    kind: 'conflict',
    conflict,
    recordLabel: getConflictLabel(pulledState, conflict),
    otherUserName: members.find(({ userId }) => userId === otherUserId)?.displayName,
  };
}

/** Whether the lost value's author has written the field again, or the deleted record is back. */
export function isConflictResolved(state: TripState, conflict: Conflict): boolean {
  const { kind, entity, id, lostValues, loserId } = conflict;
  const record = state[entity].get(id);
  if (!record || kind === 'moved') {
    return false;
  }
  return kind === 'deleted'
    ? !record.isDeleted && !findConflictParent(state, conflict)?.record.isDeleted
    : Object.keys(lostValues).some((name) => getFieldAuthorId(record, name) === loserId);
}

/** Groups what one delete discarded of one record, unless two of its values are for one field. */
function groupLostValues(lostValues: readonly LostValue[]): LostValue[][] {
  const groups: LostValue[][] = [];
  const lastGroupByKey = new Map<string, LostValue[]>();
  for (const lostValue of lostValues) {
    const { id, kind, recordEntity, recordId } = lostValue;
    const key = kind === 'deleted' ? `${recordEntity}/${recordId}` : id;
    const group = lastGroupByKey.get(key) ?? [];
    const groupFields = group.flatMap((member) => Object.keys(member.lostValues));
    if (group.length > 0 && !groupFields.some((name) => name in lostValue.lostValues)) {
      group.push(lostValue);
    } else {
      const newGroup = [lostValue];
      groups.push(newGroup);
      lastGroupByKey.set(key, newGroup);
    }
  }
  return groups;
}

/** Returns the notices for the user's `lostValue` records. The same records give the same id. */
export function listLostValueNotices(replica: TripReplica): ConflictNotice[] {
  const lostValues = listLiveRecords(replica.state.lostValue).sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  );
  return groupLostValues(lostValues).flatMap((group) => {
    const [{ kind, recordEntity, recordId, keptValues, winnerId, authorId }] = group;
    // The user's other phone may have a newer schema version.
    const entity = WRITABLE_ENTITIES.find((name) => name === recordEntity);
    if (!entity) {
      return [];
    }
    const notice = createConflictNotice(replica, {
      kind,
      entity,
      id: recordId,
      loser: 'submitted',
      keptValues,
      lostValues: Object.assign({}, ...group.map((member) => member.lostValues)),
      winnerId,
      loserId: authorId,
    });
    const lostValueIds = group.map(({ id }) => id);
    return { ...notice, id: lostValueIds.join(), lostValueIds };
  });
}
