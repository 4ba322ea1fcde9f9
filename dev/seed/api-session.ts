import {
  buildSyncRequest,
  createChangeSet,
  EMPTY_TRIP_STATE,
  upsertRecords,
  type AuthResponse,
  type CompanionRole,
  type EmailAuthRequest,
  type Op,
  type SyncResponse,
  type TripPullResponse,
  type TripState,
} from '@daybyday/core';
import { readLatestCode } from './read-latest-code.ts';

async function requestJson<Body>(url: string, body?: object, accessToken?: string): Promise<Body> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

/** Sets up data through the real routes, for the seed, the browser tests and the benchmarks. */
export class ApiSession {
  readonly apiUrl: string;
  readonly auth: AuthResponse;

  constructor(apiUrl: string, auth: AuthResponse) {
    this.apiUrl = apiUrl;
    this.auth = auth;
  }

  static async authenticateUser(apiUrl: string, request: EmailAuthRequest): Promise<ApiSession> {
    return new ApiSession(apiUrl, await requestJson<AuthResponse>(`${apiUrl}/auth/email`, request));
  }

  /** Sends a POST request if there is a `body`, else a GET request. */
  sendRequest<Body>(path: string, body?: object): Promise<Body> {
    return requestJson<Body>(this.apiUrl + path, body, this.auth.accessToken);
  }

  /** Sends `ops` as one change set, and throws unless it is applied. */
  async pushOps(tripId: string, ops: Op[]): Promise<void> {
    const sentAt = new Date().toISOString();
    const request = buildSyncRequest([createChangeSet({ tripId, ops, appliedAt: sentAt })], sentAt);
    const { results } = await this.sendRequest<SyncResponse>('/sync', request);
    if (results[0].status === 'rejected') {
      throw new Error(`The change set was rejected with errorCode ${results[0].errorCode}`);
    }
  }

  async pullState(tripId: string): Promise<TripState> {
    const { records } = await this.sendRequest<TripPullResponse>(`/trips/${tripId}`);
    return upsertRecords(EMPTY_TRIP_STATE, records);
  }

  /** Invites `companion` and redeems the code that arrives in the inbox at `inboxUrl`. */
  async addCompanion(
    tripId: string,
    companion: ApiSession,
    role: CompanionRole,
    inboxUrl: string,
  ): Promise<void> {
    const { email } = companion.auth.user;
    await this.sendRequest(`/trips/${tripId}/invites`, { email, role });
    await companion.sendRequest('/invites/redeem', { code: await readLatestCode(inboxUrl, email) });
  }
}
