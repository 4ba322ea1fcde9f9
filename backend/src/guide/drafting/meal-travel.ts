import { estimateTravelMinutes, type Coordinates, type LocalTime } from '@daybyday/core';
import type { DayPlanner, RoutePoint } from '../planning/day-planner.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import { listMealWindows } from './reserve-meals.ts';

const IN_TOWN_MINUTES = 25;
const REORDER_PENALTY_MINUTES = 8;
const APPROACH_WEIGHT = 0.3;

type GetMinutes = (place: Coordinates) => number;

/** Dinner is near an evening stop, else near the hotel or a last stop in town. */
export function measureDinnerTravel(
  planner: DayPlanner,
  { center }: Area,
  time: LocalTime,
): GetMinutes {
  const { travelMode } = planner.plan;
  const { previous, next } = planner.findNeighbors(time);
  const isInTown =
    previous?.isVisit &&
    estimateTravelMinutes(previous.place, center, travelMode) <= IN_TOWN_MINUTES;
  const points = next?.isVisit ? [next.place] : [center, ...(isInTown ? [previous.place] : [])];
  return (place) => computeNearestMinutes(place, points, travelMode);
}

/** Lunch lies between the stops around it, or changes places with one of them if there is time. */
export function measureLunchDetour(planner: DayPlanner, area: Area, time: LocalTime): GetMinutes {
  const { startLocation = area.center, endLocation = area.center } = planner.limits;
  const [, { earliestStart, latestStart }] = listMealWindows('lunch', area);
  const getLegMinutes = (origin: Coordinates, destination: Coordinates): number =>
    estimateTravelMinutes(origin, destination, planner.plan.travelMode);
  const findVisitsAround = (visitTime: LocalTime): (RoutePoint | undefined)[] => {
    const { previous, next } = planner.findNeighbors(visitTime);
    return [previous, next].map((point) => (point?.isVisit ? point : undefined));
  };
  const [previous, next] = findVisitsAround(time);
  const legs = [
    { from: previous?.place ?? startLocation, to: next?.place ?? endLocation, penalty: 0 },
  ];
  if (previous && previous.startTime >= earliestStart) {
    const from = findVisitsAround(previous.startTime)[0]?.place ?? startLocation;
    legs.push({ from, to: previous.place, penalty: REORDER_PENALTY_MINUTES });
  }
  if (next && next.startTime <= latestStart) {
    const to = findVisitsAround(next.startTime)[1]?.place ?? endLocation;
    legs.push({ from: next.place, to, penalty: REORDER_PENALTY_MINUTES });
  }
  // Of two restaurants on a long leg, the one that is reached sooner is better.
  return (place) =>
    Math.min(
      ...legs.map(({ from, to, penalty }) => {
        const approachMinutes = getLegMinutes(from, place);
        const detourMinutes = approachMinutes + getLegMinutes(place, to) - getLegMinutes(from, to);
        return detourMinutes + approachMinutes * APPROACH_WEIGHT + penalty;
      }),
    );
}
