import type { AccountExport } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

export async function fetchAccountExport(apiClient: AxiosInstance): Promise<AccountExport> {
  const response = await apiClient.get<AccountExport>('/users/me/export');
  return response.data;
}
