import type { Coordinates, HoursRule, OpeningHours } from './primitives.ts';

export const MAX_PLACE_DESCRIPTION_LENGTH = 120;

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
  'spa',
  'vegetarian',
  'vegan',
  ...CUISINE_TAGS,
] as const;
export type PlaceTag = (typeof PLACE_TAGS)[number];

/** A source of data, as its licence asks it to be named. */
export interface DataCredit {
  name: string;
  licence: string | null;
  url: string | null;
}

export interface MonthlyClimate {
  highC: number;
  lowC: number;
  rainMm: number;
}

/** The averages of one city or destination, as `GET /climate` returns them. */
export interface Climate {
  name: string;
  /** Twelve entries, from January. */
  months: MonthlyClimate[];
}

/** One element of the `GET /places` response. */
export interface GazetteerPlace extends Coordinates {
  /** Stored as a trip place's `providerPlaceId`. An airport's id is `airport:<IATA code>`. */
  id: string;
  name: string;
  /** For a city, its country, preceded by its region where that tells it from others. */
  address: string;
  /** Those of the week from the request's date. `getOpeningHours` gives those of any date. */
  openingHours: OpeningHours | null;
  /** Empty if every week has the same hours. */
  hoursRules: HoursRule[];
  /** False for the catalogue's hours, which are model-written. */
  hasExactHours: boolean;
  category: PlaceCategory;
  timezone: string;
  /** The ISO 4217 code of a city's or an airport's country; null for other places. */
  currency: string | null;
  interests: Interest[];
  /** Typical length of a visit. */
  visitMinutes: number;
  /** From 0 (obscure) to 100 (world-famous). */
  popularity: number;
  /** One sentence of at most 120 characters. */
  description: string | null;
  /** If not null, it must be shown and linked wherever `description` is. */
  descriptionCredit: DataCredit | null;
  tags: PlaceTag[];
  /** From 0 (free) to 4 (a splurge), by local standards. */
  priceLevel: number | null;
  /** Shared by the places that are visited together. */
  placeGroupId: string | null;
  /** The position in the group's visiting order, from 0. */
  placeGroupIndex: number | null;
  /** The neighbourhood, village or valley. */
  district: string | null;
  /** The catalogue destination that the place belongs to or, for the category `city`, is. */
  destinationId: string | null;
  /** False for a place that has closed, and for a sight without evidence that travellers visit it. */
  isSuggestible: boolean;
}

/** The details of a place that no source describes, such as one of the user's own. */
export const DEFAULT_PLACE_DETAILS = {
  hoursRules: [],
  hasExactHours: false,
  description: null,
  descriptionCredit: null,
  tags: [],
  priceLevel: null,
  placeGroupId: null,
  placeGroupIndex: null,
  district: null,
  destinationId: null,
  isSuggestible: true,
} satisfies Partial<GazetteerPlace>;
