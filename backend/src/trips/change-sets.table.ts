import { CHANGE_SET_SOURCES } from '@daybyday/core';
import { isNotNull } from 'drizzle-orm';
import {
  index,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const changeSetSource = pgEnum('change_set_source', CHANGE_SET_SOURCES);
export const changeSetStatus = pgEnum('change_set_status', ['applied', 'rejected']);

/**
 * Every change set that was answered. The payload's columns are null if it was invalid. `tripId` is
 * not a foreign key, because the set that deletes a trip must still answer its retry.
 */
export const changeSets = pgTable(
  'change_sets',
  {
    tripId: uuid('trip_id').notNull(),
    authorId: uuid('author_id').notNull(),
    id: uuid('id').notNull(),
    source: changeSetSource('source'),
    ops: json('ops'),
    appliedAt: timestamp('applied_at', { withTimezone: true }),
    undoneChangeSetId: uuid('undone_change_set_id'),
    status: changeSetStatus('status').notNull(),
    errorCode: text('error_code'),
    conflicts: json('conflicts').notNull(),
    /** The rows as they were before this set, which an undo restores. Null once it is pruned. */
    previousRecords: json('previous_records'),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.authorId, table.id] }),
    index().on(table.authorId),
    index().on(table.receivedAt).where(isNotNull(table.previousRecords)),
  ],
);
