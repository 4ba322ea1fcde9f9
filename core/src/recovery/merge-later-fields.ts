import { getFieldRevision, getRestoreTime, getWriteTime } from '../change-sets/field-revisions.ts';
import { getMergeUnit, hasValues, pickValues } from '../change-sets/index.ts';
import { getDeclaration, type TripRecord, type WritableEntity } from '../schemas/index.ts';

/** Whether a change set in `recentIds` wrote one of the fields. */
export function hasRecentWrite(
  record: TripRecord,
  fieldNames: readonly string[],
  recentIds: ReadonlySet<string>,
): boolean {
  return fieldNames.some((name) => recentIds.has(getFieldRevision(record, name)?.id ?? ''));
}

/** Either of two such writes may be the later one. */
export function hasEqualWriteTime(
  first: TripRecord,
  second: TripRecord,
  fieldName: string,
): boolean {
  return getWriteTime(first, [fieldName]) === getWriteTime(second, [fieldName]);
}

/**
 * Returns the fields whose merge unit `offered` wrote later than `stored`. A recent stored write
 * wins a tie, because a merge raises a write's time to that of the value that it replaces. A recent
 * offered write never wins: its change set was sent again, and may have been undone since.
 */
export function listLaterFields(
  entity: WritableEntity,
  stored: TripRecord,
  offered: TripRecord,
  recentIds: ReadonlySet<string>,
): string[] {
  return Object.keys(getDeclaration(entity).fields.shape).filter((name) => {
    const unit = getMergeUnit(entity, name);
    if (unit.every((unitName) => hasRecentWrite(offered, [unitName], recentIds))) {
      return false;
    }
    const storedTime = getWriteTime(stored, unit);
    const offeredTime = getWriteTime(offered, unit);
    return offeredTime === storedTime
      ? !hasRecentWrite(stored, unit, recentIds) && !hasValues(stored, pickValues(offered, unit))
      : offeredTime > storedTime;
  });
}

/** Returns `stored` with the values, times and revisions that `offered` has for `fieldNames`. */
export function copyFields<R extends TripRecord>(stored: R, offered: R, fieldNames: string[]): R {
  if (fieldNames.length === 0) {
    return stored;
  }
  const fieldUpdatedAt = { ...stored.fieldUpdatedAt };
  const fieldRevisions = { ...stored.fieldRevisions };
  for (const name of fieldNames) {
    fieldUpdatedAt[name] = getWriteTime(offered, [name]);
    fieldRevisions[name] = getFieldRevision(offered, name) ?? {
      id: offered.revisionId,
      authorId: offered.updatedBy,
    };
  }
  const { revisionId, updatedAt, updatedBy } =
    offered.updatedAt >= stored.updatedAt ? offered : stored;
  const metadata = { revisionId, updatedAt, updatedBy, fieldUpdatedAt, fieldRevisions };
  return { ...stored, ...pickValues(offered, fieldNames), ...metadata };
}

/** Returns `stored` with the later `getRestoreTime` of the two records. */
export function copyRestoreTime(stored: TripRecord, offered: TripRecord): TripRecord {
  const restoreTime = getRestoreTime(offered);
  return restoreTime > getRestoreTime(stored)
    ? { ...stored, fieldUpdatedAt: { ...stored.fieldUpdatedAt, isDeleted: restoreTime } }
    : stored;
}
