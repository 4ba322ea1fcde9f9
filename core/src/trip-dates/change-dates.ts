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
import {
  isShortenedStay,
  mapDays,
  type DateChange,
  type DayMapping,
} from './preview-date-change.ts';
import { SORT_ORDER_GAP } from '../events/sort-order.ts';

/** What happens to the events and notes of the days that a date change removes. */
export type RemovedDayAction = 'move' | 'delete';

interface TargetDay {
  id: string;
  date: LocalDate;
  index: number;
  note: string;
  destinationPlaceId: string | null;
  /** The existing day that becomes this one. */
  keptDay: PlanDay | undefined;
  /** `keptDay` and the removed days that are merged into it, in their old order. */
  sourceDays: PlanDay[];
}

/** Returns what outlives the deletion of `day`: the stays that have nights left. */
function keepShortenedStays(day: PlanDay, change: DateChange): PlanDay {
  return { ...day, note: '', events: day.events.filter((event) => isShortenedStay(event, change)) };
}

function listTargetDays(
  change: DateChange,
  mappings: DayMapping[],
  action: RemovedDayAction,
): TargetDay[] {
  return listDates(change.startDate, change.endDate).map((date, index) => {
    const sources = mappings.filter((mapping) => mapping.index === index);
    const keptDay = sources.find(({ isRemoved }) => !isRemoved)?.day;
    const sourceDays = sources.map(({ day, isRemoved }) =>
      isRemoved && action === 'delete' ? keepShortenedStays(day, change) : day,
    );
    // A new day takes the destination of the nearest old one.
    const { destination } =
      keptDay ?? mappings[index < mappings[0].index ? 0 : mappings.length - 1].day;
    return {
      id: keptDay?.id ?? createId(),
      date,
      index,
      note: joinDayNotes(sourceDays),
      destinationPlaceId: destination?.id ?? null,
      keptDay,
      sourceDays,
    };
  });
}

function listSourceEvents({ sourceDays }: TargetDay): PlanEvent[] {
  return sourceDays.flatMap((day) => day.events);
}

function buildDayOps(state: TripState, { id, keptDay, sourceDays, ...fields }: TargetDay): Op[] {
  return keptDay
    ? buildUpdateOps(state, 'day', id, fields)
    : [buildCreateOp(state, 'day', id, fields)];
}

/** Puts the events of earlier removed days before the day's own, and those of later ones after. */
function buildEventMoveOps(state: TripState, target: TargetDay, change: DateChange): Op[] {
  if (target.sourceDays.every((day) => day === target.keptDay)) {
    return [];
  }
  const events = listSourceEvents(target);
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
      nightCount: isShortenedStay(event, change)
        ? countDaysBetween(target.date, getCheckOutDate(event))
        : event.nightCount,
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
    const keptEvents = new Set(listSourceEvents(targetDays[index]));
    const dayId = action === 'move' ? targetDays[index].id : null;
    const deletedEvents = day.events.filter((event) => !keptEvents.has(event));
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
  const targetDays = listTargetDays(change, mappings, action);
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
      ...listSourceEvents(target).flatMap((event) => buildBookedDateOps(state, event, target.date)),
    ]),
    ...buildRemovalOps(state, removedMappings, targetDays, action),
  ];
  return { status: 'ok', ops };
}
