import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../users/users.table.ts';

/** The phones on which a user has signed in with a password. */
export const knownDevices = pgTable(
  'known_devices',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceHash: text('device_hash').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceHash] })],
);
