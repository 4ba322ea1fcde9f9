import {
  areAlternatives,
  buildApplyOps,
  findCardBlocker,
  ProposalReviewer,
  type ProposalCard,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../api/errors';
import { putDeviceValue, type DeviceWrite } from '../database/device-values';
import type { CommitRequest } from '../database/trip-store';
import { CARD_DECISIONS, type CardDecision } from './guide-values';

/** Returns the cards whose approval is withdrawn when `card` is approved. */
export function listReplacedCards(
  cards: readonly ProposalCard[],
  card: ProposalCard,
): ProposalCard[] {
  return cards.filter(
    (other) => other.status === 'approved' && areAlternatives(card.proposal, other.proposal),
  );
}

/** Returns `cards` without those that need no answer once `card` is approved. */
export function omitAlternatives(
  cards: readonly ProposalCard[],
  card: ProposalCard,
): ProposalCard[] {
  return cards.filter((other) => !areAlternatives(card.proposal, other.proposal));
}

/** Returns the cards that can be approved together, which leaves out alternatives. */
export function listApprovableCards(
  state: TripState,
  cards: readonly ProposalCard[],
): ProposalCard[] {
  return cards.filter(
    (card) =>
      card.status === 'pending' && !card.proposal.isAlternative && !findCardBlocker(state, card),
  );
}

/** Returns the first card after `decidedCards` that awaits an answer, else the first one before. */
export function findNextUndecidedCard(
  state: TripState,
  cards: readonly ProposalCard[],
  decidedCards: readonly ProposalCard[],
): ProposalCard | undefined {
  const index = cards.indexOf(decidedCards[0]);
  return [...cards.slice(index), ...cards.slice(0, index)].find(
    (card) =>
      card.proposal.groupId === decidedCards[0].proposal.groupId &&
      card.status === 'pending' &&
      !decidedCards.includes(card) &&
      [null, 'needs_date'].includes(findCardBlocker(state, card)),
  );
}

/** Each card keeps the choices that `decision` does not replace. */
export function buildDecisionWrites(
  cards: readonly ProposalCard[],
  decision: CardDecision,
): DeviceWrite[] {
  return cards.map(({ proposal, choices }) =>
    putDeviceValue(CARD_DECISIONS, proposal.id, {
      ...decision,
      choices: { ...choices, ...decision.choices },
    }),
  );
}

/** Returns the commit that applies all of `cards`. It fails if a sync has blocked one meanwhile. */
export function buildApplyRequest(cards: readonly ProposalCard[]): CommitRequest {
  return {
    description: { code: 'cards_applied', count: cards.length },
    source: 'guide',
    buildOps: (state) => {
      if (new ProposalReviewer(state, cards).applicableCards.length < cards.length) {
        throw new UserFacingError('The trip has just changed. Check the cards and apply again.');
      }
      return buildApplyOps(state, cards);
    },
    buildDeviceWrites: (changeSetId) =>
      buildDecisionWrites(cards, { status: 'approved', changeSetId }),
  };
}
