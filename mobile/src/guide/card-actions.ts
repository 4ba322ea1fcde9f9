import {
  buildApplyOps,
  findCardBlocker,
  ProposalReviewer,
  type ProposalCard,
  type TripState,
} from '@daybyday/core';
import { UserFacingError } from '../api/errors';
import { putDeviceValue, type DeviceWrite } from '../database/device-values';
import type { CommitRequest } from '../database/trip-store';
import { formatCount } from '../format/text';
import { CARD_DECISIONS, type CardDecision } from './guide-values';

export function listApprovableCards(
  state: TripState,
  cards: readonly ProposalCard[],
): ProposalCard[] {
  return cards.filter((card) => card.status === 'pending' && !findCardBlocker(state, card));
}

/** Returns the first card after `decidedCard` that awaits an answer, else the first one before it. */
export function findNextUndecidedCard(
  state: TripState,
  cards: readonly ProposalCard[],
  decidedCard: ProposalCard,
): ProposalCard | undefined {
  const { id, groupId } = decidedCard.proposal;
  const group = cards.filter(({ proposal }) => proposal.groupId === groupId);
  const index = group.findIndex(({ proposal }) => proposal.id === id);
  return [...group.slice(index + 1), ...group.slice(0, index)].find(
    (card) =>
      card.status === 'pending' && [null, 'needs_date'].includes(findCardBlocker(state, card)),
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
    description: `Applied ${formatCount(cards.length, 'change')}`,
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
