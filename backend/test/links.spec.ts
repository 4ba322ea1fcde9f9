import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  LINK_KINDS,
  type LinkKind,
} from '@daybyday/core';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { tripLinks } from '../src/links/trip-links.table.ts';
import { LINK_LIMIT } from '../src/rate-limits/limits.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createLink, listLinks, revokeLink } from './support/test-links.ts';
import { createSharedTrip } from './support/test-members.ts';
import { createTrip, pushOps } from './support/test-trips.ts';

const SECRET = 'Honeymoon';

const server = await startAccountsServer();
afterAll(server.stopServer);

async function createLinkedTrip(kind: LinkKind) {
  const trip = await createSharedTrip(server);
  return { ...trip, link: await createLink(trip.owner, trip.tripId, { kind }) };
}

async function createViewerFeed() {
  const trip = await createLinkedTrip('view');
  const viewer = await trip.addCompanion('viewer');
  return { ...trip, viewer, feed: await createLink(viewer, trip.tripId, { kind: 'calendar' }) };
}

async function getStatus(path: string) {
  return (await server.http.get(path)).status;
}

describe.each(LINK_KINDS)('a link of kind %s', (kind) => {
  it('is kept from search engines, caches and referrers', async () => {
    const { link } = await createLinkedTrip(kind);

    expect((await server.http.get(link.path)).headers).toMatchObject({
      'content-type': `text/${kind === 'calendar' ? 'calendar' : 'html'}; charset=utf-8`,
      'x-robots-tag': 'noindex',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('gives 404 once it is revoked', async () => {
    const { owner, tripId, link } = await createLinkedTrip(kind);
    await server.http.get(link.path).expect(200);

    await revokeLink(owner, tripId, link.id);

    expect(await getStatus(link.path)).toBe(404);
  });

  it('gives 404 once the trip is deleted', async () => {
    const { owner, tripId, state, link } = await createLinkedTrip(kind);

    await pushOps(owner, tripId, [buildDeleteOp(state, 'trip', tripId)]);

    expect(await getStatus(link.path)).toBe(404);
  });
});

describe.each(['view', 'calendar'] as const)('the content of a %s link', (kind) => {
  it('has no codes, seats, notes, comments, lists, people or money', async () => {
    const owner = await server.createUser(SECRET);
    const booking = { confirmationCode: SECRET, seat: SECRET, provider: SECRET, phone: SECRET };
    const title = `Flight ${SECRET.toUpperCase()}`;
    const { tripId, state } = await createTrip(owner, {
      description: SECRET,
      events: [{ type: 'flight', title, note: SECRET, place: { note: SECRET }, booking }],
    });
    const [[eventId], [dayId]] = [state.event.keys(), state.day.keys()];
    await pushOps(owner, tripId, [
      ...buildUpdateOps(state, 'day', dayId, { note: SECRET }),
      buildCreateOp(state, 'comment', createId(), { eventId, text: SECRET }),
      buildCreateOp(state, 'expense', createId(), { dayId, amountMinor: 100, note: SECRET }),
      ...(['todo', 'packingItem', 'personalPackingItem'] as const).map((entity) =>
        buildCreateOp(state, entity, createId(), { text: SECRET }),
      ),
    ]);

    const { text } = await server.http.get((await createLink(owner, tripId, { kind })).path);

    expect(text).toContain('Flight …');
    expect(text).not.toMatch(new RegExp(SECRET, 'i'));
  });

  it('loses an event that is deleted after a first request', async () => {
    const { owner, tripId, state, eventId, link } = await createLinkedTrip(kind);
    await server.http.get(link.path).expect(/Museum/);

    await pushOps(owner, tripId, [buildDeleteOp(state, 'event', eventId)]);

    expect((await server.http.get(link.path)).text).not.toContain('Museum');
  });
});

describe('a token', () => {
  it('opens no link of another kind', async () => {
    const { link } = await createLinkedTrip('calendar');

    expect(await getStatus(`/plan/${link.token}`)).toBe(404);
  });

  it('cannot be read from the database', async () => {
    const { link } = await createLinkedTrip('view');

    const [row] = await server.orm.select().from(tripLinks).where(eq(tripLinks.id, link.id));

    expect(await getStatus(`/plan/${row.selector}`)).toBe(404);
    expect(await getStatus(`/plan/${row.selector.padEnd(link.token.length, '0')}`)).toBe(404);
  });
});

describe('creating a link', () => {
  it.each(['invite', 'view'])('of kind %s is refused to an editor', async (kind) => {
    const trip = await createSharedTrip(server);
    const editor = await trip.addCompanion('editor');

    expect((await editor.http.post(`${trip.path}/links`).send({ kind })).status).toBe(403);
  });

  it('makes an invite for viewers by default', async () => {
    expect((await createLinkedTrip('invite')).link.role).toBe('viewer');
  });

  it('is limited per user', async () => {
    const { owner, tripId, path } = await createSharedTrip(server);
    for (let linkCount = 0; linkCount < LINK_LIMIT.maxAttempts; linkCount++) {
      await createLink(owner, tripId, { kind: 'view' });
    }

    expect((await owner.http.post(`${path}/links`).send({ kind: 'view' })).status).toBe(429);
  });
});

describe('revoking a link', () => {
  it('succeeds again when the response was lost', async () => {
    const { viewer, tripId, feed } = await createViewerFeed();
    await revokeLink(viewer, tripId, feed.id).expect(204);

    expect((await revokeLink(viewer, tripId, feed.id)).status).toBe(204);
  });

  it("does not reach another trip's link", async () => {
    const [{ link }, otherTrip] = [await createLinkedTrip('view'), await createSharedTrip(server)];

    await revokeLink(otherTrip.owner, otherTrip.tripId, link.id);

    expect(await getStatus(link.path)).toBe(200);
  });
});

describe("a companion's calendar feed", () => {
  it('is the only link that they list', async () => {
    const { viewer, tripId, feed } = await createViewerFeed();

    expect(await listLinks(viewer, tripId)).toMatchObject([{ id: feed.id, url: feed.url }]);
  });

  it('is listed to the owner without its URL', async () => {
    const { owner, tripId, link, feed } = await createViewerFeed();

    expect(await listLinks(owner, tripId)).toMatchObject([
      { id: link.id, url: link.url },
      { id: feed.id, url: null },
    ]);
  });

  it('ends when they leave, and does not return with them', async () => {
    const { viewer, feed, removeMember, addCompanion } = await createViewerFeed();

    await removeMember(viewer.memberId, viewer);
    await addCompanion('viewer', viewer);

    expect(await getStatus(feed.path)).toBe(404);
  });

  it('ends when they delete their account', async () => {
    const { viewer, feed } = await createViewerFeed();

    await viewer.http.delete('/users/me').expect(204);

    expect(await getStatus(feed.path)).toBe(404);
  });
});
