import { PACE_LIMIT_MINUTES, shiftTime, type DestinationDetails } from '@daybyday/core';
import { isSight } from '../planning/candidate.ts';
import type { Area } from './area.ts';
import type { DayDrafter } from './day-drafter.ts';
import { draftStayDay } from './draft-stay-day.ts';
import { getSightBudget } from './sight-budget.ts';
import { chooseTransfer, getEarliestDeparture } from './transfers.ts';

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

type CatalogueArea = Area & { destination: DestinationDetails };

/** Plans a day out in `target` and dinner back at `base`. Adds nothing and returns false if no sight fits. */
export function draftDayTrip(
  drafter: DayDrafter,
  base: CatalogueArea,
  target: CatalogueArea,
): boolean {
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
  const planner = drafter.planSegment(target, {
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
  drafter.addTransfer(outbound, departureTime);
  drafter.addSegment(planner);
  drafter.addTransfer(inbound, returnTime);
  const restaurants = base.candidates.filter((place) => !isSight(place));
  draftStayDay(drafter, { ...base, candidates: restaurants }, undefined, {
    meals: ['dinner'],
    earliestStart: shiftTime(returnTime, inbound.minutes),
  });
  return true;
}
