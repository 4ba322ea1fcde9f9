import type {
  BetaContentBlockParam,
  BetaMessageParam,
} from '@anthropic-ai/sdk/resources/beta/messages';
import type { GuideResponse } from '@daybyday/core';
import type { ConstraintsRequest, GuideModelRequest } from '../guide-model.ts';
import {
  describeProposal,
  describeShortlist,
  describeTrip,
  serializeForModel,
} from './describe-trip.ts';

const IMPORT_PROMPT = 'Read the attached booking.';

/** Data goes as a document, so that no text in it is part of an instruction. */
function buildDocument(title: string, data: string): BetaContentBlockParam {
  return { type: 'document', title, source: { type: 'text', media_type: 'text/plain', data } };
}

function buildEarlierTurns({ userMessage, message, proposals }: GuideResponse): BetaMessageParam[] {
  const reply = { text: message.text, cards: proposals.map(describeProposal) };
  return [
    { role: 'user', content: userMessage?.text || IMPORT_PROMPT },
    { role: 'assistant', content: serializeForModel(reply) },
  ];
}

function buildImportTurns(text: string): BetaMessageParam[] {
  return [
    { role: 'user', content: IMPORT_PROMPT },
    { role: 'assistant', content: serializeForModel({ text, cards: [] }) },
  ];
}

export function buildMessages(request: GuideModelRequest): BetaMessageParam[] {
  return [
    ...request.history.flatMap(buildEarlierTurns),
    ...(request.importText ? buildImportTurns(request.importText) : []),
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
