import type { TripState } from '../change-sets/index.ts';
import { describeIssue } from '../trip-check/index.ts';
import type { CardBlocker } from './card-blocker.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';
import type { Proposal, ProposalCard, ProposalDraft, ProposalPayload } from './proposal.ts';

const BOOKED_EVENT_NOTICE = "This is booked. Changing the plan doesn't change your booking.";

/** A draft that was read from a booking has `sourceWarnings`, and follows that booking. */
export function listNotices(draft: ProposalDraft, payload: ProposalPayload): string[] {
  const { before, date, event } = payload;
  const isRescheduled =
    draft.action === 'remove' ||
    date !== before?.date ||
    'startTime' in event ||
    'nightCount' in event;
  return draft.sourceWarnings ?? (before?.booking && isRescheduled ? [BOOKED_EVENT_NOTICE] : []);
}

function describeBlocker(blocker: CardBlocker | null, { date }: ProposalPayload): string[] {
  if (blocker === 'needs_date') {
    return [date === null ? 'Choose the date' : "Outside your trip's dates"];
  }
  return blocker === 'unresolved' ? ['Place not found'] : [];
}

/** Sets each proposal's distance and warnings as they would be with all `proposals` approved. */
export function addWarnings(state: TripState, proposals: readonly Proposal[]): Proposal[] {
  const cards = proposals.map((proposal): ProposalCard => ({ proposal, status: 'pending' }));
  const reviewer = new ProposalReviewer(state, cards);
  return cards.map((card) => {
    const { blocker, issues, previousStop } = reviewer.reviewCard(card);
    return {
      ...card.proposal,
      distanceM: previousStop?.travel.distanceM ?? null,
      warnings: [
        ...describeBlocker(blocker, card.proposal.payload),
        ...card.proposal.notices,
        ...issues.map((issue) => describeIssue(issue).shortMessage),
      ],
    };
  });
}
