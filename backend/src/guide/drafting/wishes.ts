import { type Coordinates, type GazetteerPlace, type TripPlan } from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import {
  addTripInterests,
  computeNearestKm,
  findKeyword,
  SIGHT_CATEGORIES,
  type Preferences,
} from '../planning/candidate.ts';
import type { PlanningConstraints } from './planning-constraints.ts';

const SEARCH_RADIUS_KM = 160;
const MAX_MUST_SEE_COUNT = 30;
const MAX_PICK_COUNT = 150;
const MAX_SEARCHED_PICK_COUNT = 15;
const CHILDREN_LATEST_END = '21:45';

export interface MustSee {
  /** In the traveller's words. */
  name: string;
  /** Null for a name that is not one place's, such as a district's or a cuisine's. */
  place: GazetteerPlace | null;
}

export type ResolvedPick = PlanningConstraints['picks'][number] & { place: GazetteerPlace };

/** The constraints with their names resolved. */
export interface Wishes {
  preferences: Preferences;
  mustSees: MustSee[];
  /** In the model's order. */
  picks: ResolvedPick[];
}

interface SearchScope {
  service: PlacesService;
  centers: Coordinates[];
  cataloguePlaces: GazetteerPlace[];
}

function createPreferences(plan: TripPlan, constraints: PlanningConstraints): Preferences {
  const { excludedCategories, excludedTags, hasLimitedMobility, shouldIncludeSunset } = constraints;
  const { interests = [] } = addTripInterests(plan, { interests: constraints.interests });
  const hasChildren = constraints.hasChildren || interests.includes('kids');
  return {
    excludedCategories,
    excludedTags,
    hasChildren,
    hasLimitedMobility,
    shouldIncludeSunset,
    interests: hasChildren ? [...interests, 'kids'] : interests,
    diet: constraints.diet ?? undefined,
    earliestStart: constraints.earliestStart ?? undefined,
    latestEnd: constraints.latestEnd ?? (hasChildren ? CHILDREN_LATEST_END : undefined),
    keywords: constraints.mustSees.slice(0, MAX_MUST_SEE_COUNT),
    excludedKeywords: constraints.excludedNames.slice(0, MAX_MUST_SEE_COUNT),
  };
}

/** Finds the place of exactly that name, or else the only catalogue place whose name contains it. */
async function findNamedPlace(
  name: string,
  { service, centers, cataloguePlaces }: SearchScope,
): Promise<GazetteerPlace | null> {
  for (const near of centers) {
    const place = await service.resolvePlace({ name, near, radiusM: SEARCH_RADIUS_KM * 1_000 });
    const isDistrict = place?.category === 'city' && !place.destinationId;
    if (place && !isDistrict && computeNearestKm(place, centers) <= SEARCH_RADIUS_KM) {
      return place;
    }
  }
  const matches = cataloguePlaces.filter(
    (place) => SIGHT_CATEGORIES.includes(place.category) && findKeyword(place, [name]),
  );
  return matches.length === 1 ? matches[0] : null;
}

export async function resolveWishes(
  plan: TripPlan,
  constraints: PlanningConstraints,
  scope: SearchScope,
): Promise<Wishes> {
  const preferences = createPreferences(plan, constraints);
  const mustSees: MustSee[] = [];
  for (const name of preferences.keywords ?? []) {
    mustSees.push({ name, place: await findNamedPlace(name, scope) });
  }
  const picks: ResolvedPick[] = [];
  const isPicked = ({ id }: GazetteerPlace): boolean => picks.some(({ place }) => place.id === id);
  let searchCount = 0;
  for (const pick of constraints.picks.slice(0, MAX_PICK_COUNT)) {
    const { name } = pick;
    const place =
      scope.cataloguePlaces.find((candidate) => candidate.name === name && !isPicked(candidate)) ??
      (searchCount++ < MAX_SEARCHED_PICK_COUNT ? await findNamedPlace(name, scope) : null);
    if (place && !isPicked(place)) {
      picks.push({ ...pick, place });
    }
  }
  return { preferences, mustSees, picks };
}
