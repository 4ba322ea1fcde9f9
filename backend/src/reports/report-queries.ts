import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.ts';
import { contentReports } from './content-reports.table.ts';

/** An address is null once its account is deleted. */
export type ContentReport = typeof contentReports.$inferSelect & {
  authorEmail: string | null;
  reporterEmail: string | null;
};

/** Returns the reports of all trips, newest first. */
export function listReports(orm: NodePgDatabase): Promise<ContentReport[]> {
  const authors = alias(users, 'authors');
  const reporters = alias(users, 'reporters');
  return orm
    .select({
      ...getTableColumns(contentReports),
      authorEmail: authors.email,
      reporterEmail: reporters.email,
    })
    .from(contentReports)
    .leftJoin(authors, eq(authors.id, contentReports.authorId))
    .leftJoin(reporters, eq(reporters.id, contentReports.reporterId))
    .orderBy(desc(contentReports.createdAt));
}
