import {
  buildCreateOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { listPlanEvents, type PlanDay, type PlanEvent, type TripPlan } from '../plan/index.ts';
import { groupItems } from '../group-items.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import type { Coordinates, Fields, GazetteerPlace, Op, Place } from '../schemas/index.ts';
import { findNearestLocation, isSameRegion } from '../travel/index.ts';
import type { PlaceInput } from './place-input.ts';

export function convertGazetteerPlace(place: GazetteerPlace): Fields<'place'> {
  return {
    providerPlaceId: place.id,
    name: place.name,
    lat: place.lat,
    lng: place.lng,
    address: place.address,
    category: place.category,
    timezone: place.timezone,
    openingHours: place.openingHours,
    hoursRules: place.hoursRules,
    hasExactHours: place.hasExactHours,
    description: place.description,
    descriptionCredit: place.descriptionCredit,
    tags: place.interests.includes('nature') ? [...place.tags, 'nature'] : place.tags,
    priceLevel: place.priceLevel,
    visitMinutes: place.visitMinutes,
    isApproximate: false,
    mapUrl: null,
    savedByUser: false,
    note: '',
  };
}

/** Two places with one key are the same place, of which a trip needs only one copy. */
export function getPlaceKey({ providerPlaceId, name, lat, lng, address = '' }: PlaceInput): string {
  return providerPlaceId ?? JSON.stringify([name.trim(), lat, lng, address.trim()]);
}

const groupPlacesByKey = memoizeByIdentity((places: TripState['place']) =>
  groupItems(listLiveRecords(places), getPlaceKey),
);

/** Companions who are offline can each add a copy of one place. */
export function listPlaceCopies(state: TripState, place: PlaceInput): readonly Place[] {
  return groupPlacesByKey(state.place).get(getPlaceKey(place)) ?? [];
}

function removeCopies(places: Place[]): Place[] {
  return Array.from(new Map(places.map((place) => [getPlaceKey(place), place])).values());
}

function listEventPlaces({ place, endPlace }: PlanEvent): Place[] {
  return [place, endPlace].filter((eventPlace) => eventPlace !== null);
}

/** Returns the trip's copy of `place`; a saved one is preferred. */
export function findTripPlace(state: TripState, place: PlaceInput): Place | undefined {
  const copies = listPlaceCopies(state, place);
  return copies.find((copy) => copy.savedByUser) ?? copies[0];
}

/** Returns the zone of the trip's nearest place in the region of `location`, if there is one. */
export function findNearbyTimezone(state: TripState, location: Coordinates): string | null {
  const places = listLiveRecords(state.place).filter(
    (place) => place.timezone !== null && isSameRegion(location, place),
  );
  return findNearestLocation(location, places)?.timezone ?? null;
}

/** Returns the place nearest to `location` at which an event of `day` starts or ends. */
export function findNearestStop(day: PlanDay, location: Coordinates): Place | undefined {
  return findNearestLocation(location, day.events.flatMap(listEventPlaces));
}

export function listSavedPlaces(state: TripState): Place[] {
  return removeCopies(listLiveRecords(state.place).filter((place) => place.savedByUser));
}

/** Returns each place at which an event starts or ends, once. */
export function listPlannedPlaces(plan: TripPlan): Place[] {
  return removeCopies(listPlanEvents(plan).flatMap(listEventPlaces));
}

/** Returns, by `getPlaceKey`, the ascending indexes of the days that have an event at the place. */
export function groupDayIndexesByPlace(plan: TripPlan): Map<string, Set<number>> {
  const dayIndexesByKey = new Map<string, Set<number>>();
  for (const day of plan.days) {
    for (const key of day.events.flatMap(listEventPlaces).map(getPlaceKey)) {
      dayIndexesByKey.set(key, (dayIndexesByKey.get(key) ?? new Set<number>()).add(day.index));
    }
  }
  return dayIndexesByKey;
}

export function buildSavePlaceOps(state: TripState, place: PlaceInput): Op[] {
  const copy = findTripPlace(state, place);
  return copy
    ? buildUpdateOps(state, 'place', copy.id, { savedByUser: true })
    : [buildCreateOp(state, 'place', createId(), { ...place, savedByUser: true })];
}

/** Covers every copy of the place. The records stay, because events may use them. */
export function buildUnsavePlaceOps(state: TripState, placeId: string): Op[] {
  const place = state.place.get(placeId);
  const copies = place ? listPlaceCopies(state, place) : [];
  return copies.flatMap(({ id }) => buildUpdateOps(state, 'place', id, { savedByUser: false }));
}
