import { useCallback } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useShowToast } from './ToastProvider';

/** Returns a stable function that runs `action` and shows a toast if it fails. It never rejects. */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<void> {
  const showToast = useShowToast();
  return useCallback(
    async (action) => {
      try {
        await action();
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
      }
    },
    [showToast],
  );
}
