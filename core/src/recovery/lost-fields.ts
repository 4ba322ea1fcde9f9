import { getFieldAuthorId, getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  findParent,
  findTrip,
  listDifferentFields,
  listLiveRecords,
  pickMergeUnits,
  pickValues,
  pickWritableValues,
  type TripState,
} from '../change-sets/index.ts';
import {
  WRITABLE_ENTITIES,
  type Conflict,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';
import { CALENDAR_FIELDS, getLastWrittenDateField } from './recover-calendar.ts';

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
  if (keptRecord === record && !tombstone) {
    return [];
  }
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

function isTripDate({ conflict, fieldName }: LostField): boolean {
  return conflict.entity === 'trip' && CALENDAR_FIELDS.trip.includes(fieldName);
}

/** Whether only a date change writes the field. */
export function isCalendarField(lostField: LostField): boolean {
  const { conflict, fieldName } = lostField;
  return (
    isTripDate(lostField) || (conflict.entity === 'day' && CALENDAR_FIELDS.day.includes(fieldName))
  );
}

/** Whether `state` shows a day that `source` has removed, or has on another date. */
function hasDifferentDays(source: TripState, state: TripState): boolean {
  return listLiveRecords(state.day).some(({ id, date }) => {
    const sourceDay = source.day.get(id);
    return sourceDay && (sourceDay.isDeleted || sourceDay.date !== date);
  });
}

/**
 * A date change loses whole to the last one in `state`, so each result holds both dates. It also
 * loses to one that reached the same dates by moving or removing other days.
 */
function listLostDateFields(source: TripState, state: TripState): LostField[] {
  const record = findTrip(source);
  const keptRecord = findTrip(state);
  if (!record || !keptRecord) {
    return [];
  }
  const lostValues = pickValues(record, CALENDAR_FIELDS.trip);
  const fieldNames = new Set(listDifferentFields(keptRecord, lostValues));
  if (hasDifferentDays(source, state)) {
    fieldNames.add(getLastWrittenDateField(record));
  }
  const winningField = getLastWrittenDateField(keptRecord);
  return Array.from(fieldNames, (fieldName) => ({
    record,
    fieldName,
    winningId: getFieldRevision(keptRecord, winningField)?.id,
    conflict: {
      kind: 'overwritten',
      entity: 'trip',
      id: record.id,
      loser: 'stored',
      keptValues: pickValues(keptRecord, CALENDAR_FIELDS.trip),
      lostValues,
      winnerId: getFieldAuthorId(keptRecord, winningField),
      loserId: getFieldAuthorId(record, fieldName),
    },
  }));
}

/** Returns the fields that `source` shows and `state` does not. */
export function listLostFields(source: TripState, state: TripState): LostField[] {
  const lostFields = WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(source[entity])
      .filter((record) => !findTombstone(source, entity, record))
      .flatMap((record) => listLostRecordFields(state, entity, record)),
  );
  return [
    ...lostFields.filter((field) => !isTripDate(field)),
    ...listLostDateFields(source, state),
  ];
}

/**
 * Returns one conflict per record, kind and pair of users. The trip's dates get their own, because
 * a notice that holds them cannot restore its values.
 */
export function groupConflicts(lostFields: readonly LostField[]): Conflict[] {
  const conflictsByKey = new Map<string, Conflict>();
  for (const lostField of lostFields) {
    const { conflict } = lostField;
    const key = [
      conflict.entity,
      conflict.id,
      conflict.kind,
      conflict.loserId,
      conflict.winnerId,
      isTripDate(lostField),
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
