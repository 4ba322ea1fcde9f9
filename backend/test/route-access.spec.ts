import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import {
  ACTORS,
  ROUTE_ACCESS_TABLE,
  type Actor,
  type RouteAccess,
} from './support/route-access-table.ts';
import { createSharedTrip } from './support/test-members.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

async function createScenario() {
  const trip = await createSharedTrip(server);
  const [pending, stranger] = [await server.createUser(), await server.createUser()];
  const [editor, viewer, removed, otherMember, invite] = await Promise.all([
    trip.addCompanion('editor'),
    trip.addCompanion('viewer'),
    trip.addCompanion('editor'),
    trip.addCompanion('editor'),
    trip.createInvite('editor', pending.email),
  ]);
  await trip.removeMember(removed.memberId).expect(204);
  const signedOut = { ...stranger, http: server.http };
  return {
    users: { owner: trip.owner, editor, viewer, pending, removed, stranger, signedOut },
    fixture: { ...trip, pendingMemberId: invite.memberId, otherMemberId: otherMember.memberId },
  };
}

function getExpectedStatus({ lastAdmitted, status }: RouteAccess, actor: Actor) {
  if (ACTORS.indexOf(actor) <= ACTORS.indexOf(lastAdmitted)) {
    return status;
  }
  return actor === 'signedOut' ? 401 : 403;
}

describe('route access', () => {
  it('has a row for every route of the OpenAPI document', async () => {
    const { body } = await server.http.get('/api-json');

    const routes = Object.entries<object>(body.paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(ROUTE_ACCESS_TABLE.map(({ route }) => route).sort()).toEqual(routes.sort());
  });

  it.each(ROUTE_ACCESS_TABLE.map((row) => [row.route, row.lastAdmitted, row] as const))(
    '%s admits everyone down to %s',
    async (_route, _lastAdmitted, row) => {
      const { users, fixture } = await createScenario();

      // The owner goes last, because that request can change the others' roles.
      for (const actor of ACTORS.toReversed()) {
        const response = await row.sendRequest(users[actor], fixture);

        expect.soft(response.status, actor).toBe(getExpectedStatus(row, actor));
      }
    },
  );
});
