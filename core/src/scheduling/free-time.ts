import type { NewEvent } from '../events/event-input.ts';
import {
  convertGazetteerPlace,
  groupDayIndexesByPlace,
  isVisitable,
  type PlaceInput,
} from '../places/index.ts';
import { listNightStays, listPlanEvents, type TripPlan } from '../plan/index.ts';
import type { Coordinates, GazetteerPlace } from '../schemas/index.ts';
import { convertToInstant, MS_PER_MINUTE, type Instant, type LocalTime } from '../time/index.ts';
import type { Agenda } from '../today/index.ts';
import {
  changesLocation,
  estimateTravel,
  getFinalPlace,
  type TravelEstimate,
} from '../travel/index.ts';
import { planImmediateVisit } from './plan-visit.ts';

export interface NearbyVisit {
  place: PlaceInput;
  travel: TravelEstimate;
  event: NewEvent;
}

export interface FreeTimeOffer {
  /** Null if nothing else is timed today. */
  endTime: LocalTime | null;
  /** Where the plan last put the traveller; undefined if only the town is known. */
  originName: string | undefined;
  /** The best first. Never empty. */
  visits: NearbyVisit[];
}

interface FreeTimeRequest {
  agenda: Agenda;
  now: Instant;
  places: readonly GazetteerPlace[];
  /** By `getPlaceKey`. These rank above the others. */
  savedKeys: ReadonlySet<string>;
}

const MIN_FREE_MS = 60 * MS_PER_MINUTE;
const MAX_TRAVEL_MINUTES = 20;
const MAX_VISIT_COUNT = 3;
/** Bounds the scheduler's runs, since Today repeats this every minute. */
const MAX_CANDIDATE_COUNT = 25;
const POPULARITY_PER_TRAVEL_MINUTE = 2;
const SAVED_PLACE_POINTS = 100;

function findFreeTimeEnd({ next, date }: Agenda): { time: LocalTime; instant: Instant } | null {
  if (!next?.entry.time || (next.leaveBy ?? next).date > date) {
    return null;
  }
  const { time, event } = next.entry;
  const instant = convertToInstant(next.date, time, event.startZone);
  return next.leaveBy ?? next.checkInBy ?? { time, instant };
}

function findOrigin(
  plan: TripPlan,
  { day, earlier }: Agenda,
): (Coordinates & { name?: string }) | null {
  const { start, end } = plan.dayLocations[day.index];
  const lastEvent = earlier
    .map(({ event }) => event)
    .filter(changesLocation)
    .at(-1);
  return lastEvent
    ? (getFinalPlace(lastEvent) ?? end)
    : (listNightStays(plan)[day.index - 1]?.place ?? start);
}

/** A square or a viewpoint has no hours, but any other place without hours may be closed. */
function acceptsWalkIns(place: GazetteerPlace): boolean {
  const { isSuggestible, openingHours, tags } = place;
  return (
    isSuggestible &&
    isVisitable(place) &&
    !tags.includes('book_ahead') &&
    (openingHours !== null || tags.includes('outdoor'))
  );
}

/** Returns unplanned places that are near and open now, if the traveller is free for an hour. */
export function findFreeTimeOffer(
  plan: TripPlan,
  { agenda, now, places, savedKeys }: FreeTimeRequest,
): FreeTimeOffer | null {
  const end = findFreeTimeEnd(agenda);
  const freeMs = (end?.instant ?? Infinity) - now;
  const origin = findOrigin(plan, agenda);
  if (!origin || agenda.current.length > 0 || freeMs < MIN_FREE_MS) {
    return null;
  }
  const plannedKeys = groupDayIndexesByPlace(plan);
  // The traveller may have typed a place themselves, which gives it another key.
  const plannedNames = new Set(
    listPlanEvents(plan).map(({ place, title }) => (place?.name ?? title).toLowerCase()),
  );
  const candidates = places
    .filter((place) => acceptsWalkIns(place) && !plannedKeys.has(place.id))
    .filter(({ name }) => !plannedNames.has(name.toLowerCase()))
    .flatMap((place) => {
      const travel = estimateTravel(origin, place, plan.travelMode);
      const score =
        place.popularity +
        (savedKeys.has(place.id) ? SAVED_PLACE_POINTS : 0) -
        travel.minutes * POPULARITY_PER_TRAVEL_MINUTE;
      const fitsFreeTime = (travel.minutes + place.visitMinutes) * MS_PER_MINUTE <= freeMs;
      return travel.minutes <= MAX_TRAVEL_MINUTES && fitsFreeTime ? { place, travel, score } : [];
    })
    .sort((first, second) => second.score - first.score);

  const visits: NearbyVisit[] = [];
  for (const { place: gazetteerPlace, travel } of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const place = convertGazetteerPlace(gazetteerPlace);
    const event = planImmediateVisit(plan, agenda.day, place, now + travel.minutes * MS_PER_MINUTE);
    if (event) {
      visits.push({ place, travel, event });
    }
    if (visits.length === MAX_VISIT_COUNT) {
      break;
    }
  }
  return visits.length > 0 ? { endTime: end?.time ?? null, originName: origin.name, visits } : null;
}
