import { z } from 'zod';
import type { TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { MAX_PROPOSALS_PER_REPLY } from '../limits.ts';
import { findPlanEvent, getTripPlan, listPlanEvents } from '../plan/index.ts';
import {
  buildAdditionPayload,
  buildChangePayload,
  buildRemovalPayload,
  resolveDraftPlaces,
} from './build-payload.ts';
import { proposalDraftSchema } from './draft-schema.ts';
import { summarizePayload } from './event-summary.ts';
import { addWarnings, listNotices } from './proposal-warnings.ts';
import type { EventSummary, Proposal, ProposalDraft, ProposalPayload } from './proposal.ts';
import type { GazetteerMatches } from './resolve-reference.ts';

export interface ValidationContext {
  state: TripState;
  gazetteerMatches: GazetteerMatches;
  messageId: string;
  /** By default `messageId`. */
  groupId?: string;
}

export interface DiscardedDraft {
  draftIndex: number;
  /** In technical English, so that a model can correct its draft. */
  cause: string;
}

export interface ValidationResult {
  proposals: Proposal[];
  discardedDrafts: DiscardedDraft[];
}

type Discard = Pick<DiscardedDraft, 'cause'>;

function isDuplicate(event: EventSummary, otherEvent: EventSummary): boolean {
  return (
    event.date === otherEvent.date &&
    event.startTime === otherEvent.startTime &&
    event.title.toLowerCase() === otherEvent.title.toLowerCase() &&
    event.place?.name === otherEvent.place?.name &&
    (!event.booking || event.booking.confirmationCode === otherEvent.booking?.confirmationCode)
  );
}

function validateAddition(
  { state, gazetteerMatches }: ValidationContext,
  draft: ProposalDraft,
  accepted: readonly Proposal[],
): ProposalPayload | Discard {
  const payload = buildAdditionPayload(draft, resolveDraftPlaces(state, gazetteerMatches, draft));
  if (!payload.event.title) {
    return { cause: 'An addition needs a title' };
  }
  const event = summarizePayload(payload, payload.date);
  const otherEvents = [
    ...listPlanEvents(getTripPlan(state)),
    ...accepted.map((proposal) => summarizePayload(proposal.payload, proposal.payload.date)),
  ];
  return otherEvents.some((otherEvent) => isDuplicate(event, otherEvent))
    ? { cause: 'The trip or an earlier draft already has this event' }
    : payload;
}

function validateChange(
  { state, gazetteerMatches }: ValidationContext,
  draft: ProposalDraft,
  accepted: readonly Proposal[],
): ProposalPayload | Discard {
  const target = findPlanEvent(getTripPlan(state), draft.eventId ?? '');
  if (!target) {
    return { cause: `The trip has no event with eventId ${draft.eventId}` };
  }
  const isRepeat = ({ payload, isAlternative }: Proposal): boolean =>
    payload.eventId === target.id && !(isAlternative && draft.isAlternative);
  if (accepted.some(isRepeat)) {
    return { cause: 'An earlier draft has the same eventId; put all changes in one draft' };
  }
  if (draft.action === 'remove') {
    return buildRemovalPayload(target);
  }
  const places = resolveDraftPlaces(state, gazetteerMatches, draft, target);
  return buildChangePayload(draft, places, target) ?? { cause: 'The draft changes nothing' };
}

function validateDraft(
  context: ValidationContext,
  input: ProposalDraft,
  accepted: readonly Proposal[],
): Proposal | Discard {
  if (accepted.length === MAX_PROPOSALS_PER_REPLY) {
    return { cause: `A reply has at most ${MAX_PROPOSALS_PER_REPLY} proposals` };
  }
  const { data: draft, error } = proposalDraftSchema.safeParse(input);
  if (error) {
    return { cause: z.prettifyError(error) };
  }
  const validate = draft.action === 'add' ? validateAddition : validateChange;
  const payload = validate(context, draft, accepted);
  if ('cause' in payload) {
    return payload;
  }
  const { messageId, groupId = messageId } = context;
  return {
    id: createId(),
    messageId,
    groupId,
    ...(draft.isAlternative && { isAlternative: true }),
    action: draft.action,
    payload,
    distanceM: null,
    reason: draft.reason,
    notices: listNotices(draft, payload, getTripPlan(context.state)),
    warnings: [],
    status: 'pending',
  };
}

/**
 * Turns drafts into proposals and discards those that could never be applied. Places, distances and
 * warnings come from the trip, the gazetteer and the trip check, never from a draft.
 */
export function validateProposals(
  drafts: readonly ProposalDraft[],
  context: ValidationContext,
): ValidationResult {
  const proposals: Proposal[] = [];
  const discardedDrafts: DiscardedDraft[] = [];
  drafts.forEach((draft, draftIndex) => {
    const result = validateDraft(context, draft, proposals);
    if ('cause' in result) {
      discardedDrafts.push({ draftIndex, ...result });
    } else {
      proposals.push(result);
    }
  });
  return { proposals: addWarnings(context.state, proposals), discardedDrafts };
}
