import { useEffect, type ReactElement } from 'react';
import type { LastChange } from '../../database/trip-types';
import { describeChange } from '../../format';
import { useLastChange } from '../../hooks/edit-hooks';
import { useShowToast } from '../toast/ToastProvider';
import { useUndoLatestChange } from './useUndoLatestChange';

function ChangeToast({ tripId, description }: LastChange): null {
  const undoLatestChange = useUndoLatestChange(tripId);
  const showToast = useShowToast();
  useEffect(
    () =>
      showToast({
        message: describeChange(description),
        action: { label: 'Undo', onPress: undoLatestChange },
      }),
    [description, showToast, undoLatestChange],
  );
  return null;
}

/** Offers Undo after each change, and withdraws the offer if the change is undone or refused. */
export function UndoToast(): ReactElement | null {
  const lastChange = useLastChange();
  return lastChange && <ChangeToast key={lastChange.id} {...lastChange} />;
}
