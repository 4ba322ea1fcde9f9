import Anthropic from '@anthropic-ai/sdk';
import { betaZodOutputFormat } from '@anthropic-ai/sdk/helpers/beta/zod';
import type { BetaMessageParam } from '@anthropic-ai/sdk/resources/beta/messages';
import type { z } from 'zod';
import { parseModelOutput } from '../../anthropic/parse-model-output.ts';
import { LoggableError } from '../../common/loggable-error.ts';
import type { ModelTool } from './define-tool.ts';

/** The model's thinking counts towards this. */
const MAX_OUTPUT_TOKENS = 16_000;
const MAX_TOOL_ITERATIONS = 7;
/** The model only chooses, since the tools schedule and verify. */
const EFFORT = 'low';

interface OutputRequest<Output> {
  modelId: string;
  systemPrompt: string;
  messages: BetaMessageParam[];
  tools: ModelTool[];
  schema: z.ZodType<Output>;
  signal: AbortSignal;
}

async function runConversation<Output>(
  client: Anthropic,
  request: OutputRequest<Output>,
): Promise<Output> {
  const { modelId, systemPrompt, messages, tools, schema, signal } = request;
  const params = {
    model: modelId,
    max_tokens: MAX_OUTPUT_TOKENS,
    // By default the provider is asked to store the conversation.
    thread: false as const,
    system: [
      { type: 'text' as const, text: systemPrompt, cache_control: { type: 'ephemeral' as const } },
    ],
    tools,
    output_config: { effort: EFFORT, format: betaZodOutputFormat(schema) } as const,
  };
  const runner = client.beta.messages.toolRunner(
    { ...params, messages, max_iterations: MAX_TOOL_ITERATIONS },
    { signal },
  );
  const message = await runner;
  try {
    return parseModelOutput(message, schema);
  } catch (error) {
    if (message.stop_reason !== 'tool_use' && message.stop_reason !== 'end_turn') {
      throw error;
    }
  }
  // The model ran out of iterations or broke the schema. It answers from the tool results so far.
  const history = runner.params.messages;
  const finalMessage = await client.beta.messages.toolRunner(
    {
      ...params,
      messages: history.slice(0, history.findLastIndex(({ role }) => role === 'user') + 1),
      tool_choice: { type: 'none' },
      max_iterations: 1,
    },
    { signal },
  );
  return parseModelOutput(finalMessage, schema);
}

/** Runs the model's tool calls, and returns its answer in the shape of `request.schema`. */
export async function requestOutput<Output>(
  client: Anthropic,
  request: OutputRequest<Output>,
): Promise<Output> {
  try {
    return await runConversation(client, request);
  } catch (error) {
    // The provider's own message may quote the request.
    throw error instanceof Anthropic.APIError && error.status
      ? new LoggableError(
          `The provider answered ${error.status} ${error.type} to request ${error.requestID}`,
        )
      : error;
  }
}
