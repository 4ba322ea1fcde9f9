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
