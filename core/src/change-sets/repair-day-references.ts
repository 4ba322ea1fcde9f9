import type { Day, Op, TripEvent } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import { findNearestDay, isFixedEvent, listDateHolds } from './date-holds.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { reportChangedDate } from './report-moved-events.ts';

/**
 * Moves an event from a removed day to the nearest one. If its day has another date than the
 * `opDate` that its author saw, a booking or a journey goes to that date, and any other event stays.
 */
export function repairDayReference(
  transaction: MergeTransaction,
  event: TripEvent,
  opDate: LocalDate | undefined,
  liveDays: readonly Day[],
): void {
  const { state } = transaction;
  const day = state.day.get(event.dayId);
  const chosenDate = opDate ?? day?.date;
  let keptDay: Day;
  if (day?.isDeleted !== false) {
    keptDay = findNearestDay(liveDays, chosenDate);
  } else if (
    chosenDate === day.date ||
    transaction.initialState.day.get(day.id)?.date !== day.date
  ) {
    // A set that changes this day's date may name it by its earlier date.
    return;
  } else {
    const hasNewDay = transaction.initialState.event.get(event.id)?.dayId !== event.dayId;
    const isFixed = hasNewDay && isFixedEvent(state, event);
    keptDay = (isFixed && liveDays.find(({ date }) => date === chosenDate)) || day;
  }
  if (keptDay !== day) {
    transaction.reviseRecord('event', event, { dayId: keptDay.id });
  }
  const opAuthorId = opDate && transaction.revision.author.id;
  reportChangedDate(transaction, event, chosenDate, keptDay, opAuthorId);
}

/**
 * Keeps an expense on its date, if that is in the trip, when its day was removed or has another date
 * than the `opDate` that its author saw.
 */
export function repairExpenseDay(
  transaction: MergeTransaction,
  expenseId: string,
  opDate: LocalDate | undefined,
  liveDays: readonly Day[],
): void {
  const { state } = transaction;
  const expense = state.expense.get(expenseId);
  const day = state.day.get(expense?.dayId ?? '');
  if (!expense || expense.isDeleted || !day) {
    return;
  }
  const chosenDate = opDate ?? day.date;
  const isOutdated = day.isDeleted || (chosenDate !== day.date && !transaction.hasWritten('day'));
  const keptDay = isOutdated && liveDays.find(({ date }) => date === chosenDate);
  if (keptDay) {
    transaction.reviseRecord('expense', expense, { dayId: keptDay.id });
  }
}

/** Without `ops`, the set has restored whole records, and those stay as restored. */
export function holdDatedRecords(transaction: MergeTransaction, ops: readonly Op[]): void {
  const { initialState, state, previousRecords } = transaction;
  const restoredIds = new Set(ops.length === 0 ? previousRecords.map(({ id }) => id) : []);
  const holds = listDateHolds(initialState, state, ops);
  for (const hold of holds.filter(({ record }) => !restoredIds.has(record.id))) {
    // This also revises an event that moves with its day, so that an undo restores it.
    transaction.reviseRecord(hold.entity, hold.record, { dayId: hold.day.id });
    if (hold.entity === 'event') {
      reportChangedDate(transaction, hold.record, hold.date, hold.day);
    }
  }
}
