import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { hasOverview } from '../../guide/drafts';
import type { ChatTurn } from '../../guide/turns';
import { useConversationState } from '../../hooks/guide-hooks';

/** Opens the overview when a draft finishes while the user is watching the chat. */
export function useOpenFinishedDraft(tripId: string, latestTurn: ChatTurn | undefined): void {
  const navigation = useNavigation();
  const isRunning = useConversationState(tripId).status === 'running';
  const isFinishedDraft =
    latestTurn && hasOverview(latestTurn) && latestTurn.at(-1)?.nextDayIndex === null;
  const messageId = isFinishedDraft ? latestTurn[0].message.id : undefined;
  const hasRequested = useRef(false);

  useEffect(() => {
    hasRequested.current ||= isRunning;
  }, [isRunning]);

  useEffect(() => {
    if (messageId && hasRequested.current && navigation.isFocused()) {
      navigation.navigate('Draft', { tripId, messageId });
    }
  }, [messageId, navigation, tripId]);
}
