import type { LinkRequest, TripLink } from '@daybyday/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors';
import { createLink, fetchLinks, revokeLink } from '../../api/links';
import { useAppServices } from '../../context/AppServicesContext';
import { useUser, useUserData } from '../../hooks/session-hooks';

export const LINKS_QUERY_KEY = 'links';

export interface TripLinks {
  /** The links that the user may revoke, oldest first. */
  links: TripLink[];
  isLoading: boolean;
  /** Why the list could not be loaded. */
  errorMessage: string | null;
  reloadLinks: () => void;
  createLink: (request: LinkRequest) => Promise<TripLink>;
  revokeLink: (linkId: string) => Promise<void>;
}

/** Only the server has a trip's links. Each request syncs first, so that the server has the trip. */
export function useTripLinks(tripId: string): TripLinks {
  const { apiClient } = useAppServices();
  const { sync } = useUserData();
  const queryClient = useQueryClient();
  const queryKey = [LINKS_QUERY_KEY, useUser().id, tripId];
  const query = useQuery({
    queryKey,
    staleTime: 0,
    async queryFn() {
      await sync.syncTrip(tripId);
      return fetchLinks(apiClient, tripId);
    },
  });

  /** Replaces the cached link with `linkId`. A list that is still loading would be outdated. */
  async function replaceLink(linkId: string, newLinks: TripLink[]): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<TripLink[]>(queryKey, (links = []) => [
      ...links.filter(({ id }) => id !== linkId),
      ...newLinks,
    ]);
    void query.refetch();
  }

  return {
    links: query.data ?? [],
    isLoading: query.isLoading,
    errorMessage: query.error && getErrorMessage(query.error),
    reloadLinks: () => void query.refetch(),
    async createLink(request) {
      await sync.syncTrip(tripId);
      const link = await createLink(apiClient, tripId, request);
      await replaceLink(link.id, [link]);
      return link;
    },
    async revokeLink(linkId) {
      await revokeLink(apiClient, tripId, linkId);
      await replaceLink(linkId, []);
    },
  };
}
