import { isRental, isVisit, type PlanDay, type PlanEvent, type TripPlan } from '../plan/index.ts';
import type { MonthlyClimate } from '../schemas/index.ts';

type ClimateNeed = 'hot' | 'cool' | 'cold' | 'freezing' | 'rain' | 'tropical';
type EventNeed = 'flight' | 'car' | 'beach' | 'hike' | 'religious';

/** A fact about a trip that calls for particular items. */
export type PackingNeed = 'basic' | 'overnight' | 'long_trip' | 'abroad' | ClimateNeed | EventNeed;

export interface PackingContext {
  /** Per day index; undefined where it is unknown. */
  dayClimates: readonly (MonthlyClimate | undefined)[];
  isAbroad: boolean;
}

/** On a longer trip, clothes are washed. */
export const MAX_OUTFIT_COUNT = 7;
const MIN_SWIMMING_HIGH_C = 20;
const MIN_HIKE_MINUTES = 120;
const SWIMMING_TITLE = /\b(beach|swim|swimming|snorkel(l?ing)?|surf(ing)?)\b/i;
const HIKING_TITLE = /\b(hike|hiking|trek|trekking)\b/i;

function selectNeeds<Need extends string>(isNeededByNeed: Record<Need, boolean>): Need[] {
  return (Object.keys(isNeededByNeed) as Need[]).filter((need) => isNeededByNeed[need]);
}

function listClimateNeeds({ highC, lowC, rainMm }: MonthlyClimate): ClimateNeed[] {
  return selectNeeds({
    hot: highC >= 25,
    cool: lowC <= 16,
    cold: highC <= 11 || lowC <= 3,
    freezing: highC <= 3,
    rain: rainMm >= 40 && highC > 3,
    tropical: lowC >= 20 && rainMm >= 100,
  });
}

/** A title counts only without a gazetteer place, so "Omaha Beach Museum" is no beach. */
function hasOwnTitle({ type, place, title }: PlanEvent, pattern: RegExp): boolean {
  return type !== 'meal' && !place?.providerPlaceId && pattern.test(title);
}

function isBeachVisit(event: PlanEvent): boolean {
  return event.place?.category === 'beach' || hasOwnTitle(event, SWIMMING_TITLE);
}

function isHike({ place, durationMin, title }: PlanEvent): boolean {
  const isStrenuous = ['strenuous', 'outdoor'].every((tag) => place?.tags.includes(tag));
  return (isStrenuous && durationMin >= MIN_HIKE_MINUTES) || HIKING_TITLE.test(title);
}

function listEventNeeds({ events }: PlanDay, climate: MonthlyClimate | undefined): EventNeed[] {
  const visits = events.filter(isVisit);
  return selectNeeds({
    flight: events.some(({ type }) => type === 'flight'),
    car: events.some(isRental),
    beach: (!climate || climate.highC >= MIN_SWIMMING_HIGH_C) && visits.some(isBeachVisit),
    hike: visits.some(isHike),
    religious: visits.some(({ place }) => place?.tags.includes('religious')),
  });
}

export function collectPackingNeeds(
  plan: TripPlan,
  { dayClimates, isAbroad }: PackingContext,
): Set<PackingNeed> {
  return new Set<PackingNeed>([
    ...selectNeeds({
      basic: true,
      overnight: plan.days.length > 1,
      long_trip: plan.days.length > MAX_OUTFIT_COUNT,
      abroad: isAbroad,
      car: plan.travelMode === 'car',
    }),
    ...dayClimates.flatMap((climate) => (climate ? listClimateNeeds(climate) : [])),
    ...plan.days.flatMap((day) => listEventNeeds(day, dayClimates[day.index])),
  ]);
}
