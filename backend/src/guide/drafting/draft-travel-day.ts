import {
  computeStraightDistanceM,
  getEventEnd,
  isJourney,
  isLongJourney,
  isTimedEvent,
  shiftTime,
  type LocalTime,
  type PlanEvent,
} from '@daybyday/core';
import { getEarlierTime, getLaterTime } from '../planning/compare-times.ts';
import type { DayPlanner } from '../planning/day-planner.ts';
import { computeNearestMinutes, type Area } from './area.ts';
import { DayDrafter } from './day-drafter.ts';
import { formatTravelDayTitle } from './day-title.ts';
import { addDriveWithStops, type TravelDay } from './draft-drive.ts';
import { createArrival, draftStayDay } from './draft-stay-day.ts';
import type { Segment } from './plan-segment.ts';
import {
  chooseTransfer,
  formatTransferTitle,
  getEarliestDeparture,
  type Transfer,
} from './transfers.ts';
import { filterWholeVisits, isMajorSight, isMustSee, listVisits } from './visits.ts';

const HALF_DAY_MINUTES = 240;
const MAX_AFTERNOON_FLIGHT_MINUTES = 120;
/** A must-see is worth a morning before a journey of up to this length. */
const MAX_AFTERNOON_JOURNEY_MINUTES = 330;
const DEPARTURE_TIMES = {
  flight: { early: '10:00', usual: '11:30', latest: '16:30' },
  overland: { early: '08:30', usual: '10:00', latest: '15:00' },
};
const EARLIEST_AFTERNOON_DEPARTURE = '12:30';
const MORNING_BUDGET = { minutes: 200, count: 3 };
const EVENING_CARD_COUNT = 3;
const MAX_MORNING_APPROACH_MINUTES = 40;
const LONG_VISIT_MINUTES = 150;

function findJourney({ day }: DayDrafter, { from, to }: TravelDay): PlanEvent | undefined {
  const endsNearerTarget = ({ endPlace }: PlanEvent): boolean =>
    endPlace !== null &&
    computeStraightDistanceM(endPlace, to.center) < computeStraightDistanceM(endPlace, from.center);
  return day.events.findLast(
    (event) => isLongJourney(event) || (isJourney(event) && endsNearerTarget(event)),
  );
}

function getMorningArea({ plan }: DayDrafter, area: Area): Area {
  const candidates = filterWholeVisits(
    area.candidates,
    (place) =>
      computeNearestMinutes(place, [area.center], plan.travelMode) <= MAX_MORNING_APPROACH_MINUTES,
  );
  return { ...area, candidates };
}

function planMorning(
  drafter: DayDrafter,
  area: Area,
  departure: Pick<Segment, 'endLocation'> & { latestEnd: LocalTime },
): Promise<DayPlanner> {
  return drafter.planSegment(getMorningArea(drafter, area), {
    ...departure,
    budget: departure.latestEnd < '17:00' ? MORNING_BUDGET : undefined,
    reservedCardCount: EVENING_CARD_COUNT,
    isBeforeJourney: true,
  });
}

function countMustSees(area: Area): number {
  return listVisits(area).filter(({ places }) => places.some(isMustSee)).length;
}

/** After a full stay, the next destination must be able to spare its first afternoon. */
function isWorthMorning(
  drafter: DayDrafter,
  { mode, minutes }: Transfer,
  { from, to, isShortStay }: TravelDay,
): boolean {
  const isShortJourney =
    minutes <= (mode === 'flight' ? MAX_AFTERNOON_FLIGHT_MINUTES : HALF_DAY_MINUTES);
  const hasMustSee = countMustSees(getMorningArea(drafter, from)) > 0;
  return isShortStay
    ? isShortJourney || (hasMustSee && minutes <= MAX_AFTERNOON_JOURNEY_MINUTES)
    : isShortJourney && hasMustSee && Math.max(1, countMustSees(to)) < to.remainingDayCount;
}

/** Plans a last morning, and the transfer as soon as it is over. Returns false if no sight fits. */
async function addMorningAndTransfer(
  drafter: DayDrafter,
  transfer: Transfer,
  area: Area,
): Promise<boolean> {
  const { latest } = DEPARTURE_TIMES[transfer.mode === 'flight' ? 'flight' : 'overland'];
  const trialDrafter = new DayDrafter(drafter.state, drafter.dayIndex, drafter.pool);
  trialDrafter.addTransfer(transfer, latest);
  const planner = await planMorning(trialDrafter, area, {
    latestEnd: latest,
    endLocation: transfer.origin,
  });
  if (planner.listSights().length === 0) {
    return false;
  }
  drafter.addTransfer(transfer, getEarlierTime(getEarliestDeparture(planner, transfer), latest));
  drafter.addSegment(planner);
  return true;
}

/** A long journey starts early, and so does one to a single night with a long major visit. */
function chooseMorningDeparture({ mode, minutes }: Transfer, { from, to }: TravelDay): LocalTime {
  const { early, usual } = DEPARTURE_TIMES[mode === 'flight' ? 'flight' : 'overland'];
  const mainVisit = to.remainingDayCount === 1 ? listVisits(to).at(0) : undefined;
  const needsAfternoon =
    mainVisit && mainVisit.minutes >= LONG_VISIT_MINUTES && mainVisit.places.some(isMajorSight);
  const { earliestStart = '00:00' } = from.preferences;
  return minutes >= HALF_DAY_MINUTES || needsAfternoon
    ? getLaterTime(early, earliestStart)
    : getLaterTime(usual, shiftTime(earliestStart, 45));
}

async function addTransferWithStops(
  drafter: DayDrafter,
  transfer: Transfer,
  travelDay: TravelDay,
): Promise<void> {
  const hasStops =
    (transfer.mode === 'car' && (await addDriveWithStops(drafter, transfer, travelDay))) ||
    (isWorthMorning(drafter, transfer, travelDay) &&
      (await addMorningAndTransfer(drafter, transfer, travelDay.from)));
  if (!hasStops) {
    drafter.addTransfer(transfer, chooseMorningDeparture(transfer, travelDay));
  }
}

/** Plans a day that ends in another area, and returns its title. */
export async function draftTravelDay(drafter: DayDrafter, travelDay: TravelDay): Promise<string> {
  const { from, to } = travelDay;
  const ownJourney = findJourney(drafter, travelDay);
  let journeyTitle: string | undefined;
  if (!ownJourney && from.destination && to.destination) {
    const transfer = chooseTransfer(from.destination, to.destination, drafter.plan.travelMode);
    journeyTitle = formatTransferTitle(transfer);
    await addTransferWithStops(drafter, transfer, travelDay);
  } else if (ownJourney?.startTime && ownJourney.startTime >= EARLIEST_AFTERNOON_DEPARTURE) {
    const { startTime: latestEnd, place } = ownJourney;
    if ((from.preferences.earliestStart ?? '') < latestEnd) {
      drafter.addSegment(
        await planMorning(drafter, from, { latestEnd, endLocation: place ?? undefined }),
      );
    }
  }
  const earlierSights = [...drafter.sights];
  const journey = findJourney(drafter, travelDay);
  if (!journey || !isTimedEvent(journey)) {
    await draftStayDay(drafter, to, undefined, { startLocation: from.center });
  } else if (getEventEnd(journey).date === drafter.day.date) {
    await draftStayDay(drafter, to, createArrival(journey, drafter, to));
  }
  const laterSights = drafter.sights.slice(earlierSights.length);
  return formatTravelDayTitle(earlierSights, journeyTitle, laterSights);
}
