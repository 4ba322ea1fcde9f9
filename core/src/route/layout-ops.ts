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
import type { DayLayout } from './day-layouts.ts';
import { listChangedPlacements, previewLayout, type EventPlacement } from './event-placements.ts';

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
  return [
    ...buildUpdateOps(state, 'event', event.id, { dayId, nightCount }).map((op) => ({
      ...op,
      dayDate,
    })),
    ...buildBookedDateOps(state, event, dayDate),
  ];
}

/**
 * Returns the ops of `layout`, for one change set. A day record stays with its date, and events,
 * notes and destinations move between the records. Bookings and journeys keep their dates, unless
 * `movesFixedEvents` is set.
 */
export function buildLayoutOps(
  state: TripState,
  layout: DayLayout,
  { movesFixedEvents = false } = {},
): EditResult {
  const plan = getTripPlan(state);
  const { startDate, slots } = layout;
  const endDate = addDaysToDate(startDate, slots.length - 1);
  const places = new PlaceResolver(state);
  const targetDays = slots.map(({ sourceDays, destination }, index): TargetDay => {
    const date = addDaysToDate(startDate, index);
    const day = plan.days.find((candidate) => candidate.date === date);
    const destinationPlaceId = places.resolvePlaceId(destination, day?.destinationPlaceId ?? null);
    return {
      id: day?.id ?? createId(),
      date,
      index,
      note: joinDayNotes(sourceDays),
      destinationPlaceId,
    };
  });

  const refusal = findDateRefusal({ startDate, endDate }) ?? findNoteRefusal(targetDays);
  if (refusal) {
    return refusal;
  }
  const blockingEvent = previewLayout(plan, layout).blockingEvents.at(0);
  if (blockingEvent && !movesFixedEvents) {
    return { status: 'refused', error: { code: 'event_outside_trip', title: blockingEvent.title } };
  }

  const ops = [
    ...buildUpdateOps(state, 'trip', plan.id, { startDate, endDate }),
    ...places.createOps,
    ...targetDays.flatMap(({ id, ...fields }) =>
      state.day.has(id)
        ? buildUpdateOps(state, 'day', id, fields)
        : buildCreateOp(state, 'day', id, fields),
    ),
    ...listChangedPlacements(plan, layout)
      .filter(({ event }) => movesFixedEvents || !hasFixedTime(event))
      .flatMap((placement) => buildPlacementOps(state, placement, targetDays)),
    ...plan.days
      .filter(({ date }) => date < startDate || date > endDate)
      .flatMap(({ id, date }) => {
        const nearestDay = targetDays[date < startDate ? 0 : slots.length - 1];
        return buildDayDeletionOps(state, id, nearestDay.id);
      }),
  ];
  return { status: 'ok', ops };
}
