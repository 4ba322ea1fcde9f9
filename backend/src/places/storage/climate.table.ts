import type { MonthlyClimate } from '@daybyday/core';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { gazetteerImports } from './imports.table.ts';

export const climateNormals = pgTable(
  'climate_normals',
  {
    name: text('name').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    isBundled: boolean('is_bundled').notNull(),
    /** The import that last wrote the row. */
    importId: integer('import_id').references(() => gazetteerImports.id, { onDelete: 'cascade' }),
    /** Twelve entries, from January. */
    months: jsonb('months').$type<MonthlyClimate[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lng, table.isBundled] })],
);
