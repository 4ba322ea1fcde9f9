import { useCallback } from 'react';
import { usePlatform } from '../platform/PlatformContext';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action, and resolves true if confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = usePlatform();
  return useCallback(
    async ({ confirmLabel, ...request }) => {
      const answer = await dialogs.showDialog({
        ...request,
        actions: [{ label: confirmLabel, value: 'confirm', isDestructive: true }],
      });
      return answer === 'confirm';
    },
    [dialogs],
  );
}
