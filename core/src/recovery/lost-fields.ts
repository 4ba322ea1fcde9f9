import { getFieldAuthorId, getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  findParent,
  listDifferentFields,
  listLiveRecords,
  pickMergeUnits,
  pickWritableValues,
  type TripState,
} from '../change-sets/index.ts';
import {
  WRITABLE_ENTITIES,
  type Conflict,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';

export interface LostField {
  record: TripRecord;
  fieldName: string;
  /** The change set whose write or delete won. */
  winningId: string | undefined;
  conflict: Conflict;
}

/** Returns the tombstone that hides `record`: itself or its parent. */
export function findTombstone(
  state: TripState,
  entity: WritableEntity,
  record: TripRecord,
): TripRecord | undefined {
  return [record, findParent(state, entity, record)?.record].find(
    (candidate) => candidate?.isDeleted,
  );
}

function listLostRecordFields(
  state: TripState,
  entity: WritableEntity,
  record: TripRecord,
): LostField[] {
  const keptRecord = state[entity].get(record.id);
  if (!keptRecord) {
    return [];
  }
  const tombstone = findTombstone(state, entity, keptRecord);
  const values = pickWritableValues(entity, record);
  return (tombstone ? Object.keys(values) : listDifferentFields(keptRecord, values)).map(
    (fieldName) => ({
      record,
      fieldName,
      winningId: tombstone?.revisionId ?? getFieldRevision(keptRecord, fieldName)?.id,
      conflict: {
        kind: tombstone ? 'deleted' : 'overwritten',
        entity,
        id: record.id,
        loser: 'stored',
        keptValues: tombstone ? null : pickMergeUnits(entity, keptRecord, [fieldName]),
        lostValues: pickMergeUnits(entity, record, [fieldName]),
        winnerId: tombstone?.updatedBy ?? getFieldAuthorId(keptRecord, fieldName),
        loserId: getFieldAuthorId(record, fieldName),
      },
    }),
  );
}

/** Returns the fields that `source` shows and `state` does not. */
export function listLostFields(source: TripState, state: TripState): LostField[] {
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(source[entity])
      .filter((record) => !findTombstone(source, entity, record))
      .flatMap((record) => listLostRecordFields(state, entity, record)),
  );
}

/** Returns one conflict per record, kind and pair of users. */
export function groupConflicts(lostFields: readonly LostField[]): Conflict[] {
  const conflictsByKey = new Map<string, Conflict>();
  for (const { conflict } of lostFields) {
    const key = [
      conflict.entity,
      conflict.id,
      conflict.kind,
      conflict.loserId,
      conflict.winnerId,
    ].join('/');
    const earlier = conflictsByKey.get(key);
    conflictsByKey.set(key, {
      ...conflict,
      keptValues: conflict.keptValues && { ...earlier?.keptValues, ...conflict.keptValues },
      lostValues: { ...earlier?.lostValues, ...conflict.lostValues },
    });
  }
  return Array.from(conflictsByKey.values());
}
