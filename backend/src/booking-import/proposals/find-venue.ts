import type { Coordinates, EventType, GazetteerPlace, PlaceCategory } from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import { listDistinct } from '../list-distinct.ts';

interface VenueSearch {
  type: EventType;
  names: (string | undefined)[];
  centers: (Coordinates | null | undefined)[];
  radiusM?: number;
}

const VENUE_CATEGORIES: Partial<Record<EventType, PlaceCategory[]>> = {
  flight: ['airport'],
  transport: ['station', 'airport'],
  lodging: ['lodging'],
  meal: ['restaurant', 'cafe', 'bar', 'market'],
};

/** Returns the first place with exactly one of `names`, trying every name at one centre before the next. */
export async function findVenue(
  places: PlacesService,
  { type, names, centers, radiusM }: VenueSearch,
): Promise<GazetteerPlace | undefined> {
  const categories = VENUE_CATEGORIES[type];
  const coordinates = centers.flatMap((center) =>
    center ? { lat: center.lat, lng: center.lng } : [],
  );
  for (const near of listDistinct(coordinates)) {
    for (const name of new Set(names)) {
      const place = name && (await places.resolvePlace({ name, near, radiusM, categories }));
      if (place && place.category !== 'city') {
        return place;
      }
    }
  }
  return undefined;
}
