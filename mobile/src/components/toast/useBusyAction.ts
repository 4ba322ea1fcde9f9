import { useCallback, useState } from 'react';
import { useRunAction } from './useRunAction';

export interface BusyAction {
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
}

/** Like `useRunAction`, and also tells whether an action is running. */
export function useBusyAction(): BusyAction {
  const runUntrackedAction = useRunAction();
  const [runningCount, setRunningCount] = useState(0);
  const runAction = useCallback<BusyAction['runAction']>(
    async (action) => {
      setRunningCount((count) => count + 1);
      await runUntrackedAction(action);
      setRunningCount((count) => count - 1);
    },
    [runUntrackedAction],
  );
  return { runAction, isBusy: runningCount > 0 };
}
