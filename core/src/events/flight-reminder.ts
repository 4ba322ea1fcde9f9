import type { PlanDay, TripPlan } from '../plan/index.ts';
import type { Coordinates } from '../schemas/index.ts';
import { AIRPORT_BUFFER_MINUTES, estimateTravelMinutes, isSameRegion } from '../travel/index.ts';

/** Also stands for the way from home, which the trip does not know. */
const MIN_TRANSFER_MINUTES = 60;
const PREPARATION_MINUTES = 15;
const ROUNDING_MINUTES = 30;

/** Returns how long before a flight from `airport` the traveller should get ready to leave. */
export function suggestFlightReminderMinutes(
  plan: TripPlan,
  day: PlanDay,
  airport: Coordinates | null | undefined,
): number {
  const origin = plan.dayLocations[day.index].start;
  const travelMinutes =
    origin && airport && isSameRegion(origin, airport)
      ? estimateTravelMinutes(origin, airport, plan.travelMode)
      : 0;
  const transferMinutes = Math.max(travelMinutes + PREPARATION_MINUTES, MIN_TRANSFER_MINUTES);
  return (
    AIRPORT_BUFFER_MINUTES.before + Math.ceil(transferMinutes / ROUNDING_MINUTES) * ROUNDING_MINUTES
  );
}
