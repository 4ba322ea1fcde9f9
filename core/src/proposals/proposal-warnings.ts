import type { TripState } from '../change-sets/index.ts';
import type { TripPlan } from '../plan/index.ts';
import type { CardNotice } from '../schemas/index.ts';
import type { Steps } from '../steps.ts';
import type { LocalDate } from '../time/index.ts';
import { isJourney, isSameRegion } from '../travel/index.ts';
import { describeBlockerNotice, describeIssue, type BlockerNotice } from '../wording/index.ts';
import type { CardBlocker } from './card-blocker.ts';
import { summarizePayload } from './event-summary.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';
import type {
  Proposal,
  ProposalCard,
  ProposalInput,
  ProposalPayload,
  ProposedPlace,
} from './proposal.ts';
import { previewLayout } from '../route/index.ts';
import { findDayMoveLayout } from './day-move.ts';

/** A proposal input that was read from a booking has `sourceWarnings`, and follows that booking. */
function listBookingNotices(proposalInput: ProposalInput, payload: ProposalPayload): CardNotice[] {
  const { before, date, event } = payload;
  const isRescheduled =
    proposalInput.action === 'remove' ||
    date !== before?.date ||
    'startTime' in event ||
    'nightCount' in event;
  return (
    proposalInput.sourceWarnings ??
    (before?.booking && isRescheduled ? [{ code: 'event_is_booked' }] : [])
  );
}

/** Returns where the journeys and the stays among `proposals` lead, up to `lastDate`. */
function listArrivalPlaces(
  proposals: readonly Proposal[],
  lastDate: LocalDate | null,
): ProposedPlace[] {
  return proposals
    .map(({ payload }) => payload)
    .filter(({ date }) => date && lastDate && date <= lastDate)
    .flatMap(({ event, place, endPlace }) => (event.type === 'lodging' ? place : endPlace) ?? []);
}

/** The trip check cannot tell, because it allows a night's travel between two days. */
function isInOtherRegion(
  payload: ProposalPayload,
  plan: TripPlan,
  earlierProposals: readonly Proposal[],
): boolean {
  const event = summarizePayload(payload, payload.date);
  const { place, date } = event;
  const isRelocated = payload.place !== null || date !== payload.before?.date;
  if (!place || !isRelocated || event.type === 'lodging' || isJourney(event)) {
    return false;
  }
  const dayIndex = plan.days.findIndex((day) => day.date === date);
  // A day may also start where the previous one ended, without a journey in the plan.
  const regions = [
    ...(plan.dayLocations[dayIndex - 1]?.regions.slice(-1) ?? []),
    ...(plan.dayLocations[dayIndex]?.regions ?? []),
    ...earlierProposals.flatMap(
      (proposal) => (proposal.payload.date === date && proposal.payload.endPlace) || [],
    ),
    ...listArrivalPlaces(earlierProposals, date).slice(-1),
  ];
  return regions.length > 0 && !regions.some((region) => isSameRegion(region, place));
}

export function listNotices(
  proposalInput: ProposalInput,
  payload: ProposalPayload,
  plan: TripPlan,
  earlierProposals: readonly Proposal[],
): CardNotice[] {
  const layout = payload.dayMove && findDayMoveLayout(plan, payload.dayMove);
  if (layout) {
    return previewLayout(plan, layout).heldEvents.map(({ title }) => ({
      code: 'keeps_date',
      title,
    }));
  }
  const notices = listBookingNotices(proposalInput, payload);
  return isInOtherRegion(payload, plan, earlierProposals)
    ? [...notices, { code: 'other_region' }]
    : notices;
}

function listBlockerNotices(
  blocker: CardBlocker | null,
  { date }: ProposalPayload,
): BlockerNotice[] {
  if (blocker === 'needs_date') {
    return [{ code: date === null ? 'date_ambiguous' : 'date_outside_trip' }];
  }
  return blocker === 'unresolved' ? [{ code: 'place_not_found' }] : [];
}

/** Sets each proposal's distance and warnings as they would be with all `proposals` approved. */
export function* addWarnings(state: TripState, proposals: readonly Proposal[]): Steps<Proposal[]> {
  const cards = proposals.map((proposal): ProposalCard => ({ proposal, status: 'pending' }));
  const reviewer = new ProposalReviewer(state, cards);
  const reviewedProposals: Proposal[] = [];
  for (const card of cards) {
    const { blocker, issues, previousStop } = reviewer.reviewCard(card);
    reviewedProposals.push({
      ...card.proposal,
      distanceM: previousStop?.travel.distanceM ?? null,
      warnings: [
        ...listBlockerNotices(blocker, card.proposal.payload).map(describeBlockerNotice),
        ...card.proposal.notices,
        ...issues.map((issue) => describeIssue(issue).shortMessage),
      ],
    });
    yield;
  }
  return reviewedProposals;
}
