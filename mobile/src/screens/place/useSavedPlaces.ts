import { getPlaceKey, listSavedPlaces, type Place, type TripState } from '@daybyday/core';
import { useMemo } from 'react';

/** Returns the saved places by `getPlaceKey`. */
export function useSavedPlaces(state: TripState): ReadonlyMap<string, Place> {
  return useMemo(
    () => new Map(listSavedPlaces(state).map((place) => [getPlaceKey(place), place])),
    [state],
  );
}
