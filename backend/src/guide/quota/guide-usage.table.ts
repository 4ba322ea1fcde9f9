import { date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../users/users.table.ts';

export const guideUsage = pgTable(
  'guide_usage',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** In UTC. */
    date: date('date').notNull(),
    /** Answered requests and those in progress. */
    requestCount: integer('request_count').notNull(),
    refundCount: integer('refund_count').notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
