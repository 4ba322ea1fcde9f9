import { MAX_RECORDS_PER_TRIP } from '../limits.ts';
import type { ChangeSet, Op, Trip } from '../schemas/index.ts';
import { addDaysToDate, countDaysBetween } from '../time/index.ts';
import { hasValues } from './field-values.ts';
import { findDiscardedEdits } from './merge-delete.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import { countRecords, listLiveDays, listLiveRecords, type TripState } from './trip-state.ts';

function isDateChange({ op, entity, after }: Op): boolean {
  if (entity === 'day') {
    return op === 'delete' || (op === 'update' && after?.date !== undefined);
  }
  return (
    op === 'update' &&
    entity === 'trip' &&
    (after?.startDate !== undefined || after?.endDate !== undefined)
  );
}

function isOpOutdated(state: TripState, op: Op): boolean {
  if (op.op === 'create') {
    return false;
  }
  const storedRecord = state[op.entity].get(op.id);
  if (!storedRecord || storedRecord.isDeleted) {
    return true;
  }
  return op.op === 'update'
    ? !hasValues(storedRecord, op.before ?? {})
    : findDiscardedEdits(state, op, storedRecord).length > 0;
}

/** New dates for the trip or its days cannot merge per field, so a concurrent edit rejects them. */
export function assertDateChangeIsCurrent(state: TripState, { id, ops }: ChangeSet): void {
  // After a restore of the server, a companion's copy can have returned this set's own writes.
  const isRecovered = (op: Op): boolean => state[op.entity].get(op.id)?.revisionId === id;
  if (
    ops.some(isDateChange) &&
    !ops.some(isRecovered) &&
    ops.some((op) => isOpOutdated(state, op))
  ) {
    throw new ChangeSetRejection('date_change_conflict');
  }
}

function hasOneDayPerDate(state: TripState, trip: Trip): boolean {
  const days = listLiveDays(state);
  return (
    days.length > 0 &&
    days.length === countDaysBetween(trip.startDate, trip.endDate) + 1 &&
    days.every(
      (day, index) => day.index === index && day.date === addDaysToDate(trip.startDate, index),
    )
  );
}

function hasDuplicateBooking(state: TripState): boolean {
  const eventIds = listLiveRecords(state.booking).map((booking) => booking.eventId);
  return new Set(eventIds).size < eventIds.length;
}

export function assertInvariants(transaction: MergeTransaction, trip: Trip): void {
  const { state } = transaction;
  if (
    (transaction.hasWritten('trip') || transaction.hasWritten('day')) &&
    !hasOneDayPerDate(state, trip)
  ) {
    throw new ChangeSetRejection('invalid_days');
  }
  if (transaction.hasWritten('booking') && hasDuplicateBooking(state)) {
    throw new ChangeSetRejection('duplicate_booking');
  }
}

export function assertRecordLimit(initialState: TripState, state: TripState): void {
  if (countRecords(state) > Math.max(countRecords(initialState), MAX_RECORDS_PER_TRIP)) {
    throw new ChangeSetRejection('too_many_records');
  }
}
