import { getTripPlan, type ProposalCard } from '@daybyday/core';
import { applyCards, buildAddInput, buildCards } from '@daybyday/core/test/build-proposals';
import { buildTripState } from '@daybyday/core/test/build-trip';
import { buildApplyRequest, findNextUndecidedCard, omitAlternatives } from './card-actions';

const state = buildTripState();

function buildReply(...statuses: ProposalCard['status'][]) {
  const proposalInputs = statuses.map((_, index) => buildAddInput({ title: `Walk ${index}` }));
  return buildCards(state, proposalInputs).map((card, index) => ({
    ...card,
    status: statuses[index],
  }));
}

describe('findNextUndecidedCard', () => {
  it('skips the cards that are decided', () => {
    const cards = buildReply('pending', 'pending', 'rejected', 'approved', 'pending');

    expect(findNextUndecidedCard(state, cards, [cards[1]])).toBe(cards[4]);
  });

  it('returns to a skipped card after the last one', () => {
    const cards = buildReply('approved', 'pending', 'pending');

    expect(findNextUndecidedCard(state, cards, [cards[2]])).toBe(cards[1]);
  });

  it('returns none of the cards that are decided together', () => {
    const cards = buildReply('pending', 'pending');

    expect(findNextUndecidedCard(state, cards, cards)).toBeUndefined();
  });

  it('stays within the group of the decided card', () => {
    const cards = [...buildReply('pending'), ...buildReply('pending')];

    expect(findNextUndecidedCard(state, cards, [cards[1]])).toBeUndefined();
  });
});

describe('omitAlternatives', () => {
  it('keeps the approved card and the cards that are not its alternatives', () => {
    const proposalInputs = [true, true, false].map((isAlternative, index) =>
      buildAddInput({ title: `Walk ${index}` }, { isAlternative }),
    );
    const cards = buildCards(state, proposalInputs);

    expect(omitAlternatives(cards, cards[0])).toEqual([cards[0], cards[2]]);
  });
});

describe('buildApplyRequest', () => {
  it('refuses a state in which a card has become blocked', () => {
    const cards = buildReply('approved', 'approved');
    const syncedState = applyCards(state, [cards[0]]).state;

    expect(() => buildApplyRequest(cards).buildOps(syncedState, getTripPlan(syncedState))).toThrow(
      'The trip has just changed',
    );
  });
});
