import { useCallback } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { describeChange } from '../../format';
import { useUndo } from '../../hooks/edit-hooks';
import { useShowToast } from '../toast/ToastProvider';
import { useRunAction } from '../toast/useRunAction';

/** Returns a function that undoes the user's latest change and says what happened. */
export function useUndoLatestChange(tripId: string): () => Promise<void> {
  const { dialogs } = usePlatform();
  const { undoLatestChange, skipChange } = useUndo(tripId);
  const showToast = useShowToast();
  const runAction = useRunAction();

  return useCallback(
    () =>
      runAction(async () => {
        const result = await undoLatestChange();
        if (result.status !== 'blocked') {
          const isUndone = result.status === 'undone';
          showToast({
            message: isUndone ? `Undone: ${describeChange(result.description)}` : 'Nothing to undo',
          });
          return;
        }
        const answer = await dialogs.showDialog({
          title: "Can't undo this change",
          message: result.message,
          cancelLabel: 'OK',
          actions: result.hasEarlierChange ? [{ label: 'Skip it next time', value: 'skip' }] : [],
        });
        if (answer === 'skip') {
          await skipChange(result.changeSetId);
        }
      }),
    [dialogs, runAction, showToast, skipChange, undoLatestChange],
  );
}
