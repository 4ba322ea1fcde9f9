import type { PlanEvent } from '../plan/index.ts';
import { shiftTime, type LocalTime } from '../time/index.ts';
import { findMealWindow, type StartLimits, type Stop } from './stop.ts';

const EVENING_START_TIME = '18:00';
/** How far a meal outside the usual windows, such as afternoon tea, may move. */
const MEAL_TOLERANCE_MINUTES = 45;

function getMealLimits(startTime: LocalTime): StartLimits {
  return (
    findMealWindow(startTime) ?? {
      earliestStart: shiftTime(startTime, -MEAL_TOLERANCE_MINUTES),
      latestStart: shiftTime(startTime, MEAL_TOLERANCE_MINUTES),
    }
  );
}

function getStartLimits({ type, startTime }: PlanEvent): StartLimits {
  if (startTime === null) {
    return {};
  }
  if (type === 'meal') {
    return getMealLimits(startTime);
  }
  return startTime < EVENING_START_TIME
    ? { latestStart: EVENING_START_TIME }
    : { earliestStart: startTime };
}

/**
 * Returns the stop that retimes `event`. A meal stays in its window, a daytime visit in the daytime,
 * and an evening event starts no earlier than it does.
 */
export function convertEventToStop(event: PlanEvent): Stop {
  const { id, durationMin, place, startZone, legOverrides } = event;
  return { id, durationMin, place, legOverrides, timezone: startZone, ...getStartLimits(event) };
}
