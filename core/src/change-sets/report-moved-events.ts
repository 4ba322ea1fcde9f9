import type { ChangeSet, Day, TripEvent } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import { getFieldAuthorId, getWriteTime } from './field-revisions.ts';
import type { MergeTransaction, PreviousRecord } from './merge-transaction.ts';
import { listLiveRecords, type TripState } from './trip-state.ts';

/** Tells `loserId`, who chose `chosenDate`, if the event is now on another date. */
export function reportChangedDate(
  transaction: MergeTransaction,
  event: TripEvent,
  chosenDate: LocalDate | undefined,
  keptDay: Day,
  loserId = getFieldAuthorId(event, 'dayId'),
): void {
  if (chosenDate === undefined || chosenDate === keptDay.date) {
    return;
  }
  const { author } = transaction.revision;
  transaction.addConflict({
    kind: 'moved',
    entity: 'event',
    id: event.id,
    loser: loserId === author.id ? 'submitted' : 'stored',
    keptValues: { dayId: keptDay.id, dayDate: keptDay.date },
    lostValues: { dayId: event.dayId, dayDate: chosenDate },
    winnerId: transaction.state.day.get(event.dayId)?.updatedBy ?? author.id,
    loserId,
  });
}

type UnseenEventTest = (event: TripEvent, day: Day) => boolean;

/** An undo has no ops, so for it an event is unseen if it was added after the undone change. */
export function createUnseenEventTest({ ops, undoneChangeSetId }: ChangeSet): UnseenEventTest {
  if (undoneChangeSetId !== null) {
    return (event, day) => getWriteTime(event, ['dayId']) >= getWriteTime(day, ['date']);
  }
  const seenIdsByDayId = new Map(
    ops.filter((op) => op.seenEventIds).map((op) => [op.id, new Set(op.seenEventIds)]),
  );
  return (event, day) => seenIdsByDayId.get(day.id)?.has(event.id) === false;
}

/** Reports each unseen event that stayed on a day whose date differs from that in `previousState`. */
export function reportShiftedEvents(
  transaction: MergeTransaction,
  previousState: TripState,
  isUnseen: UnseenEventTest,
): void {
  const { state } = transaction;
  if (state.day === previousState.day) {
    return;
  }
  for (const event of listLiveRecords(state.event)) {
    const day = previousState.day.get(event.dayId);
    const keptDay = state.day.get(event.dayId);
    const isOnSameDay = previousState.event.get(event.id)?.dayId === event.dayId;
    if (isOnSameDay && day && keptDay && isUnseen(event, day)) {
      reportChangedDate(transaction, event, day.date, keptDay);
    }
  }
}

/** Reports each event that an undo has returned to a day whose date has changed since it left. */
export function reportReturnedEvents(
  transaction: MergeTransaction,
  previousRecords: readonly PreviousRecord[],
): void {
  const { initialState, state } = transaction;
  for (const { id, dayDate } of previousRecords) {
    const event = state.event.get(id);
    const undoneEvent = initialState.event.get(id);
    const day = event && state.day.get(event.dayId);
    const hasReturned = undoneEvent?.isDeleted || undoneEvent?.dayId !== event?.dayId;
    if (hasReturned && event?.isDeleted === false && day?.isDeleted === false) {
      reportChangedDate(transaction, event, dayDate, day);
    }
  }
}
