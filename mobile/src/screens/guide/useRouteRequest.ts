import { useEffect } from 'react';
import { useRunAction } from '../../components';
import { useConversation, useConversationState } from '../../guide/useConversation';
import type { RouteProps } from '../../navigation/routes';

/** Starts the request that the screen was opened with, once, after any that is still running. */
export function useRouteRequest({ route, navigation }: RouteProps<'Guide'>): void {
  const { tripId, shouldDraft, initialMessage, share } = route.params;
  const conversation = useConversation(tripId);
  const { status, task } = useConversationState(tripId);
  const runAction = useRunAction();
  const isRepeatedDraft = shouldDraft && task?.kind === 'draft';
  const mustWait = status === 'running' && !isRepeatedDraft;

  useEffect(() => {
    if (mustWait || !(shouldDraft || initialMessage || share)) {
      return;
    }
    navigation.replaceParams({ tripId });
    if (share) {
      runAction(() => conversation.sendShare(share));
    } else if (initialMessage) {
      conversation.sendPrompt(initialMessage);
    } else {
      conversation.startTask({ kind: 'draft', dayIndex: 0 });
    }
  }, [conversation, initialMessage, mustWait, navigation, runAction, share, shouldDraft, tripId]);
}
