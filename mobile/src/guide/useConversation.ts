import { useStore } from 'zustand';
import { useUserData } from '../hooks/useUserData';
import type { Conversation, ConversationState } from './conversation';

export function useConversation(tripId: string): Conversation {
  return useUserData().conversations.getConversation(tripId);
}

export function useConversationState(tripId: string): ConversationState {
  return useStore(useConversation(tripId).store);
}
