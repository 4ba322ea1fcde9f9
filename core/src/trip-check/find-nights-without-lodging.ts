import {
  isLongJourney,
  listBlockingEvents,
  listCoveredNightOffsets,
  listNightStays,
  NIGHT_CUTOFF_MINUTE,
  type PlanDay,
  type TripPlan,
} from '../plan/index.ts';
import { convertMinutesToInstant, countDaysBetween, MS_PER_MINUTE } from '../time/index.ts';
import type { NoLodgingIssue } from './trip-issue.ts';

/** A longer wait between two journeys leaves time for a bed. */
const MAX_LAYOVER_MS = 8 * 60 * MS_PER_MINUTE;

/** Returns the indexes of the days whose night is spent waiting for a connection. */
function listLayoverDayIndexes(plan: TripPlan): number[] {
  const journeys = listBlockingEvents(plan).filter(isLongJourney);
  return journeys.slice(1).flatMap(({ date, startInstant, startZone }, previousIndex) => {
    const arrival = journeys[previousIndex].endInstant;
    const cutoff = convertMinutesToInstant(date, NIGHT_CUTOFF_MINUTE, startZone);
    const isNightLayover =
      arrival <= cutoff && cutoff <= startInstant && startInstant - arrival <= MAX_LAYOVER_MS;
    return isNightLayover ? countDaysBetween(plan.startDate, date) - 1 : [];
  });
}

function listUncoveredNights(plan: TripPlan): PlanDay[] {
  const coveredDayIndexes = new Set(listLayoverDayIndexes(plan));
  for (const { index, events } of plan.days) {
    for (const nightOffset of events.flatMap(listCoveredNightOffsets)) {
      coveredDayIndexes.add(index + nightOffset);
    }
  }
  return plan.days.slice(0, -1).filter((day) => !coveredDayIndexes.has(day.index));
}

/** Groups consecutive nights at one destination, which one stay would cover. */
function groupNights(nights: readonly PlanDay[]): PlanDay[][] {
  const runs: PlanDay[][] = [];
  nights.forEach((night, index) => {
    const previousNight = nights[index - 1];
    if (
      previousNight?.index === night.index - 1 &&
      previousNight.destination === night.destination
    ) {
      runs[runs.length - 1].push(night);
    } else {
      runs.push([night]);
    }
  });
  return runs;
}

/** Finds the nights, apart from the last date's, that no stay, journey or layover covers. */
export function findNightsWithoutLodging(plan: TripPlan): NoLodgingIssue[] {
  const stays = listNightStays(plan);
  return groupNights(listUncoveredNights(plan)).map((nights) => {
    const [{ id, index, date, destination }] = nights;
    const isSameDestination = plan.days[index - 1]?.destination === destination;
    return {
      id: `no_lodging:${id}`,
      kind: 'no_lodging',
      severity: 'error',
      dayId: id,
      date,
      eventIds: [],
      excessMinutes: 0,
      nights,
      previousStay: isSameDestination ? stays[index - 1] : null,
    };
  });
}
