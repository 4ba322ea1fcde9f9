import {
  getWeekday,
  isSameRegion,
  type Coordinates,
  type DestinationDetails,
  type LocalDate,
  type PlanDay,
} from '@daybyday/core';
import { evaluateOpeningHours } from '../../places/hours/evaluate-opening-hours.ts';
import {
  CITY_RADIUS_KM,
  computeNearestKm,
  isExcluded,
  isSight,
  type Candidate,
} from '../planning/candidate.ts';
import type { TripGazetteer } from '../planning/trip-gazetteer.ts';
import { isInSeason } from '../planning/visit-times.ts';
import type { Area } from './area.ts';
import type { Wishes } from './wishes.ts';

const SAVED_PLACE_RADIUS_KM = 70;
const PICK_POINTS = { first: 40, last: 15 };
/** Nearly everything with a ticket office closes on these, whatever its listed hours say. */
const CLOSING_HOLIDAYS = ['12-25', '01-01'];

export interface Stopover {
  destination: DestinationDetails | null;
  center: Coordinates;
}

function isClosingHoliday(date: LocalDate, countryCode: string | undefined): boolean {
  return (
    CLOSING_HOLIDAYS.includes(date.slice(5)) &&
    evaluateOpeningHours('10:00-18:00; PH off', date, countryCode ?? null)?.[getWeekday(date)] ===
      'closed'
  );
}

function needsStaff(place: Candidate): boolean {
  const isFreeToEnter =
    !place.priceLevel && (place.tags.includes('outdoor') || place.tags.includes('religious'));
  return isSight(place) && (place.category === 'market' || !isFreeToEnter);
}

/** The places that a draft has not used yet. */
export class CandidatePool {
  readonly usedPlaces: Candidate[] = [];
  private readonly candidatesByKey = new Map<string, Candidate[]>();

  constructor(
    private readonly gazetteer: TripGazetteer,
    readonly wishes: Wishes,
  ) {}

  async getArea(stopover: Stopover, { date }: PlanDay, remainingDayCount: number): Promise<Area> {
    const { destination, center } = stopover;
    const key = destination?.id ?? `${center.lat},${center.lng}`;
    const allCandidates = this.candidatesByKey.get(key) ?? (await this.loadCandidates(stopover));
    this.candidatesByKey.set(key, allCandidates);
    const usedIds = new Set(this.usedPlaces.map(({ id }) => id));
    const isHoliday = isClosingHoliday(date, destination?.countryCode);
    const candidates = allCandidates.filter(
      (place) =>
        !usedIds.has(place.id) &&
        isSameRegion(place, center) &&
        (place.isSaved || isInSeason(place, date)) &&
        !(isHoliday && needsStaff(place)),
    );
    return {
      destination,
      center,
      candidates,
      remainingDayCount,
      preferences: this.wishes.preferences,
    };
  }

  /** A catalogue destination supplies the sights. Imported places only add somewhere to eat. */
  private async loadCandidates({ destination, center }: Stopover): Promise<Candidate[]> {
    const { mustSees, reasonsByPlaceId, preferences } = this.wishes;
    const requestedPlaces = mustSees.flatMap(({ place }) =>
      place && place.category !== 'city' ? place : [],
    );
    const pickedPlaces = await this.gazetteer.findPlacesByIds([...reasonsByPlaceId.keys()]);
    const nearbyPlaces = await this.gazetteer.listCandidates(center, CITY_RADIUS_KM, 0);
    const isLocal = (place: Coordinates & { destinationId: string | null }): boolean =>
      place.destinationId === null && computeNearestKm(place, [center]) <= SAVED_PLACE_RADIUS_KM;
    const candidates = this.gazetteer.createCandidates([
      ...(destination?.places.filter(({ isSuggestible }) => isSuggestible) ?? []),
      ...nearbyPlaces.filter(
        (place) => !destination || (place.destinationId === null && !isSight(place)),
      ),
      ...[
        ...requestedPlaces,
        ...pickedPlaces.values(),
        ...(await this.gazetteer.readSavedPlaces()),
      ].filter(isLocal),
    ]);
    const pickIds = [...reasonsByPlaceId.keys()].filter((id) =>
      candidates.some((place) => place.id === id),
    );
    return candidates
      .map((place) => ({
        ...place,
        isSaved: place.isSaved || requestedPlaces.some(({ id }) => id === place.id),
        pickReason: reasonsByPlaceId.get(place.id),
        pickPoints: pickIds.includes(place.id)
          ? Math.max(PICK_POINTS.first - 2 * pickIds.indexOf(place.id), PICK_POINTS.last)
          : 0,
      }))
      .filter((place) => !isExcluded(place, preferences));
  }
}
