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

export const CUISINE_TAGS = [
  'local',
  'street_food',
  'fine_dining',
  'seafood',
  'grill',
  'pizza',
  'noodles',
  'sushi',
  'bakery',
  'sweets',
  'coffee',
  'tea',
  'african',
  'american',
  'chinese',
  'french',
  'greek',
  'indian',
  'italian',
  'japanese',
  'korean',
  'latin_american',
  'mexican',
  'middle_eastern',
  'spanish',
  'thai',
  'vietnamese',
  'international',
] as const;

/** Local seasons: `summer` is December to February south of the equator. */
export const SEASON_TAGS = ['spring', 'summer', 'autumn', 'winter'] as const;

export const PLACE_TAGS = [
  'indoor',
  'outdoor',
  'book_ahead',
  'morning',
  'sunset',
  'evening',
  ...SEASON_TAGS,
  'strenuous',
  'religious',
  'vegetarian',
  'vegan',
  ...CUISINE_TAGS,
] as const;
export type PlaceTag = (typeof PLACE_TAGS)[number];

export const DESTINATION_KINDS = ['city', 'town', 'island', 'coast', 'park', 'region'] as const;
export const LANDSCAPES = ['city', 'coast', 'mountains', 'desert', 'countryside'] as const;
export const CONNECTION_MODES = ['train', 'bus', 'car', 'ferry', 'flight'] as const;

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
