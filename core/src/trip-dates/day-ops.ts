import {
  buildDeleteOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import type { EditRefusal } from '../events/index.ts';
import { MAX_NOTE_LENGTH, MAX_TRIP_DAYS } from '../limits.ts';
import type { PlanEvent } from '../plan/index.ts';
import type { Op, Trip } from '../schemas/index.ts';
import { countDaysBetween, type LocalDate } from '../time/index.ts';

export function findDateRefusal({
  startDate,
  endDate,
}: Pick<Trip, 'startDate' | 'endDate'>): EditRefusal | null {
  if (endDate < startDate) {
    return { status: 'refused', error: { code: 'end_before_start' } };
  }
  if (countDaysBetween(startDate, endDate) >= MAX_TRIP_DAYS) {
    return { status: 'refused', error: { code: 'too_many_days', maxDayCount: MAX_TRIP_DAYS } };
  }
  return null;
}

export function joinDayNotes(days: readonly { note: string }[]): string {
  return days
    .map((day) => day.note)
    .filter(Boolean)
    .join('\n\n');
}

export function findNoteRefusal(days: readonly { note: string }[]): EditRefusal | null {
  return days.some(({ note }) => note.length > MAX_NOTE_LENGTH)
    ? { status: 'refused', error: { code: 'notes_too_long' } }
    : null;
}

/** Records the real date of a booking that has none, before its event leaves it for `targetDate`. */
export function buildBookedDateOps(
  state: TripState,
  { booking, date }: PlanEvent,
  targetDate: LocalDate,
): Op[] {
  return booking?.bookedDate === null && date !== targetDate
    ? buildUpdateOps(state, 'booking', booking.id, { bookedDate: date })
    : [];
}

/** Money that was spent is never deleted: the day's expenses go to `expenseDayId`. */
export function buildDayDeletionOps(
  state: TripState,
  dayId: string,
  expenseDayId: string | null,
): Op[] {
  return [
    ...listLiveRecords(state.expense)
      .filter((expense) => expense.dayId === dayId)
      .flatMap(({ id }) => buildUpdateOps(state, 'expense', id, { dayId: expenseDayId }))
      .map((op) => ({ ...op, dayDate: state.day.get(dayId)?.date })),
    buildDeleteOp(state, 'day', dayId),
  ];
}
