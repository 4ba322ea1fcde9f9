import type {
  RecoveryRequest,
  RecoveryResponse,
  SyncRequest,
  SyncResponse,
  TripListResponse,
  TripPullResponse,
} from '@daybyday/core';
import type { AxiosInstance } from 'axios';

/** A push or a pull can hold a whole trip, which takes long on a slow connection. */
const TRIP_TRANSFER_TIMEOUT_MS = 60_000;

export interface TripsApi {
  pushOps(request: SyncRequest): Promise<SyncResponse>;
  offerRecords(request: RecoveryRequest): Promise<RecoveryResponse>;
  listTrips(cursor: string | undefined): Promise<TripListResponse>;
  /** Returns every record if `sinceVersion` is undefined. */
  pullTrip(tripId: string, sinceVersion: number | undefined): Promise<TripPullResponse>;
}

/** Once `signal` aborts, no request is sent, so none can go out with the next user's token. */
export function createTripsApi(apiClient: AxiosInstance, signal: AbortSignal): TripsApi {
  const transferConfig = { signal, timeout: TRIP_TRANSFER_TIMEOUT_MS };
  return {
    async pushOps(request) {
      return (await apiClient.post<SyncResponse>('/sync', request, transferConfig)).data;
    },
    async offerRecords(request) {
      return (await apiClient.post<RecoveryResponse>('/sync/recovery', request, transferConfig))
        .data;
    },
    async listTrips(cursor) {
      const config = { signal, params: { since: cursor } };
      return (await apiClient.get<TripListResponse>('/trips', config)).data;
    },
    async pullTrip(tripId, sinceVersion) {
      const config = { ...transferConfig, params: { sinceVersion } };
      return (await apiClient.get<TripPullResponse>(`/trips/${tripId}`, config)).data;
    },
  };
}
