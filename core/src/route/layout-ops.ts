import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { EditResult } from '../events/index.ts';
import { PlaceResolver } from '../places/place-resolver.ts';
import { getTripPlan, hasFixedTime } from '../plan/index.ts';
import type { Fields, Op } from '../schemas/index.ts';
import { addDaysToDate } from '../time/index.ts';
import {
  buildBookedDateOps,
  buildDayDeletionOps,
  findDateRefusal,
  findNoteRefusal,
  joinDayNotes,
} from '../trip-dates/day-ops.ts';
import { holdNights, type DayLayout } from './day-layouts.ts';
import { buildDestinationZoneOps } from './destination-zone-ops.ts';
import {
  hasHeldArrival,
  isOutsideLayout,
  listPlacements,
  type EventPlacement,
} from './event-placements.ts';

type TargetDay = Fields<'day'> & { id: string };

function buildPlacementOps(
  state: TripState,
  { event, slotIndex, nightCount }: EventPlacement,
  targetDays: TargetDay[],
): Op[] {
  if (slotIndex === -1) {
    return [buildDeleteOp(state, 'event', event.id)];
  }
  const { id: dayId, date: dayDate } = targetDays[slotIndex];
  // It names `dayId` even if the event moves with its day, so that a concurrent move rejects the set.
  const op: Op = {
    op: 'update',
    entity: 'event',
    id: event.id,
    before: { dayId: event.dayId, nightCount: event.nightCount },
    after: { dayId, nightCount },
    dayDate,
  };
  return [op, ...buildBookedDateOps(state, event, dayDate)];
}

/**
 * Returns the ops of `layout`, for one change set. The day records change their dates and take their
 * events along, so most events need no op. The merge keeps bookings and journeys on their dates (see
 * `holdDatedRecords`), unless `movesFixedEvents` is set.
 */
export function buildLayoutOps(
  state: TripState,
  requestedLayout: DayLayout,
  { movesFixedEvents = false } = {},
): EditResult {
  const plan = getTripPlan(state);
  const keepsRoute =
    requestedLayout.isReordering && !movesFixedEvents && hasHeldArrival(plan, requestedLayout);
  const layout = keepsRoute ? holdNights(plan, requestedLayout) : requestedLayout;
  const { startDate, slots } = layout;
  const endDate = addDaysToDate(startDate, slots.length - 1);
  const places = new PlaceResolver(state);
  const targetDays = slots.map(({ sourceDays, destination }, index): TargetDay => {
    const day = sourceDays.at(0);
    return {
      id: day?.id ?? createId(),
      date: addDaysToDate(startDate, index),
      index,
      note: joinDayNotes(sourceDays),
      destinationPlaceId: places.resolvePlaceId(destination, day?.destinationPlaceId ?? null),
    };
  });

  const refusal = findDateRefusal({ startDate, endDate }) ?? findNoteRefusal(targetDays);
  if (refusal) {
    return refusal;
  }
  const placements = listPlacements(plan, layout);
  const blockingEvent = placements.find(
    ({ event }) => hasFixedTime(event) && isOutsideLayout(event, layout),
  )?.event;
  if (blockingEvent && !movesFixedEvents) {
    return { status: 'refused', error: { code: 'event_outside_trip', title: blockingEvent.title } };
  }

  const needsOp = ({ event, slotIndex, nightCount, isChanged }: EventPlacement): boolean =>
    hasFixedTime(event)
      ? movesFixedEvents && isChanged
      : targetDays[slotIndex]?.id !== event.dayId || nightCount !== event.nightCount;
  const targetIds = new Set(targetDays.map(({ id }) => id));
  const ops = [
    ...buildUpdateOps(state, 'trip', plan.id, { startDate, endDate }),
    ...places.createOps,
    ...targetDays.flatMap((day) =>
      state.day.get(day.id)?.isDeleted === false
        ? buildUpdateOps(state, 'day', day.id, day)
        : buildCreateOp(state, 'day', day.id, day),
    ),
    ...placements
      .filter(needsOp)
      .flatMap((placement) => buildPlacementOps(state, placement, targetDays)),
    ...buildDestinationZoneOps(state, slots),
    ...plan.days
      .filter(({ id }) => !targetIds.has(id))
      .flatMap(({ id, date }) => {
        const nearestDay =
          targetDays.find((day) => day.date >= date) ?? targetDays[slots.length - 1];
        return buildDayDeletionOps(state, id, nearestDay.id);
      }),
  ];
  return { status: 'ok', ops };
}
