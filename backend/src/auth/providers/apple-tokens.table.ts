import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../users/users.table.ts';

/** Apple's refresh tokens, kept only so that they can be revoked when an account is deleted. */
export const appleTokens = pgTable(
  'apple_tokens',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null once the account is deleted, which queues the token for revocation. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    clientId: text('client_id').notNull(),
    encryptedToken: text('encrypted_token').notNull(),
  },
  (table) => [unique().on(table.userId, table.clientId)],
);
