import {
  describeBlockerNotice,
  type CardBlocker,
  type CardReview,
  type ProposalCard,
} from '@daybyday/core';
import Check from 'lucide-react-native/icons/check';
import type { BadgeProps } from '../../../components';

export type CardPhase = ProposalCard['status'] | CardBlocker;

export const PHASE_BADGES: Partial<Record<CardPhase, BadgeProps>> = {
  applied: { label: 'Applied', icon: Check },
  already_applied: { label: 'Already in your trip', icon: Check },
  stale: { label: 'Out of date', tone: 'neutral' },
  unresolved: { label: describeBlockerNotice({ code: 'place_not_found' }), tone: 'error' },
};

/** A blocker overrides the user's decision. An applied card is blocked by its own change. */
export function getCardPhase({ status }: ProposalCard, { blocker }: CardReview): CardPhase {
  return status === 'applied' ? status : (blocker ?? status);
}
