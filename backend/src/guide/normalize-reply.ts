import { createTextSchema, MAX_PROPOSALS_PER_REPLY } from '@daybyday/core';
import type { GuideModelRequest, GuideReply } from './guide-model.ts';

const MAX_REPLY_LENGTH = 8_000;
/** Bounds the gazetteer look-ups, and leaves spares for the inputs that validation discards. */
const MAX_DRAFTS = 2 * MAX_PROPOSALS_PER_REPLY;

const replyTextSchema = createTextSchema(MAX_REPLY_LENGTH).min(1);

/** Holds a model's reply to what the app relies on. Throws if its text cannot be shown. */
export function normalizeReply(reply: GuideReply, request: GuideModelRequest): GuideReply {
  const { draftFromDayIndex, plan } = request;
  const nextDayIndex = reply.nextDayIndex ?? 0;
  // The app follows `nextDayIndex` by itself, so a draft that made no progress would never end.
  const hasNextDay = nextDayIndex > (draftFromDayIndex ?? 0) && nextDayIndex < plan.days.length;
  return {
    text: replyTextSchema.parse(reply.text),
    // A draft only adds: the events of its earlier replies are not in the stored trip.
    proposalInputs: reply.proposalInputs
      .filter(({ action }) => draftFromDayIndex === undefined || action === 'add')
      .slice(0, MAX_DRAFTS),
    nextDayIndex: hasNextDay ? nextDayIndex : null,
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
