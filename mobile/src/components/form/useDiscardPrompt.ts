import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm, type Confirmation } from '../../hooks/useConfirm';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
};

/**
 * Asks before the back button, a back gesture or Android's back key removes a screen that has
 * unsaved changes. Returns `allowLeaving`, to be called between a successful save and navigating.
 */
export function useDiscardPrompt(hasUnsavedChanges: boolean): () => void {
  const confirmAction = useConfirm();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}

/** Wraps a sheet's `onClose`, so that it asks before unsaved changes are lost. */
export function useConfirmedClose(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): () => Promise<void> {
  const confirmAction = useConfirm();
  return async () => {
    if (!hasUnsavedChanges || (await confirmAction(DISCARD_CONFIRMATION))) {
      onClose();
    }
  };
}
