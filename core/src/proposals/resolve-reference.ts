import { listLiveRecords, type TripState } from '../change-sets/index.ts';
import { convertGazetteerPlace } from '../places/index.ts';
import type { GazetteerPlace, Place } from '../schemas/index.ts';
import { computeStraightDistanceM } from '../travel/index.ts';
import { summarizePlace } from './event-summary.ts';
import type { PlaceReference, ProposedPlace } from './proposal.ts';

/** Further from its town's centre, a place of the same name is another branch. */
const SAME_TOWN_RADIUS_M = 20_000;

/** The gazetteer's answers by `getReferenceKey`. A reference that it does not know is absent. */
export type GazetteerMatches = ReadonlyMap<string, GazetteerPlace>;

export function getReferenceKey({ id = '', name }: PlaceReference): string {
  return `${id}\n${name.trim()}`;
}

/** Finds the trip's own copy of a place: by either id if `reference` has one, else by name. */
function findReferencedTripPlace(
  state: TripState,
  { id, name }: PlaceReference,
): Place | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return listLiveRecords(state.place).find((place) =>
    id
      ? place.id === id || place.providerPlaceId === id
      : place.name.toLowerCase() === lowerCaseName,
  );
}

/** Prefers the trip's copy, because Apply reuses it and the trip check reads its hours. */
export function resolveReference(
  state: TripState,
  matches: GazetteerMatches,
  reference: PlaceReference,
): ProposedPlace | null {
  const { approximatePlace } = reference;
  if (approximatePlace) {
    const copy = findReferencedTripPlace(state, reference);
    const isSamePlace =
      copy && computeStraightDistanceM(copy, approximatePlace) <= SAME_TOWN_RADIUS_M;
    return summarizePlace(isSamePlace ? copy : approximatePlace);
  }
  const match = matches.get(getReferenceKey(reference));
  const place =
    findReferencedTripPlace(state, reference) ??
    (match && (findReferencedTripPlace(state, match) ?? convertGazetteerPlace(match)));
  return place ? summarizePlace(place) : null;
}
