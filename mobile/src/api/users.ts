import type { TripPullResponse, User } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

export interface ServerExport {
  user: User;
  trips: TripPullResponse[];
  guideMessages: unknown[];
}

export async function fetchServerExport(apiClient: AxiosInstance): Promise<ServerExport> {
  const response = await apiClient.get<ServerExport>('/users/me/export');
  return response.data;
}
