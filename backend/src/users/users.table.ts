import { AUTH_PROVIDERS, EMAIL_STATUSES } from '@daybyday/core';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

export const authProvider = pgEnum('auth_provider', AUTH_PROVIDERS);
export const emailStatus = pgEnum('email_status', EMAIL_STATUSES);

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    provider: authProvider('provider').notNull(),
    /** The provider's id for the account; for `email`, the address, or `id` once it is disowned. */
    subject: text('subject').notNull(),
    email: text('email').notNull(),
    emailStatus: emailStatus('email_status').notNull().default('confirmed'),
    displayName: text('display_name').notNull(),
    passwordHash: text('password_hash'),
    /** Set by a restore that cannot tell whether the password was changed after the backup. */
    isPasswordExpired: boolean('is_password_expired').notNull().default(false),
    /** When the password or address was last set. Null for Apple, Google and version 1. */
    credentialsChangedAt: timestamp('credentials_changed_at', { withTimezone: true }),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique().on(table.provider, table.subject), index().on(table.email)],
);
