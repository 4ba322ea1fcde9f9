import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { isLiveEvent } from '../events/mutable-event-ops.ts';
import type { Attachment, Op } from '../schemas/index.ts';
import { selectApprovedCards } from './card-selection.ts';
import { projectOps } from './project-ops.ts';
import type { Proposal, ProposalCard } from './proposal.ts';
import { buildSelectionOps } from './selection-ops.ts';

/** Returns the uploaded file that the proposal's booking was read from, if it still exists. */
export function findSourceFile(state: TripState, { payload }: Proposal): Attachment | undefined {
  const attachment = state.attachment.get(payload.booking?.sourceFileId ?? '');
  return attachment?.isDeleted ? undefined : attachment;
}

/** A file is the ticket of one event. The other legs reach it through `booking.sourceFileId`. */
function buildTicketOps(editedState: TripState, cards: readonly ProposalCard[]): Op[] {
  const eventIdByFileId = new Map<string, string>();
  for (const { proposal, choices } of cards) {
    const file = choices?.shouldKeepTicket && findSourceFile(editedState, proposal);
    const { eventId } = proposal.payload;
    if (
      file &&
      isLiveEvent(editedState, eventId) &&
      !isLiveEvent(editedState, file.eventId ?? '')
    ) {
      eventIdByFileId.set(file.id, eventIdByFileId.get(file.id) ?? eventId);
    }
  }
  return Array.from(eventIdByFileId).flatMap(([fileId, eventId]) =>
    buildUpdateOps(editedState, 'attachment', fileId, { eventId }),
  );
}

/** Returns the ops of the one change set that applies each approved card without a blocker. */
export function buildApplyOps(state: TripState, cards: readonly ProposalCard[]): Op[] {
  const selection = selectApprovedCards(state, cards);
  const ops = buildSelectionOps(state, selection);
  return [...ops, ...buildTicketOps(projectOps(state, ops), selection.cards)];
}

/** Returns `state` as it would be with all `proposals` approved and applied, to plan on from it. */
export function projectProposals(state: TripState, proposals: readonly Proposal[]): TripState {
  const cards = proposals.map((proposal): ProposalCard => ({ proposal, status: 'approved' }));
  return projectOps(state, buildSelectionOps(state, selectApprovedCards(state, cards)));
}
