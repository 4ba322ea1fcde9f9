import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { trips } from '../trips/trips.table.ts';

/** The disk space of each uploaded photo and attachment, for its uploader's storage quota. */
export const storedFiles = pgTable(
  'stored_files',
  {
    tripId: uuid('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    storageKey: text('storage_key').notNull(),
    recordId: uuid('record_id').notNull(),
    uploaderId: uuid('uploader_id').notNull(),
    byteCount: integer('byte_count').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.storageKey] }),
    index('stored_files_uploader_id_index').on(table.uploaderId),
  ],
);
