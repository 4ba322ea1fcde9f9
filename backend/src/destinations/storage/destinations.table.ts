import {
  CONNECTION_MODES,
  DESTINATION_KINDS,
  LANDSCAPES,
  type CatalogueRoute,
} from '@daybyday/core';
import { boolean, doublePrecision, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';

// These tables are replaced together from `backend/data/catalogue`. A column that ends in
// `place_id` or `place_ids` refers to `gazetteer_places`.

export const destinations = pgTable('destinations', {
  id: text('id').primaryKey(),
  placeId: text('place_id').notNull(),
  lat: doublePrecision('lat').notNull(),
  lng: doublePrecision('lng').notNull(),
  kind: text('kind', { enum: DESTINATION_KINDS }).notNull(),
  landscape: text('landscape', { enum: LANDSCAPES }).notNull(),
  countryCode: text('country_code').notNull(),
  summary: text('summary').notNull(),
  minNightCount: smallint('min_night_count').notNull(),
  typicalNightCount: smallint('typical_night_count').notNull(),
  isCarUsual: boolean('is_car_usual').notNull(),
  lunchTime: text('lunch_time').notNull(),
  dinnerTime: text('dinner_time').notNull(),
  airportPlaceIds: text('airport_place_ids').array().notNull(),
  dayTripIds: text('day_trip_ids').array().notNull(),
});

interface StoredRouteStop {
  destinationId: string;
  nightCount: number;
  priority: number;
}

export const destinationRoutes = pgTable('destination_routes', {
  rowIndex: smallint('row_index').primaryKey(),
  area: text('area').notNull(),
  areaPlaceId: text('area_place_id').notNull(),
  countryPlaceIds: text('country_place_ids').array().notNull(),
  name: text('name').notNull(),
  travelMode: text('travel_mode').$type<CatalogueRoute['travelMode']>().notNull(),
  stops: jsonb('stops').$type<StoredRouteStop[]>().notNull(),
});

/** Holds each of the catalogue's connections twice, once in each direction. */
export const destinationConnections = pgTable('destination_connections', {
  rowIndex: smallint('row_index').primaryKey(),
  fromDestinationId: text('from_destination_id').notNull(),
  toDestinationId: text('to_destination_id').notNull(),
  mode: text('mode', { enum: CONNECTION_MODES }).notNull(),
  minutes: smallint('minutes').notNull(),
  fromPlaceId: text('from_place_id'),
  toPlaceId: text('to_place_id'),
});
