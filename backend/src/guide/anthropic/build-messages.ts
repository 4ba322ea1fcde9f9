import type {
  BetaContentBlockParam,
  BetaMessageParam,
} from '@anthropic-ai/sdk/resources/beta/messages';
import type { Proposal } from '@daybyday/core';
import type { ConstraintsRequest, GuideModelRequest } from '../guide-model.ts';
import {
  describeProposal,
  describeShortlist,
  describeTrip,
  serializeForModel,
} from './describe-trip.ts';

/** Data goes as a document, so that no text in it is part of an instruction. */
function buildDocument(title: string, data: string): BetaContentBlockParam {
  return { type: 'document', title, source: { type: 'text', media_type: 'text/plain', data } };
}

/** An empty `userText` is that of a message with only attachments. */
function buildTurns(
  userText: string | undefined,
  text: string,
  proposals: Proposal[],
): BetaMessageParam[] {
  return [
    { role: 'user', content: userText || 'Read the attached booking.' },
    {
      role: 'assistant',
      content: serializeForModel({ text, cards: proposals.map(describeProposal) }),
    },
  ];
}

export function buildMessages(request: GuideModelRequest): BetaMessageParam[] {
  const { history, importReply } = request;
  return [
    ...history.flatMap(({ userMessage, message, proposals }) =>
      buildTurns(userMessage?.text, message.text, proposals),
    ),
    ...(importReply ? buildTurns('', importReply.text, importReply.proposals) : []),
    {
      role: 'user',
      content: [
        buildDocument('trip', describeTrip(request)),
        // Each tool call repeats the request up to here.
        { type: 'text', text: request.text, cache_control: { type: 'ephemeral' } },
      ],
    },
  ];
}

export function buildConstraintsMessage(request: ConstraintsRequest): BetaMessageParam {
  const userTexts = [
    ...request.history.map(({ userMessage }) => userMessage?.text),
    request.text || 'Draft my trip.',
  ];
  return {
    role: 'user',
    content: [
      buildDocument('trip', describeTrip(request)),
      buildDocument('shortlist', describeShortlist(request.destinations)),
      { type: 'text', text: userTexts.filter(Boolean).join('\n\n') },
    ],
  };
}
