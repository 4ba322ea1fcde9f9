import type {
  GuideHistory,
  GuideResponse,
  Proposal,
  ProposalInput,
  ReportReason,
} from '@daybyday/core';
import { Injectable, Logger } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ApiException } from '../../common/api-exception.ts';
import { DatabaseService } from '../../database/database.service.ts';
import { assertRole } from '../../trips/assert-role.ts';
import { TripStore } from '../../trips/trip-store.ts';
import {
  listGroupRows,
  listLatestReplies,
  markReplyReported,
  serializeReply,
  type ConversationKey,
  type CursorName,
  type ReplyRow,
} from './conversation-queries.ts';
import { guideDrafts, guideImports, guideReplies } from './guide-replies.table.ts';
import type { StoredDraft } from '../drafting/draft-pages.ts';

const MAX_HISTORY_REPLIES = 100;

/** What a conversation holds of the draft or the import that a request continues. */
export interface GroupProgress {
  groupId?: string;
  /** The message that started the draft. Its wishes hold for every step. */
  initialText: string;
  earlierProposals: Proposal[];
  /** Absent for a new draft, and for one that version 1 began. */
  draft?: StoredDraft;
  /** Set if this step was answered before, and the client repeats it. */
  storedReply?: GuideResponse;
}

/** What the first reply of a group stores for the later ones. */
export interface GroupContent {
  newDraft?: StoredDraft;
  importedInputs?: ProposalInput[];
}

@Injectable()
export class ConversationService {
  private readonly logger = new Logger(ConversationService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly tripStore: TripStore,
  ) {}

  async getHistory(key: ConversationKey): Promise<GuideHistory> {
    assertRole(await this.tripStore.readState(key.tripId), key.authorId, 'viewer');
    return { replies: await this.listReplies(key) };
  }

  listReplies(key: ConversationKey): Promise<GuideResponse[]> {
    return listLatestReplies(this.database.orm, key, MAX_HISTORY_REPLIES);
  }

  async getProgress(
    key: ConversationKey,
    cursorName: CursorName,
    cursor = 0,
  ): Promise<GroupProgress> {
    const rows = cursor > 0 ? await listGroupRows(this.database.orm, key, cursorName, cursor) : [];
    const stepIndex = rows.findIndex((row) => row[cursorName] === cursor) + 1;
    const storedRow = rows.slice(stepIndex).find((row) => row[cursorName] !== cursor);
    const groupId = rows.at(0)?.groupId;
    const drafts = groupId
      ? await this.database.orm.select().from(guideDrafts).where(eq(guideDrafts.groupId, groupId))
      : [];
    return {
      groupId,
      draft: drafts.at(0)?.draft,
      initialText: rows.at(0)?.userText ?? '',
      earlierProposals: rows.slice(0, stepIndex).flatMap((row) => row.proposals),
      storedReply: storedRow && serializeReply(storedRow),
    };
  }

  async listImportedInputs(groupId: string): Promise<ProposalInput[]> {
    const { orm } = this.database;
    const [row] = await orm.select().from(guideImports).where(eq(guideImports.groupId, groupId));
    return row.proposalInputs;
  }

  /** Checks the role again, because the author may have left the trip while the model worked. */
  saveReply(row: ReplyRow, { newDraft, importedInputs }: GroupContent): Promise<GuideResponse> {
    return this.tripStore.runWithLock(row.tripId, async ({ state, transaction }) => {
      assertRole(state, row.authorId, 'editor');
      await transaction.orm.insert(guideReplies).values(row);
      if (newDraft) {
        await transaction.orm
          .insert(guideDrafts)
          .values({ groupId: row.groupId, draft: newDraft })
          .onConflictDoNothing();
      }
      if (importedInputs) {
        await transaction.orm
          .insert(guideImports)
          .values({ groupId: row.groupId, proposalInputs: importedInputs });
      }
      return serializeReply(row);
    });
  }

  async reportReply(authorId: string, id: string, reason: ReportReason): Promise<void> {
    if (!(await markReplyReported(this.database.orm, { id, authorId }, reason))) {
      throw new ApiException('not_found', `The user has no guide reply with id ${id}`);
    }
    this.logger.warn(`guide reply ${id} reported as ${reason}`);
  }
}
