import type { ContentReportRequest } from '@daybyday/core';
import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { reportReason } from '../guide/conversation/guide-replies.table.ts';
import { users } from '../users/users.table.ts';

/** A row holds a copy of the reported content, so that it outlives the record and its trip. */
export const contentReports = pgTable(
  'content_reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    tripId: uuid('trip_id').notNull(),
    entity: text('entity').$type<ContentReportRequest['entity']>().notNull(),
    recordId: uuid('record_id').notNull(),
    revisionId: uuid('revision_id').notNull(),
    reporterId: uuid('reporter_id').references(() => users.id, { onDelete: 'set null' }),
    /** Not a foreign key, because a comment or a photo outlives its author's account. */
    authorId: uuid('author_id'),
    reason: reportReason('reason').notNull(),
    /** The comment, or the photo's caption. */
    text: text('text').notNull(),
    /** A JPEG. Null for a comment, and for a photo that was not uploaded yet. */
    thumbnailBase64: text('thumbnail_base64'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    unique('content_reports_revision_unique').on(
      table.reporterId,
      table.tripId,
      table.recordId,
      table.revisionId,
    ),
    index().on(table.expiresAt),
  ],
);
