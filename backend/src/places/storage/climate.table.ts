import { boolean, doublePrecision, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export interface MonthlyClimate {
  highC: number;
  lowC: number;
  rainMm: number;
}

export const climateNormals = pgTable(
  'climate_normals',
  {
    name: text('name').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    isBundled: boolean('is_bundled').notNull(),
    /** Twelve entries, from January. */
    months: jsonb('months').$type<MonthlyClimate[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lng, table.isBundled] })],
);
