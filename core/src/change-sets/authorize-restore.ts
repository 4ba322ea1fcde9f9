import { listChildEntities, type Entity, type Op, type TripRecord } from '../schemas/index.ts';
import { listLiveRecords, type TripState } from './trip-state.ts';

/** Whether `record` was already hidden when `userId` joined the trip. */
export function isContentWithheld(state: TripState, record: TripRecord, userId: string): boolean {
  const { hiddenAt } = record;
  if (!hiddenAt) {
    return false;
  }
  const member = listLiveRecords(state.tripMember).find((member) => member.userId === userId);
  return hiddenAt < (member?.joinedAt ?? '');
}

/**
 * Whether `op` writes or names a live record that is withheld from `userId`. A write would return
 * its values in a conflict, and a reference would make it visible.
 */
export function reachesWithheldRecord(state: TripState, op: Op, userId: string): boolean {
  const { sourceFileId, placeId, endPlaceId, destinationPlaceId } = op.after ?? {};
  const records = [
    state[op.entity].get(op.id),
    state.attachment.get(String(sourceFileId)),
    ...[placeId, endPlaceId, destinationPlaceId].map((id) => state.place.get(String(id))),
  ];
  return records.some(
    (record) => record && !record.isDeleted && isContentWithheld(state, record, userId),
  );
}

/** A create op replaces every field, so it can reveal only the record's file or its children. */
function hasLinkedContent(entity: Entity, record: TripRecord): boolean {
  return 'storageKey' in record || listChildEntities(entity, 'child').length > 0;
}

/** Whether `userId`, an editor, may make the deleted or hidden `record` visible again. */
export function canRestoreRecord(
  state: TripState,
  entity: Entity,
  record: TripRecord,
  userId: string,
): boolean {
  if (record.isDeleted && 'authorId' in record && record.authorId === record.updatedBy) {
    return record.authorId === userId;
  }
  return !(isContentWithheld(state, record, userId) && hasLinkedContent(entity, record));
}
