import {
  buildCreateOp,
  buildUpdateOps,
  canRestoreRecord,
  findParent,
  getFieldAuthorId,
  listChildren,
  type TripState,
} from '../change-sets/index.ts';
import type { EditResult } from '../events/index.ts';
import { getDeclaration, isWritableEntity, type FieldsInput, type Op } from '../schemas/index.ts';
import type { Instant } from '../time/index.ts';
import { buildRestoreDaysOps, getDayRemoval, hasLostContent } from './day-removals.ts';
import { compareNewestFirst, createRecencyFilter, listSharedHistory } from './recent-changes.ts';
import { wasRemoved, type HistoryChange } from './record-history.ts';

/** A record cannot return while its parent is deleted, nor a part that has been replaced. */
function isBlockedByParent(state: TripState, { entity, record }: HistoryChange): boolean {
  const parent = findParent(state, entity, record);
  if (!parent) {
    return false;
  }
  const parts = listChildren(state, { entity: parent.entity, id: parent.record.id }, 'part');
  return parent.record.isDeleted || parts.some((part) => part.entity === entity);
}

/**
 * Whether `change` is the deletion of a photo, a ticket or a packing item by whoever added it. Its
 * name is then not shown. Making a packing item personal is such a deletion.
 */
export function isWithdrawal({ kind, entity, record, authorId }: HistoryChange): boolean {
  if (kind !== 'deleted') {
    return false;
  }
  return entity === 'packingItem'
    ? getFieldAuthorId(record, 'text') === authorId
    : 'storageKey' in record && record.authorId === authorId;
}

/** The days that one change set removed are offered once, and only if content went with them. */
function representsDayRemoval(state: TripState, { changeSetId, record }: HistoryChange): boolean {
  const removal = getDayRemoval(state, changeSetId);
  return removal.days[0].id === record.id && hasLostContent(removal);
}

function isRestorableBy(state: TripState, deletion: HistoryChange, userId: string): boolean {
  const { entity, record } = deletion;
  const { isRestorable, canWrite } = getDeclaration(entity);
  return (
    isWritableEntity(entity) &&
    (isRestorable?.(record) ?? true) &&
    (canWrite?.(record, userId, 'create') ?? true) &&
    canRestoreRecord(state, entity, record, userId) &&
    (deletion.authorId === userId || !isWithdrawal(deletion)) &&
    !isBlockedByParent(state, deletion) &&
    (entity !== 'day' || representsDayRemoval(state, deletion))
  );
}

/** Returns the recent deletions that `userId` could restore as an editor, newest first. */
export function listRestorableDeletions(
  state: TripState,
  userId: string,
  now: Instant,
): HistoryChange[] {
  return listSharedHistory(state, wasRemoved)
    .filter(createRecencyFilter(state, userId, now))
    .filter((change) => change.kind === 'deleted' && isRestorableBy(state, change, userId))
    .sort(compareNewestFirst);
}

function buildRestoreRecordOps(state: TripState, deletion: HistoryChange): Op[] {
  const { entity } = deletion;
  const record = state[entity].get(deletion.record.id);
  if (!isWritableEntity(entity) || !record || record.isErased) {
    return [];
  }
  if (record.isDeleted) {
    return [buildCreateOp(state, entity, record.id, record as FieldsInput<typeof entity>)];
  }
  const { softDeletion } = getDeclaration(entity);
  return softDeletion
    ? buildUpdateOps(state, entity, record.id, { [softDeletion.field]: !softDeletion.value })
    : [];
}

/** Restores what `deletion` removed. There are no ops if it is back or has been erased. */
export function buildRestoreDeletionOps(state: TripState, deletion: HistoryChange): EditResult {
  return deletion.entity === 'day'
    ? buildRestoreDaysOps(state, getDayRemoval(state, deletion.changeSetId))
    : { status: 'ok', ops: buildRestoreRecordOps(state, deletion) };
}
