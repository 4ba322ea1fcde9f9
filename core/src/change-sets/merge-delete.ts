import type { Conflict, FieldValues, Op, TripRecord, WritableEntity } from '../schemas/index.ts';
import { hasValues, listDifferentFields, pickValues, pickWritableValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { listChildren } from './relations.ts';
import type { TripState } from './trip-state.ts';

function createConflict(entity: WritableEntity, id: string, lostValues: FieldValues): Conflict {
  return { kind: 'deleted', entity, id, loser: 'stored', keptValues: null, lostValues };
}

/** Returns a conflict for each child and part that the author of the delete `op` had not seen. */
function findUnseenChildren(state: TripState, op: Op): Conflict[] {
  const seenChildIds = op.before?.childIds as string[] | undefined;
  const unseenChildren = listChildren(state, op).filter(
    ({ record }) => seenChildIds !== undefined && !seenChildIds.includes(record.id),
  );
  const unseenParts = listChildren(state, op, 'part').filter(({ entity, record }) => {
    const seenValues = op.before?.[entity] as FieldValues | null | undefined;
    return !(seenValues && hasValues(record, seenValues));
  });
  return [...unseenChildren, ...unseenParts].map(({ entity, record }) =>
    createConflict(entity, record.id, pickWritableValues(entity, record)),
  );
}

/** Returns the concurrent edits that the delete `op` discards. */
export function findDeleteConflicts(
  state: TripState,
  op: Op,
  storedRecord: TripRecord,
): Conflict[] {
  const before = op.before ?? {};
  const conflicts = findUnseenChildren(state, op);
  const editedFields = listDifferentFields(storedRecord, pickWritableValues(op.entity, before));
  if (editedFields.length > 0) {
    conflicts.unshift(createConflict(op.entity, op.id, pickValues(storedRecord, editedFields)));
  }
  return conflicts;
}

/** Leaves a tombstone. The record's parts and children stay live, hidden with it. */
export function mergeDelete(transaction: MergeTransaction, op: Op, storedRecord: TripRecord): void {
  transaction.conflicts.push(...findDeleteConflicts(transaction.state, op, storedRecord));
  transaction.reviseRecord(op.entity, storedRecord, { isDeleted: true });
}
