import Anthropic from '@anthropic-ai/sdk';
import { betaZodOutputFormat } from '@anthropic-ai/sdk/helpers/beta/zod';
import { findPlanEvent, type ProposalInput, type TripPlan } from '@daybyday/core';
import { AnthropicBookingReader } from '../../booking-import/anthropic-booking-reader.ts';
import type { BookingReadRequest, ExtractedBooking } from '../../booking-import/booking-reader.ts';
import type { AppConfig } from '../../config/app-config.ts';
import type { GuideModel, GuideModelRequest, GuideReply } from '../guide-model.ts';
import { buildMessages } from './build-messages.ts';
import { GUIDE_SYSTEM_PROMPT } from './guide-prompt.ts';
import { modelReplySchema } from './model-schemas.ts';
import { createModelTools } from './model-tools.ts';
import { parseModelOutput } from '../../anthropic/parse-model-output.ts';

/** The model's thinking counts towards this. */
const MAX_OUTPUT_TOKENS = 16_000;
const MAX_ITERATIONS = 8;
const MAX_RETRIES = 1;

type AnthropicConfig = Pick<
  AppConfig,
  'ANTHROPIC_API_KEY' | 'ANTHROPIC_BASE_URL' | 'GUIDE_MODEL_ID'
>;

/** The model sees only the start of a long note, so its text never replaces one. */
function appendToNote(plan: TripPlan, proposalInput: ProposalInput): ProposalInput {
  const currentNote = findPlanEvent(plan, proposalInput.eventId ?? '')?.note;
  if (!currentNote || proposalInput.event?.note === undefined) {
    return proposalInput;
  }
  return {
    ...proposalInput,
    event: { ...proposalInput.event, note: `${currentNote}\n${proposalInput.event.note}` },
  };
}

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
    const message = await this.client.beta.messages.toolRunner(
      {
        model: this.modelId,
        max_tokens: MAX_OUTPUT_TOKENS,
        max_iterations: MAX_ITERATIONS,
        // By default the provider is asked to store the conversation.
        thread: false,
        system: [{ type: 'text', text: GUIDE_SYSTEM_PROMPT, cache_control: { type: 'ephemeral' } }],
        tools: createModelTools(request),
        messages: buildMessages(request),
        output_config: { format: betaZodOutputFormat(modelReplySchema) },
      },
      { signal },
    );
    const { text, proposalInputs, nextDate } = parseModelOutput(message, modelReplySchema);
    return {
      text,
      proposalInputs: proposalInputs.map((proposalInput) => appendToNote(plan, proposalInput)),
      nextDayIndex: plan.days.find(({ date }) => date === nextDate)?.index,
    };
  }

  readBookings(request: BookingReadRequest): Promise<ExtractedBooking[]> {
    return new AnthropicBookingReader(this.client, this.modelId).readBookings(request);
  }
}
