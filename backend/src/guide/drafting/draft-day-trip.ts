import { PACE_LIMIT_MINUTES, shiftTime } from '@daybyday/core';
import { isSight, MUST_SEE_POPULARITY } from '../planning/candidate.ts';
import { getLaterTime } from '../planning/compare-times.ts';
import type { Area } from './area.ts';
import type { DayDrafter } from './day-drafter.ts';
import { draftStayDay } from './draft-stay-day.ts';
import { getSightBudget } from './sight-budget.ts';
import { chooseTransfer, getEarliestDeparture, getLatestDeparture } from './transfers.ts';
import { findMainPlace, listVisits } from './visits.ts';

const DEPARTURE_TIME = '09:00';
const EARLY_DEPARTURE_TIME = '08:00';
const LONG_TRANSFER_MINUTES = 90;
const LATEST_RETURN_ARRIVAL = '19:15';
const BOARDING_MINUTES = 20;
const MEAL_MINUTES = 135;
/** Less sightseeing than this is not worth the journey. */
const MIN_SIGHT_MINUTES = 120;
/** Both transfers and dinner. */
const RESERVED_CARD_COUNT = 3;
const MAJOR_VISITS_PER_DAY = 2;

/** Tells whether the later days at `base` have room for its visits that are as good as the target's. */
export function canSpareDay(base: Area, target: Area): boolean {
  const targetPopularities = listVisits(target).map((visit) => findMainPlace(visit).popularity);
  const minPopularity = Math.min(MUST_SEE_POPULARITY, Math.max(...targetPopularities));
  const candidates = [...base.candidates, ...base.closedCandidates];
  const betterPlaces = listVisits({ ...base, candidates })
    .map(findMainPlace)
    .filter(({ isSaved, popularity }) => isSaved || popularity >= minPopularity);
  return betterPlaces.length <= (base.remainingDayCount - 1) * MAJOR_VISITS_PER_DAY;
}

/** Plans a day out in `target` and dinner back at `base`. Adds nothing and returns false if no sight fits. */
export async function draftDayTrip(
  drafter: DayDrafter,
  base: Area,
  target: Area,
): Promise<boolean> {
  if (!base.destination || !target.destination) {
    return false;
  }
  const { travelMode, pace } = drafter.plan;
  const outbound = chooseTransfer(base.destination, target.destination, travelMode);
  const inbound = chooseTransfer(target.destination, base.destination, travelMode);
  const departureTime =
    base.preferences.earliestStart ??
    (outbound.minutes > LONG_TRANSFER_MINUTES ? EARLY_DEPARTURE_TIME : DEPARTURE_TIME);
  const freeMinutes = PACE_LIMIT_MINUTES[pace] - MEAL_MINUTES - outbound.minutes - inbound.minutes;
  if (outbound.mode === 'flight' || freeMinutes < MIN_SIGHT_MINUTES) {
    return false;
  }
  const budget = getSightBudget(target, pace);
  const planner = await drafter.planSegment(target, {
    budget: { ...budget, minutes: Math.min(budget.minutes, freeMinutes), maxMinutes: freeMinutes },
    meals: ['lunch'],
    earliestStart: shiftTime(departureTime, outbound.minutes + BOARDING_MINUTES),
    latestEnd: shiftTime(LATEST_RETURN_ARRIVAL, -inbound.minutes - BOARDING_MINUTES),
    startLocation: outbound.terminus,
    endLocation: inbound.origin,
    reservedCardCount: RESERVED_CARD_COUNT,
  });
  if (planner.listSights().length === 0) {
    return false;
  }
  const returnTime = getEarliestDeparture(planner, inbound);
  drafter.addTransfer(outbound, getLaterTime(departureTime, getLatestDeparture(planner, outbound)));
  drafter.addSegment(planner);
  drafter.addTransfer(inbound, returnTime);
  const restaurants = base.candidates.filter((place) => !isSight(place));
  await draftStayDay(drafter, { ...base, candidates: restaurants }, undefined, {
    meals: ['dinner'],
    earliestStart: shiftTime(returnTime, inbound.minutes),
  });
  return true;
}
