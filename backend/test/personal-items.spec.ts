import { buildCreateOp, createId, EMPTY_TRIP_STATE } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createSharedTrip } from './support/test-members.ts';
import type { TestUser } from './support/test-server.ts';
import { pushOps } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

const TEXT = 'Insulin';

async function createPersonalItem() {
  const trip = await createSharedTrip(server);
  const author = await trip.addCompanion();
  const op = buildCreateOp(EMPTY_TRIP_STATE, 'personalPackingItem', createId(), { text: TEXT });
  await pushOps(author, trip.tripId, [op]).expect(200);
  return { ...trip, author };
}

async function exportText(user: TestUser) {
  return (await user.http.get('/users/me/export').expect(200)).text;
}

describe('a personal packing item', () => {
  it("is in its author's export, also after they leave the trip", async () => {
    const { author, removeMember } = await createPersonalItem();
    expect(await exportText(author)).toContain(TEXT);

    await removeMember(author.memberId);

    expect(await exportText(author)).toContain(TEXT);
  });

  it("is not in the owner's export", async () => {
    const { owner } = await createPersonalItem();

    expect(await exportText(owner)).not.toContain(TEXT);
  });

  it("is not in a former member's export", async () => {
    const { addCompanion, removeMember } = await createPersonalItem();
    const companion = await addCompanion();

    await removeMember(companion.memberId);

    expect(await exportText(companion)).not.toContain(TEXT);
  });
});
