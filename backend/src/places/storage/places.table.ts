import { PLACE_CATEGORIES, type Interest, type OpeningHours, type PlaceTag } from '@daybyday/core';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
/** Compares bytes whatever the database's locale, which is faster and allows prefix ranges. */
export const binaryText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
const binaryTextArray = customType<{ data: string[] }>({
  dataType: () => 'text ARRAY COLLATE "C"',
});

/** One row per source record. Rows that describe the same place form a group, merged on read. */
export const gazetteerPlaces = pgTable(
  'gazetteer_places',
  {
    id: binaryText('id').primaryKey(),
    /** A bundled source's name, or `IMPORT_SOURCE`. */
    source: text('source').notNull(),
    /** Rises with each write, which tells a load's rows from earlier ones. */
    writeOrder: bigint('write_order', { mode: 'number' }).generatedByDefaultAsIdentity(),
    /** The id by which the group is known, which is that of one of its rows; null in that row. */
    groupId: binaryText('group_id'),
    name: text('name').notNull(),
    category: text('category', { enum: PLACE_CATEGORIES }).notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    /** See `getLatitudeBand`. */
    latitudeBand: smallint('latitude_band').notNull(),
    address: text('address').notNull(),
    countryCode: text('country_code'),
    timezone: text('timezone'),
    interests: text('interests').array().$type<Interest[]>().notNull(),
    visitMinutes: smallint('visit_minutes').notNull(),
    popularity: smallint('popularity').notNull(),
    /** Hours in OpenStreetMap syntax. */
    hoursExpression: text('hours_expression'),
    weekdayHours: jsonb('weekday_hours').$type<OpeningHours>(),
    description: text('description'),
    /** The Wikivoyage article that the description is quoted from. */
    descriptionUrl: text('description_url'),
    tags: text('tags').array().$type<PlaceTag[]>(),
    priceLevel: smallint('price_level'),
    placeGroupId: text('place_group_id'),
    placeGroupIndex: smallint('place_group_index'),
    district: text('district'),
    destinationId: text('destination_id'),
    /** See `IS_SUGGESTIBLE_SQL`. */
    hasVisitorEvidence: boolean('has_visitor_evidence').notNull().default(false),
    /** Every normalised name, the main one first, separated by `|`. */
    searchNames: text('search_names').notNull(),
    /** See `buildNameKey`. */
    nameKeys: binaryTextArray('name_keys').notNull(),
    /** See `buildSearchVector`. */
    searchVector: tsvector('search_vector').notNull(),
  },
  (table) => [
    index().on(table.groupId).where(isNotNull(table.groupId)),
    index().on(table.destinationId).where(isNotNull(table.destinationId)),
    index('gazetteer_places_location_index').on(table.latitudeBand, table.lng, table.category),
    index().using('gin', table.nameKeys),
    index().using('gin', table.searchVector),
  ],
);

/** The words to which a mistyped word can be corrected. */
export const gazetteerWords = pgTable('gazetteer_words', {
  word: binaryText('word').primaryKey(),
});
