import {
  computeStraightDistanceM,
  convertGazetteerPlace,
  getPlaceCategory,
  getPlaceKey,
  getTripPlan,
  isLink,
  listPlannedPlaces,
  parseSharedPlace,
  listSavedPlaces,
  type Coordinates,
  type EventType,
  type PlaceInput,
  type PlanDay,
} from '@daybyday/core';
import { useMemo } from 'react';
import type { PlaceSearch } from '../../api/places';
import { filterOptions, type SelectOption } from '../../components/form/filter-options';
import { usePlaceSearch, type PlaceSearchResult } from '../../hooks/usePlaceSearch';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useStoredPlaceSearch } from './useStoredPlaceSearch';

export interface PlaceScope {
  tripId: string;
  /** The day of the event that needs a place. Without one, the user is choosing a place to save. */
  day?: PlanDay;
  /** Which of the day's locations to search around; `main` by default. */
  dayPart?: 'start' | 'main' | 'end';
  eventType?: EventType;
}

export interface PlaceSection {
  title: string;
  places: PlaceInput[];
}

export interface PlaceOptions {
  /** None is empty, and no place is in two of them. */
  sections: PlaceSection[];
  status: PlaceSearchResult['status'];
}

const MAX_STORED_PLACES_PER_SECTION = 20;

function listNearestFirst(
  places: PlaceInput[],
  center: Coordinates | null,
  isForFlight: boolean,
): SelectOption<PlaceInput>[] {
  return places
    .filter((place) => !isForFlight || ['airport', 'other'].includes(getPlaceCategory(place)))
    .map((place) => ({ place, distanceM: center ? computeStraightDistanceM(center, place) : 0 }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => ({
      value: place,
      label: place.name,
      description: place.address,
      // Finds an airport by the code in its id.
      keywords: place.category === 'airport' ? place.providerPlaceId?.replace(':', ' ') : '',
    }));
}

function removeRepeatedPlaces(sections: PlaceSection[]): PlaceSection[] {
  const listedKeys = new Set<string>();
  return sections.flatMap((section) => {
    const places = section.places.filter((place) => !listedKeys.has(getPlaceKey(place)));
    places.forEach((place) => listedKeys.add(getPlaceKey(place)));
    return places.length > 0 ? { ...section, places } : [];
  });
}

/** Matches `text` against the trip's own places and the gazetteer, or offline its stored part. */
export function usePlaceOptions(
  { tripId, day, eventType }: PlaceScope,
  center: Coordinates | null,
  text: string,
): PlaceOptions {
  const query = isLink(text) ? parseSharedPlace(text).name : text;
  const isForFlight = eventType === 'flight';
  const state = useTripState(tripId);
  const [savedOptions, plannedOptions] = useMemo(
    () =>
      [listSavedPlaces(state), listPlannedPlaces(getTripPlan(state))].map((places) =>
        listNearestFirst(places, center, isForFlight),
      ),
    [state, center, isForFlight],
  );
  const search: PlaceSearch = isForFlight
    ? { query, category: 'airport' }
    : { query, near: center && { lat: center.lat, lng: center.lng }, date: day?.date };
  const { places, status } = usePlaceSearch(search);

  function listMatches(options: SelectOption<PlaceInput>[]): PlaceInput[] {
    return filterOptions(day || query.trim() ? options : [], query)
      .slice(0, MAX_STORED_PLACES_PER_SECTION)
      .map(({ value }) => value);
  }

  const needsFallback = status === 'failed' || (status === 'searching' && places.length === 0);
  const storedPlaces = useStoredPlaceSearch(tripId, needsFallback ? search : null);
  const sections = removeRepeatedPlaces([
    { title: 'Saved', places: listMatches(savedOptions) },
    { title: 'In this trip', places: listMatches(plannedOptions) },
    {
      title: 'Search results',
      places: (storedPlaces.length > 0 ? storedPlaces : places).map(convertGazetteerPlace),
    },
  ]);
  return { sections, status };
}
