import {
  convertToWallClock,
  countPlaceVotes,
  DEFAULT_PLACE_DETAILS,
  getPlaceKey,
  getPlaceNote,
  getTripPlan,
  isTimedEvent,
  listLiveRecords,
  listPlanEvents,
  listSavedPlaces,
  PLACE_CATEGORIES,
  type Coordinates,
  type GazetteerPlace,
  type LocalDate,
  type Place,
  type PlaceCategory,
  type TripPlan,
  type TripState,
  type WallClock,
} from '@daybyday/core';
import { CATEGORY_TRAITS } from '../../places/storage/category-traits.ts';
import { normalizeName } from '../../places/names/normalize-name.ts';
import type { PlacesService } from '../../places/places.service.ts';
import {
  addTripInterests,
  computeNearestKm,
  rankByValue,
  SIGHT_CATEGORIES,
  type Candidate,
} from './candidate.ts';

export const FOOD_CATEGORY_GROUPS: PlaceCategory[][] = [['restaurant'], ['cafe', 'bar']];
/** Each group is read on its own, so that sights do not crowd out places to eat. */
const CATEGORY_GROUPS = [SIGHT_CATEGORIES, ...FOOD_CATEGORY_GROUPS];
const PLACES_PER_GROUP = 200;
const DAYS_PER_WEEK = 7;

/** `note` joins those of all the place's copies. */
export interface SavedPlace extends Place {
  voteCount: number;
}

/** The gazetteer as one trip sees it: with the trip's saved places, and without its planned ones. */
export class TripGazetteer {
  readonly plan: TripPlan;
  /** Those with the most votes first. */
  readonly savedPlaces: SavedPlace[];
  private readonly candidatesByQuery = new Map<string, Promise<Candidate[]>>();
  private readonly savedRecordsByDate = new Map<LocalDate, Promise<GazetteerPlace[]>>();

  constructor(
    private readonly places: PlacesService,
    readonly state: TripState,
    /** The gazetteer ids of the places of rejected cards. */
    readonly rejectedPlaceIds: readonly string[] = [],
  ) {
    this.plan = getTripPlan(state);
    const voteCountByKey = countPlaceVotes(state);
    const savedPlaces = listSavedPlaces(state).map((place) => ({
      ...place,
      note: getPlaceNote(state, place),
      voteCount: voteCountByKey.get(getPlaceKey(place)) ?? 0,
    }));
    this.savedPlaces = rankByValue(savedPlaces, ({ voteCount }) => voteCount);
  }

  /** Returns the present in the zone of the latest event that has started. */
  getCurrentWallClock(): WallClock {
    const now = Date.now();
    const latestEvent = listPlanEvents(this.plan).findLast(
      (event) => isTimedEvent(event) && event.startInstant <= now,
    );
    return convertToWallClock(now, latestEvent?.endZone ?? this.plan.timezone);
  }

  /** Returns where most of the day is spent. */
  findLocation(dayIndex = 0): Coordinates | undefined {
    return this.plan.dayLocations[dayIndex]?.main ?? undefined;
  }

  /** Returns the places around `near` that the plan lacks, with their hours in that day's week. */
  listCandidates(
    near: Coordinates,
    radiusKm: number,
    dayIndex: number,
    categoryGroups = CATEGORY_GROUPS,
  ): Promise<Candidate[]> {
    const { date } = this.plan.days[dayIndex - (dayIndex % DAYS_PER_WEEK)];
    const key = [near.lat, near.lng, radiusKm, date, categoryGroups].join();
    const candidates =
      this.candidatesByQuery.get(key) ?? this.readCandidates(near, radiusKm, date, categoryGroups);
    this.candidatesByQuery.set(key, candidates);
    return candidates;
  }

  /** Returns the gazetteer's records of those of `places` that it has, by provider id. */
  findRecords(places: readonly Place[], date?: LocalDate): Promise<Map<string, GazetteerPlace>> {
    return this.places.findPlacesByIds(
      places.flatMap((place) => place.providerPlaceId ?? []),
      date,
    );
  }

