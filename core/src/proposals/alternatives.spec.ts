import { describe, expect, it } from 'vitest';
import { buildAddDraft, buildCards, validateDrafts } from '../../test/build-proposals.ts';
import { buildTripState } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';

const eventId = createId();
const state = buildTripState({ events: [{ id: eventId, dayIndex: 1 }] });
const drafts = ['Castle', 'Tower'].map((name) =>
  buildAddDraft({ title: name }, { place: { name }, isAlternative: true }),
);

describe('alternatives', () => {
  it('do not collide with each other while they are pending', () => {
    const { proposals } = validateDrafts(state, drafts);

    expect(proposals).toMatchObject([{ warnings: [] }, { warnings: [] }]);
  });

  it('do not collide with the approved one, which they would replace', () => {
    const [firstCard, secondCard] = buildCards(state, drafts, 'pending');

    const reviewer = new ProposalReviewer(state, [
      { ...firstCard, status: 'approved' },
      secondCard,
    ]);

    expect(reviewer.reviewCard(secondCard).issues).toEqual([]);
  });

  it('can change the same event', () => {
    const updates = drafts.map((draft) => ({ ...draft, action: 'update' as const, eventId }));

    expect(validateDrafts(state, updates).proposals).toHaveLength(2);
  });
});
