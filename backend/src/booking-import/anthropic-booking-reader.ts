import Anthropic from '@anthropic-ai/sdk';
import { zodOutputFormat } from '@anthropic-ai/sdk/helpers/zod';
import { z } from 'zod';
import { parseModelOutput } from '../anthropic/parse-model-output.ts';
import { BOOKING_SYSTEM_PROMPT, BOOKING_USER_PROMPT } from './booking-prompt.ts';
import {
  extractedBookingSchema,
  type BookingReader,
  type BookingReadRequest,
  type BookingSource,
  type ExtractedBooking,
} from './booking-reader.ts';

/** The model's thinking counts towards this. */
const MAX_OUTPUT_TOKENS = 16_000;
const REQUEST_TIMEOUT_MS = 60_000;
const REFUSED_REQUEST_STATUSES = [400, 413];

const outputSchema = z.object({ bookings: z.array(extractedBookingSchema) });

/** Text is sent as a document too, so that it is never part of an instruction. */
function createContentBlock(source: BookingSource): Anthropic.ContentBlockParam {
  if (source.kind === 'text') {
    return {
      type: 'document',
      source: { type: 'text', media_type: 'text/plain', data: source.text },
    };
  }
  const data = source.bytes.toString('base64');
  return source.kind === 'pdf'
    ? { type: 'document', source: { type: 'base64', media_type: 'application/pdf', data } }
    : { type: 'image', source: { type: 'base64', media_type: 'image/jpeg', data } };
}

/** The provider refuses a PDF that is encrypted, malformed or too large, although pdf.js reads it. */
function isRequestRefused(error: unknown): boolean {
  return error instanceof Anthropic.APIError && REFUSED_REQUEST_STATUSES.includes(error.status);
}

export class AnthropicBookingReader implements BookingReader {
  constructor(
    private readonly client: Anthropic,
    private readonly modelId: string,
  ) {}

  async readBookings(request: BookingReadRequest): Promise<ExtractedBooking[]> {
    try {
      return await this.sendRequest(request);
    } catch (error) {
      const hasPdfText = request.sources.some(({ kind, text }) => kind === 'pdf' && text);
      if (!hasPdfText || !isRequestRefused(error)) {
        throw error;
      }
      const sources = request.sources
        .filter(({ kind, text }) => kind !== 'pdf' || text)
        .map((source): BookingSource =>
          source.kind === 'pdf' ? { kind: 'text', text: source.text } : source,
        );
      return this.sendRequest({ ...request, sources });
    }
  }

  private async sendRequest({ sources, signal }: BookingReadRequest): Promise<ExtractedBooking[]> {
    const message = await this.client.messages.create(
      {
        model: this.modelId,
        max_tokens: MAX_OUTPUT_TOKENS,
        system: BOOKING_SYSTEM_PROMPT,
        messages: [
          {
            role: 'user',
            content: [
              ...sources.map(createContentBlock),
              { type: 'text', text: BOOKING_USER_PROMPT },
            ],
          },
        ],
        output_config: { format: zodOutputFormat(outputSchema) },
      },
      { signal, timeout: REQUEST_TIMEOUT_MS },
    );
    return parseModelOutput(message, outputSchema).bookings;
  }
}
