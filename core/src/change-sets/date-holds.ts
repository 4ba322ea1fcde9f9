import type { Day, Expense, Op, TripEvent } from '../schemas/index.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { hasValues } from './field-values.ts';
import { listChildren } from './relations.ts';
import { listLiveDays, listLiveRecords, type TripState } from './trip-state.ts';

type DatedRecord = { entity: 'event'; record: TripEvent } | { entity: 'expense'; record: Expense };

/** A record that belongs on `date`, and the live day nearest to that date. */
type DateHold = DatedRecord & { date: LocalDate | undefined; day: Day };

/** `days` is in order. Without `date`, returns the first. */
export function findNearestDay(days: readonly Day[], date: LocalDate = days[0].date): Day {
  return days[Math.min(Math.max(countDaysBetween(days[0].date, date), 0), days.length - 1)];
}

/** Is `hasFixedTime` for a record. */
export function isFixedEvent(state: TripState, event: TripEvent): boolean {
  return (
    isJourney(event) || listChildren(state, { entity: 'event', id: event.id }, 'part').length > 0
  );
}

/** Leaves out an op whose `dayId` lost the merge that gave `state`. */
export function mapOpDatesByRecordId(
  state: TripState,
  ops: readonly Op[],
): Map<string, LocalDate | undefined> {
  const datedOps = ops.filter(
    ({ entity, id, after, dayDate }) =>
      dayDate && hasValues(state[entity].get(id) ?? {}, { dayId: after?.dayId }),
  );
  return new Map(datedOps.map(({ id, dayDate }) => [id, dayDate]));
}

/** A day that moves within the trip changes its date and its index; a date change alters only one. */
function hasMoved({ id, date, index }: Day, state: TripState): boolean {
  const day = state.day.get(id);
  return day?.isDeleted === false && day.date !== date && day.index !== index;
}

/**
 * Returns the bookings, journeys and expenses of the days that moved between `earlierState` and
 * `state`. Each keeps its earlier date, unless one of `ops` gives it a `dayDate`.
 */
export function listDateHolds(
  earlierState: TripState,
  state: TripState,
  ops: readonly Op[],
): DateHold[] {
  if (earlierState.day === state.day) {
    return [];
  }
  const movedDays = listLiveDays(earlierState).filter((day) => hasMoved(day, state));
  const earlierDates = new Map(movedDays.map(({ id, date }) => [id, date]));
  const isOnMovedDay = ({ dayId }: TripEvent | Expense): boolean => earlierDates.has(dayId ?? '');
  const bookedIds = new Set(listLiveRecords(state.booking).map(({ eventId }) => eventId));
  const events = listLiveRecords(state.event).filter(
    (event) => (isJourney(event) || bookedIds.has(event.id)) && isOnMovedDay(event),
  );
  const expenses = listLiveRecords(state.expense).filter(isOnMovedDay);
  const datedRecords: DatedRecord[] = [
    ...events.map((record) => ({ entity: 'event' as const, record })),
    ...expenses.map((record) => ({ entity: 'expense' as const, record })),
  ];
  const days = listLiveDays(state);
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const opDates = mapOpDatesByRecordId(state, ops);
  return datedRecords.map((datedRecord) => {
    const { id, dayId } = datedRecord.record;
    const date = opDates.get(id) ?? earlierDates.get(dayId ?? '');
    return { date, day: dayByDate.get(date ?? '') ?? findNearestDay(days, date), ...datedRecord };
  });
}
