import { useEffect, useEffectEvent } from 'react';
import { useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { listOpenDraftCards, type ChatTurn } from '../../guide/turns';
import { useConversation, useConversationState } from '../../hooks/guide-hooks';
import type { RouteProps } from '../../routes/routes';
import type { DialogRequest } from '../../platform/device-services';

const OPEN_DRAFT_DIALOG: DialogRequest<'redraft'> = {
  title: 'You already have a draft',
  message: "Its cards haven't been applied yet.",
  cancelLabel: 'Review it',
  actions: [{ label: 'Draft again', value: 'redraft' }],
};

/** Starts the request that the screen was opened with, once. `turns` is undefined while loading. */
export function useRouteRequest(
  { route, navigation }: RouteProps<'Guide'>,
  turns: readonly ChatTurn[] | undefined,
): void {
  const { tripId, shouldDraft, initialMessage, share } = route.params;
  const { dialogs } = usePlatform();
  const conversation = useConversation(tripId);
  const { status, task } = useConversationState(tripId);
  const runAction = useRunAction();
  const isRunning = status === 'running';
  const isRepeatedDraft = isRunning && shouldDraft && task.kind === 'draft';
  // A shared file is temporary, so it is attached without waiting for the running request.
  const mustWait = turns === undefined || (isRunning && !share && !isRepeatedDraft);
  const isDue = !mustWait && Boolean(shouldDraft || initialMessage || share);

  async function startDraft(): Promise<void> {
    if (
      listOpenDraftCards(turns ?? []).length === 0 ||
      (await dialogs.showDialog(OPEN_DRAFT_DIALOG))
    ) {
      conversation.startTask({ kind: 'draft', dayIndex: 0 });
    }
  }

  const startRequest = useEffectEvent(() => {
    navigation.replaceParams({ tripId });
    if (share) {
      runAction(() => conversation.sendShare(share));
    } else if (initialMessage) {
      conversation.sendPrompt(initialMessage);
    } else if (!isRepeatedDraft) {
      runAction(startDraft);
    }
  });

  useEffect(() => {
    if (isDue) {
      startRequest();
    }
  }, [isDue]);
}
