import {
  isSameRegion,
  type Coordinates,
  type DestinationDetails,
  type PlanDay,
} from '@daybyday/core';
import {
  CITY_RADIUS_KM,
  computeNearestKm,
  isExcluded,
  type Candidate,
} from '../planning/candidate.ts';
import { FOOD_CATEGORY_GROUPS, type TripGazetteer } from '../planning/trip-gazetteer.ts';
import { isInSeason } from '../planning/visit-times.ts';
import type { Area } from './area.ts';
import { isClosedAllDay, shortenColdBeachVisit } from './day-conditions.ts';
import { TIME_OF_DAY_TAGS } from './planning-constraints.ts';
import { findMainPlace, getVisitKey, isSpa, listVisits } from './visits.ts';
import type { ResolvedPick, Wishes } from './wishes.ts';

const SAVED_PLACE_RADIUS_KM = 70;
const PICK_POINTS = { first: 40, last: 15 };
const MAX_MEALS_PER_RESTAURANT = 3;
const MIN_DAYS_BETWEEN_SPAS = 3;

export interface Stopover {
  destination: DestinationDetails | null;
  center: Coordinates;
}

function applyPick(place: Candidate, picks: ResolvedPick[]): Candidate {
  const pickIndex = picks.findIndex((pick) => pick.place.id === place.id);
  if (pickIndex === -1) {
    return place;
  }
  const { reason, bestTime } = picks[pickIndex];
  const otherTags = place.tags.filter((tag) => !TIME_OF_DAY_TAGS.some((time) => time === tag));
  return {
    ...place,
    tags: bestTime ? [...otherTags, bestTime] : place.tags,
    pickReason: reason,
    pickPoints: Math.max(PICK_POINTS.first - 2 * pickIndex, PICK_POINTS.last),
  };
}

/** The places that a draft has not used yet. */
export class CandidatePool {
  readonly usedPlaces: Candidate[] = [];
  private readonly candidatesByKey = new Map<string, Candidate[]>();
  private lastSpa = { dayIndex: -Infinity, popularity: 0 };

  constructor(
    private readonly gazetteer: TripGazetteer,
    readonly wishes: Wishes,
  ) {}

  addUsedPlaces(places: Candidate[], dayIndex: number): void {
    this.usedPlaces.push(...places);
    const spa = places.find(isSpa);
    if (spa) {
      this.lastSpa = { dayIndex, popularity: spa.popularity };
    }
  }

  async getArea(stopover: Stopover, day: PlanDay, remainingDayCount: number): Promise<Area> {
    const { date } = day;
    const { destination, center } = stopover;
    const key = destination?.id ?? `${center.lat},${center.lng}`;
    const allCandidates = this.candidatesByKey.get(key) ?? (await this.loadCandidates(stopover));
    this.candidatesByKey.set(key, allCandidates);
    const places = allCandidates
      .filter((place) => isSameRegion(place, center) && this.suitsDay(place, day))
      .map((place) => shortenColdBeachVisit(place, date, destination));
    const unusedPlaces = places.filter((place) => !this.isUsed(place));
    const { preferences } = this.wishes;
    const isClosed = (place: Candidate): boolean => isClosedAllDay(place, date, destination);
    // A group waits for a day on which its main place opens.
    const closedKeys = new Set(
      listVisits({ candidates: unusedPlaces, preferences })
        .map(findMainPlace)
        .filter(isClosed)
        .map(getVisitKey),
    );
    const openPlaces = new Set(
      places.filter((place) => !isClosed(place) && !closedKeys.has(getVisitKey(place))),
    );
    return {
      date,
      destination,
      center,
      candidates: unusedPlaces.filter((place) => openPlaces.has(place)),
      closedCandidates: unusedPlaces.filter((place) => !openPlaces.has(place)),
      visitedRestaurants: this.listVisitedRestaurants([...openPlaces]),
      remainingDayCount,
      preferences,
    };
  }

  private suitsDay(place: Candidate, { date, index }: PlanDay): boolean {
    const isRepeatedSpa =
      isSpa(place) &&
      place.popularity <= this.lastSpa.popularity &&
      index - this.lastSpa.dayIndex < MIN_DAYS_BETWEEN_SPAS;
    return place.isSaved || (isInSeason(place, date) && !isRepeatedSpa);
  }

  /** The lesser places that a shortened visit left of its group are not worth going back for. */
  private isUsed(place: Candidate): boolean {
    const key = getVisitKey(place);
    return this.usedPlaces.some(
      (usedPlace) =>
        usedPlace.id === place.id ||
        (key !== place.id &&
          getVisitKey(usedPlace) === key &&
          !place.isSaved &&
          usedPlace.popularity >= place.popularity),
    );
  }

  private listVisitedRestaurants(places: Candidate[]): Candidate[] {
    return places
      .filter(({ category }) => category === 'restaurant')
      .flatMap((place) => {
        const earlierVisitCount = this.usedPlaces.filter(({ id }) => id === place.id).length;
        const mayReturn = earlierVisitCount > 0 && earlierVisitCount < MAX_MEALS_PER_RESTAURANT;
        return mayReturn ? { ...place, earlierVisitCount } : [];
      });
  }

  /** A catalogue destination supplies the sights. Imported places only add somewhere to eat. */
  private async loadCandidates({ destination, center }: Stopover): Promise<Candidate[]> {
    const { mustSees, picks, preferences } = this.wishes;
    const requestedPlaces = mustSees.flatMap(({ place }) =>
      place && place.category !== 'city' ? place : [],
    );
    const nearbyPlaces = await this.gazetteer.listCandidates(
      center,
      CITY_RADIUS_KM,
      0,
      destination ? FOOD_CATEGORY_GROUPS : undefined,
    );
    const isLocal = (place: Coordinates & { destinationId: string | null }): boolean =>
      place.destinationId === null && computeNearestKm(place, [center]) <= SAVED_PLACE_RADIUS_KM;
    const candidates = this.gazetteer.createCandidates([
      ...(destination?.places.filter(({ isSuggestible }) => isSuggestible) ?? []),
      ...nearbyPlaces.filter((place) => !destination || place.destinationId === null),
      ...[
        ...requestedPlaces,
        ...picks.map(({ place }) => place),
        ...(await this.gazetteer.listSavedRecords()),
      ].filter(isLocal),
    ]);
    const localPicks = picks.filter(({ place }) => candidates.some(({ id }) => id === place.id));
    return candidates
      .map((place) => ({
        ...applyPick(place, localPicks),
        isSaved: place.isSaved || requestedPlaces.some(({ id }) => id === place.id),
      }))
      .filter((place) => !isExcluded(place, preferences));
  }
}
