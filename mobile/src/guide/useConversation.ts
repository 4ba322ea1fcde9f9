import { useStore } from 'zustand';
import { createMediaApi } from '../api/media';
import { useAppServices } from '../context/AppServicesContext';
import { usePlatform } from '../context/PlatformContext';
import { useUser } from '../hooks/useUser';
import { useUserData } from '../hooks/useUserData';
import type { UserData } from '../session/user-data';
import type { Conversation, ConversationState } from './conversation';
import { ConversationRegistry } from './conversation-registry';

const registryByUserData = new WeakMap<UserData, ConversationRegistry>();

/** Returns the same registry on every screen until the user signs out. */
export function useConversationRegistry(): ConversationRegistry {
  const platform = usePlatform();
  const { apiClient, tokens, settings } = useAppServices();
  const { id: userId } = useUser();
  const userData = useUserData();
  const registry =
    registryByUserData.get(userData) ??
    new ConversationRegistry({
      userId,
      apiClient,
      sync: userData.sync,
      deviceValues: userData.deviceValues,
      files: platform.files,
      media: createMediaApi(platform, tokens),
      hasConsent: () => settings.getState().aiConsentUserIds.includes(userId),
    });
  registryByUserData.set(userData, registry);
  return registry;
}

export function useConversation(tripId: string): Conversation {
  return useConversationRegistry().getConversation(tripId);
}

export function useConversationState(tripId: string): ConversationState {
  return useStore(useConversation(tripId).store);
}
