import type { Conflict, FieldValues, Op, TripRecord, WritableEntity } from '../schemas/index.ts';
import { hasValues, listDifferentFields, pickValues, pickWritableValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { findBooking, listLiveRecords, type TripState } from './trip-state.ts';

interface EventChild {
  entity: 'comment' | 'attachment';
  record: TripRecord;
}

/** Returns the live comments and tickets of an event. */
export function listEventChildren(state: TripState, eventId: string): EventChild[] {
  return [
    ...listLiveRecords(state.comment).map((record) => ({ entity: 'comment' as const, record })),
    ...listLiveRecords(state.attachment).map((record) => ({
      entity: 'attachment' as const,
      record,
    })),
  ].filter(({ record }) => record.eventId === eventId);
}

function createConflict(entity: WritableEntity, id: string, lostValues: FieldValues): Conflict {
  return { kind: 'deleted', entity, id, loser: 'stored', keptValues: null, lostValues };
}

/** Returns a conflict for each booking, comment and ticket that the event's deleter had not seen. */
function findUnseenChildren(state: TripState, eventId: string, before: FieldValues): Conflict[] {
  const seenChildIds = before.childIds as string[] | undefined;
  const conflicts = listEventChildren(state, eventId)
    .filter(({ record }) => seenChildIds !== undefined && !seenChildIds.includes(record.id))
    .map(({ entity, record }) =>
      createConflict(entity, record.id, pickWritableValues(entity, record)),
    );

  const booking = findBooking(state, eventId);
  const seenBooking = before.booking as FieldValues | null | undefined;
  if (booking && !(seenBooking && hasValues(booking, seenBooking))) {
    conflicts.push(createConflict('booking', booking.id, pickWritableValues('booking', booking)));
  }
  return conflicts;
}

/** Returns the concurrent edits that the delete `op` discards. */
export function findDeleteConflicts(
  state: TripState,
  op: Op,
  storedRecord: TripRecord,
): Conflict[] {
  const before = op.before ?? {};
  const conflicts = op.entity === 'event' ? findUnseenChildren(state, op.id, before) : [];
  const editedFields = listDifferentFields(storedRecord, pickWritableValues(op.entity, before));
  if (editedFields.length > 0) {
    conflicts.unshift(createConflict(op.entity, op.id, pickValues(storedRecord, editedFields)));
  }
  return conflicts;
}

/** Leaves a tombstone. An event's booking, comments and tickets stay live, hidden with the event. */
export function mergeDelete(transaction: MergeTransaction, op: Op, storedRecord: TripRecord): void {
  transaction.conflicts.push(...findDeleteConflicts(transaction.state, op, storedRecord));
  transaction.reviseRecord(op.entity, storedRecord, { isDeleted: true });
}
