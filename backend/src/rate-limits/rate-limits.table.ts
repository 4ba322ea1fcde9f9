import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The columns that rate-limiter-flexible expects, in the order in which it inserts them. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
