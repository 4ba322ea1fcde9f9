import type { DayLimits, PlanDay, Steps, TripPlan } from '@daybyday/core';
import { DayPlanner } from '../planning/day-planner.ts';
import {
  addCafe,
  addEveningHighlight,
  addEveningStop,
  addSunset,
  listEveningHighlights,
} from './add-extras.ts';
import { omitPlaces, type Area } from './area.ts';
import { chooseRestaurants } from './choose-restaurants.ts';
import { closeMorningGaps, moveSightsToMorning, removeAwaitedLunch } from './morning-gaps.ts';
import { reserveMeals, type DraftedMeal } from './reserve-meals.ts';
import { getSightBudget, type SightBudget } from './sight-budget.ts';
import { SightSelector } from './sight-selector.ts';

const MAX_ATTEMPTS_PER_CHOICE = 8;
/** A day with an evening highlight of this length, such as an aurora tour, may end after midnight. */
const NIGHT_TOUR = { minMinutes: 200, latestEnd: '01:30' };

/** A stretch of a day in one area. By default it is the whole day, from the area's centre and back. */
export interface Segment extends DayLimits {
  meals?: readonly DraftedMeal[];
  budget?: SightBudget;
  /** Cards to leave for the rest of the day. */
  reservedCardCount?: number;
  /** The traveller moves on afterwards, and can have lunch on the way or on arrival. */
  isBeforeJourney?: boolean;
}

/** The day as the segments before this one leave it. */
interface SegmentDay {
  plan: TripPlan;
  day: PlanDay;
  freeCardCount: number;
}

/** Chooses the sights and meals of a segment. */
export function* planSegment(
  { plan, day, freeCardCount }: SegmentDay,
  fullArea: Area,
  segment: Segment,
): Steps<DayPlanner> {
  const { meals = ['lunch', 'dinner'], budget, reservedCardCount = 0, ...limits } = segment;
  const { preferences, center } = fullArea;
  const hasEvening = !budget && meals.includes('dinner');
  const eveningHighlights = hasEvening ? listEveningHighlights(fullArea) : [];
  const hasNightTour = (eveningHighlights.at(0)?.durationMin ?? 0) >= NIGHT_TOUR.minMinutes;
  const planner = new DayPlanner(plan, day, {
    earliestStart: limits.earliestStart ?? preferences.earliestStart,
    latestEnd:
      limits.latestEnd ??
      preferences.latestEnd ??
      (hasNightTour ? NIGHT_TOUR.latestEnd : undefined),
    startLocation: limits.startLocation ?? center,
    endLocation: limits.endLocation ?? center,
    shouldAvoidBacktracking: true,
    maxAttemptsPerChoice: MAX_ATTEMPTS_PER_CHOICE,
    maxStopCount: freeCardCount - reservedCardCount,
  });
  const getUnusedArea = (): Area => omitPlaces(fullArea, planner.listPlaces());
  if (preferences.shouldIncludeSunset && !budget) {
    addSunset(planner, fullArea);
  }
  reserveMeals(planner, fullArea, meals);
  const area = getUnusedArea();
  const selector = new SightSelector(planner, area, budget ?? getSightBudget(area, plan.pace));
  yield;

  selector.addMainVisit();
  // A long visit may have displaced lunch, which can still follow it.
  reserveMeals(planner, area, meals);
  const hasEveningStop = addEveningHighlight(
    planner,
    area,
    eveningHighlights.filter(({ place }) => area.candidates.includes(place)),
  );
  do {
    yield;
  } while (selector.addNextVisit());
  yield;

  reserveMeals(planner, area, meals);
  if (hasEvening && !hasEveningStop) {
    addEveningStop(planner, getUnusedArea());
  }
  chooseRestaurants(planner, area);
  yield;

  planner.optimizeOrder();
  if (!budget) {
    moveSightsToMorning(planner);
    selector.fillMorningGaps();
    addCafe(planner, getUnusedArea(), selector.sights);
  }
  if (segment.isBeforeJourney) {
    removeAwaitedLunch(planner);
  }
  yield;

  planner.optimizeOrder();
  closeMorningGaps(planner);
  return planner;
}
