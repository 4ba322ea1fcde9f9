import type { GuideMessage, GuideResponse, ReportReason } from '@daybyday/core';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { guideReplies } from './guide-replies.table.ts';

export type ReplyRow = Omit<typeof guideReplies.$inferSelect, 'reportReason'>;

/** Each member of a trip has a conversation of their own. */
export interface ConversationKey {
  tripId: string;
  authorId: string;
}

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
  return {
    userMessage: serializeUserMessage(row),
    message: { id, tripId, authorId, role: 'guide', text, attachmentIds: [], createdAt },
    proposals,
    days,
    replacedProposalIds,
    nextDayIndex,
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

/** Returns the replies of all the user's conversations, oldest first. */
export async function listUserReplies(
  orm: NodePgDatabase,
  authorId: string,
): Promise<GuideResponse[]> {
  const rows = await orm
    .select()
    .from(guideReplies)
    .where(eq(guideReplies.authorId, authorId))
    .orderBy(guideReplies.createdAt);
  return rows.map(serializeReply);
}

/** Returns, in order, the replies of the latest draft that offered to continue at `dayIndex`. */
export function listDraftRows(
  orm: NodePgDatabase,
  key: ConversationKey,
  dayIndex: number,
): Promise<ReplyRow[]> {
  const latestGroupId = orm
    .select({ groupId: guideReplies.groupId })
    .from(guideReplies)
    .where(and(buildConversationSql(key), eq(guideReplies.nextDayIndex, dayIndex)))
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
