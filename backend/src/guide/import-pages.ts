import {
  MAX_PROPOSALS_PER_REPLY,
  type Proposal,
  type ProposalInput,
  type TripPlan,
} from '@daybyday/core';
import type { BookingImportResult } from '../booking-import/booking-import.service.ts';
import { PLAIN_ANSWER, type Answer } from './answer.ts';
import type { GroupProgress } from './conversation/conversation.service.ts';
import { getDraftPage } from './drafting/draft-pages.ts';

/** The model's answer to the message that came with an import. */
interface RequestOutcome {
  answer: Answer;
  /** The imported cards as the model saw them. They are not stored, but have the final event ids. */
  importedProposals: Proposal[];
}

/** A draft that the message asked for follows the last card, so it keeps the import open. */
function selectPage(
  inputs: ProposalInput[],
  offset: number,
  hasDraft: boolean,
): Pick<Answer, 'proposalInputs' | 'nextImportOffset'> {
  const proposalInputs = inputs.slice(offset, offset + MAX_PROPOSALS_PER_REPLY);
  const endOffset = offset + proposalInputs.length;
  return {
    proposalInputs,
    nextImportOffset: endOffset < inputs.length || hasDraft ? endOffset : null,
  };
}

/** Leaves out the imported cards that the model replaced or withdrew. */
function listKeptInputs(
  inputs: ProposalInput[],
  { answer, importedProposals }: RequestOutcome,
): ProposalInput[] {
  const replacedEventIds = importedProposals
    .filter(({ id }) => answer.replacedProposalIds.includes(id))
    .map(({ payload }) => payload.eventId);
  return inputs.filter(
    ({ eventId, newEventId }) => !replacedEventIds.includes(newEventId ?? eventId ?? ''),
  );
}

/** The model's cards come after the imported ones. */
export function buildFirstImportPage(
  result: BookingImportResult,
  outcome: RequestOutcome = { answer: PLAIN_ANSWER, importedProposals: [] },
): Answer {
  const { answer } = outcome;
  const { newDraft } = answer;
  const keptInputs = listKeptInputs(result.proposalInputs, outcome);
  const summary = {
    sentences: result.sentences,
    replacedProposalIds: [...result.replacedProposalIds, ...answer.replacedProposalIds],
  };
  if (keptInputs.length === 0) {
    return { ...answer, ...summary };
  }
  const inputs = newDraft ? keptInputs : [...keptInputs, ...answer.proposalInputs];
  const page = selectPage(inputs, 0, newDraft !== undefined);
  return {
    ...PLAIN_ANSWER,
    ...summary,
    ...page,
    text: newDraft ? '' : answer.text,
    newDraft,
    importedInputs: page.nextImportOffset ? inputs : undefined,
  };
}

export function buildLaterImportPage(
  inputs: ProposalInput[],
  offset: number,
  { groupId, earlierProposals, draft }: GroupProgress,
  plan: TripPlan,
): Answer {
  const emptyPage = { ...PLAIN_ANSWER, groupId, earlierProposals };
  if (draft && offset === inputs.length) {
    return { ...emptyPage, ...getDraftPage(draft, plan, 0), text: draft.text };
  }
  const page = selectPage(inputs, offset, draft !== undefined);
  const lastNumber = offset + page.proposalInputs.length;
  return {
    ...emptyPage,
    ...page,
    sentences: [
      { code: 'import_page', firstNumber: offset + 1, lastNumber, cardCount: inputs.length },
    ],
  };
}
