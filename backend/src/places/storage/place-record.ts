import type { Coordinates, Interest, OpeningHours, PlaceCategory, PlaceTag } from '@daybyday/core';

/** The `source` of every row that `gazetteer:import` writes. */
export const IMPORT_SOURCE = 'import';
/** The `source` of the catalogue's destinations, route areas and places. */
export const CATALOGUE_SOURCE = 'destinations';
const MIN_MAJOR_CITY_POPULARITY = 35;

/** A place as one source describes it. Missing interests and visit length follow the category. */
export interface PlaceRecord extends Coordinates {
  id: string;
  /** The id of a stored row that is known to describe the same place. */
  groupId?: string;
  name: string;
  category: PlaceCategory;
  alternateNames?: string[];
  /** The city, region and country around the place, by which a search can be narrowed. */
  areaNames?: string[];
  address?: string;
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
  timezone?: string;
  interests?: Interest[];
  visitMinutes?: number;
  /** From 0 to 100. */
  popularity?: number;
  /** An OpenStreetMap expression, or hours per weekday. */
  openingHours?: string | OpeningHours;
  description?: string;
  descriptionUrl?: string;
  tags?: PlaceTag[];
  priceLevel?: number;
  placeGroupId?: string;
  placeGroupIndex?: number;
  district?: string;
  destinationId?: string;
  /** Whether the source shows that travellers visit the place, not only that it exists. */
  hasVisitorEvidence?: boolean;
}

export type PlaceRecords = Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;

export function isSmallTown(place: Pick<PlaceRecord, 'category' | 'popularity'>): boolean {
  return place.category === 'city' && (place.popularity ?? 0) < MIN_MAJOR_CITY_POPULARITY;
}

export function buildAirportId(iataCode: string): string {
  return `airport:${iataCode}`;
}
