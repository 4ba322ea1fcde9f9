import {
  REPORT_REASONS,
  type DraftDay,
  type Proposal,
  type ProposalInput,
  type ReplySentence,
} from '@daybyday/core';
import { index, integer, jsonb, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { trips } from '../../trips/trips.table.ts';
import { users } from '../../users/users.table.ts';
import type { StoredDraft } from '../drafting/draft-pages.ts';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);

/** One row holds a reply and the message that it answers, so a failed request leaves no trace. */
export const guideReplies = pgTable(
  'guide_replies',
  {
    /** The id of the guide's message. */
    id: uuid('id').primaryKey(),
    tripId: uuid('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The id of the first reply of a draft or an import; otherwise the reply's own. */
    groupId: uuid('group_id').notNull(),
    /** Null for a draft request without text. */
    userMessageId: uuid('user_message_id'),
    userText: text('user_text').notNull(),
    attachmentIds: uuid('attachment_ids').array().notNull(),
    requestedAt: timestamp('requested_at', { withTimezone: true }).notNull(),
    text: text('text').notNull(),
    /** Null unless the reply is an import's. */
    sentences: jsonb('sentences').$type<ReplySentence[]>(),
    proposals: jsonb('proposals').$type<Proposal[]>().notNull(),
    days: jsonb('days').$type<DraftDay[]>().notNull().default([]),
    replacedProposalIds: uuid('replaced_proposal_ids').array().notNull().default([]),
    nextDayIndex: integer('next_day_index'),
    nextImportOffset: integer('next_import_offset'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    reportReason: reportReason('report_reason'),
  },
  (table) => [
    index().on(table.tripId, table.authorId, table.createdAt),
    index().on(table.authorId),
  ],
);

/** A whole draft, which later replies page through. */
export const guideDrafts = pgTable('guide_drafts', {
  groupId: uuid('group_id')
    .primaryKey()
    .references(() => guideReplies.id, { onDelete: 'cascade' }),
  draft: jsonb('draft').$type<StoredDraft>().notNull(),
});

/** Every card of an import that needs several replies. */
export const guideImports = pgTable('guide_imports', {
  groupId: uuid('group_id')
    .primaryKey()
    .references(() => guideReplies.id, { onDelete: 'cascade' }),
  proposalInputs: jsonb('proposal_inputs').$type<ProposalInput[]>().notNull(),
});
