import { createTextSchema, MAX_PROPOSALS_PER_REPLY } from '@daybyday/core';
import type { GuideReply } from './guide-model.ts';

const MAX_REPLY_LENGTH = 8_000;
/** Bounds the gazetteer look-ups, and leaves spares for the inputs that validation discards. */
const MAX_PROPOSAL_INPUTS = 2 * MAX_PROPOSALS_PER_REPLY;

const replyTextSchema = createTextSchema(MAX_REPLY_LENGTH).min(1);

/** Holds a model's reply to what the app relies on. Throws if its text cannot be shown. */
export function normalizeReply(reply: GuideReply): GuideReply {
  return reply.draftRange
    ? reply
    : {
        text: replyTextSchema.parse(reply.text),
        proposalInputs: reply.proposalInputs.slice(0, MAX_PROPOSAL_INPUTS),
      };
}

/** The model's text may mention cards that validation discarded. */
export function addDiscardNote(text: string, discardedCount: number): string {
  if (discardedCount === 0) {
    return text;
  }
  const subject = discardedCount === 1 ? 'one suggestion' : `${discardedCount} suggestions`;
  return `${text}\n\nI left out ${subject} that your trip already has or can't take.`;
}
