import { collectHiddenIds, listLiveRecords, type TripState } from '../change-sets/index.ts';
import { RETENTION_DAYS } from '../retention/index.ts';
import {
  getDeclaration,
  WRITABLE_ENTITIES,
  type Entity,
  type TripRecord,
} from '../schemas/index.ts';
import { MS_PER_DAY, type Instant } from '../time/index.ts';
import { listMemberHistory, listRecordHistory, type HistoryChange } from './record-history.ts';

/** Returns the records that every member reads, with the tombstones that still have content. */
function listSharedRecords(state: TripState, entity: Entity): TripRecord[] {
  const { isPrivate, isShared, parent } = getDeclaration(entity);
  if (isPrivate) {
    return [];
  }
  const hiddenIds = parent ? collectHiddenIds(state, entity) : new Set();
  return Array.from<TripRecord>(state[entity].values()).filter(
    (record) =>
      (record.isDeleted ? !record.isErased : !hiddenIds.has(record.id)) &&
      (isShared?.(record) ?? true),
  );
}

/**
 * Returns the changes of the last `RETENTION_DAYS` that `userId` made or was a member for, in no
 * particular order. It leaves out private records, the user's own too.
 */
export function listRecentChanges(state: TripState, userId: string, now: Instant): HistoryChange[] {
  const members = listLiveRecords(state.tripMember);
  const joinedAt = members.find((member) => member.userId === userId)?.joinedAt ?? '';
  const earliestTime = new Date(now - RETENTION_DAYS * MS_PER_DAY).toISOString();
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listSharedRecords(state, entity).flatMap((record) => listRecordHistory(entity, record)),
  )
    .concat(members.flatMap(listMemberHistory))
    .filter(
      ({ time, authorId }) => time > earliestTime && (time >= joinedAt || authorId === userId),
    );
}

export function compareNewestFirst(first: { time: string }, second: { time: string }): number {
  return Number(first.time < second.time) - Number(first.time > second.time);
}
