import Anthropic from '@anthropic-ai/sdk';
import { AnthropicBookingReader } from '../../booking-import/anthropic-booking-reader.ts';
import type { BookingReadRequest, ExtractedBooking } from '../../booking-import/booking-reader.ts';
import type { AppConfig } from '../../config/app-config.ts';
import {
  planningConstraintsSchema,
  type PlanningConstraints,
} from '../drafting/planning-constraints.ts';
import type {
  ConstraintsRequest,
  GuideModel,
  GuideModelRequest,
  GuideReply,
} from '../guide-model.ts';
import { buildConstraintsMessage, buildMessages } from './build-messages.ts';
import { CardRegistry } from './card-registry.ts';
import { getDayIndex } from './define-tool.ts';
import { CONSTRAINTS_SYSTEM_PROMPT, GUIDE_SYSTEM_PROMPT } from './guide-prompt.ts';
import { createReplySchema } from './model-schemas.ts';
import { createModelTools } from './model-tools.ts';
import { requestOutput } from './request-output.ts';

/** The SDK retries an overload, a rate limit and a lost connection, with backoff. */
const MAX_RETRIES = 3;

type AnthropicConfig = Pick<
  AppConfig,
  'ANTHROPIC_API_KEY' | 'ANTHROPIC_BASE_URL' | 'GUIDE_MODEL_ID'
>;

export class AnthropicGuideModel implements GuideModel {
  readonly name: string;
  private readonly client: Anthropic;
  private readonly modelId: string;

  constructor(config: AnthropicConfig) {
    this.modelId = config.GUIDE_MODEL_ID;
    this.name = `AnthropicGuideModel (${this.modelId})`;
    this.client = new Anthropic({
      apiKey: config.ANTHROPIC_API_KEY,
      // The SDK would otherwise also send a token from the environment.
      authToken: null,
      baseURL: config.ANTHROPIC_BASE_URL,
      maxRetries: MAX_RETRIES,
    });
  }

  async generateReply(request: GuideModelRequest): Promise<GuideReply> {
    const { plan, signal } = request;
    const registry = new CardRegistry(request.tools);
    const { text, cards, draft } = await requestOutput(this.client, {
      modelId: this.modelId,
      systemPrompt: GUIDE_SYSTEM_PROMPT,
      messages: buildMessages(request),
      tools: createModelTools(request, registry),
      schema: createReplySchema(plan),
      signal,
    });
    return {
      text,
      proposalInputs: registry.listAcceptedInputs(cards),
      draftRange: draft
        ? {
            firstIndex: getDayIndex(plan, draft.fromDate),
            lastIndex: getDayIndex(plan, draft.toDate),
          }
        : undefined,
    };
  }

  readConstraints(request: ConstraintsRequest): Promise<PlanningConstraints> {
    return requestOutput(this.client, {
      modelId: this.modelId,
      systemPrompt: CONSTRAINTS_SYSTEM_PROMPT,
      messages: [buildConstraintsMessage(request)],
      tools: [],
      schema: planningConstraintsSchema,
      signal: request.signal,
    });
  }

  readBookings(request: BookingReadRequest): Promise<ExtractedBooking[]> {
    return new AnthropicBookingReader(this.client, this.modelId).readBookings(request);
  }
}
