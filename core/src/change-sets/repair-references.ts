import type { FieldValues, Op } from '../schemas/index.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import type { RecordReference } from './relations.ts';
import { mapOpDatesByRecordId } from './date-holds.ts';
import { holdDatedRecords, repairDayReference, repairExpenseDay } from './repair-day-references.ts';
import { listLiveDays } from './trip-state.ts';

function repairPlaceReference(
  transaction: MergeTransaction,
  { entity, id }: RecordReference,
  fieldName: string,
): void {
  const record = transaction.state[entity].get(id);
  const placeId = (record as FieldValues | undefined)?.[fieldName];
  if (!record || typeof placeId !== 'string') {
    return;
  }
  const place = transaction.state.place.get(placeId);
  if (!place) {
    throw new ChangeSetRejection('unknown_record');
  }
  if (place.isErased) {
    transaction.reviseRecord(entity, record, { [fieldName]: null });
  } else if (place.isDeleted) {
    transaction.reviseRecord('place', place, { isDeleted: false, savedByUser: false });
  }
}

function hasDeletedRecord(transaction: MergeTransaction, entity: 'day' | 'place'): boolean {
  return transaction
    .listWrittenIds(entity)
    .some((id) => transaction.state[entity].get(id)?.isDeleted);
}

/**
 * Corrects the day of each event and expense whose day was removed or moved, and restores each
 * deleted place that a live event or day uses. A reference to an erased place is cleared.
 */
export function repairReferences(transaction: MergeTransaction, ops: readonly Op[]): void {
  const isAnyEventAffected =
    hasDeletedRecord(transaction, 'day') || hasDeletedRecord(transaction, 'place');
  const eventIds = isAnyEventAffected
    ? Array.from(transaction.state.event.keys())
    : transaction.listWrittenIds('event');
  const opDates = mapOpDatesByRecordId(transaction.state, ops);
  const liveDays = listLiveDays(transaction.state);
  holdDatedRecords(transaction, ops);
  for (const eventId of eventIds) {
    const event = transaction.state.event.get(eventId);
    if (event && !event.isDeleted) {
      repairDayReference(transaction, event, opDates.get(eventId), liveDays);
      repairPlaceReference(transaction, { entity: 'event', id: eventId }, 'placeId');
      repairPlaceReference(transaction, { entity: 'event', id: eventId }, 'endPlaceId');
    }
  }
  const expenseIds = hasDeletedRecord(transaction, 'day')
    ? Array.from(transaction.state.expense.keys())
    : transaction.listWrittenIds('expense');
  expenseIds.forEach((id) => repairExpenseDay(transaction, id, opDates.get(id), liveDays));
  if (transaction.hasWritten('day') || transaction.hasWritten('place')) {
    for (const day of liveDays) {
      repairPlaceReference(transaction, { entity: 'day', id: day.id }, 'destinationPlaceId');
    }
  }
}
