import type { ContentReportRequest } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

export async function reportContent(
  apiClient: AxiosInstance,
  tripId: string,
  request: ContentReportRequest,
): Promise<void> {
  await apiClient.post(`/trips/${tripId}/reports`, request);
}
