import type { ProposalCard } from '@daybyday/core';
import { useRunAction } from '../../components';
import { usePlatform } from '../../context/PlatformContext';
import { buildDecisionWrites } from '../../guide/card-actions';
import type { CardDecision } from '../../guide/guide-values';
import { useUserData } from '../../hooks/useUserData';

/** Returns a function that stores one decision for each of `cards`. */
export function useDecideCards(
  tripId: string,
): (cards: readonly ProposalCard[], decision: CardDecision) => Promise<void> {
  const { deviceValues } = useUserData();
  const { haptics } = usePlatform();
  const runAction = useRunAction();
  return (cards, decision) => {
    haptics.triggerFeedback('selection');
    return runAction(() => deviceValues.writeValues(tripId, buildDecisionWrites(cards, decision)));
  };
}
