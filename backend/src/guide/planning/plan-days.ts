import {
  listPlanEvents,
  MAX_PROPOSALS_PER_REPLY,
  type LocalDate,
  type LocalTime,
  type Pace,
  type PlanDay,
} from '@daybyday/core';
import { addBar, addCafe, addSunset } from './add-extras.ts';
import { chooseRestaurants, reserveMeals } from './add-meals.ts';
import { addSights, hasTooFewSights } from './add-sights.ts';
import { isOutOfTown, loadArea, type Area } from './area.ts';
import { addTripInterests, isSight, type Candidate, type Preferences } from './candidate.ts';
import { DayPlanner } from './day-planner.ts';
import { listPlannedStops, SUNSET_TITLE, type PlannedStop } from './planned-stop.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

const DAY_START_TIMES: Record<Pace, LocalTime> = {
  relaxed: '10:00',
  normal: '09:30',
  packed: '09:00',
};
const DAY_END_TIME = '23:30';
const MAX_ATTEMPTS_PER_CHOICE = 10;
/** With room for fewer cards than a sight and two meals, another day is not worth trying. */
const MIN_STOPS_PER_DAY = 3;

export interface PlanDaysRequest {
  fromDayIndex: number;
  /** Included; by default the trip's last day. */
  toDayIndex?: number;
  preferences?: Preferences;
}

/**
 * How well the known places cover a day. `away` is before the journey from home or after the one
 * back; `few` means fewer sights than the pace allows; `exhausted` means that all are planned.
 */
export type PlaceCoverage = 'away' | 'unknown' | 'exhausted' | 'few' | 'enough';

export interface PlannedDay {
  date: LocalDate;
  stops: PlannedStop[];
  /** The sight around which the day was built. */
  mainSightName?: string;
  isDayTrip: boolean;
  placeCoverage: PlaceCoverage;
}

export interface PlannedDays {
  days: PlannedDay[];
  /** The first day that did not fit into this reply, or null. */
  nextDayIndex: number | null;
}

function getPlaceCoverage(areas: (Area | null)[], { plan }: TripGazetteer): PlaceCoverage {
  const area = areas.at(-1);
  if (!area) {
    return areas.length === 0 && plan.destinationLat !== null ? 'away' : 'unknown';
  }
  if (!area.candidates.some(isSight)) {
    return 'exhausted';
  }
  return hasTooFewSights(area, plan.pace) ? 'few' : 'enough';
}

/** Returns the main sight, if any was added. */
function fillDay(planner: DayPlanner, area: Area, needsSunset: boolean): Candidate | undefined {
  reserveMeals(planner, area);
  const sights = addSights(planner, area);
  if (needsSunset) {
    addSunset(planner, area);
  }
  chooseRestaurants(planner, area);
  addBar(planner, area);
  addCafe(planner, area, sights);
  return sights.at(0);
}

async function planDay(
  gazetteer: TripGazetteer,
  day: PlanDay,
  preferences: Preferences,
  earlierStops: PlannedStop[],
): Promise<PlannedDay> {
  const { plan } = gazetteer;
  const usedIds = new Set(earlierStops.flatMap(({ place }) => place?.id ?? []));
  const areas = await Promise.all(
    gazetteer.plan.dayLocations[day.index].regions.map((region) =>
      loadArea(gazetteer, region, day.index, preferences, usedIds),
    ),
  );
  const needsSunset =
    preferences.shouldIncludeSunset === true &&
    !earlierStops.some(({ sunsetTime }) => sunsetTime) &&
    !listPlanEvents(plan).some(({ title }) => title.startsWith(SUNSET_TITLE));
  const { earliestStart = DAY_START_TIMES[plan.pace], latestEnd = DAY_END_TIME } = preferences;
  const planner = new DayPlanner(plan, day, {
    earliestStart,
    latestEnd,
    maxAttemptsPerChoice: MAX_ATTEMPTS_PER_CHOICE,
  });
  const mainSights = areas.flatMap((area) => {
    const sight = area && fillDay(planner, area, needsSunset);
    return sight ? { name: sight.name, isOutOfTown: isOutOfTown(sight, area) } : [];
  });
  const placeCoverage = getPlaceCoverage(areas, gazetteer);
  const stops = listPlannedStops(planner, preferences);
  return {
    date: day.date,
    // A day with nothing to see needs no time kept for meals.
    stops: placeCoverage === 'exhausted' ? stops.filter(({ place }) => place) : stops,
    mainSightName: mainSights.at(0)?.name,
    isDayTrip: mainSights.at(0)?.isOutOfTown ?? false,
    placeCoverage,
  };
}

/** Plans as many whole days as one reply has cards for. Existing events stay as they are. */
export async function planDays(
  gazetteer: TripGazetteer,
  request: PlanDaysRequest,
): Promise<PlannedDays> {
  const { plan } = gazetteer;
  const { fromDayIndex, toDayIndex = plan.days.length - 1 } = request;
  const preferences = addTripInterests(plan, request.preferences ?? {});
  const days: PlannedDay[] = [];
  for (const day of plan.days.slice(fromDayIndex, toDayIndex + 1)) {
    const earlierStops = days.flatMap(({ stops }) => stops);
    const freeCardCount = MAX_PROPOSALS_PER_REPLY - earlierStops.length;
    const plannedDay =
      freeCardCount >= MIN_STOPS_PER_DAY &&
      (await planDay(gazetteer, day, preferences, earlierStops));
    if (!plannedDay || plannedDay.stops.length > freeCardCount) {
      return { days, nextDayIndex: day.index };
    }
    days.push(plannedDay);
  }
  return { days, nextDayIndex: null };
}
