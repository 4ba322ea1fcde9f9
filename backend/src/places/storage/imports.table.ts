import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { binaryText } from './places.table.ts';

const IMPORT_FORMATS = ['osm', 'overture', 'wikivoyage', 'ndjson', 'climate'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

/** One row for each import that no later one has replaced. */
export const gazetteerImports = pgTable('gazetteer_imports', {
  id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
  format: text('format', { enum: IMPORT_FORMATS }).notNull(),
  /** Equal for each edition of one extract. */
  name: text('name').notNull(),
  /** The operator's text for the Credits screen. */
  credit: text('credit'),
});

/** The places of each import. Extracts overlap, so a place can be in several. */
export const gazetteerImportPlaces = pgTable(
  'gazetteer_import_places',
  {
    // A foreign key would be checked once for each of millions of rows.
    importId: integer('import_id').notNull(),
    placeId: binaryText('place_id').notNull(),
  },
  (table) => [index().on(table.importId)],
);
