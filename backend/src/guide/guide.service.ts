import {
  checkTrip,
  followMovedDays,
  describeSentences,
  getTripPlan,
  MAX_PROPOSALS_PER_REPLY,
  projectProposals,
  type GuideResponse,
  type Proposal,
  type TripState,
} from '@daybyday/core';
import { Inject, Injectable, Logger } from '@nestjs/common';
import {
  BookingImportService,
  type BookingImportResult,
} from '../booking-import/booking-import.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { TimeSlicer } from '../common/time-slicer.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { PLAIN_ANSWER, type Answer } from './answer.ts';
import { assertTripSize } from './assert-trip-size.ts';
import { ConversationService, type GroupProgress } from './conversation/conversation.service.ts';
import { GuideContextService } from './guide-context.service.ts';
import { GUIDE_MODEL, type GuideModel, type GuideModelRequest } from './guide-model.ts';
import { buildFirstImportPage } from './import-pages.ts';
import { normalizeReply } from './normalize-reply.ts';
import { GuideQuotaService } from './quota/guide-quota.service.ts';
import { ReplyService, type AuthoredRequest } from './reply.service.ts';
import {
  isProjected,
  listUnreplacedProposals,
  replaceOpenCards,
  resolveDecisions,
  type CardDecisions,
} from './conversation/open-cards.ts';
import { getDraftPage, omitDistantVisits } from './drafting/draft-pages.ts';
import { DraftService, type DayRange } from './drafting/draft.service.ts';

/** A request with what the server has stored for it. */
interface Turn extends AuthoredRequest, CardDecisions {
  state: TripState;
  replies: GuideResponse[];
  importReply?: GuideModelRequest['importReply'];
}

const MAX_MODEL_HISTORY_REPLIES = 8;

async function callModel<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    throw new ApiException('guide_unavailable', 'Guide unavailable, try again', error);
  }
}

/** Both results are cached per state, so reviewing the cards later blocks other requests for less time. */
async function precomputeTripCheck(state: TripState): Promise<void> {
  const slicer = new TimeSlicer();
  const plan = await slicer.runStep(() => getTripPlan(state));
  await slicer.runStep(() => checkTrip(plan));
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
  private readonly logger = new Logger(GuideService.name);

  constructor(
    @Inject(GUIDE_MODEL) private readonly model: GuideModel,
    private readonly bookingImport: BookingImportService,
    private readonly contextService: GuideContextService,
    private readonly conversations: ConversationService,
    private readonly drafts: DraftService,
    private readonly quota: GuideQuotaService,
    private readonly replyService: ReplyService,
    private readonly tripStore: TripStore,
  ) {}

  async answerRequest(request: AuthoredRequest): Promise<GuideResponse> {
    const { tripId, authorId, draftFromDayIndex, importOffset } = request;
    const state = await this.tripStore.readState(tripId);
    assertRole(state, authorId, 'editor');
    assertTripSize(state);
    await precomputeTripCheck(state);
    if (importOffset) {
      return this.replyService.continueImport(request, state, importOffset);
    }
    assertDayIndex(state, draftFromDayIndex);
    const progress = await this.conversations.getProgress(
      request,
      'nextDayIndex',
      request.text ? 0 : draftFromDayIndex,
    );
    if (progress.storedReply) {
      return progress.storedReply;
    }
    if (progress.draft) {
      const page = getDraftPage(progress.draft, getTripPlan(state), draftFromDayIndex ?? 0);
      return this.replyService.saveAnswer(request, state, {
        ...PLAIN_ANSWER,
        ...progress,
        ...page,
        earlierProposals: omitDistantVisits(progress.earlierProposals, page),
      });
    }
    return this.quota.runWithinQuota(authorId, async () => {
      const replies = (await this.conversations.listReplies(request)).map((reply) =>
        followMovedDays(state, reply),
      );
      const turn = { ...request, ...resolveDecisions(replies, request), state, replies };
      const answer =
        draftFromDayIndex === undefined
          ? await this.answerMessage(turn)
          : await this.startDraft(turn, { firstIndex: draftFromDayIndex }, progress);
      return this.replyService.saveAnswer(request, state, answer);
    });
  }

  private async buildModelRequest(turn: Turn, proposals: Proposal[]): Promise<GuideModelRequest> {
    const { state, rejectedPlaceIds, text, replies, importReply, signal } = turn;
    const context = await this.contextService.loadContext(
      projectProposals(state, proposals),
      rejectedPlaceIds,
    );
    // The later pages of a draft say nothing that the trip does not show.
    const history = replies
      .filter(({ userMessage }) => userMessage)
      .slice(-MAX_MODEL_HISTORY_REPLIES);
    return { ...context, text, history, importReply, signal };
  }

  private async answerMessage(turn: Turn): Promise<Answer> {
    const earlierProposals = listUnreplacedProposals(turn.replies);
    const result = await this.bookingImport.importBookings({
      ...turn,
      userId: turn.authorId,
      earlierProposals,
    });
    if (!result) {
      return this.answerText(turn);
    }
    return result.requestText ? this.answerAfterImport(turn, result) : buildFirstImportPage(result);
  }

  /** The model sees the imported cards as open ones. They are kept if it fails. */
  private async answerAfterImport(turn: Turn, result: BookingImportResult): Promise<Answer> {
    const importedProposals = await this.replyService.validateAllInputs(
      turn.state,
      result.proposalInputs,
    );
    const openProposals = turn.openProposals
      .filter(({ id }) => !result.replacedProposalIds.includes(id))
      .concat(importedProposals);
    const importReply = {
      text: describeSentences(result.sentences),
      proposals: importedProposals.slice(0, MAX_PROPOSALS_PER_REPLY),
    };
    try {
      const answer = await this.answerText({
        ...turn,
        text: result.requestText,
        openProposals,
        importReply,
      });
      return buildFirstImportPage(result, { answer, importedProposals });
    } catch (error) {
      this.logger.error('the message beside an import was not answered', error);
      return buildFirstImportPage({
        ...result,
        sentences: [...result.sentences, { code: 'request_unanswered' }],
      });
    }
  }

  private async answerText(turn: Turn): Promise<Answer> {
    const { openProposals } = turn;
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
  private async startDraft(turn: Turn, range: DayRange, progress?: GroupProgress): Promise<Answer> {
    const plan = getTripPlan(turn.state);
    const days = plan.days.slice(range.firstIndex, (range.lastIndex ?? plan.days.length) + 1);
    const replacedProposalIds = turn.openProposals
      .filter(
        ({ action, payload, reasonCode }) =>
          action === 'add' &&
          !payload.booking &&
          !reasonCode &&
          days.some(({ date }) => date === payload.date),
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
}
