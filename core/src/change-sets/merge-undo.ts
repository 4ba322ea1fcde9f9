import { isWritableEntity, type TripRecord, type WritableEntity } from '../schemas/index.ts';
import { getLaterTime, getRestoreTime } from './field-revisions.ts';
import { pickWritableValues } from './field-values.ts';
import { isUploadPlaceholder } from './merge-create.ts';
import {
  ChangeSetRejection,
  type MergeTransaction,
  type PreviousRecord,
} from './merge-transaction.ts';
import { findParent, listChildren, type EntityRecord } from './relations.ts';
import { reportReturnedEvents } from './report-moved-events.ts';
import type { TripState } from './trip-state.ts';

/** Undoing a record's creation would hide the children that were added to it later. */
function findLaterChild(
  state: TripState,
  changeSetId: string,
  previous: PreviousRecord,
): TripRecord | undefined {
  const isCreation = previous.record?.isDeleted ?? true;
  if (!isCreation) {
    return undefined;
  }
  return listChildren(state, previous)
    .map(({ record }) => record)
    .find((child) => child.revisionId !== changeSetId);
}

/** A child that an undo restores would stay hidden if its parent was deleted later. */
function findDeletedParent(
  state: TripState,
  changeSetId: string,
  { entity, record }: PreviousRecord,
): EntityRecord | undefined {
  const parent = record?.isDeleted === false ? findParent(state, entity, record) : undefined;
  return parent?.record.isDeleted && parent.record.revisionId !== changeSetId ? parent : undefined;
}

export interface UndoBlocker {
  /** The record that was edited later. */
  previous: Pick<PreviousRecord, 'entity' | 'id'>;
  /** The user who made the later edit, if the record still exists. */
  editorId: string | undefined;
}

/** Returns the later edit that prevents undoing `changeSetId`, or undefined if there is none. */
export function findUndoBlocker(
  state: TripState,
  changeSetId: string,
  previousRecords: readonly PreviousRecord[],
): UndoBlocker | undefined {
  for (const previous of previousRecords) {
    const storedRecord = state[previous.entity].get(previous.id);
    if (storedRecord?.revisionId !== changeSetId) {
      return { previous, editorId: storedRecord?.updatedBy };
    }
    const laterChild = findLaterChild(state, changeSetId, previous);
    if (laterChild) {
      return { previous, editorId: laterChild.updatedBy };
    }
    const deletedParent = findDeletedParent(state, changeSetId, previous);
    if (deletedParent) {
      return {
        previous: { entity: deletedParent.entity, id: deletedParent.record.id },
        editorId: deletedParent.record.updatedBy,
      };
    }
  }
  return undefined;
}

/** An undo never takes `getRestoreTime` back, so that recovery can tell which deletion was undone. */
function restoreFieldTimes(
  storedRecord: TripRecord,
  previousRecord: TripRecord,
  time: string,
): TripRecord['fieldUpdatedAt'] {
  const isRestored = storedRecord.isDeleted && !previousRecord.isDeleted;
  const restoreTime = isRestored
    ? getLaterTime(time, storedRecord.updatedAt)
    : getRestoreTime(storedRecord);
  return restoreTime > getRestoreTime(previousRecord)
    ? { ...previousRecord.fieldUpdatedAt, isDeleted: restoreTime }
    : previousRecord.fieldUpdatedAt;
}

/** Keeps the fields that no op writes, such as `ownerId` and `storageKey`, at their stored values. */
function restoreRecord(
  entity: WritableEntity,
  storedRecord: TripRecord,
  previousRecord: TripRecord,
  time: string,
): TripRecord {
  const { revisionId, isDeleted, createdAt, updatedAt, updatedBy } = previousRecord;
  const fieldUpdatedAt = restoreFieldTimes(storedRecord, previousRecord, time);
  const metadata = { revisionId, isDeleted, createdAt, updatedAt, updatedBy, fieldUpdatedAt };
  const fieldRevisions = previousRecord.fieldRevisions ?? null;
  return {
    ...storedRecord,
    ...pickWritableValues(entity, previousRecord),
    ...metadata,
    fieldRevisions,
  };
}

/** Restores `previousRecords` with their earlier revisions, so the set before can be undone next. */
export function mergeUndo(
  transaction: MergeTransaction,
  undoneChangeSetId: string,
  previousRecords: readonly PreviousRecord[] | undefined,
): void {
  if (!previousRecords || findUndoBlocker(transaction.state, undoneChangeSetId, previousRecords)) {
    throw new ChangeSetRejection('undo_blocked');
  }
  for (const { entity, id, record } of previousRecords) {
    const storedRecord = transaction.state[entity].get(id);
    // Only the creation of a trip writes a member, and that set cannot be undone.
    if (!isWritableEntity(entity) || !storedRecord) {
      throw new ChangeSetRejection('undo_blocked');
    }
    if (record && !isUploadPlaceholder(record)) {
      transaction.putRecord(
        entity,
        restoreRecord(entity, storedRecord, record, transaction.revision.time),
      );
    } else {
      transaction.reviseRecord(entity, storedRecord, { isDeleted: true });
    }
  }
  reportReturnedEvents(transaction, previousRecords);
}
