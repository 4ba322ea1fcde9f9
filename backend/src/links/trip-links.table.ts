import { LINK_KINDS, type CompanionRole } from '@daybyday/core';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { memberRole, trips } from '../trips/trips.table.ts';
import { users } from '../users/users.table.ts';

export const linkKind = pgEnum('link_kind', LINK_KINDS);

/** Revoking a link deletes its row. An expired invite keeps its row, so that its page can say so. */
export const tripLinks = pgTable(
  'trip_links',
  {
    id: uuid('id').primaryKey(),
    tripId: uuid('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    creatorId: uuid('creator_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: linkKind('kind').notNull(),
    role: memberRole('role').$type<CompanionRole>(),
    /** The first part of the token; see `signSelector`. */
    selector: text('selector').notNull().unique(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
  },
  (table) => [index().on(table.tripId), index().on(table.creatorId)],
);
