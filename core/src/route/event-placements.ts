import {
  getNightCount,
  hasFixedTime,
  getPlanDay,
  isVisit,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import { countDaysBetween } from '../time/index.ts';
import type { DayLayout } from './day-layouts.ts';

interface EventPosition {
  /** The index of its slot, or -1 if the event is deleted. */
  slotIndex: number;
  nightCount: number | null;
}

export interface EventPlacement extends EventPosition {
  event: PlanEvent;
  /** Whether the event is deleted, or changes its date or its nights. */
  isChanged: boolean;
}

export interface LayoutPreview {
  /** The fixed events that keep their date although their day moves or goes. */
  heldEvents: PlanEvent[];
  /** Those of `heldEvents` whose date would be outside the trip. */
  blockingEvents: PlanEvent[];
  /** The other events that change their date or their nights. */
  movedEvents: PlanEvent[];
  /** The events of the days without a slot. A fixed event is never deleted. */
  deletedEvents: PlanEvent[];
}

/** A stay follows its nights if they remain consecutive, and otherwise keeps its dates. */
function placeStay(event: PlanEvent, plan: TripPlan, layout: DayLayout): EventPosition | undefined {
  const day = getPlanDay(plan, event.dayId);
  const checkOutIndex = day.index + getNightCount(event);
  const indexes = layout.slots
    .slice(0, -1)
    .flatMap(({ nightIndex }, index) =>
      nightIndex !== null && day.index <= nightIndex && nightIndex < checkOutIndex ? index : [],
    );
  if (indexes.length === 0) {
    return undefined;
  }
  if (indexes.at(-1) !== indexes[0] + indexes.length - 1) {
    const slotIndex = countDaysBetween(layout.startDate, day.date);
    return layout.slots[slotIndex] && { slotIndex, nightCount: event.nightCount };
  }
  const nightCountAfterTrip = Math.max(0, checkOutIndex - (plan.days.length - 1));
  const nightCount = indexes.length + nightCountAfterTrip;
  return {
    slotIndex: indexes[0],
    nightCount: nightCount === getNightCount(event) ? event.nightCount : nightCount,
  };
}

/** Returns where `layout` puts each event, fixed or not. */
export function listPlacements(plan: TripPlan, layout: DayLayout): EventPlacement[] {
  return plan.days.flatMap((day) => {
    const daySlotIndex = layout.slots.findIndex(({ sourceDays }) => sourceDays.includes(day));
    const sameDateIndex = countDaysBetween(layout.startDate, day.date);
    const nearestIndex = Math.min(Math.max(sameDateIndex, 0), layout.slots.length - 1);
    return day.events.map((event) => {
      const stayPosition = event.type === 'lodging' ? placeStay(event, plan, layout) : undefined;
      const { slotIndex, nightCount } = stayPosition ?? {
        slotIndex: daySlotIndex === -1 && hasFixedTime(event) ? nearestIndex : daySlotIndex,
        nightCount: event.nightCount,
      };
      const isChanged =
        slotIndex === -1 || slotIndex !== sameDateIndex || nightCount !== event.nightCount;
      return { event, slotIndex, nightCount, isChanged };
    });
  });
}

export function isOutsideLayout({ date }: PlanEvent, { startDate, slots }: DayLayout): boolean {
  return !slots[countDaysBetween(startDate, date)];
}

/** Tells what `layout` would affect, so that the screen can ask before it builds the ops. */
export function previewLayout(plan: TripPlan, layout: DayLayout): LayoutPreview {
  const placements = listPlacements(plan, layout).filter(({ isChanged }) => isChanged);
  const events = placements.flatMap(({ event, slotIndex }) => (slotIndex === -1 ? [] : event));
  const heldEvents = events.filter(hasFixedTime);
  return {
    heldEvents,
    blockingEvents: heldEvents.filter((event) => isOutsideLayout(event, layout)),
    movedEvents: events.filter((event) => !hasFixedTime(event)),
    deletedEvents: placements.flatMap(({ event, slotIndex }) => (slotIndex === -1 ? event : [])),
  };
}

/** Whether `layout` holds a journey or a check-in on the first day at a destination. */
export function hasHeldArrival(plan: TripPlan, layout: DayLayout): boolean {
  return previewLayout(plan, layout).heldEvents.some((event) => {
    const { index, destination } = getPlanDay(plan, event.dayId);
    return !isVisit(event) && destination && destination !== plan.days[index - 1]?.destination;
  });
}
