import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** One row per restore. Its `epoch` is its time, and the latest is the `databaseEpoch`. */
export const restores = pgTable('restores', { epoch: text('epoch').primaryKey() });

/** Per trip and earlier epoch, the latest version whose shared records the database contains. */
export const recoveredVersions = pgTable(
  'recovered_versions',
  {
    tripId: uuid('trip_id').notNull(),
    epoch: text('epoch').notNull(),
    version: integer('version').notNull(),
    /** The user whose copy had this version; null if it is the backup's. */
    offeredBy: uuid('offered_by'),
    recoveredUserIds: uuid('recovered_user_ids').array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.epoch] })],
);
