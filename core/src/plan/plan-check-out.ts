import type { TravelMode } from '../schemas/index.ts';
import {
  convertToInstant,
  convertToWallClock,
  MS_PER_MINUTE,
  type LocalTime,
} from '../time/index.ts';
import { estimateTravelMinutes, findLeg } from '../travel/index.ts';
import { getArrivalLeadMinutes } from './arrival-lead.ts';
import { isBlockingEvent, isVisit } from './plan-queries.ts';
import type { PlanDay, PlanEvent, TimedPlanEvent } from './trip-plan.ts';

/** From a visit this near, the traveller goes back to the stay to check out. */
const MAX_RETURN_DISTANCE_M = 1_000;

export interface PlannedCheckOut {
  /** The event that the check-out follows, such as breakfast; null if it opens the day. */
  previousEvent: TimedPlanEvent | null;
  /** Null if the traveller has to leave before `day` begins. */
  time: LocalTime | null;
}

/** Brings the check-out forward from `latestTime` to when the traveller must leave for an event. */
export function planCheckOut(
  stay: PlanEvent,
  day: PlanDay,
  latestTime: LocalTime,
  travelMode: TravelMode,
): PlannedCheckOut {
  let instant = convertToInstant(day.date, latestTime, stay.startZone);
  let previousEvent: TimedPlanEvent | null = null;
  for (const event of day.events.filter(isBlockingEvent)) {
    const distanceM = findLeg(stay.place, event, travelMode)?.distanceM ?? 0;
    if (!isVisit(event) || distanceM > MAX_RETURN_DISTANCE_M || event.endInstant > instant) {
      const minutes = estimateTravelMinutes(
        stay.place,
        event.place,
        travelMode,
        event.legOverrides,
      );
      const leadMs = (minutes + getArrivalLeadMinutes(event)) * MS_PER_MINUTE;
      instant = Math.min(instant, event.startInstant - leadMs);
      break;
    }
    previousEvent = event;
  }
  const earliest = previousEvent?.startInstant ?? -Infinity;
  const { date, time } = convertToWallClock(Math.max(instant, earliest), stay.startZone);
  return { previousEvent, time: date === day.date ? time : null };
}
