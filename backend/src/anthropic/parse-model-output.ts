import type Anthropic from '@anthropic-ai/sdk';
import type { z } from 'zod';
import { LoggableError } from '../common/loggable-error.ts';

/** Throws unless the model finished its turn with JSON that fits `schema`. */
export function parseModelOutput<Output>(
  message: Anthropic.Message | Anthropic.Beta.BetaMessage,
  schema: z.ZodType<Output>,
): Output {
  if (message.stop_reason !== 'end_turn') {
    throw new LoggableError(`stop_reason must be end_turn, received ${message.stop_reason}`);
  }
  const json = message.content.map((block) => (block.type === 'text' ? block.text : '')).join('');
  return schema.parse(JSON.parse(json));
}
