import type { Coordinates, OpeningHours } from './primitives.ts';

export const INTERESTS = [
  'food',
  'history',
  'art',
  'views',
  'nature',
  'markets',
  'nightlife',
  'kids',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const PLACE_CATEGORIES = [
  'city',
  'airport',
  'station',
  'sight',
  'museum',
  'park',
  'viewpoint',
  'beach',
  'market',
  'shop',
  'entertainment',
  'restaurant',
  'cafe',
  'bar',
  'lodging',
  'other',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** One element of the `GET /places` response. */
export interface GazetteerPlace extends Coordinates {
  /** Stored as a trip place's `providerPlaceId`. An airport's id is `airport:<IATA code>`. */
  id: string;
  name: string;
  /** For a city, its country, preceded by its region where that tells it from others. */
  address: string;
  openingHours: OpeningHours | null;
  category: PlaceCategory;
  timezone: string;
  /** The ISO 4217 code of a city's or an airport's country; null for other places. */
  currency: string | null;
  interests: Interest[];
  /** Typical length of a visit. */
  visitMinutes: number;
  /** From 0 (obscure) to 100 (world-famous). */
  popularity: number;
}
