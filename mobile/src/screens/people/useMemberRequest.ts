import { useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useShowToast } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { useUserData } from '../../hooks/session-hooks';
import { LINKS_QUERY_KEY } from '../links/useTripLinks';

type SendMemberRequest = (
  sendRequest: (apiClient: AxiosInstance) => Promise<void>,
  successMessage: string,
) => Promise<void>;

/**
 * Returns a function that changes a trip's members on the server. It syncs first, so that the
 * server has the trip and every queued edit, and afterwards, to pull the changed members.
 */
export function useMemberRequest(tripId: string): SendMemberRequest {
  const { apiClient } = useAppServices();
  const { sync } = useUserData();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async (sendRequest, successMessage) => {
    await sync.syncTrip(tripId);
    await sendRequest(apiClient);
    // A removal or a transfer revokes links.
    void queryClient.invalidateQueries({ queryKey: [LINKS_QUERY_KEY] });
    // The request succeeded, so a failed pull is left to the next automatic sync.
    await sync.syncAllTrips().catch(() => undefined);
    showToast({ message: successMessage });
  };
}
