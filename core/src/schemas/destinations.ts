import type { Climate, GazetteerPlace } from './gazetteer.ts';
import type { Coordinates } from './primitives.ts';

export const DESTINATION_KINDS = ['city', 'town', 'island', 'coast', 'park', 'region'] as const;
export type DestinationKind = (typeof DESTINATION_KINDS)[number];

export const LANDSCAPES = ['city', 'coast', 'mountains', 'desert', 'countryside'] as const;
export type Landscape = (typeof LANDSCAPES)[number];

export const CONNECTION_MODES = ['train', 'bus', 'car', 'ferry', 'flight'] as const;
export type ConnectionMode = (typeof CONNECTION_MODES)[number];

/** One element of the `GET /destinations` response. */
export interface Destination {
  /** The catalogue's slug, such as `kyoto`. */
  id: string;
  /** The destination as search returns it, located where most visitors stay. */
  place: GazetteerPlace;
  kind: DestinationKind;
  landscape: Landscape;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  summary: string;
  /** 0 if a day is enough. */
  minNightCount: number;
  typicalNightCount: number;
  isCarUsual: boolean;
  /** When locals sit down to eat, as `HH:mm`. */
  lunchTime: string;
  dinnerTime: string;
}

/** A way to travel from one destination to another. */
export interface Connection {
  fromDestinationId: string;
  toDestinationId: string;
  mode: ConnectionMode;
  /** From terminal to terminal, changes included. */
  minutes: number;
  /** A station, port or airport. Null for a car, and for a bus without a known stop. */
  fromTerminal: GazetteerPlace | null;
  toTerminal: GazetteerPlace | null;
}

/** The `GET /destinations/:id` response. */
export interface DestinationDetails extends Destination {
  /** The main one first. */
  airports: GazetteerPlace[];
  dayTrips: Destination[];
  /** Those that leave this destination. The first to each other destination is the usual way. */
  connections: Connection[];
  climate: Climate | null;
  /** In catalogue order, which is the visiting order within a group. */
  places: GazetteerPlace[];
}

export interface CatalogueRouteStop {
  destination: Destination;
  nightCount: number;
  /** A short trip keeps the stops of priority 1, a typical one adds 2, and a long one adds 3. */
  priority: number;
}

/** One element of the `GET /routes` response. */
export interface CatalogueRoute {
  id: string;
  /** The name of its country or region. */
  area: string;
  name: string;
  travelMode: 'transit' | 'car';
  /** A loop repeats its first stop. */
  stops: CatalogueRouteStop[];
  /** Those between any two of the stops, in both directions. A pair's first is the usual way. */
  connections: Connection[];
}

export interface DayTripPlaces extends Coordinates {
  name: string;
  places: GazetteerPlace[];
}

/** The `GET /explore` response. Each list of places is ordered by descending popularity. */
export interface TownPlaces {
  places: GazetteerPlace[];
  dayTrips: DayTripPlaces[];
}
