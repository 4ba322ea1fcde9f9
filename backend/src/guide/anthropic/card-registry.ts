import type { ProposalInput } from '@daybyday/core';
import type { GuideTools } from '../guide-tools.ts';
import { describeProposal } from './describe-trip.ts';
import type { AcceptedCard } from './model-schemas.ts';

/** Holds the cards that tools made during one reply. The model can only accept them, by id. */
export class CardRegistry {
  private readonly inputsByCardId = new Map<string, ProposalInput>();

  constructor(private readonly tools: GuideTools) {}

  /** Returns each card as the traveller would see it, with its id and its warnings. */
  async registerInputs(inputs: readonly ProposalInput[]): Promise<object> {
    const { proposals, discardedInputs } = await this.tools.validateProposals(inputs);
    const validInputs = inputs.filter(
      (_input, index) => !discardedInputs.some(({ inputIndex }) => inputIndex === index),
    );
    const cards = validInputs.map((input, index) => {
      const cardId = `card-${this.inputsByCardId.size + 1}`;
      this.inputsByCardId.set(cardId, input);
      return {
        cardId,
        ...describeProposal(proposals[index]),
        reason: input.reason,
        isAlternative: input.isAlternative,
      };
    });
    return { cards, discardedInputs };
  }

  /** Ignores an id that no tool returned. */
  listAcceptedInputs(cards: readonly AcceptedCard[]): ProposalInput[] {
    return [...this.inputsByCardId].flatMap(([id, input]) => {
      const card = cards.find(({ cardId }) => cardId === id);
      return card ? { ...input, reason: card.reason || input.reason } : [];
    });
  }
}
