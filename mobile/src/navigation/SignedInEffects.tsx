import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { UndoToast } from '../components';
import { useUpcomingPlaceDownloads } from '../hooks/explore-hooks';
import { useIncomingShares } from './useIncomingShares';
import { useReminderTaps } from './useReminderTaps';

/**
 * Mounted while a user is signed in, after the navigator is ready. App-wide hooks are called here,
 * one line each.
 */
export function SignedInEffects(): ReactElement {
  const queryClient = useQueryClient();
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useIncomingShares();
  useReminderTaps();
  useUpcomingPlaceDownloads();
  return <UndoToast />;
}
