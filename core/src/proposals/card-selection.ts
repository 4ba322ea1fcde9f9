import type { TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { extendRange, findCardBlocker, getCardDate, type DateRange } from './card-blocker.ts';
import type { ProposalCard } from './proposal.ts';

/** Cards that can be applied together, and the dates that the trip then has. */
export interface CardSelection {
  cards: ProposalCard[];
  range: DateRange;
}

export function selectUnblockedCards(
  state: TripState,
  cards: readonly ProposalCard[],
): CardSelection {
  const { startDate, endDate } = getTripPlan(state);
  const selection: CardSelection = { cards: [], range: { startDate, endDate } };
  for (const card of cards) {
    const date = getCardDate(card);
    if (date !== null && findCardBlocker(state, card, selection.range) === null) {
      selection.cards.push(card);
      selection.range = extendRange(selection.range, date);
    }
  }
  return selection;
}

/** A removal gives way to a later approved card for the same event. */
export function selectApprovedCards(
  state: TripState,
  cards: readonly ProposalCard[],
): CardSelection {
  const approvedCards = cards.filter(({ status }) => status === 'approved');
  const latestCardByEventId = new Map(
    approvedCards.map((card) => [card.proposal.payload.eventId, card]),
  );
  const latestCards = new Set(latestCardByEventId.values());
  return selectUnblockedCards(
    state,
    approvedCards.filter((card) => card.proposal.action !== 'remove' || latestCards.has(card)),
  );
}
