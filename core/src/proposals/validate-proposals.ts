import { z } from 'zod';
import type { TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { MAX_PROPOSALS_PER_REPLY } from '../limits.ts';
import { findPlanEvent, getTripPlan, listPlanEvents } from '../plan/index.ts';
import type { Steps } from '../steps.ts';
import { isJourney } from '../travel/index.ts';
import { describeCardNotice, describeReason } from '../wording/index.ts';
import {
  buildAdditionPayload,
  buildChangePayload,
  buildRemovalPayload,
  resolveInputPlaces,
} from './build-payload.ts';
import { proposalInputSchema } from './proposal-input-schema.ts';
import { summarizePayload } from './event-summary.ts';
import { addWarnings, listNotices } from './proposal-warnings.ts';
import type { EventSummary, Proposal, ProposalInput, ProposalPayload } from './proposal.ts';
import { getReferenceKey, type GazetteerMatches } from './resolve-reference.ts';
import { buildDayMovePayload } from './day-move.ts';
import type { GazetteerPlace } from '../schemas/index.ts';
import { projectProposals } from './apply-cards.ts';

export interface ValidationContext {
  state: TripState;
  gazetteerMatches: GazetteerMatches;
  messageId: string;
  /** By default `messageId`. */
  groupId?: string;
  /** The trip without the unapplied cards that `state` includes. By default `state`. */
  storedState?: TripState;
}

export interface DiscardedInput {
  inputIndex: number;
  /** In technical English, so that a model can correct its proposal input. */
  cause: string;
}

export interface ValidationResult {
  proposals: Proposal[];
  discardedInputs: DiscardedInput[];
}

type Discard = Pick<DiscardedInput, 'cause'>;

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
  proposalInput: ProposalInput,
  accepted: readonly Proposal[],
): ProposalPayload | Discard {
  const payload = buildAdditionPayload(
    proposalInput,
    resolveInputPlaces(state, gazetteerMatches, proposalInput),
  );
  if (!payload.event.title) {
    return { cause: 'An addition needs a title' };
  }
  const event = summarizePayload(payload, payload.date);
  const otherEvents = [
    ...listPlanEvents(getTripPlan(state)),
    ...accepted.map((proposal) => summarizePayload(proposal.payload, proposal.payload.date)),
  ];
  if (otherEvents.some((otherEvent) => isDuplicate(event, otherEvent))) {
    return { cause: 'The trip or an earlier proposal input already has this event' };
  }
  const keepsDate = event.booking !== null || event.type === 'lodging' || isJourney(event);
  const day = keepsDate
    ? undefined
    : getTripPlan(state).days.find(({ date }) => date === event.date);
  const { route } = proposalInput;
  return { ...payload, ...(day && { dayId: day.id }), ...(route && { route }) };
}

function validateChange(
  { state, gazetteerMatches, storedState = state }: ValidationContext,
  proposalInput: ProposalInput,
  accepted: readonly Proposal[],
): ProposalPayload | Discard {
  if (proposalInput.dayMove) {
    return (
      buildDayMovePayload(getTripPlan(storedState), proposalInput.dayMove) ?? {
        cause: 'dayMove must name two different dates of the trip',
      }
    );
  }
  const target = findPlanEvent(getTripPlan(state), proposalInput.eventId ?? '');
  if (!target) {
    return { cause: `The trip has no event with eventId ${proposalInput.eventId}` };
  }
  const isRepeat = ({ payload, isAlternative }: Proposal): boolean =>
    payload.eventId === target.id && !(isAlternative && proposalInput.isAlternative);
  if (accepted.some(isRepeat)) {
    return {
      cause:
        'An earlier proposal input has the same eventId; put all changes in one proposal input',
    };
  }
  if (proposalInput.action === 'remove') {
    return buildRemovalPayload(target);
  }
  const places = resolveInputPlaces(state, gazetteerMatches, proposalInput, target);
  return (
    buildChangePayload(proposalInput, places, target) ?? {
      cause: 'The proposal input changes nothing',
    }
  );
}

function validateInput(
  context: ValidationContext,
  input: ProposalInput,
  accepted: readonly Proposal[],
): Proposal | Discard {
  if (accepted.length === MAX_PROPOSALS_PER_REPLY) {
    return { cause: `A reply has at most ${MAX_PROPOSALS_PER_REPLY} proposals` };
  }
  const { data: proposalInput, error } = proposalInputSchema.safeParse(input);
  if (error) {
    return { cause: z.prettifyError(error) };
  }
  const validate = proposalInput.action === 'add' ? validateAddition : validateChange;
  const payload = validate(context, proposalInput, accepted);
  if ('cause' in payload) {
    return payload;
  }
  const { messageId, groupId = messageId } = context;
  const noticeCodes = listNotices(proposalInput, payload, getTripPlan(context.state), accepted);
  return {
    id: createId(),
    messageId,
    groupId,
    ...(proposalInput.isAlternative && { isAlternative: true }),
    action: proposalInput.action,
    payload,
    distanceM: null,
    reason: describeReason(proposalInput),
    ...(proposalInput.reasonCode && { reasonCode: proposalInput.reasonCode }),
    noticeCodes,
    notices: noticeCodes.map(describeCardNotice),
    warnings: [],
    status: 'pending',
  };
}

/**
 * Turns proposal inputs into proposals and discards those that could never be applied. Places, distances and
 * warnings come from the trip, the gazetteer and the trip check, never from a proposal input.
 */
export function* validateProposals(
  proposalInputs: readonly ProposalInput[],
  context: ValidationContext,
): Steps<ValidationResult> {
  const proposals: Proposal[] = [];
  const discardedInputs: DiscardedInput[] = [];
  for (const [inputIndex, proposalInput] of proposalInputs.entries()) {
    const result = validateInput(context, proposalInput, proposals);
    if ('cause' in result) {
      discardedInputs.push({ inputIndex, ...result });
    } else {
      proposals.push(result);
    }
    yield;
  }
  return { proposals: yield* addWarnings(context.state, proposals), discardedInputs };
}

/** Returns `state` with valid additions applied, without checking them. `places` holds those they name. */
export function projectAdditions(
  state: TripState,
  proposalInputs: readonly ProposalInput[],
  places: readonly GazetteerPlace[],
): TripState {
  const gazetteerMatches = new Map(places.map((place) => [getReferenceKey(place), place]));
  const context = { state, gazetteerMatches, messageId: '' };
  const proposals = proposalInputs
    .map((input) => validateInput(context, input, []))
    .filter((result) => 'payload' in result);
  return projectProposals(state, proposals);
}
