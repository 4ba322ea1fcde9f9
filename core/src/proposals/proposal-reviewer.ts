import { getOpeningHours } from '../opening-hours/index.ts';
import type { TripState } from '../change-sets/index.ts';
import { getWeekday } from '../time/index.ts';
import type { TripIssue } from '../trip-check/index.ts';
import { findSourceFile } from './apply-cards.ts';
import { findCardBlocker, type CardBlocker } from './card-blocker.ts';
import { canExtendTrip, getCardDate } from './card-dates.ts';
import { selectApprovedCards, selectUnblockedCards, type CardSelection } from './card-selection.ts';
import { summarizePayload } from './event-summary.ts';
import { findPreviousStop, type PreviousStop } from './previous-stop.ts';
import type { EventSummary, Proposal, ProposalCard } from './proposal.ts';
import { getScenario, type Scenario } from './scenario.ts';

export interface CardReview {
  blocker: CardBlocker | null;
  /** Null for an addition. */
  before: EventSummary | null;
  /** Null for a removal. */
  after: EventSummary | null;
  previousStop: PreviousStop | null;
  /** The place's hours on the card's date, as `parseDayHours` takes them; null if unknown. */
  dayHours: string | null;
  /**
   * For an approved card, the issues that Apply would create or worsen. For a pending card, those
   * of also approving the pending cards of its group.
   */
  issues: readonly TripIssue[];
  canExtendTrip: boolean;
  canKeepTicket: boolean;
}

function findDayHours({ date, place }: EventSummary): string | null {
  return (date && getOpeningHours(place, date)?.[getWeekday(date)]) ?? null;
}

/** Tells whether approving one of the two proposals withdraws the other. */
export function areAlternatives(first: Proposal, second: Proposal): boolean {
  return (
    Boolean(first.isAlternative && second.isAlternative) &&
    first.groupId === second.groupId &&
    first.id !== second.id
  );
}

/** An alternative is reviewed as a group of its own. */
function getReviewGroupId({ id, groupId, isAlternative }: Proposal): string {
  return isAlternative ? id : groupId;
}

/** Reviews a conversation's cards against a trip. It checks only the groups that are asked for. */
export class ProposalReviewer {
  private readonly state: TripState;
  private readonly cards: readonly ProposalCard[];
  private readonly approved: CardSelection;
  private readonly scenarioByGroupId = new Map<string, Scenario>();
  private approvedScenario: Scenario | undefined;

  constructor(state: TripState, cards: readonly ProposalCard[]) {
    this.state = state;
    this.cards = cards;
    this.approved = selectApprovedCards(state, cards);
  }

  /** The cards that Apply commits. */
  get applicableCards(): readonly ProposalCard[] {
    return this.approved.cards;
  }

  reviewCard(card: ProposalCard): CardReview {
    const { state, approved } = this;
    const { proposal } = card;
    const date = getCardDate(card);
    const after = proposal.action === 'remove' ? null : summarizePayload(proposal.payload, date);
    const { plan } = this.getGroupScenario(proposal);
    return {
      blocker: findCardBlocker(state, card, approved.range),
      before: proposal.payload.before,
      after,
      previousStop: after && findPreviousStop(plan, proposal.payload.eventId, after),
      dayHours: after && findDayHours(after),
      issues: this.listIssues(card),
      canExtendTrip: canExtendTrip(state, card, approved.range),
      canKeepTicket: findSourceFile(state, proposal) !== undefined,
    };
  }

  private listIssues({ proposal, status }: ProposalCard): readonly TripIssue[] {
    const scenario =
      status === 'approved' ? this.getApprovedScenario() : this.getGroupScenario(proposal);
    return scenario.issuesByProposalId.get(proposal.id) ?? [];
  }

  private getApprovedScenario(): Scenario {
    this.approvedScenario ??= getScenario(this.state, this.approved);
    return this.approvedScenario;
  }

  private getGroupScenario(proposal: Proposal): Scenario {
    const groupId = getReviewGroupId(proposal);
    const scenario = this.scenarioByGroupId.get(groupId) ?? this.buildGroupScenario(proposal);
    this.scenarioByGroupId.set(groupId, scenario);
    return scenario;
  }

  private buildGroupScenario(proposal: Proposal): Scenario {
    const isPendingInGroup = (card: ProposalCard): boolean =>
      card.status === 'pending' && getReviewGroupId(card.proposal) === getReviewGroupId(proposal);
    if (!this.cards.some(isPendingInGroup)) {
      return this.getApprovedScenario();
    }
    const cards = this.cards.filter((card) =>
      card.status === 'approved'
        ? !areAlternatives(card.proposal, proposal)
        : isPendingInGroup(card),
    );
    return getScenario(this.state, selectUnblockedCards(this.state, cards));
  }
}
