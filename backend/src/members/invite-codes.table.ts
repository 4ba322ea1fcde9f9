import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { trips } from '../trips/trips.table.ts';

/** A code admits someone only while its member is pending, which makes it single-use. */
export const inviteCodes = pgTable(
  'invite_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    tripId: uuid('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    memberId: uuid('member_id').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.tripId, table.memberId)],
);
