import type { GuideMessage, GuideResponse, ReportReason } from '@daybyday/core';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { guideReplies } from './guide-replies.table.ts';

const EXPORT_PAGE_SIZE = 50;

export type ReplyRow = Omit<typeof guideReplies.$inferSelect, 'reportReason'>;

/** Each member of a trip has a conversation of their own. */
export interface ConversationKey {
  tripId: string;
  authorId: string;
}

/** The column in which a reply says where its draft or its import continues. */
export type CursorName = 'nextDayIndex' | 'nextImportOffset';

function buildConversationSql({ tripId, authorId }: ConversationKey): SQL | undefined {
  return and(eq(guideReplies.tripId, tripId), eq(guideReplies.authorId, authorId));
}

function serializeUserMessage(row: ReplyRow): GuideMessage | null {
  const { userMessageId: id, tripId, authorId, userText: text, attachmentIds } = row;
  const createdAt = row.requestedAt.toISOString();
  return id ? { id, tripId, authorId, role: 'user', text, attachmentIds, createdAt } : null;
}

export function serializeReply(row: ReplyRow): GuideResponse {
  const { id, tripId, authorId, text, proposals, days, replacedProposalIds, nextDayIndex } = row;
  const createdAt = row.createdAt.toISOString();
  const sentences = row.sentences ?? undefined;
  return {
    userMessage: serializeUserMessage(row),
    message: { id, tripId, authorId, role: 'guide', text, sentences, attachmentIds: [], createdAt },
    proposals,
    days,
    replacedProposalIds,
    nextDayIndex,
    nextImportOffset: row.nextImportOffset,
  };
}

/** Returns the oldest first. */
export async function listLatestReplies(
  orm: NodePgDatabase,
  key: ConversationKey,
  limit: number,
): Promise<GuideResponse[]> {
  const rows = await orm
    .select()
    .from(guideReplies)
    .where(buildConversationSql(key))
    .orderBy(desc(guideReplies.createdAt))
    .limit(limit);
  return rows.reverse().map(serializeReply);
}

/** Yields the replies of all the user's conversations, oldest first, with one page in memory. */
export async function* iterateUserReplies(
  orm: NodePgDatabase,
  authorId: string,
): AsyncGenerator<GuideResponse> {
  const idRows = await orm
    .select({ id: guideReplies.id })
    .from(guideReplies)
    .where(eq(guideReplies.authorId, authorId))
    .orderBy(guideReplies.createdAt);
  for (let index = 0; index < idRows.length; index += EXPORT_PAGE_SIZE) {
    const ids = idRows.slice(index, index + EXPORT_PAGE_SIZE).map(({ id }) => id);
    const rows = await orm
      .select()
      .from(guideReplies)
      .where(inArray(guideReplies.id, ids))
      .orderBy(guideReplies.createdAt);
    yield* rows.map(serializeReply);
  }
}

/** Returns, in order, the replies of the latest group that offered to continue at `cursor`. */
export function listGroupRows(
  orm: NodePgDatabase,
  key: ConversationKey,
  cursorName: CursorName,
  cursor: number,
): Promise<ReplyRow[]> {
  const latestGroupId = orm
    .select({ groupId: guideReplies.groupId })
    .from(guideReplies)
    .where(and(buildConversationSql(key), eq(guideReplies[cursorName], cursor)))
    .orderBy(desc(guideReplies.createdAt))
    .limit(1);
  return orm
    .select()
    .from(guideReplies)
    .where(and(buildConversationSql(key), inArray(guideReplies.groupId, latestGroupId)))
    .orderBy(guideReplies.createdAt);
}

/** Returns false if `authorId` has no reply with that id. */
export async function markReplyReported(
  orm: NodePgDatabase,
  { id, authorId }: Pick<ReplyRow, 'id' | 'authorId'>,
  reportReason: ReportReason,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(guideReplies)
    .set({ reportReason })
    .where(and(eq(guideReplies.id, id), eq(guideReplies.authorId, authorId)));
  return rowCount === 1;
}

export async function deleteConversation(orm: NodePgDatabase, key: ConversationKey): Promise<void> {
  await orm.delete(guideReplies).where(buildConversationSql(key));
}
