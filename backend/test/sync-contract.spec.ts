import { HttpError } from '@daybyday/core/test/in-memory-server';
import { describeSyncContract } from '@daybyday/core/test/sync-contract/describe-sync-contract';
import type { SyncClient } from '@daybyday/core/test/sync-contract/sync-server';
import type { Response } from 'supertest';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from './support/test-server.ts';
import { createMember } from './support/test-trips.ts';

let server: TestServer;
const usersById = new Map<string, TestUser>();

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stopServer());

function getBody({ ok, status, body }: Response) {
  if (!ok) {
    throw new HttpError(status, body.errorCode);
  }
  return body;
}

function createClient(user: TestUser): SyncClient {
  const { id, http } = user;
  usersById.set(id, user);
  return {
    id,
    pushOps: (request) => http.post('/sync').send(request).then(getBody),
    listTrips: (since) => http.get('/trips').query({ since }).then(getBody),
    pullTrip: (tripId, sinceVersion) =>
      http.get(`/trips/${tripId}`).query({ sinceVersion }).then(getBody),
  };
}

describeSyncContract({
  createClient: async () => createClient(await server.createUser()),
  async addMember(owner, tripId, role) {
    const client = createClient(await createMember(server, tripId, role));
    const { records } = await client.pullTrip(tripId);
    const member = records.tripMember.find(({ userId }) => userId === client.id);
    const memberPath = `/trips/${tripId}/members/${member?.id}`;
    const { http } = usersById.get(owner.id)!;
    return {
      client,
      changeRole: (newRole) => http.patch(memberPath).send({ role: newRole }).then(getBody),
      removeMember: () => http.delete(memberPath).then(getBody),
    };
  },
});
