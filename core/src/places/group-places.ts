import type { PlaceInput } from './place-input.ts';

export function groupPlaces<P extends PlaceInput>(
  places: readonly P[],
  getKey: (place: P) => string,
): Map<string, P[]> {
  const placesByKey = new Map<string, P[]>();
  for (const place of places) {
    const key = getKey(place);
    const group = placesByKey.get(key) ?? [];
    group.push(place);
    placesByKey.set(key, group);
  }
  return placesByKey;
}
