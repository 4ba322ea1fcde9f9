import { buildCreateOp, buildDeleteOp, createId } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createTripWithContent, createTripWithPlace } from './support/trip-with-content.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

describe('deleted content', () => {
  it('reaches a member who could read it at the deletion', async () => {
    const trip = await createTripWithContent(server);

    await trip.deleteContent();

    expect((await trip.pullText(trip.owner)).split(trip.secret)).toHaveLength(6);
  });

  it('does not reach a member who joined later', async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();

    const viewer = await trip.addCompanion('viewer');

    expect(await trip.pullText(viewer)).not.toContain(trip.secret);
  });

  it('reaches a later member once the deletion is undone', async () => {
    const trip = await createTripWithContent(server);
    const { changeSet } = await trip.deleteContent();
    const viewer = await trip.addCompanion('viewer');
    const sinceVersion = (await viewer.http.get(trip.path)).body.version;

    await trip.pushUndo(changeSet.id);

    const { body } = await viewer.http.get(trip.path).query({ sinceVersion });
    expect(body.records).toMatchObject({
      booking: [{ confirmationCode: trip.secret, isDeleted: false }],
      comment: [{ text: trip.secret, isDeleted: false }],
      attachment: [{ fileName: trip.secret, isDeleted: false }],
    });
  });

  it('cannot be restored by an editor who joined later', async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();
    const editor = await trip.addCompanion('editor');

    const result = await trip.commitOps(editor, (state) => [
      buildCreateOp(state, 'event', trip.eventId, trip.state.event.get(trip.eventId)),
    ]);

    expect(result.errorCode).toBe('forbidden');
  });

  it("is not in the conflicts of a later editor's delete", async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();
    const editor = await trip.addCompanion('editor');

    const result = await trip.commitOps(editor, (state) => [
      buildDeleteOp(state, 'attachment', trip.createOps.attachment.id),
    ]);

    expect(result).toMatchObject({ errorCode: 'forbidden', conflicts: [] });
  });

  it("is not revealed by a later editor's booking that names the ticket", async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();
    const editor = await trip.addCompanion('editor');
    const [eventId, sourceFileId] = [createId(), trip.createOps.attachment.id];

    await trip.commitOps(editor, (state) => [
      buildCreateOp(state, 'event', eventId, trip.state.event.get(trip.eventId)),
      buildCreateOp(state, 'booking', createId(), { eventId, sourceFileId }),
    ]);

    expect(await trip.pullText(editor)).not.toContain(trip.secret);
  });

  it('is in no export', async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();

    const { text } = await trip.owner.http.get('/users/me/export').expect(200);

    expect(text).toContain(trip.eventId);
    expect(text).not.toContain(trip.secret);
  });

  it("does not include a removed member's address", async () => {
    const trip = await createTripWithContent(server);

    await trip.removeMember(trip.author.memberId).expect(204);

    expect(await trip.pullText(trip.owner)).not.toContain(trip.author.email);
  });
});

describe("a deleted event's place", () => {
  it('does not reach a member who joined later', async () => {
    const trip = await createTripWithPlace(server);

    expect(await trip.pullText(await trip.addCompanion('viewer'))).not.toContain(trip.placeName);
  });

  it('stays visible if it is saved', async () => {
    const trip = await createTripWithPlace(server, true);

    expect(await trip.pullText(await trip.addCompanion('viewer'))).toContain(trip.placeName);
  });

  it('reaches a later member once the deletion is undone', async () => {
    const trip = await createTripWithPlace(server);
    const viewer = await trip.addCompanion('viewer');

    await trip.pushUndo(trip.deletion.id);

    expect(await trip.pullText(viewer)).toContain(trip.placeName);
  });
});

describe.each(['comment', 'photo', 'attachment'] as const)(
  'a %s that its author deleted',
  (entity) => {
    it.each([
      ['owner', 'rejected'],
      ['author', 'applied'],
    ] as const)('has a restore by the %s %s', async (actor, expectedStatus) => {
      const trip = await createTripWithContent(server);
      const createOp = trip.createOps[entity];
      await trip.commitOps(trip.author, (state) => [buildDeleteOp(state, entity, createOp.id)]);

      const result = await trip.commitOps(trip[actor], () => [createOp]);

      expect(result.status).toBe(expectedStatus);
    });
  },
);
