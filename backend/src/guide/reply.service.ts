import {
  createId,
  getTripPlan,
  MAX_PROPOSALS_PER_REPLY,
  projectProposals,
  projectRoute,
  type GuideRequest,
  type GuideResponse,
  type Proposal,
  type ProposalInput,
  type TripState,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { describeAnswer, type Answer } from './answer.ts';
import { ConversationService } from './conversation/conversation.service.ts';
import { GuideContextService } from './guide-context.service.ts';
import { buildLaterImportPage } from './import-pages.ts';

export interface AuthoredRequest extends GuideRequest {
  authorId: string;
  requestedAt: Date;
  /** That of the app. */
  schemaVersion: number;
  signal: AbortSignal;
}

/** Validates the cards of an answer, and stores it as a reply. */
@Injectable()
export class ReplyService {
  constructor(
    private readonly contextService: GuideContextService,
    private readonly conversations: ConversationService,
  ) {}

  async saveAnswer(
    request: AuthoredRequest,
    state: TripState,
    answer: Answer,
  ): Promise<GuideResponse> {
    const { tripId, authorId, text, attachmentIds, signal, requestedAt } = request;
    const id = createId();
    const {
      groupId = id,
      cardGroupId = groupId,
      days,
      nextDayIndex,
      nextImportOffset = null,
      replacedProposalIds,
    } = answer;
    const route = answer.proposalInputs.find((input) => input.route)?.route;
    const routedState = route ? projectRoute(state, route) : state;
    const tools = await this.contextService.createTools(
      projectProposals(routedState, answer.earlierProposals),
    );
    const validation = await tools.validateProposals(answer.proposalInputs, id, cardGroupId, state);
    if (signal.aborted) {
      throw new ApiException('guide_unavailable', 'The request was aborted', signal.reason);
    }
    const row = {
      id,
      tripId,
      authorId,
      groupId,
      userMessageId: text !== '' || attachmentIds.length > 0 ? createId() : null,
      userText: text,
      attachmentIds,
      requestedAt,
      ...describeAnswer(answer, validation.discardedInputs.length, request.schemaVersion),
      proposals: validation.proposals,
      days,
      replacedProposalIds,
      nextDayIndex,
      nextImportOffset,
      createdAt: new Date(),
    };
    return this.conversations.saveReply(row, answer);
  }

  async continueImport(
    request: AuthoredRequest,
    state: TripState,
    offset: number,
  ): Promise<GuideResponse> {
    const progress = await this.conversations.getProgress(request, 'nextImportOffset', offset);
    if (progress.storedReply) {
      return progress.storedReply;
    }
    if (!progress.groupId) {
      throw new ApiException(
        'invalid_request',
        `importOffset must be the nextImportOffset of an earlier reply, received ${offset}`,
      );
    }
    const inputs = await this.conversations.listImportedInputs(progress.groupId);
    const page = buildLaterImportPage(inputs, offset, progress, getTripPlan(state));
    return this.saveAnswer({ ...request, text: '', attachmentIds: [] }, state, page);
  }

  async validateAllInputs(state: TripState, inputs: ProposalInput[]): Promise<Proposal[]> {
    const tools = await this.contextService.createTools(state);
    const proposals: Proposal[] = [];
    for (let offset = 0; offset < inputs.length; offset += MAX_PROPOSALS_PER_REPLY) {
      const pageInputs = inputs.slice(offset, offset + MAX_PROPOSALS_PER_REPLY);
      proposals.push(...(await tools.validateProposals(pageInputs)).proposals);
    }
    return proposals;
  }
}
