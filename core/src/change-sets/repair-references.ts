import type { Day, Op, TripEvent } from '../schemas/index.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import { listLiveRecords } from './trip-state.ts';

function findNearestDay(transaction: MergeTransaction, date: LocalDate | undefined): Day {
  const days = listLiveRecords(transaction.state.day).sort(
    (first, second) => first.index - second.index,
  );
  const dayIndex = date === undefined ? 0 : countDaysBetween(days[0].date, date);
  return days[Math.min(Math.max(dayIndex, 0), days.length - 1)];
}

function repairDayReference(
  transaction: MergeTransaction,
  event: TripEvent,
  ops: readonly Op[],
): void {
  const day = transaction.state.day.get(event.dayId);
  if (!day || day.isDeleted) {
    const date =
      ops.find((op) => op.after?.dayId === event.dayId && op.dayDate)?.dayDate ?? day?.date;
    transaction.reviseRecord('event', event, { dayId: findNearestDay(transaction, date).id });
  }
}

function repairPlaceReference(transaction: MergeTransaction, placeId: string | null): void {
  if (placeId === null) {
    return;
  }
  const place = transaction.state.place.get(placeId);
  if (!place) {
    throw new ChangeSetRejection('unknown_record');
  }
  if (place.isDeleted) {
    transaction.reviseRecord('place', place, { isDeleted: false, savedByUser: false });
  }
}

function hasDeletedRecord(transaction: MergeTransaction, entity: 'day' | 'place'): boolean {
  return transaction
    .listWrittenIds(entity)
    .some((id) => transaction.state[entity].get(id)?.isDeleted);
}

/**
 * Moves each live event on a removed or unknown day to the nearest live day, and restores each
 * deleted place that a live event or day uses.
 */
export function repairReferences(transaction: MergeTransaction, ops: readonly Op[]): void {
  const isAnyEventAffected =
    hasDeletedRecord(transaction, 'day') || hasDeletedRecord(transaction, 'place');
  const eventIds = isAnyEventAffected
    ? Array.from(transaction.state.event.keys())
    : transaction.listWrittenIds('event');
  for (const eventId of eventIds) {
    const event = transaction.state.event.get(eventId);
    if (event && !event.isDeleted) {
      repairDayReference(transaction, event, ops);
      repairPlaceReference(transaction, event.placeId);
      repairPlaceReference(transaction, event.endPlaceId);
    }
  }
  if (transaction.hasWritten('day') || transaction.hasWritten('place')) {
    for (const day of listLiveRecords(transaction.state.day)) {
      repairPlaceReference(transaction, day.destinationPlaceId);
    }
  }
}
