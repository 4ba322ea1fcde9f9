import { createId } from '../src/index.ts';
import { COMPANION } from './build-trip.ts';
import { InMemoryServer } from './in-memory-server.ts';
import { describeSyncContract } from './sync-contract/describe-sync-contract.ts';
import type { SyncClient } from './sync-contract/sync-server.ts';

const server = new InMemoryServer();

async function createClient(): Promise<SyncClient> {
  const id = createId();
  return {
    id,
    pushOps: async (request) => server.pushOps({ ...COMPANION, id }, request),
    listTrips: async (since) => server.listTrips(id, since),
    pullTrip: async (tripId, sinceVersion) => server.pullTrip(id, tripId, sinceVersion),
  };
}

describeSyncContract({
  createClient,
  async addMember(_owner, tripId, role) {
    const client = await createClient();
    const user = { ...COMPANION, id: client.id };
    server.setMember(tripId, user, role);
    return {
      client,
      changeRole: async (newRole) => server.setMember(tripId, user, newRole),
      removeMember: async () => server.removeMember(tripId, user),
    };
  },
});
