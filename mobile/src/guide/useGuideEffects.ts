import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useConversationRegistry } from './useConversation';

/** Opens what other apps share to this one, and cancels the guide's requests at sign-out. */
export function useGuideEffects(): void {
  const navigation = useNavigation();
  const { shares } = usePlatform();
  const conversations = useConversationRegistry();

  // The platform holds a share until there is a subscriber, so one can arrive before the sign-in.
  useEffect(
    () =>
      shares.subscribeToIncomingShares((share) =>
        navigation.dispatch(StackActions.push('ShareTarget', { share })),
      ),
    [navigation, shares],
  );

  useEffect(() => () => conversations.cancelTasks(), [conversations]);
}
