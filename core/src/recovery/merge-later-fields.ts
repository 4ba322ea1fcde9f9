import { getFieldRevision } from '../change-sets/field-revisions.ts';
import { getMergeUnit, hasValues, pickValues } from '../change-sets/index.ts';
import { getDeclaration, type TripRecord, type WritableEntity } from '../schemas/index.ts';

export function getWriteTime(record: TripRecord, fieldNames: readonly string[]): string {
  const times = fieldNames.map((name) => record.fieldUpdatedAt[name] ?? record.createdAt);
  return times.sort()[times.length - 1];
}

/** Returns the fields whose merge unit `offered` wrote later than `stored`. It also wins a tie. */
export function listLaterFields(
  entity: WritableEntity,
  stored: TripRecord,
  offered: TripRecord,
): string[] {
  return Object.keys(getDeclaration(entity).fields.shape).filter((name) => {
    const unit = getMergeUnit(entity, name);
    const storedTime = getWriteTime(stored, unit);
    const offeredTime = getWriteTime(offered, unit);
    return offeredTime === storedTime
      ? !hasValues(stored, pickValues(offered, unit))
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
