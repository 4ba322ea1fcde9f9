import {
  createId,
  getTripPlan,
  projectProposals,
  type GuideRequest,
  type GuideResponse,
  type TripState,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { BookingImportService } from '../booking-import/booking-import.service.ts';
import { ApiException } from '../common/api-exception.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { ConversationService, type DraftProgress } from './conversation/conversation.service.ts';
import { GuideContextService } from './guide-context.service.ts';
import { GUIDE_MODEL, type GuideContext, type GuideModel, type GuideReply } from './guide-model.ts';
import { addDiscardNote, normalizeReply } from './normalize-reply.ts';
import { GuideQuotaService } from './quota/guide-quota.service.ts';

interface AuthoredRequest extends GuideRequest {
  authorId: string;
  signal: AbortSignal;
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
    private readonly quota: GuideQuotaService,
    private readonly tripStore: TripStore,
  ) {}

  async answerRequest(request: AuthoredRequest): Promise<GuideResponse> {
    const { tripId, authorId, draftFromDayIndex } = request;
    const state = await this.tripStore.readState(tripId);
    assertRole(state, authorId, 'editor');
    assertDayIndex(state, draftFromDayIndex);
    const draft = await this.conversations.getDraftProgress(request, draftFromDayIndex);
    if (draft.storedReply && request.text === '') {
      return draft.storedReply;
    }
    return this.quota.runWithinQuota(authorId, () => this.createReply(request, state, draft));
  }

  private async createReply(
    request: AuthoredRequest,
    state: TripState,
    draft: DraftProgress,
  ): Promise<GuideResponse> {
    const { tripId, authorId, text, attachmentIds, signal } = request;
    const requestedAt = new Date();
    const id = createId();
    const { groupId = id, earlierProposals } = draft;
    const context = await this.contextService.loadContext(
      projectProposals(state, earlierProposals),
    );
    const reply =
      (await this.importBookings(request, state)) ??
      (await this.askModel({ ...request, text: text || draft.initialText }, context));
    const validation = await context.tools.validateProposals(reply.proposalInputs, id, groupId);
    if (signal.aborted) {
      throw new ApiException('guide_unavailable', 'The request was aborted', signal.reason);
    }
    return this.conversations.saveReply({
      id,
      tripId,
      authorId,
      groupId,
      userMessageId: text !== '' || attachmentIds.length > 0 ? createId() : null,
      userText: text,
      attachmentIds,
      requestedAt,
      text: addDiscardNote(reply.text, validation.discardedInputs.length),
      proposals: validation.proposals,
      nextDayIndex: reply.nextDayIndex ?? null,
      createdAt: new Date(),
    });
  }

  /** Returns undefined unless the request carries a booking. */
  private async importBookings(
    { authorId, attachmentIds, text, draftFromDayIndex, signal }: AuthoredRequest,
    state: TripState,
  ): Promise<GuideReply | undefined> {
    return draftFromDayIndex === undefined
      ? this.bookingImport.importBookings({ state, userId: authorId, attachmentIds, text, signal })
      : undefined;
  }

  private async askModel(request: AuthoredRequest, context: GuideContext): Promise<GuideReply> {
    const { text, draftFromDayIndex, signal } = request;
    const history = await this.conversations.listModelHistory(request);
    const modelRequest = { ...context, text, draftFromDayIndex, history, signal };
    try {
      return normalizeReply(await this.model.generateReply(modelRequest), modelRequest);
    } catch (error) {
      throw new ApiException('guide_unavailable', 'Guide unavailable, try again', error);
    }
  }
}
