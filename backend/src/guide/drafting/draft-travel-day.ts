import {
  computeStraightDistanceM,
  estimateTravelMinutes,
  getEventEnd,
  isJourney,
  isLongJourney,
  isSameRegion,
  isTimedEvent,
  PACE_LIMIT_MINUTES,
  shiftTime,
  type LocalTime,
  type PlanEvent,
} from '@daybyday/core';
import { computeNearestMinutes, type Area } from './area.ts';
import type { DayDrafter } from './day-drafter.ts';
import { createArrival, draftStayDay } from './draft-stay-day.ts';
import { chooseTransfer, formatTransferTitle, type Transfer } from './transfers.ts';

const HALF_DAY_MINUTES = 240;
const MAX_AFTERNOON_FLIGHT_MINUTES = 120;
const EARLIEST_AFTERNOON_DEPARTURE = '12:30';
const MORNING_BUDGET = { minutes: 200, count: 3 };
const EVENING_CARD_COUNT = 3;
const DRIVE = {
  minutesWithStops: 460,
  mealMinutes: 150,
  maxStopCount: 5,
  latestArrival: '18:00',
  maxDetourMinutes: 45,
  maxMinutes: 360,
};
/** A place this near a hotel belongs to the stay and not to the road. */
const IN_TOWN_MINUTES = 20;
const MIN_ROADSIDE_MINUTES = 45;
const MAX_MORNING_APPROACH_MINUTES = 40;
/** A road this much slower than the estimate does not follow the straight line, so its stops are unknown. */
const MAX_WINDING_FACTOR = 1.45;

export interface TravelDay {
  from: Area;
  to: Area;
  /** Areas that the journey passes and the route skips. */
  passedAreas: Area[];
  /** The traveller has had no full day at `from`. */
  isShortStay: boolean;
}

function findJourney({ day }: DayDrafter, { from, to }: TravelDay): PlanEvent | undefined {
  const endsNearerTarget = ({ endPlace }: PlanEvent): boolean =>
    endPlace !== null &&
    computeStraightDistanceM(endPlace, to.center) < computeStraightDistanceM(endPlace, from.center);
  return day.events.findLast(
    (event) => isLongJourney(event) || (isJourney(event) && endsNearerTarget(event)),
  );
}

function chooseDepartureTime(
  { mode, minutes }: Transfer,
  { isShortStay, from }: TravelDay,
): LocalTime {
  if (minutes > HALF_DAY_MINUTES) {
    return '09:00';
  }
  if (isShortStay && (mode !== 'flight' || minutes <= MAX_AFTERNOON_FLIGHT_MINUTES)) {
    return mode === 'flight' ? '16:30' : '14:30';
  }
  return [
    mode === 'flight' ? '11:30' : '10:00',
    shiftTime(from.preferences.earliestStart ?? '00:00', 45),
  ].sort()[1];
}

/** Plans the sights beside the road, then the rest of the drive. Returns false if there are none. */
function addDriveWithStops(
  drafter: DayDrafter,
  transfer: Transfer,
  { from, to, passedAreas, isShortStay }: TravelDay,
): boolean {
  const getDriveMinutes = (origin: Area['center'], destination: Area['center']): number =>
    estimateTravelMinutes(origin, destination, 'car');
  const directMinutes = getDriveMinutes(from.center, to.center);
  if (transfer.minutes > Math.min(DRIVE.maxMinutes, directMinutes * MAX_WINDING_FACTOR)) {
    return false;
  }
  const listRoadside = ({ candidates, center }: Area): Area['candidates'] =>
    candidates.filter((place) => getDriveMinutes(place, center) > IN_TOWN_MINUTES);
  const candidates = [
    ...(isShortStay ? from.candidates : listRoadside(from)),
    ...passedAreas.flatMap((area) => area.candidates),
    ...listRoadside(to),
  ].filter(
    (place) =>
      (isSameRegion(place, from.center) || isSameRegion(place, to.center)) &&
      getDriveMinutes(from.center, place) + getDriveMinutes(place, to.center) - directMinutes <=
        DRIVE.maxDetourMinutes,
  );
  const extraMinutes = Math.max(0, transfer.minutes - directMinutes);
  const dayMinutes = Math.min(
    DRIVE.minutesWithStops,
    PACE_LIMIT_MINUTES[drafter.plan.pace] - DRIVE.mealMinutes,
  );
  const planner = drafter.planSegment(
    { ...from, candidates, remainingDayCount: 1, isCorridor: true },
    {
      meals: ['lunch'],
      budget: {
        minutes: Math.max(dayMinutes - transfer.minutes, MIN_ROADSIDE_MINUTES),
        count: DRIVE.maxStopCount,
      },
      endLocation: to.center,
      latestEnd: shiftTime(DRIVE.latestArrival, -extraMinutes),
    },
  );
  const lastStop = planner.scheduledStops.at(-1);
  const origin = planner.scheduledStops.findLast(({ stop }) => stop.place)?.stop.place;
  if (!lastStop || !origin || planner.listSights().length === 0) {
    return false;
  }
  drafter.addSegment(planner);
  const minutes =
    getDriveMinutes(origin, to.center) * Math.max(1, transfer.minutes / directMinutes);
  drafter.addTransfer(
    { ...transfer, origin: { ...origin, timezone: lastStop.timezone }, minutes },
    shiftTime(lastStop.startTime, lastStop.stop.durationMin),
  );
  return true;
}

/** Plans a day that ends in another area. Returns the title of its journey, if it has one. */
export function draftTravelDay(drafter: DayDrafter, travelDay: TravelDay): string | undefined {
  const { from, to } = travelDay;
  let title: string | undefined;
  let hasStopsOnTheWay = false;
  if (!findJourney(drafter, travelDay) && from.destination && to.destination) {
    const transfer = chooseTransfer(from.destination, to.destination, drafter.plan.travelMode);
    title = formatTransferTitle(transfer);
    hasStopsOnTheWay = transfer.mode === 'car' && addDriveWithStops(drafter, transfer, travelDay);
    if (!hasStopsOnTheWay) {
      drafter.addTransfer(transfer, chooseDepartureTime(transfer, travelDay));
    }
  }
  const journey = findJourney(drafter, travelDay);
  if (!journey || !isTimedEvent(journey)) {
    draftStayDay(drafter, to, undefined, { startLocation: from.center });
    return title;
  }
  if (!hasStopsOnTheWay && journey.startTime >= EARLIEST_AFTERNOON_DEPARTURE) {
    const candidates = from.candidates.filter(
      (place) =>
        computeNearestMinutes(place, [from.center], drafter.plan.travelMode) <=
        MAX_MORNING_APPROACH_MINUTES,
    );
    draftStayDay(drafter, { ...from, candidates }, undefined, {
      latestEnd: journey.startTime,
      endLocation: journey.place ?? undefined,
      budget: journey.startTime < '17:00' ? MORNING_BUDGET : undefined,
      reservedCardCount: EVENING_CARD_COUNT,
    });
  }
  if (getEventEnd(journey).date === drafter.day.date) {
    draftStayDay(drafter, to, createArrival(journey, drafter, to));
  }
  return title;
}
