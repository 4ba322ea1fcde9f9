import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { MAX_NOTE_LENGTH, MAX_TRIP_DAYS } from '../limits.ts';
import { getCheckOutDate, getTripPlan, type PlanDay, type PlanEvent } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { countDaysBetween, listDates, type LocalDate } from '../time/index.ts';
import type { EditRefusal, EditResult } from '../events/edit-result.ts';
import { mapDays, type DateChange, type DayMapping } from './preview-date-change.ts';
import { SORT_ORDER_GAP } from '../events/sort-order.ts';

/** What happens to the events and notes of the days that a date change removes. */
export type RemovedDayAction = 'move' | 'delete';

interface TargetDay {
  id: string;
  date: LocalDate;
  index: number;
  note: string;
  /** The existing day that becomes this one. */
  keptDay: PlanDay | undefined;
  /** `keptDay` and the removed days that are merged into it, in their old order. */
  sourceDays: PlanDay[];
}

function findDateRefusal({ startDate, endDate }: DateChange): EditRefusal | null {
  if (endDate < startDate) {
    return {
      status: 'refused',
      error: { code: 'end_before_start' },
    };
  }
  if (countDaysBetween(startDate, endDate) >= MAX_TRIP_DAYS) {
    return {
      status: 'refused',
      error: { code: 'too_many_days', maxDayCount: MAX_TRIP_DAYS },
    };
  }
  return null;
}

function listTargetDays(change: DateChange, mappings: DayMapping[]): TargetDay[] {
  return listDates(change.startDate, change.endDate).map((date, index) => {
    const sources = mappings.filter((mapping) => mapping.index === index);
    const keptDay = sources.find(({ isRemoved }) => !isRemoved)?.day;
    const sourceDays = sources.map(({ day }) => day);
    const note = sourceDays
      .map((day) => day.note)
      .filter(Boolean)
      .join('\n\n');
    return { id: keptDay?.id ?? createId(), date, index, note, keptDay, sourceDays };
  });
}

function buildDayOps(state: TripState, { id, date, index, note, keptDay }: TargetDay): Op[] {
  return keptDay
    ? buildUpdateOps(state, 'day', id, { date, index, note })
    : [buildCreateOp(state, 'day', id, { date, index, note })];
}

/** A stay that is under way on `date`, the trip's new first day, keeps its check-out date. */
function countRemainingNights(event: PlanEvent, date: LocalDate): number | null {
  const isOngoing = event.type === 'lodging' && event.date < date && date < getCheckOutDate(event);
  return isOngoing ? countDaysBetween(date, getCheckOutDate(event)) : event.nightCount;
}

/** Puts the events of earlier removed days before the day's own, and those of later ones after. */
function buildEventMoveOps(state: TripState, target: TargetDay, { mode }: DateChange): Op[] {
  if (target.sourceDays.every((day) => day === target.keptDay)) {
    return [];
  }
  const events = target.sourceDays.flatMap((day) => day.events);
  const keptSortOrders = target.keptDay?.events.map((event) => event.sortOrder) ?? [];
  const keptIndex = events.findIndex((event) => event.dayId === target.id);
  const lowestSortOrder = Math.min(0, ...keptSortOrders);
  const highestSortOrder = Math.max(0, ...keptSortOrders);
  return events.flatMap((event, index) => {
    if (event.dayId === target.id) {
      return [];
    }
    const baseSortOrder = index < keptIndex ? lowestSortOrder : highestSortOrder;
    return buildUpdateOps(state, 'event', event.id, {
      dayId: target.id,
      sortOrder: baseSortOrder + (index - keptIndex) * SORT_ORDER_GAP,
      nightCount:
        mode === 'keep_dates' ? countRemainingNights(event, target.date) : event.nightCount,
    }).map((op) => ({ ...op, dayDate: target.date }));
  });
}

/** Records the real date of each booking that has none, before its event leaves that date. */
function buildBookedDateOps(state: TripState, target: TargetDay): Op[] {
  return target.sourceDays
    .filter((day) => day.date !== target.date)
    .flatMap((day) => day.events)
    .flatMap(({ booking, date }) =>
      booking?.bookedDate === null
        ? buildUpdateOps(state, 'booking', booking.id, { bookedDate: date })
        : [],
    );
}

/** Money that was spent is never deleted: an expense follows its day's events, or loses its day. */
function buildRemovalOps(
  state: TripState,
  removedMappings: DayMapping[],
  targetDays: TargetDay[],
  action: RemovedDayAction,
): Op[] {
  const expenses = listLiveRecords(state.expense);
  return removedMappings.flatMap(({ day, index }) => {
    const dayId = action === 'move' ? targetDays[index].id : null;
    const deletedEvents = action === 'move' ? [] : day.events;
    return [
      ...deletedEvents.map((event) => buildDeleteOp(state, 'event', event.id)),
      ...expenses
        .filter((expense) => expense.dayId === day.id)
        .flatMap((expense) => buildUpdateOps(state, 'expense', expense.id, { dayId })),
      buildDeleteOp(state, 'day', day.id),
    ];
  });
}

/** Changes the trip's dates. `move` puts the content of each removed day on the nearest day left. */
export function buildDateChangeOps(
  state: TripState,
  change: DateChange,
  action: RemovedDayAction = 'move',
): EditResult {
  const refusal = findDateRefusal(change);
  if (refusal) {
    return refusal;
  }
  const plan = getTripPlan(state);
  const mappings = mapDays(plan, change);
  const targetDays = listTargetDays(
    change,
    mappings.filter(({ isRemoved }) => !isRemoved || action === 'move'),
  );
  if (targetDays.some(({ note }) => note.length > MAX_NOTE_LENGTH)) {
    return { status: 'refused', error: { code: 'notes_too_long' } };
  }
  const { startDate, endDate } = change;
  const removedMappings = mappings.filter(({ isRemoved }) => isRemoved);
  const ops = [
    ...buildUpdateOps(state, 'trip', plan.id, { startDate, endDate }),
    ...targetDays.flatMap((target) => [
      ...buildDayOps(state, target),
      ...buildEventMoveOps(state, target, change),
      ...buildBookedDateOps(state, target),
    ]),
    ...buildRemovalOps(state, removedMappings, targetDays, action),
  ];
  return { status: 'ok', ops };
}
