import { getPlaceKey, isSameRegion, type Coordinates, type Place } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { getUncreditedDescription } from '../../format/describe-place';
import type { PlaceItem } from './day-items';

/** Returns the saved places that `items` lack. With `regions`, only those in one of them. */
export function listOtherSavedPlaces(
  savedPlaces: Place[],
  items: PlaceItem[],
  regions: readonly Coordinates[],
): Place[] {
  const shownKeys = new Set(items.map(({ place }) => getPlaceKey(place)));
  return savedPlaces.filter(
    (place) =>
      !shownKeys.has(getPlaceKey(place)) &&
      (regions.length === 0 || regions.some((region) => isSameRegion(region, place))),
  );
}

export function createSavedItem(place: Place, isDistant: boolean): PlaceItem {
  return {
    id: place.id,
    place,
    isDistant,
    marker: { icon: Bookmark, tone: 'plain' },
    meta: 'Saved',
    description: place.note || getUncreditedDescription(place) || place.address,
  };
}
