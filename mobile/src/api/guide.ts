import type { GuideHistory, GuideRequest, GuideResponse, ReportReason } from '@daybyday/core';
import type { AxiosInstance } from 'axios';

/** Longer than the time that the server gives the model. */
const GUIDE_TIMEOUT_MS = 120_000;

export type GuideQuestion = Partial<Omit<GuideRequest, 'tripId'>>;

/** The server stores nothing of a request that `signal` aborts. */
export async function requestGuideReply(
  apiClient: AxiosInstance,
  tripId: string,
  question: GuideQuestion,
  signal: AbortSignal,
): Promise<GuideResponse> {
  const config = { signal, timeout: GUIDE_TIMEOUT_MS };
  return (await apiClient.post<GuideResponse>('/guide', { tripId, ...question }, config)).data;
}

/** Returns the user's latest replies in the trip, oldest first. */
export async function listGuideReplies(
  apiClient: AxiosInstance,
  tripId: string,
  signal: AbortSignal,
): Promise<GuideResponse[]> {
  const config = { signal, params: { tripId } };
  return (await apiClient.get<GuideHistory>('/guide/messages', config)).data.replies;
}

export async function reportGuideMessage(
  apiClient: AxiosInstance,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  await apiClient.post(`/guide/messages/${messageId}/report`, { reason });
}
