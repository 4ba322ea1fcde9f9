import type { LinkListResponse, LinkRequest, TripLink } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

export async function fetchLinks(apiClient: AxiosInstance, tripId: string): Promise<TripLink[]> {
  return (await apiClient.get<LinkListResponse>(`/trips/${tripId}/links`)).data.links;
}

export async function createLink(
  apiClient: AxiosInstance,
  tripId: string,
  request: LinkRequest,
): Promise<TripLink> {
  return (await apiClient.post<TripLink>(`/trips/${tripId}/links`, request)).data;
}

export async function revokeLink(
  apiClient: AxiosInstance,
  tripId: string,
  linkId: string,
): Promise<void> {
  await apiClient.delete(`/trips/${tripId}/links/${linkId}`);
}
