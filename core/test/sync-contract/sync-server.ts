import {
  buildSyncRequest,
  buildUpdateOps,
  createChangeSet,
  createId,
  EMPTY_TRIP_STATE,
  upsertRecords,
  type ChangeSet,
  type ChangeSetInput,
  type Fields,
  type MemberRole,
  type SyncRequest,
  type SyncResponse,
  type TripListResponse,
  type TripPullResponse,
} from '../../src/index.ts';
import { buildTripOps } from '../build-trip.ts';

/** One user's access to the sync routes. An error response rejects with an `HttpError`. */
export interface SyncClient {
  id: string;
  pushOps(request: SyncRequest): Promise<SyncResponse>;
  listTrips(since?: string): Promise<TripListResponse>;
  pullTrip(tripId: string, sinceVersion?: number): Promise<TripPullResponse>;
}

export interface Membership {
  client: SyncClient;
  changeRole(role: MemberRole): Promise<void>;
  removeMember(): Promise<void>;
}

/** What the contract suite needs from the server under test. */
export interface SyncServer {
  createClient(): Promise<SyncClient>;
  addMember(owner: SyncClient, tripId: string, role: MemberRole): Promise<Membership>;
}

export const FORBIDDEN = { statusCode: 403, errorCode: 'forbidden' };

/** Every device's clock shows this time when it sends. Only differences from it reach a merge. */
const SENT_AT = '2027-05-03T12:30:00.000Z';

export async function pushChangeSets(client: SyncClient, ...changeSets: ChangeSet[]) {
  return (await client.pushOps(buildSyncRequest(changeSets, SENT_AT))).results;
}

/** Creates a three-day trip with the event "Castle" on its first day. */
export async function createSyncedTrip(server: SyncServer) {
  const owner = await server.createClient();
  const eventId = createId();
  const { tripId, ops } = buildTripOps({ events: [{ id: eventId, title: 'Castle' }] });
  const buildChangeSet = (input: Partial<ChangeSetInput>) =>
    createChangeSet({ tripId, appliedAt: SENT_AT, ...input });
  const pullState = async (client = owner) =>
    upsertRecords(EMPTY_TRIP_STATE, (await client.pullTrip(tripId)).records);

  await pushChangeSets(owner, buildChangeSet({ ops, appliedAt: '2027-05-01T12:00:00.000Z' }));
  const state = await pullState();
  return {
    owner,
    tripId,
    eventId,
    state,
    buildChangeSet,
    pullState,
    pullEvent: async () => (await pullState()).event.get(eventId),
    addMember: (role: MemberRole = 'editor') => server.addMember(owner, tripId, role),
    /** The edit is based on the trip as it was created. */
    buildEventEdit: (values: Partial<Fields<'event'>>, appliedAt = SENT_AT) =>
      buildChangeSet({ ops: buildUpdateOps(state, 'event', eventId, values), appliedAt }),
  };
}
