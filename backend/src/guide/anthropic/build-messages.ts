import type { BetaMessageParam } from '@anthropic-ai/sdk/resources/beta/messages';
import type { GuideResponse } from '@daybyday/core';
import type { GuideModelRequest } from '../guide-model.ts';
import { describeProposal, describeTrip, serializeForModel } from './describe-trip.ts';
import { buildDraftInstruction } from './guide-prompt.ts';

function buildEarlierTurns({ userMessage, message, proposals }: GuideResponse): BetaMessageParam[] {
  const defaultText = userMessage ? 'Read the attached booking.' : 'Draft my trip.';
  const reply = { text: message.text, proposalInputs: proposals.map(describeProposal) };
  return [
    { role: 'user', content: userMessage?.text || defaultText },
    { role: 'assistant', content: serializeForModel(reply) },
  ];
}

/** The trip goes as a document, so that no text in it is part of an instruction. */
export function buildMessages(request: GuideModelRequest): BetaMessageParam[] {
  const { history, plan, draftFromDayIndex } = request;
  const instruction =
    draftFromDayIndex === undefined ? '' : buildDraftInstruction(plan.days[draftFromDayIndex].date);
  const text = `${instruction}\n\n${request.text}`.trim();
  return [
    ...history.flatMap(buildEarlierTurns),
    {
      role: 'user',
      content: [
        {
          type: 'document',
          title: 'trip',
          source: { type: 'text', media_type: 'text/plain', data: describeTrip(request) },
        },
        // Each tool call repeats the request up to here.
        { type: 'text', text, cache_control: { type: 'ephemeral' } },
      ],
    },
  ];
}
