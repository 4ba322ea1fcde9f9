import type { CardReview, ProposalCard, TripPlan } from '@daybyday/core';
import type { CardDecision } from '../../../guide/guide-values';

/** The props of a card and of each of its parts. */
export interface ProposalCardProps {
  plan: TripPlan;
  card: ProposalCard;
  review: CardReview;
  onDecide: (decision: CardDecision) => void;
}
