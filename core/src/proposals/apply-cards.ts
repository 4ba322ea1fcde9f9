import { buildUpdateOps, findBooking, type TripState } from '../change-sets/index.ts';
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

/** Returns `ops`, which save the event `eventId`, and those that make the file `fileId` its ticket. */
export function addTicketOps(state: TripState, ops: Op[], fileId: string, eventId: string): Op[] {
  const editedState = projectOps(state, ops);
  const file = editedState.attachment.get(fileId);
  const booking = findBooking(editedState, eventId);
  if (!file || file.isDeleted) {
    return ops;
  }
  const isOtherLegsTicket = isLiveEvent(editedState, file.eventId ?? '');
  return [
    ...ops,
    ...(isOtherLegsTicket ? [] : buildUpdateOps(editedState, 'attachment', fileId, { eventId })),
    ...(isOtherLegsTicket && booking
      ? buildUpdateOps(editedState, 'booking', booking.id, { sourceFileId: fileId })
      : []),
  ];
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
