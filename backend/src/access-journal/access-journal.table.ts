import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row. The journal with this `id` has recorded every change of access in this database. */
export const accessJournals = pgTable('access_journals', {
  id: uuid('id').primaryKey(),
  /** The `databaseEpoch` in which the journal was started or last replayed. */
  epoch: text('epoch').notNull(),
});
