import { followMovedDays, ProposalReviewer } from '@daybyday/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Conversation, ConversationState } from '../guide/conversation';
import { CARD_DECISIONS, GUIDE_REPLIES } from '../guide/guide-values';
import { buildTurns, listCards, type ChatTurn } from '../guide/turns';
import { useAppliedChangeSetIds } from './edit-hooks';
import { useTripState } from './open-trip-hooks';
import { useUserData } from './session-hooks';
import { useTripSummary } from './trip-list-hooks';
import { useDeviceValues } from './useDeviceValues';

export interface Chat {
  turns: ChatTurn[];
  reviewer: ProposalReviewer;
}

/** Returns undefined until the device's copy is read. Replies from other devices join it later. */
export function useChat(tripId: string): Chat | undefined {
  const { client } = useConversation(tripId);
  const state = useTripState(tripId);
  const replies = useDeviceValues(tripId, GUIDE_REPLIES);
  const decisions = useDeviceValues(tripId, CARD_DECISIONS);
  const appliedChangeSetIds = useAppliedChangeSetIds(tripId);
  const isOnServer = (useTripSummary(tripId)?.version ?? 0) > 0;

  useQuery({
    queryKey: ['guideHistory', tripId],
    queryFn: ({ signal }) => client.fetchHistory(signal),
    staleTime: 0,
    enabled: isOnServer,
  });

  return useMemo(() => {
    if (!replies || !decisions) {
      return undefined;
    }
    const currentReplies = new Map(
      Array.from(replies, ([id, reply]) => [id, followMovedDays(state, reply)]),
    );
    const turns = buildTurns({ replies: currentReplies, decisions, appliedChangeSetIds });
    return { turns, reviewer: new ProposalReviewer(state, listCards(turns.flat())) };
  }, [appliedChangeSetIds, decisions, replies, state]);
}

export function useConversation(tripId: string): Conversation {
  return useUserData().conversations.getConversation(tripId);
}

export function useConversationState(tripId: string): ConversationState {
  return useStore(useConversation(tripId).store);
}
