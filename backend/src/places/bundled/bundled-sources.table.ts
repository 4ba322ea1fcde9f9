import { pgTable, text } from 'drizzle-orm/pg-core';

/** The bundled sources that are completely loaded. */
export const bundledSources = pgTable('bundled_sources', {
  name: text('name').primaryKey(),
  checksum: text('checksum').notNull(),
});
