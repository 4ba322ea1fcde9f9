import {
  exportTrip,
  getFieldAuthorId,
  isWritableEntity,
  type ExportedTrip,
  type TripMember,
  type TripRecord,
  type TripState,
} from '@daybyday/core';

function isWrittenBy(record: TripRecord, userId: string | null): boolean {
  const writerIds = Object.values(record.fieldRevisions ?? {}).map(({ authorId }) => authorId);
  const creatorId = 'authorId' in record ? record.authorId : undefined;
  return [...writerIds, creatorId, record.updatedBy].some((id) => id === userId);
}

/** Returns the trip's title and the records that a former member wrote in, without others' later writes. */
export function exportFormerTrip(
  state: TripState,
  { userId, updatedAt: leftAt }: TripMember,
): ExportedTrip {
  return exportTrip(state, (entity, record, fieldNames) => {
    const isOwnRecord = isWritableEntity(entity) && isWrittenBy(record, userId);
    return fieldNames
      .filter((name) => isOwnRecord || (entity === 'trip' && name === 'title'))
      .filter(
        (name) =>
          getFieldAuthorId(record, name) === userId ||
          (record.fieldUpdatedAt[name] ?? record.createdAt) <= leftAt,
      );
  });
}
