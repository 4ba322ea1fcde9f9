import {
  buildCreateOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import type { Fields, GazetteerPlace, Op, Place } from '../schemas/index.ts';
import type { PlaceInput } from './event-input.ts';

export function convertGazetteerPlace(place: GazetteerPlace): Fields<'place'> {
  const { id, name, lat, lng, address, openingHours, category, timezone } = place;
  return {
    providerPlaceId: id,
    name,
    lat,
    lng,
    address,
    openingHours,
    category,
    timezone,
    savedByUser: false,
  };
}

/** Two places with one key are the same place, of which a trip needs only one copy. */
export function getPlaceKey({ providerPlaceId, name, lat, lng, address = '' }: PlaceInput): string {
  return providerPlaceId ?? JSON.stringify([name.trim(), lat, lng, address.trim()]);
}

/** Returns the trip's copy of `place`. Companions offline can each add one; a saved one is preferred. */
export function findTripPlace(state: TripState, place: PlaceInput): Place | undefined {
  const key = getPlaceKey(place);
  const copies = listLiveRecords(state.place).filter((copy) => getPlaceKey(copy) === key);
  return copies.find((copy) => copy.savedByUser) ?? copies[0];
}

export function listSavedPlaces(state: TripState): Place[] {
  return listLiveRecords(state.place).filter((place) => place.savedByUser);
}

export function buildSavePlaceOps(state: TripState, place: PlaceInput): Op[] {
  const copy = findTripPlace(state, place);
  return copy
    ? buildUpdateOps(state, 'place', copy.id, { savedByUser: true })
    : [buildCreateOp(state, 'place', createId(), { ...place, savedByUser: true })];
}

/** The record stays, because events may use it. */
export function buildUnsavePlaceOps(state: TripState, placeId: string): Op[] {
  return buildUpdateOps(state, 'place', placeId, { savedByUser: false });
}
