import type { TripState } from '../change-sets/index.ts';
import { getTripPlan, type TripPlan } from '../plan/index.ts';
import type { Coordinates, Place } from '../schemas/index.ts';
import { isSameRegion } from '../travel/index.ts';
import { findImportedPlace, joinNotes } from './place-import-ops.ts';
import type { ListedPlaceDetails, PlaceImportResponse } from './place-import.ts';
import type { PlaceInput } from './place-input.ts';
import { getPlaceNote } from './place-notes.ts';
import { listSavedPlaces } from './place-ops.ts';
import { createApproximatePlace, listTripTowns } from './towns.ts';

/** In the order of the review list. */
export const REVIEW_GROUPS = ['near', 'unresolved', 'far', 'saved'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export interface ReviewItem {
  /** Unique within one review. */
  index: number;
  group: ReviewGroup;
  details: ListedPlaceDetails;
  /** What selecting the item saves. Null if it has no location, or would change nothing. */
  place: PlaceInput | null;
}

type ItemContent = Omit<ReviewItem, 'index'>;

/** Returns the trip's towns, and the location of each day that is spent outside their regions. */
export function listTripCenters(plan: TripPlan): Coordinates[] {
  const centers: Coordinates[] = listTripTowns(plan);
  for (const { main } of plan.dayLocations) {
    if (main && !centers.some((center) => isSameRegion(center, main))) {
      centers.push(main);
    }
  }
  return centers;
}

/** A saved place can be selected only to add a note that it lacks. */
function createSavedItem(state: TripState, copy: Place, details: ListedPlaceDetails): ItemContent {
  const hasNote = getPlaceNote(state, copy).includes(details.note);
  return { group: 'saved', details, place: hasNote ? null : { ...copy, note: details.note } };
}

/** Assigns each imported entry to a group. In a trip without a location, every place is near. */
export function listReviewItems(
  state: TripState,
  { places, unresolvedNames }: PlaceImportResponse,
): ReviewItem[] {
  const centers = listTripCenters(getTripPlan(state));
  const savedPlaceByUrl = new Map(listSavedPlaces(state).map((place) => [place.mapUrl, place]));

  const placeItems = places.map((place): ItemContent => {
    const { name, address = '', note = '', mapUrl = null } = place;
    const details = { name, address, note, mapUrl };
    const copy = findImportedPlace(state, place);
    const isNear = centers.length === 0 || centers.some((center) => isSameRegion(center, place));
    return copy?.savedByUser
      ? createSavedItem(state, copy, details)
      : { group: isNear ? 'near' : 'far', details, place };
  });
  const nameItems = unresolvedNames.map(({ town, ...details }): ItemContent => {
    const place = town && { ...createApproximatePlace(details, town), note: details.note };
    const linkedCopy = details.mapUrl === null ? undefined : savedPlaceByUrl.get(details.mapUrl);
    const copy = linkedCopy ?? (place && findImportedPlace(state, place));
    return copy?.savedByUser
      ? createSavedItem(state, copy, details)
      : { group: 'unresolved', details, place };
  });
  return [...placeItems, ...nameItems].map((item, index) => ({ ...item, index }));
}

/** Gives `item` the place that the user found for it, with the note and link from the list. */
export function resolveReviewItem(item: ReviewItem, place: PlaceInput): ReviewItem {
  const { note, mapUrl } = item.details;
  return {
    ...item,
    place: { ...place, note: joinNotes([place.note, note]), mapUrl: place.mapUrl ?? mapUrl },
  };
}
