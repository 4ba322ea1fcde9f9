import type { AuthProvider, User } from '@daybyday/core';
import { and, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { ApiException } from '../common/api-exception.ts';
import type { Transaction } from '../database/database.service.ts';
import { users } from './users.table.ts';

export type UserRow = typeof users.$inferSelect;

export function serializeUser(user: UserRow): User {
  const { id, email, emailStatus, displayName, provider, createdAt } = user;
  return { id, email, emailStatus, displayName, provider, createdAt: createdAt.toISOString() };
}

function requireUser(rows: UserRow[]): UserRow {
  if (rows.length === 0) {
    throw new ApiException('unauthorized', "The access token's user no longer exists");
  }
  return rows[0];
}

/** Throws 401 if the account was deleted after its access token was issued. */
export async function getUser(orm: NodePgDatabase, userId: string): Promise<UserRow> {
  return requireUser(await orm.select().from(users).where(eq(users.id, userId)));
}

/**
 * Like `getUser`, and makes the user's other joins, renames and deletions wait for `transaction`.
 * Call it before locking any trip.
 */
export async function lockUser({ orm }: Transaction, userId: string): Promise<UserRow> {
  return requireUser(
    await orm.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function findUserBySubject(
  orm: NodePgDatabase,
  provider: AuthProvider,
  subject: string,
): Promise<UserRow | undefined> {
  const rows = await orm
    .select()
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.subject, subject)));
  return rows.at(0);
}
