import {
  buildSyncRequest,
  createChangeSet,
  createId,
  EMPTY_TRIP_STATE,
  upsertRecords,
  type ChangeSet,
  type MemberRole,
  type Op,
} from '@daybyday/core';
import { buildTripOps, type TripInput } from '@daybyday/core/test/build-trip';
import { TripStore } from '../../src/trips/trip-store.ts';
import type { TestServer, TestUser } from './test-server.ts';

export function buildChangeSet(tripId: string, ops: Op[]) {
  return createChangeSet({ tripId, ops, appliedAt: new Date().toISOString() });
}

export function pushChangeSets(user: TestUser, changeSets: ChangeSet[]) {
  return user.http.post('/sync').send(buildSyncRequest(changeSets, new Date().toISOString()));
}

export function pushOps(user: TestUser, tripId: string, ops: Op[]) {
  return pushChangeSets(user, [buildChangeSet(tripId, ops)]);
}

export async function pullState(user: TestUser, tripId: string) {
  const response = await user.http.get(`/trips/${tripId}`).expect(200);
  return upsertRecords(EMPTY_TRIP_STATE, response.body.records);
}

export async function createTrip(owner: TestUser, input: TripInput = {}) {
  const { tripId, ops } = buildTripOps(input);
  await pushOps(owner, tripId, ops).expect(200);
  return { tripId, state: await pullState(owner, tripId) };
}

/** Creates a user who is an active member of the trip, without an invite. */
export async function createMember(server: TestServer, tripId: string, role: MemberRole) {
  const user = await server.createUser('Sam');
  await server.application.get(TripStore).runWithLock(tripId, (trip) => {
    const [ownerMember] = trip.state.tripMember.values();
    const member = {
      ...ownerMember,
      id: createId(),
      userId: user.id,
      inviteEmail: user.email,
      displayName: user.displayName,
      role,
    };
    return trip.saveState(upsertRecords(trip.state, { tripMember: [member] }));
  });
  return user;
}