  private async readCandidates(
    near: Coordinates,
    radiusKm: number,
    date: LocalDate,
    categoryGroups: PlaceCategory[][],
  ): Promise<Candidate[]> {
    const { interests } = addTripInterests(this.plan, {});
    const query = { near, radiusM: radiusKm * 1_000, interests, date, limit: PLACES_PER_GROUP };
    const placeLists = await Promise.all([
      this.listSavedRecords(date),
      ...categoryGroups.map((categories) => this.places.findTopPlaces({ ...query, categories })),
    ]);
    const places = placeLists.flat().filter((place) => computeNearestKm(place, [near]) <= radiusKm);
    return this.createCandidates(places);
  }

  /** Returns those of `places` that are neither planned nor rejected, each once. */
  createCandidates(places: GazetteerPlace[]): Candidate[] {
    const placeById = new Map(places.map((place) => [place.id, place]));
    this.rejectedPlaceIds.forEach((id) => placeById.delete(id));
    return this.mergeTripCopies(this.omitPlannedPlaces([...placeById.values()]));
  }

  /** Returns the saved places that the guide can propose, with their hours in the week from `date`. */
  listSavedRecords(date = this.plan.startDate): Promise<GazetteerPlace[]> {
    const places = this.savedRecordsByDate.get(date) ?? this.readSavedRecords(date);
    this.savedRecordsByDate.set(date, places);
    return places;
  }

  private async readSavedRecords(date: LocalDate): Promise<GazetteerPlace[]> {
    const { savedPlaces } = this;
    const placeById = await this.findRecords(savedPlaces, date);
    return savedPlaces
      .map((place) => placeById.get(place.providerPlaceId ?? '') ?? this.convertOwnPlace(place))
      .filter(({ category }) => category === 'other' || CATEGORY_GROUPS.flat().includes(category));
  }

  private convertOwnPlace(place: Place): GazetteerPlace {
    const { name, lat, lng, address, openingHours } = place;
    const category = PLACE_CATEGORIES.find((value) => value === place.category) ?? 'other';
    const { visitMinutes, interests } = CATEGORY_TRAITS[category];
    return {
      name,
      lat,
      lng,
      address,
      openingHours,
      category,
      visitMinutes,
      interests,
      id: place.providerPlaceId ?? place.id,
      timezone: place.timezone ?? this.plan.timezone,
      currency: null,
      popularity: 0,
      ...DEFAULT_PLACE_DETAILS,
    };
  }

  /** An event that was typed without a place still counts, by its title. */
  private omitPlannedPlaces(places: GazetteerPlace[]): GazetteerPlace[] {
    const plannedKeys = new Set(
      listPlanEvents(this.plan).flatMap(({ title, place }) => [
        place?.providerPlaceId,
        normalizeName(place?.name ?? title),
      ]),
    );
    return places.filter(
      ({ id, name }) => !plannedKeys.has(id) && !plannedKeys.has(normalizeName(name)),
    );
  }

  /** The trip check reads the hours of the trip's own copy of a place, so scheduling must too. */
  private mergeTripCopies(places: GazetteerPlace[]): Candidate[] {
    const copyById = new Map(
      listLiveRecords(this.state.place).map((copy) => [copy.providerPlaceId ?? copy.id, copy]),
    );
    const savedPlaceByKey = new Map(this.savedPlaces.map((place) => [getPlaceKey(place), place]));
    return places.map((place) => {
      const copy = copyById.get(place.id);
      const { openingHours, hoursRules } = copy ?? place;
      const savedPlace = copy && savedPlaceByKey.get(getPlaceKey(copy));
      const { voteCount, note } = savedPlace ?? {};
      return { ...place, openingHours, hoursRules, isSaved: Boolean(savedPlace), voteCount, note };
    });
  }
}
