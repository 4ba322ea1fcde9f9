import type { TripState } from '../change-sets/index.ts';
import { buildZoneChangeOps } from '../events/booking-ops.ts';
import { getTripPlan, type PlanDay } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';
import type { DaySlot } from './day-layouts.ts';

/** A place or a journey shows where the traveller is, so a day that has one keeps its zones. */
function buildDayZoneOps(state: TripState, day: PlanDay, timezone: string): Op[] {
  const previousZone = day.destination?.timezone ?? getTripPlan(state).timezone;
  if (timezone === previousZone || day.events.some((event) => event.place || isJourney(event))) {
    return [];
  }
  return day.events
    .filter(({ startZone }) => startZone === previousZone)
    .flatMap((event) => buildZoneChangeOps(state, event, timezone));
}

/** Gives the events that had their day's zone that of its destination in `slots`. */
export function buildDestinationZoneOps(
  state: TripState,
  slots: readonly Pick<DaySlot, 'sourceDays' | 'destination'>[],
): Op[] {
  return slots.flatMap((slot, index) => {
    // The last day has no night, and repeats the destination before it.
    const timezone = (slots[Math.min(index, slots.length - 2)] ?? slot).destination?.timezone;
    return timezone ? slot.sourceDays.flatMap((day) => buildDayZoneOps(state, day, timezone)) : [];
  });
}
