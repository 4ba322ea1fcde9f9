import {
  exportTrip,
  isWritableEntity,
  type ExportedTrip,
  type TripMember,
  type TripRecord,
  type TripState,
} from '@daybyday/core';

function isWrittenBy(record: TripRecord, userId: string | null): boolean {
  return record.updatedBy === userId || ('authorId' in record && record.authorId === userId);
}

/** Returns the trip's title and what a former member wrote, without anything written since they left. */
export function exportFormerTrip(
  state: TripState,
  { userId, updatedAt: leftAt }: TripMember,
): ExportedTrip {
  return exportTrip(state, (entity, record, fieldNames) => {
    const isOwnRecord = isWritableEntity(entity) && isWrittenBy(record, userId);
    return fieldNames
      .filter((name) => isOwnRecord || (entity === 'trip' && name === 'title'))
      .filter((name) => (record.fieldUpdatedAt[name] ?? record.createdAt) <= leftAt);
  });
}
