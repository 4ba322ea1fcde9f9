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

/** Returns the history of each shared record for which `includesRecord` holds. */
export function listSharedHistory(
  state: TripState,
  includesRecord: (entity: Entity, record: TripRecord) => boolean = () => true,
): HistoryChange[] {
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listSharedRecords(state, entity)
      .filter((record) => includesRecord(entity, record))
      .flatMap((record) => listRecordHistory(entity, record)),
  );
}

/** Keeps the changes of the last `RETENTION_DAYS` that `userId` made or was a member for. */
export function createRecencyFilter(
  state: TripState,
  userId: string,
  now: Instant,
): (change: HistoryChange) => boolean {
  const member = listLiveRecords(state.tripMember).find((candidate) => candidate.userId === userId);
  const joinedAt = member?.joinedAt ?? '';
  const earliestTime = new Date(now - RETENTION_DAYS * MS_PER_DAY).toISOString();
  return ({ time, authorId }) => time > earliestTime && (time >= joinedAt || authorId === userId);
}

/** Returns the changes that `userId` is shown, unordered. It leaves out their own private records too. */
export function listRecentChanges(state: TripState, userId: string, now: Instant): HistoryChange[] {
  return listSharedHistory(state)
    .concat(listLiveRecords(state.tripMember).flatMap(listMemberHistory))
    .filter(createRecencyFilter(state, userId, now));
}

export function compareNewestFirst(first: { time: string }, second: { time: string }): number {
  return Number(first.time < second.time) - Number(first.time > second.time);
}
