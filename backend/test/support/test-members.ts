import {
  listLiveRecords,
  SCHEMA_VERSION,
  SCHEMA_VERSION_HEADER,
  type CompanionRole,
  type TripListResponse,
} from '@daybyday/core';
import type { AccountsServer } from './accounts-server.ts';
import { createEmail } from './test-accounts.ts';
import type { TestUser } from './test-server.ts';
import { createTrip, pullState } from './test-trips.ts';

export function redeemCode(user: TestUser, code: string, schemaVersion = SCHEMA_VERSION) {
  return user.http
    .post('/invites/redeem')
    .set(SCHEMA_VERSION_HEADER, String(schemaVersion))
    .send({ code });
}

export async function listTrips(user: TestUser): Promise<TripListResponse['trips']> {
  return (await user.http.get('/trips').expect(200)).body.trips;
}

export type SharedTrip = Awaited<ReturnType<typeof createSharedTrip>>;

/** Creates an owner with a trip of one event, and binds the member routes to that trip. */
export async function createSharedTrip(
  server: AccountsServer,
  { title = 'Lisbon', ownerName = 'Alex' } = {},
) {
  const owner = await server.createUser(ownerName);
  const { tripId, state } = await createTrip(owner, { title, events: [{ title: 'Museum' }] });
  const [eventId] = state.event.keys();
  const path = `/trips/${tripId}`;

  function sendInvite(email: string, role: CompanionRole = 'editor') {
    return owner.http.post(`${path}/invites`).send({ email, role });
  }

  async function createInvite(role?: CompanionRole, email = createEmail()) {
    const memberId: string = (await sendInvite(email, role).expect(200)).body.id;
    return { memberId, email, code: server.getLatestCode(email) };
  }

  async function addCompanion(role?: CompanionRole, existingUser?: TestUser) {
    const user = existingUser ?? (await server.createUser('Sam'));
    const { memberId, code } = await createInvite(role, user.email);
    await redeemCode(user, code).expect(200);
    return { ...user, memberId, code };
  }

  function removeMember(memberId: string, actor: TestUser = owner) {
    return actor.http.delete(`${path}/members/${memberId}`);
  }

  /** Returns every live member record except the first owner's. */
  async function listCompanions() {
    const { tripMember } = await pullState(owner, tripId);
    return listLiveRecords(tripMember).filter((member) => member.userId !== owner.id);
  }

  return {
    owner,
    tripId,
    state,
    eventId,
    path,
    sendInvite,
    createInvite,
    addCompanion,
    removeMember,
    listCompanions,
  };
}
