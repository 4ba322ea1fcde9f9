import type { Day, FieldValues, Op, TripEvent } from '../schemas/index.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';
import { getFieldAuthorId } from './field-revisions.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import type { RecordReference } from './relations.ts';
import { listLiveRecords } from './trip-state.ts';

function findNearestDay(transaction: MergeTransaction, date: LocalDate | undefined): Day {
  const days = listLiveRecords(transaction.state.day).sort(
    (first, second) => first.index - second.index,
  );
  const dayIndex = date === undefined ? 0 : countDaysBetween(days[0].date, date);
  return days[Math.min(Math.max(dayIndex, 0), days.length - 1)];
}

/** `datesByDayId` holds the dates that the set's author saw for the days that its ops name. */
function repairDayReference(
  transaction: MergeTransaction,
  event: TripEvent,
  datesByDayId: ReadonlyMap<unknown, LocalDate | undefined>,
): void {
  const day = transaction.state.day.get(event.dayId);
  const isDayLive = day?.isDeleted === false;
  // A set that changes the dates itself names its days by their earlier dates.
  if (isDayLive && transaction.hasWritten('day')) {
    return;
  }
  const chosenDate = datesByDayId.get(event.dayId) ?? day?.date;
  const keptDay = isDayLive ? day : findNearestDay(transaction, chosenDate);
  if (!isDayLive) {
    transaction.reviseRecord('event', event, { dayId: keptDay.id });
  }
  if (chosenDate !== undefined && chosenDate !== keptDay.date) {
    const { author } = transaction.revision;
    const loserId = getFieldAuthorId(event, 'dayId');
    transaction.addConflict({
      kind: 'moved',
      entity: 'event',
      id: event.id,
      loser: loserId === author.id ? 'submitted' : 'stored',
      keptValues: { dayId: keptDay.id, dayDate: keptDay.date },
      lostValues: { dayId: event.dayId, dayDate: chosenDate },
      winnerId: day?.updatedBy ?? author.id,
      loserId,
    });
  }
}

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
 * Moves each live event on a removed or unknown day to the nearest live day, and restores each
 * deleted place that a live event or day uses. A reference to an erased place is cleared.
 */
export function repairReferences(transaction: MergeTransaction, ops: readonly Op[]): void {
  const isAnyEventAffected =
    hasDeletedRecord(transaction, 'day') || hasDeletedRecord(transaction, 'place');
  const eventIds = isAnyEventAffected
    ? Array.from(transaction.state.event.keys())
    : transaction.listWrittenIds('event');
  const datesByDayId = new Map(
    ops.filter((op) => op.dayDate).map((op) => [op.after?.dayId, op.dayDate]),
  );
  for (const eventId of eventIds) {
    const event = transaction.state.event.get(eventId);
    if (event && !event.isDeleted) {
      repairDayReference(transaction, event, datesByDayId);
      repairPlaceReference(transaction, { entity: 'event', id: eventId }, 'placeId');
      repairPlaceReference(transaction, { entity: 'event', id: eventId }, 'endPlaceId');
    }
  }
  if (transaction.hasWritten('day') || transaction.hasWritten('place')) {
    for (const day of listLiveRecords(transaction.state.day)) {
      repairPlaceReference(transaction, { entity: 'day', id: day.id }, 'destinationPlaceId');
    }
  }
}
