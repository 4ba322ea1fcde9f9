import type { FieldRevision, Op, TripRecord } from '../schemas/index.ts';
import { listDifferentFields } from './field-values.ts';
import type { TripState } from './trip-state.ts';

/** Returns the write that gave the field its value; undefined if version 1 merged that write. */
export function getFieldRevision(record: TripRecord, fieldName: string): FieldRevision | undefined {
  return record.fieldRevisions?.[fieldName] ?? record.fieldRevisions?.createdAt;
}

/** Falls back on the record's last editor if the field has no revision. */
export function getFieldAuthorId(record: TripRecord, fieldName: string): string {
  return getFieldRevision(record, fieldName)?.authorId ?? record.updatedBy;
}

export function getLaterTime(firstTime: string, secondTime: string): string {
  return firstTime > secondTime ? firstTime : secondTime;
}

/** Returns the time of the latest write to any of `fieldNames`. */
export function getWriteTime(record: TripRecord, fieldNames: readonly string[]): string {
  return fieldNames
    .map((name) => record.fieldUpdatedAt[name] ?? record.createdAt)
    .reduce(getLaterTime);
}

/** Returns when the record was created, or last came back by a restore or an undo. */
export function getRestoreTime({ createdAt, fieldUpdatedAt }: TripRecord): string {
  return fieldUpdatedAt.isDeleted ?? createdAt;
}

/**
 * Returns the fields for which `op` was built from `record`. An update's other fields come from an
 * older state whose revisions are unknown. A create lists what it changes in the tombstone. A delete
 * lists only `dayId`, which a move leaves equal if the day has moved to the chosen date too.
 */
function listBasedFields({ op, before, after }: Op, record: TripRecord): string[] {
  if (op === 'create') {
    return record.isDeleted ? listDifferentFields(record, after ?? {}) : [];
  }
  if (op === 'delete') {
    return 'dayId' in record ? ['dayId'] : [];
  }
  const outdatedFields = listDifferentFields(record, before ?? {});
  return Object.keys(after ?? {}).filter((name) => !outdatedFields.includes(name));
}

/**
 * Sets `baseRevisionIds` on `ops`, which are about to be merged into `state`. `baseState` is what
 * their author saw: for a form, the trip when it opened.
 */
export function addBaseRevisionIds(
  ops: readonly Op[],
  state: TripState,
  baseState: TripState = state,
): Op[] {
  return ops.map((op) => {
    const record = state[op.entity].get(op.id);
    const baseRecord = baseState[op.entity].get(op.id);
    const entries = (record ? listBasedFields(op, record) : []).map((name) => [
      name,
      (baseRecord && getFieldRevision(baseRecord, name)?.id) ?? null,
    ]);
    return entries.length > 0 ? { ...op, baseRevisionIds: Object.fromEntries(entries) } : op;
  });
}
