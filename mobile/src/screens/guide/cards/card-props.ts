import type { CardReview, ProposalCard, TripPlan } from '@daybyday/core';
import type { CardDecision } from '../../../guide/guide-values';

export interface CardContentProps {
  plan: TripPlan;
  card: ProposalCard;
  review: CardReview;
}

/** The props of a card and of each of its controls. */
export interface ProposalCardProps extends CardContentProps {
  onDecide: (decision: CardDecision) => void;
}
