import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getCheckOutDate, getTripPlan, type PlanDay, type PlanEvent } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { countDaysBetween, listDates, type LocalDate } from '../time/index.ts';
import type { EditResult } from '../events/edit-result.ts';
import {
  buildBookedDateOps,
  buildDayDeletionOps,
  findDateRefusal,
  findNoteRefusal,
  joinDayNotes,
} from './day-ops.ts';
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

function listTargetDays(change: DateChange, mappings: DayMapping[]): TargetDay[] {
  return listDates(change.startDate, change.endDate).map((date, index) => {
    const sources = mappings.filter((mapping) => mapping.index === index);
    const keptDay = sources.find(({ isRemoved }) => !isRemoved)?.day;
    const sourceDays = sources.map(({ day }) => day);
    const note = joinDayNotes(sourceDays);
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

/** An expense follows its day's events, or loses its day. */
function buildRemovalOps(
  state: TripState,
  removedMappings: DayMapping[],
  targetDays: TargetDay[],
  action: RemovedDayAction,
): Op[] {
  return removedMappings.flatMap(({ day, index }) => {
    const dayId = action === 'move' ? targetDays[index].id : null;
    const deletedEvents = action === 'move' ? [] : day.events;
    return [
      ...deletedEvents.map((event) => buildDeleteOp(state, 'event', event.id)),
      ...buildDayDeletionOps(state, day.id, dayId),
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
  const noteRefusal = findNoteRefusal(targetDays);
  if (noteRefusal) {
    return noteRefusal;
  }
  const { startDate, endDate } = change;
  const removedMappings = mappings.filter(({ isRemoved }) => isRemoved);
  const ops = [
    ...buildUpdateOps(state, 'trip', plan.id, { startDate, endDate }),
    ...targetDays.flatMap((target) => [
      ...buildDayOps(state, target),
      ...buildEventMoveOps(state, target, change),
      ...target.sourceDays
        .flatMap((day) => day.events)
        .flatMap((event) => buildBookedDateOps(state, event, target.date)),
    ]),
    ...buildRemovalOps(state, removedMappings, targetDays, action),
  ];
  return { status: 'ok', ops };
}
