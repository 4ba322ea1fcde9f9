import { isSameRegion, listAreaPlaces, type GazetteerPlace } from '@daybyday/core';
import type { PlaceSearch } from '../../api/places';
import { filterOptions } from '../../components/form/filter-options';
import { useExploreAreas } from '../../hooks/explore-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';

const MAX_RESULT_COUNT = 20;

/** Searches the destinations that the device has stored for a trip. A null `search` finds nothing. */
export function useStoredPlaceSearch(tripId: string, search: PlaceSearch | null): GazetteerPlace[] {
  const areas = useExploreAreas(useTripPlan(tripId));
  if (!search) {
    return [];
  }
  const { query, near, category } = search;
  const options = listAreaPlaces(areas)
    .filter((place) => !category || place.category === category)
    .map((place) => ({
      value: place,
      label: place.name,
      description: place.address,
      // An airport's id holds its code.
      keywords:
        place.category === 'airport'
          ? place.id.replace(':', ' ')
          : [place.category, ...place.tags].join(' '),
    }));
  const isDistant = (place: GazetteerPlace): boolean => Boolean(near && !isSameRegion(near, place));
  return filterOptions(options, query)
    .map(({ value }) => value)
    .sort((first, second) => Number(isDistant(first)) - Number(isDistant(second)))
    .slice(0, MAX_RESULT_COUNT);
}
