import {
  getDeclaration,
  type Entity,
  type FieldRevision,
  type FieldValues,
  type TripMember,
  type TripRecord,
} from '../schemas/index.ts';

/** `reordered` is an edit of `derivedFields` alone. A member is `created` by joining. */
export type HistoryChangeKind = 'created' | 'edited' | 'reordered' | 'deleted' | 'restored';

/** What one change set did to one record, as far as the record still shows it. */
export interface HistoryChange {
  kind: HistoryChangeKind;
  entity: Entity;
  /** As it is now. */
  record: TripRecord;
  /** For an edit, the fields that still hold its values. */
  fieldNames: string[];
  changeSetId: string;
  /** Null if version 1 merged the change and a later one has revised the record. */
  authorId: string | null;
  time: string;
}

type Write = Pick<HistoryChange, 'changeSetId' | 'authorId' | 'time'>;

function getLastWrite({ revisionId, updatedBy, updatedAt }: TripRecord): Write {
  return { changeSetId: revisionId, authorId: updatedBy, time: updatedAt };
}

function getWrite(record: TripRecord, time: string, revision: FieldRevision | undefined): Write {
  if (revision) {
    return { changeSetId: revision.id, authorId: revision.authorId, time };
  }
  return time === record.updatedAt
    ? getLastWrite(record)
    : { changeSetId: time, authorId: null, time };
}

function createChange(
  kind: HistoryChangeKind,
  entity: Entity,
  record: TripRecord,
  { changeSetId, authorId, time }: Write,
): HistoryChange {
  return { kind, entity, record, fieldNames: [], changeSetId, authorId, time };
}

/** Whether `record` holds the value of its entity's `softDeletion`. */
function isSoftDeleted(entity: Entity, record: FieldValues): boolean {
  const { softDeletion } = getDeclaration(entity);
  return softDeletion !== undefined && record[softDeletion.field] === softDeletion.value;
}

/** Whether `record` is a tombstone, or an edit has written its `softDeletion` flag. */
export function wasRemoved(entity: Entity, record: TripRecord): boolean {
  const flagName = getDeclaration(entity).softDeletion?.field ?? '';
  return record.isDeleted || (flagName in record.fieldUpdatedAt && isSoftDeleted(entity, record));
}

/** Returns the write that last added or removed the live `record`. An unsaved place has none. */
function findPresenceChange(entity: Entity, record: TripRecord): HistoryChange | undefined {
  const { createdAt, fieldUpdatedAt, fieldRevisions } = record;
  const flagName = getDeclaration(entity).softDeletion?.field;
  const isRemoved = isSoftDeleted(entity, record);
  if (flagName && flagName in fieldUpdatedAt) {
    const write = getWrite(record, fieldUpdatedAt[flagName], fieldRevisions?.[flagName]);
    return createChange(isRemoved ? 'deleted' : 'created', entity, record, write);
  }
  if (isRemoved) {
    return undefined;
  }
  const restoreRevision = fieldRevisions?.isDeleted;
  const write = getWrite(record, createdAt, restoreRevision ?? fieldRevisions?.createdAt);
  return createChange(restoreRevision ? 'restored' : 'created', entity, record, write);
}

function listEdits(entity: Entity, record: TripRecord): HistoryChange[] {
  const { fields, derivedFields, softDeletion } = getDeclaration(entity);
  const edits: HistoryChange[] = [];
  for (const name of Object.keys(record.fieldUpdatedAt)) {
    if (!(name in fields.shape) || name === softDeletion?.field) {
      continue;
    }
    const write = getWrite(record, record.fieldUpdatedAt[name], record.fieldRevisions?.[name]);
    let edit = edits.find(({ changeSetId }) => changeSetId === write.changeSetId);
    if (!edit) {
      edit = createChange('reordered', entity, record, write);
      edits.push(edit);
    }
    if (!derivedFields?.includes(name)) {
      edit.kind = 'edited';
      edit.fieldNames.push(name);
    }
  }
  return edits;
}

/** Reads the changes from the metadata of `record`, which holds the last write of each field. */
export function listRecordHistory(entity: Entity, record: TripRecord): HistoryChange[] {
  if (record.isDeleted) {
    const deletion = createChange('deleted', entity, record, getLastWrite(record));
    return isSoftDeleted(entity, record) ? [] : [deletion];
  }
  const presenceChange = findPresenceChange(entity, record);
  const edits = listEdits(entity, record);
  return presenceChange
    ? [presenceChange, ...edits.filter((edit) => edit.changeSetId !== presenceChange.changeSetId)]
    : edits;
}

/**
 * Returns when `member` joined, unless they created the trip, their latest change of role since then,
 * and when they left or were removed.
 */
export function listMemberHistory(member: TripMember): HistoryChange[] {
  const { id, tripId, userId, joinedAt, status } = member;
  const changes = listEdits('tripMember', member).filter(({ time }) => time >= (joinedAt ?? ''));
  if (userId && joinedAt && id !== tripId) {
    const write = { changeSetId: id, authorId: userId, time: joinedAt };
    changes.push(createChange('created', 'tripMember', member, write));
  }
  if (userId && status === 'removed') {
    changes.push(createChange('deleted', 'tripMember', member, getLastWrite(member)));
  }
  return changes;
}
