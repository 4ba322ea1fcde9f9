import {
  convertTimeToMinutes,
  DEFAULT_DAY_START,
  estimateTravelMinutes,
  isBlockingEvent,
  shiftTime,
  type LocalTime,
} from '@daybyday/core';
import { rankByValue } from '../planning/candidate.ts';
import { getEarlierTime } from '../planning/compare-times.ts';
import type { DayPlanner } from '../planning/day-planner.ts';

const NOON_MINUTE = 12 * 60;
const DELAY_STEP_MINUTES = 30;
/** A gap of this length is slack, and is not closed. */
const SLACK_MINUTES = 15;
const EMPTY_MORNING = { minGapMinutes: 120, maxDetourMinutes: 20 };
const MAX_LUNCH_WAIT_MINUTES = 45;

interface Gap {
  /** Without the travel to the stop that ends it. */
  minutes: number;
  /** The start of that stop. */
  endTime: LocalTime;
}

/** Returns the idle time before each scheduled stop, if it begins in the morning. */
function listMorningGaps(planner: DayPlanner): Gap[] {
  const { scheduledStops, day, plan, limits } = planner;
  const periods = [
    ...day.events.filter(isBlockingEvent),
    ...scheduledStops.map(({ stop, startTime }) => ({ startTime, durationMin: stop.durationMin })),
  ];
  return scheduledStops.flatMap(({ stop, startTime }) => {
    const freeMinute = Math.max(
      convertTimeToMinutes(limits.earliestStart ?? DEFAULT_DAY_START),
      ...periods
        .filter((period) => period.startTime < startTime)
        .map((period) => convertTimeToMinutes(period.startTime) + period.durationMin),
    );
    const origin = planner.findNeighbors(startTime).previous?.place ?? limits.startLocation ?? null;
    const travelMinutes = estimateTravelMinutes(origin, stop.place, plan.travelMode);
    const minutes = convertTimeToMinutes(startTime) - freeMinute - travelMinutes;
    return freeMinute < NOON_MINUTE ? { minutes, endTime: startTime } : [];
  });
}

/** Returns the longest idle time that begins in the morning. */
export function findMorningGap(planner: DayPlanner): Gap | undefined {
  return rankByValue(listMorningGaps(planner), ({ minutes }) => minutes).at(0);
}

/** Brings forward the afternoon's sights that can fill a morning before a late opening. */
export function moveSightsToMorning(planner: DayPlanner): void {
  for (const stop of planner.stops.filter(({ meal }) => !meal)) {
    const gap = findMorningGap(planner);
    if (!gap || gap.minutes < EMPTY_MORNING.minGapMinutes) {
      return;
    }
    const latestStart = getEarlierTime(shiftTime(gap.endTime, -stop.durationMin), stop.latestStart);
    planner.tryStops([{ ...stop, latestStart }], {
      maxDetourMinutes: EMPTY_MORNING.maxDetourMinutes,
    });
  }
}

/** Removes a last stop that is a lunch without a place, if the traveller would have to wait for it. */
export function removeAwaitedLunch(planner: DayPlanner): void {
  const lastStop = planner.scheduledStops.at(-1);
  const gap = listMorningGaps(planner).find(({ endTime }) => endTime === lastStop?.startTime);
  const isOpenLunch = lastStop?.stop.meal === 'lunch' && !lastStop.stop.place;
  if (isOpenLunch && gap && gap.minutes > MAX_LUNCH_WAIT_MINUTES) {
    planner.tryStops([], { removedId: lastStop.stop.id });
  }
}

/** Starts the day later, in the same order, rather than make the traveller wait between two stops. */
export function closeMorningGaps(planner: DayPlanner): void {
  for (const gap of listMorningGaps(planner).slice(1)) {
    const tryDelay = (minutes: number): boolean =>
      planner.tryStops(planner.listDelayedStops(minutes, gap.endTime));
    let stepCount = Math.floor((gap.minutes - SLACK_MINUTES) / DELAY_STEP_MINUTES);
    while (stepCount > 0 && !tryDelay(stepCount * DELAY_STEP_MINUTES)) {
      stepCount--;
    }
  }
}
