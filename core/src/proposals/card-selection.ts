import type { TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { findCardBlocker } from './card-blocker.ts';
import { extendRange, getCardDate, type DateRange } from './card-dates.ts';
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
    if (getCardDate(card) !== null && findCardBlocker(state, card, selection.range) === null) {
      selection.cards.push(card);
      if (card.choices?.shouldExtendTrip) {
        selection.range = extendRange(state, card, selection.range);
      }
    }
  }
  return selection;
}

/** A removal gives way to any later card for its event, and an addition to a later addition. */
function isSuperseded(card: ProposalCard, latestCard: ProposalCard = card): boolean {
  const { action } = card.proposal;
  return (
    card !== latestCard &&
    (action === 'remove' || (action === 'add' && latestCard.proposal.action === 'add'))
  );
}

export function selectApprovedCards(
  state: TripState,
  cards: readonly ProposalCard[],
): CardSelection {
  const approvedCards = cards.filter(({ status }) => status === 'approved');
  const latestCardByEventId = new Map(
    approvedCards.map((card) => [card.proposal.payload.eventId, card]),
  );
  return selectUnblockedCards(
    state,
    approvedCards.filter(
      (card) => !isSuperseded(card, latestCardByEventId.get(card.proposal.payload.eventId)),
    ),
  );
}
