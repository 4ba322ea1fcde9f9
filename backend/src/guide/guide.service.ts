import {
  createId,
  getTripPlan,
  projectProposals,
  projectRoute,
  type GuideRequest,
  type GuideResponse,
  type Proposal,
  type TripState,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { BookingImportService } from '../booking-import/booking-import.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { ConversationService, type DraftProgress } from './conversation/conversation.service.ts';
import { GuideContextService } from './guide-context.service.ts';
import { GUIDE_MODEL, type GuideModel, type GuideModelRequest } from './guide-model.ts';
import { addDiscardNote, normalizeReply } from './normalize-reply.ts';
import { GuideQuotaService } from './quota/guide-quota.service.ts';
import {
  isProjected,
  replaceOpenCards,
  resolveDecisions,
  type CardDecisions,
} from './conversation/open-cards.ts';
import { getDraftPage, type DraftPage, type StoredDraft } from './drafting/draft-pages.ts';
import { DraftService, type DayRange } from './drafting/draft.service.ts';

interface AuthoredRequest extends GuideRequest {
  authorId: string;
  requestedAt: Date;
  signal: AbortSignal;
}

/** A request with what the server has stored for it. */
interface Turn extends AuthoredRequest, CardDecisions {
  state: TripState;
  replies: GuideResponse[];
}

interface Answer extends DraftPage {
  /** The unapplied cards with which this answer's cards are checked. */
  earlierProposals: Proposal[];
  replacedProposalIds: string[];
  groupId?: string;
  newDraft?: StoredDraft;
}

const MAX_MODEL_HISTORY_REPLIES = 8;
const PLAIN_ANSWER = {
  days: [],
  nextDayIndex: null,
  earlierProposals: [],
  replacedProposalIds: [],
};

async function callModel<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    throw new ApiException('guide_unavailable', 'Guide unavailable, try again', error);
  }
}

function assertDayIndex(state: TripState, dayIndex = 0): void {
  const dayCount = getTripPlan(state).days.length;
  if (dayIndex >= dayCount) {
    throw new ApiException(
      'invalid_request',
      `draftFromDayIndex must be between 0 and ${dayCount - 1}, received ${dayIndex}`,
    );
  }
}

@Injectable()
export class GuideService {
  constructor(
    @Inject(GUIDE_MODEL) private readonly model: GuideModel,
    private readonly bookingImport: BookingImportService,
    private readonly contextService: GuideContextService,
    private readonly conversations: ConversationService,
    private readonly drafts: DraftService,
    private readonly quota: GuideQuotaService,
    private readonly tripStore: TripStore,
  ) {}

  async answerRequest(request: AuthoredRequest): Promise<GuideResponse> {
    const { tripId, authorId, draftFromDayIndex } = request;
    const state = await this.tripStore.readState(tripId);
    assertRole(state, authorId, 'editor');
    assertDayIndex(state, draftFromDayIndex);
    const progress = await this.conversations.getDraftProgress(
      request,
      request.text ? 0 : draftFromDayIndex,
    );
    if (progress.storedReply) {
      return progress.storedReply;
    }
    if (progress.draft) {
      const page = getDraftPage(progress.draft, getTripPlan(state), draftFromDayIndex ?? 0);
      return this.saveAnswer(request, state, { ...PLAIN_ANSWER, ...progress, ...page });
    }
    return this.quota.runWithinQuota(authorId, async () => {
      const replies = await this.conversations.listReplies(request);
      const turn = { ...request, ...resolveDecisions(replies, request), state, replies };
      const answer =
        draftFromDayIndex === undefined
          ? await this.answerMessage(turn)
          : await this.startDraft(turn, { firstIndex: draftFromDayIndex }, progress);
      return this.saveAnswer(request, state, answer);
    });
  }

  private async buildModelRequest(turn: Turn, proposals: Proposal[]): Promise<GuideModelRequest> {
    const { state, rejectedPlaceIds, text, replies, signal } = turn;
    const context = await this.contextService.loadContext(
      projectProposals(state, proposals),
      rejectedPlaceIds,
    );
    // The later pages of a draft say nothing that the trip does not show.
    const history = replies
      .filter(({ userMessage }) => userMessage)
      .slice(-MAX_MODEL_HISTORY_REPLIES);
    return { ...context, text, history, signal };
  }

  private async answerMessage(turn: Turn): Promise<Answer> {
    const { state, authorId: userId, attachmentIds, text, signal, openProposals } = turn;
    const importReply = await this.bookingImport.importBookings({
      state,
      userId,
      attachmentIds,
      text,
      signal,
    });
    if (importReply) {
      return { ...PLAIN_ANSWER, ...importReply };
    }
    const projectedProposals = openProposals.filter(isProjected);
    const modelRequest = await this.buildModelRequest(turn, projectedProposals);
    const reply = await callModel(async () =>
      normalizeReply(await this.model.generateReply(modelRequest)),
    );
    if (reply.draftRange) {
      return this.startDraft(turn, reply.draftRange);
    }
    const replacement = replaceOpenCards(reply.proposalInputs, openProposals);
    const earlierProposals = projectedProposals.filter(
      ({ id }) => !replacement.replacedProposalIds.includes(id),
    );
    return { ...PLAIN_ANSWER, ...replacement, text: reply.text, earlierProposals };
  }

  /** A new draft replaces the open additions on its days, and leaves alone those of other days. */
  private async startDraft(turn: Turn, range: DayRange, progress?: DraftProgress): Promise<Answer> {
    const plan = getTripPlan(turn.state);
    const days = plan.days.slice(range.firstIndex, (range.lastIndex ?? plan.days.length) + 1);
    const replacedProposalIds = turn.openProposals
      .filter(
        ({ action, payload }) =>
          action === 'add' && !payload.booking && days.some(({ date }) => date === payload.date),
      )
      .map(({ id }) => id);
    const earlierProposals = progress?.groupId
      ? progress.earlierProposals
      : turn.openProposals.filter(
          (proposal) => isProjected(proposal) && !replacedProposalIds.includes(proposal.id),
        );
    const text = turn.text || (progress?.initialText ?? '');
    const modelRequest = await this.buildModelRequest({ ...turn, text }, earlierProposals);
    const newDraft = await this.drafts.createDraft({
      ...range,
      gazetteer: modelRequest.tools.gazetteer,
      readConstraints: (destinations) =>
        callModel(() => this.model.readConstraints({ ...modelRequest, destinations })),
    });
    const page = getDraftPage(newDraft, plan, range.firstIndex);
    return {
      ...page,
      text: newDraft.text,
      groupId: progress?.groupId,
      earlierProposals,
      replacedProposalIds,
      newDraft,
    };
  }

  private async saveAnswer(
    request: AuthoredRequest,
    state: TripState,
    answer: Answer,
  ): Promise<GuideResponse> {
    const { tripId, authorId, text, attachmentIds, signal, requestedAt } = request;
    const id = createId();
    const { groupId = id, days, nextDayIndex, replacedProposalIds } = answer;
    const route = answer.proposalInputs.find((input) => input.route)?.route;
    const routedState = route ? projectRoute(state, route) : state;
    const tools = await this.contextService.createTools(
      projectProposals(routedState, answer.earlierProposals),
    );
    const validation = await tools.validateProposals(answer.proposalInputs, id, groupId, state);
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
      text: addDiscardNote(answer.text, validation.discardedInputs.length),
      proposals: validation.proposals,
      days,
      replacedProposalIds,
      nextDayIndex,
      createdAt: new Date(),
    };
    return this.conversations.saveReply(row, answer.newDraft);
  }
}
