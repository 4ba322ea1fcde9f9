import {
  computeStraightDistanceM,
  estimateTravelMinutes,
  formatDuration,
  isSameRegion,
  PACE_LIMIT_MINUTES,
  shiftTime,
  type Coordinates,
} from '@daybyday/core';
import { isSight, type Candidate } from '../planning/candidate.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import type { Area } from './area.ts';
import type { DayDrafter } from './day-drafter.ts';
import { roundUpMinutes, type Transfer } from './transfers.ts';
import { getVisitKey, isMajorSight, isMustSee } from './visits.ts';

const DRIVE = {
  minutesWithStops: 460,
  mealMinutes: 150,
  maxStopCount: 6,
  latestArrival: '18:00',
  maxDetourMinutes: 45,
  /** For a must-see that no other day can take. */
  maxMustSeeDetourMinutes: 90,
  maxMinutes: 360,
};
/** A place this near a hotel belongs to the stay and not to the road. */
const IN_TOWN_MINUTES = 20;
/** The rest of the drive, one sight and dinner. */
const ARRIVAL_CARD_COUNT = 3;
const MIN_ROADSIDE_MINUTES = 45;
const MIN_DESCRIBED_LEG_MINUTES = 60;
/** A road this much slower than the estimate does not follow the straight line, so its stops are unknown. */
const MAX_WINDING_FACTOR = 1.35;
/** The share of the way from a town to a place that must also be progress along the road. */
const MIN_PROGRESS_SHARE = 1 / 3;

export interface TravelDay {
  from: Area;
  to: Area;
  /** Areas that the journey passes and the route skips. */
  passedAreas: Area[];
  /** The traveller has had no full day at `from`. */
  isShortStay: boolean;
}

function getDriveMinutes(origin: Coordinates, destination: Coordinates): number {
  return estimateTravelMinutes(origin, destination, 'car');
}

function isOnRoad(place: Coordinates, town: Coordinates, otherTown: Coordinates): boolean {
  const progressM =
    computeStraightDistanceM(town, otherTown) - computeStraightDistanceM(place, otherTown);
  return (
    getDriveMinutes(place, town) > IN_TOWN_MINUTES &&
    progressM >= computeStraightDistanceM(place, town) * MIN_PROGRESS_SHARE
  );
}

/**
 * After a short stay, the morning can also take in the town and its major sights. Before one, the
 * drive includes the must-sees out of town, so that lesser stops cannot use up their time.
 */
function listRoadsidePlaces({ from, to, passedAreas, isShortStay }: TravelDay): Candidate[] {
  const isInTown = (place: Candidate, { center }: Area): boolean =>
    getDriveMinutes(place, center) <= IN_TOWN_MINUTES;
  const isWorthMorning = (place: Candidate): boolean =>
    isShortStay && (isMajorSight(place) || isInTown(place, from));
  const mustSeeKeys = new Set(
    [
      ...(isShortStay ? from.candidates : []),
      ...(to.remainingDayCount === 1 ? to.candidates.filter((place) => !isInTown(place, to)) : []),
    ]
      .filter(isMustSee)
      .map(getVisitKey),
  );
  const isLastChance = (place: Candidate): boolean => mustSeeKeys.has(getVisitKey(place));
  const getDetourMinutes = (place: Candidate): number =>
    getDriveMinutes(from.center, place) +
    getDriveMinutes(place, to.center) -
    getDriveMinutes(from.center, to.center);
  return [
    ...from.candidates.filter(
      (place) =>
        !isSight(place) || isWorthMorning(place) || isOnRoad(place, from.center, to.center),
    ),
    ...passedAreas.flatMap((area) => area.candidates),
    ...to.candidates.filter(
      (place) =>
        isLastChance(place) ||
        isOnRoad(place, to.center, from.center) ||
        (!isSight(place) && !isInTown(place, to)),
    ),
  ].filter(
    (place) =>
      (isSameRegion(place, from.center) || isSameRegion(place, to.center)) &&
      getDetourMinutes(place) <=
        (isLastChance(place) ? DRIVE.maxMustSeeDetourMinutes : DRIVE.maxDetourMinutes),
  );
}

/** The drive to the first stop has no card of its own. */
function describeFirstLeg({ scheduledStops }: DayPlanner, origin: Coordinates): string | undefined {
  const [{ stop, startTime }] = scheduledStops;
  const minutes = roundUpMinutes(stop.place ? getDriveMinutes(origin, stop.place) : 0);
  return minutes < MIN_DESCRIBED_LEG_MINUTES
    ? undefined
    : `It is a drive of about ${formatDuration(minutes)}, so set off by ${shiftTime(startTime, -minutes)}.`;
}

/** Plans the sights beside the road, then the rest of the drive. Returns false if there are none. */
export async function addDriveWithStops(
  drafter: DayDrafter,
  transfer: Transfer,
  travelDay: TravelDay,
): Promise<boolean> {
  const { from, to } = travelDay;
  const directMinutes = getDriveMinutes(from.center, to.center);
  if (transfer.minutes > Math.min(DRIVE.maxMinutes, directMinutes * MAX_WINDING_FACTOR)) {
    return false;
  }
  const extraMinutes = Math.max(0, transfer.minutes - directMinutes);
  const dayMinutes = Math.min(
    DRIVE.minutesWithStops,
    PACE_LIMIT_MINUTES[drafter.plan.pace] - DRIVE.mealMinutes,
  );
  const sightMinutes = Math.max(dayMinutes - transfer.minutes, MIN_ROADSIDE_MINUTES);
  const planner = await drafter.planSegment(
    { ...from, candidates: listRoadsidePlaces(travelDay), remainingDayCount: 1, isCorridor: true },
    {
      meals: ['lunch'],
      budget: { minutes: sightMinutes, maxMinutes: sightMinutes, count: DRIVE.maxStopCount },
      endLocation: to.center,
      latestEnd: shiftTime(DRIVE.latestArrival, -extraMinutes),
      reservedCardCount: ARRIVAL_CARD_COUNT,
      isBeforeJourney: true,
    },
  );
  const lastStop = planner.scheduledStops.at(-1);
  const origin = planner.scheduledStops.findLast(({ stop }) => stop.place)?.stop.place;
  if (!lastStop || !origin || planner.listSights().length === 0) {
    return false;
  }
  drafter.addSegment(planner, describeFirstLeg(planner, from.center));
  const minutes =
    getDriveMinutes(origin, to.center) * Math.max(1, transfer.minutes / directMinutes);
  drafter.addTransfer(
    { ...transfer, origin: { ...origin, timezone: lastStop.timezone }, minutes },
    shiftTime(lastStop.startTime, lastStop.stop.durationMin),
  );
  return true;
}
