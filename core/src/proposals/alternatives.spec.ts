import { describe, expect, it } from 'vitest';
import { buildAddInput, buildCards, validateInputs } from '../../test/build-proposals.ts';
import { buildTripState } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';

const eventId = createId();
const state = buildTripState({ events: [{ id: eventId, dayIndex: 1 }] });
const proposalInputs = ['Castle', 'Tower'].map((name) =>
  buildAddInput({ title: name }, { place: { name }, isAlternative: true }),
);

describe('alternatives', () => {
  it('do not collide with each other while they are pending', () => {
    const { proposals } = validateInputs(state, proposalInputs);

    expect(proposals).toMatchObject([{ warnings: [] }, { warnings: [] }]);
  });

  it('do not collide with the approved one, which they would replace', () => {
    const [firstCard, secondCard] = buildCards(state, proposalInputs, 'pending');

    const reviewer = new ProposalReviewer(state, [
      { ...firstCard, status: 'approved' },
      secondCard,
    ]);

    expect(reviewer.reviewCard(secondCard).issues).toEqual([]);
  });

  it('can change the same event', () => {
    const updates = proposalInputs.map((proposalInput) => ({
      ...proposalInput,
      action: 'update' as const,
      eventId,
    }));

    expect(validateInputs(state, updates).proposals).toHaveLength(2);
  });
});
