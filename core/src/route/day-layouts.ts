import type { PlaceInput } from '../places/index.ts';
import { getPlanDay, type PlanDay, type TripPlan } from '../plan/index.ts';
import { addDaysToDate, type LocalDate } from '../time/index.ts';

/** What one date holds after the days are rearranged. */
export interface DaySlot {
  /** The days whose events and notes it takes. */
  sourceDays: PlanDay[];
  /** The index of the day whose night's stay it takes; null for none. */
  nightIndex: number | null;
  destination: PlaceInput | null;
}

/** A rearrangement of a trip's days. The events and the note of a day in no slot are deleted. */
export interface DayLayout {
  startDate: LocalDate;
  /** One per date, from `startDate`. */
  slots: DaySlot[];
  /** Whether it only puts the trip's days in another order. */
  isReordering?: boolean;
}

function listSlots({ days }: TripPlan): DaySlot[] {
  return days.map((day) => ({
    sourceDays: [day],
    nightIndex: Math.max(0, Math.min(day.index, days.length - 2)),
    destination: day.destination,
  }));
}

/** Returns the reordering `layout` with each night's destination and stay on its present date. */
export function holdNights(plan: TripPlan, layout: DayLayout): DayLayout {
  const slots = listSlots(plan).map((slot, index) => ({
    ...slot,
    sourceDays: layout.slots[index].sourceDays,
  }));
  return { ...layout, slots };
}

export function createSwapLayout(plan: TripPlan, dayId: string, otherDayId: string): DayLayout {
  const { index } = getPlanDay(plan, dayId);
  const otherIndex = getPlanDay(plan, otherDayId).index;
  const slots = listSlots(plan);
  [slots[index], slots[otherIndex]] = [slots[otherIndex], slots[index]];
  return { startDate: plan.startDate, slots, isReordering: true };
}

/** Puts a day on the date of `targetDayId`. The days between the two shift by one. */
export function createMoveLayout(plan: TripPlan, dayId: string, targetDayId: string): DayLayout {
  const slots = listSlots(plan);
  const movedSlots = slots.splice(getPlanDay(plan, dayId).index, 1);
  slots.splice(getPlanDay(plan, targetDayId).index, 0, ...movedSlots);
  return { startDate: plan.startDate, slots, isReordering: true };
}

/**
 * Adds an empty day at `index`, which continues the night before it. At index 0 the trip starts a
 * day earlier; otherwise it ends a day later.
 */
export function createInsertionLayout(plan: TripPlan, index: number): DayLayout {
  const slots = listSlots(plan);
  slots.splice(index, 0, { ...slots[Math.max(0, index - 1)], sourceDays: [] });
  return { startDate: addDaysToDate(plan.startDate, index === 0 ? -1 : 0), slots };
}

/**
 * Takes a day out of a trip of two days or more. Without its first day the trip starts a day later;
 * otherwise it ends a day earlier. With `keepsContent`, a neighbour takes its events and its note.
 */
export function createRemovalLayout(
  plan: TripPlan,
  dayId: string,
  keepsContent: boolean,
): DayLayout {
  const day = getPlanDay(plan, dayId);
  const slots = listSlots(plan).filter((_, index) => index !== day.index);
  if (keepsContent) {
    const neighbours = slots.slice(Math.max(0, day.index - 1), day.index + 1);
    const slot = neighbours.find(({ destination }) => destination === day.destination);
    (slot ?? neighbours[0]).sourceDays.push(day);
  }
  return { startDate: addDaysToDate(plan.startDate, day.index === 0 ? 1 : 0), slots };
}
