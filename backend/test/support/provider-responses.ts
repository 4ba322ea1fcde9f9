import { createJsonResponse } from '../../../dev/backend/local-http-server.ts';

export function buildMessageResponse(content: object[], stopReason: string) {
  const usage = { input_tokens: 1, output_tokens: 1 };
  return createJsonResponse({
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    content,
    stop_reason: stopReason,
    usage,
  });
}

export function buildOutputResponse(output: object, stopReason = 'end_turn') {
  return buildMessageResponse([{ type: 'text', text: JSON.stringify(output) }], stopReason);
}
