import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import { MAX_NOTE_LENGTH } from '../limits.ts';
import { groupItems } from '../group-items.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import { shortenText } from '../format-text.ts';
import type { Op, Place } from '../schemas/index.ts';
import { computeStraightDistanceM, isWithinApproximateTown } from '../travel/index.ts';
import type { PlaceInput } from './place-input.ts';
import { buildPlaceNoteOps, getPlaceNote } from './place-notes.ts';
import { buildSavePlaceOps, findTripPlace, getPlaceKey } from './place-ops.ts';

/** How far apart two maps may put one place. Branches of a chain are further apart. */
const SAME_PLACE_RADIUS_M = 40;

function getNameKey({ name }: PlaceInput): string {
  return name.toLowerCase();
}

const groupPlacesByName = memoizeByIdentity((places: TripState['place']) =>
  groupItems(listLiveRecords(places), getNameKey),
);

/** Joins `notes` as paragraphs, without those that an earlier one contains. */
export function joinNotes(notes: readonly (string | null | undefined)[]): string {
  let joinedNote = '';
  for (const note of notes) {
    if (note && !joinedNote.includes(note)) {
      joinedNote = shortenText(`${joinedNote}\n\n${note}`.trim(), MAX_NOTE_LENGTH);
    }
  }
  return joinedNote;
}

function mergeCopies(copies: PlaceInput[]): PlaceInput {
  const [mapUrl = null, ...otherUrls] = new Set(copies.flatMap((copy) => copy.mapUrl ?? []));
  // Only their links tell approximate namesakes apart.
  const links = copies[0].isApproximate ? otherUrls : [];
  return { ...copies[0], mapUrl, note: joinNotes([...copies.map(({ note }) => note), ...links]) };
}

/** Returns each place once, with the notes of all its repetitions. */
export function mergeRepeatedPlaces(places: readonly PlaceInput[]): PlaceInput[] {
  return Array.from(groupItems(places, getPlaceKey).values(), mergeCopies);
}

/** Like `findTripPlace`, and also finds a saved namesake at nearly the same position. */
export function findImportedPlace(state: TripState, place: PlaceInput): Place | undefined {
  const isSameLocation = (namesake: Place): boolean =>
    place.isApproximate
      ? isWithinApproximateTown(place, namesake)
      : computeStraightDistanceM(place, namesake) <= SAME_PLACE_RADIUS_M;
  const copy = findTripPlace(state, place);
  const namesakes = groupPlacesByName(state.place).get(getNameKey(place)) ?? [];
  return copy?.savedByUser
    ? copy
    : (namesakes.find((namesake) => namesake.savedByUser && isSameLocation(namesake)) ?? copy);
}

/** Saves `places`. One that the trip already has is reused, and gains the imported note below its own. */
export function buildImportPlacesOps(state: TripState, places: readonly PlaceInput[]): Op[] {
  const targets = places.map((place) => ({
    ...(findImportedPlace(state, place) ?? place),
    note: place.note,
  }));
  return mergeRepeatedPlaces(targets).flatMap((place) => {
    const saveOps = buildSavePlaceOps(state, place);
    const copy = findTripPlace(state, place);
    if (!copy || !place.note) {
      return saveOps;
    }
    const note = joinNotes([getPlaceNote(state, copy), place.note]);
    return [...saveOps, ...buildPlaceNoteOps(state, state, copy, note)];
  });
}
