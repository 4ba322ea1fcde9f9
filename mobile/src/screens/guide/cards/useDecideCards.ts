import type { ProposalCard } from '@daybyday/core';
import { useRunAction } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { buildDecisionWrites } from '../../../guide/card-actions';
import type { CardDecision } from '../../../guide/guide-values';
import { useUserData } from '../../../hooks/session-hooks';

/** Stores `decision` for each of `cards`, and makes `replacedCards` undecided. */
type DecideCards = (
  cards: readonly ProposalCard[],
  decision: CardDecision,
  replacedCards?: readonly ProposalCard[],
) => Promise<void>;

export function useDecideCards(tripId: string): DecideCards {
  const { deviceValues } = useUserData();
  const { haptics } = usePlatform();
  const runAction = useRunAction();
  return (cards, decision, replacedCards = []) => {
    haptics.triggerFeedback('selection');
    const writes = [
      ...buildDecisionWrites(replacedCards, { status: 'pending' }),
      ...buildDecisionWrites(cards, decision),
    ];
    return runAction(() => deviceValues.writeValues(tripId, writes));
  };
}
