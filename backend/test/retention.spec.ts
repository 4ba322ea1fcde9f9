import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  MS_PER_DAY,
  type Op,
  type TripState,
} from '@daybyday/core';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { RetentionService } from '../src/retention/retention.service.ts';
import { readAllRows } from './faults/support/sample-rows.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createTestDatabase } from './support/test-database.ts';
import { buildImage, uploadFile } from './support/test-media.ts';
import { createSharedTrip } from './support/test-members.ts';
import type { TestUser } from './support/test-server.ts';
import { buildChangeSet, pullState, pushChangeSets } from './support/test-trips.ts';

const database = await createTestDatabase();
await migrateDatabase(database.url);
const server = await startAccountsServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

const image = await buildImage().jpeg().toBuffer();

/** An editor, `author`, has written `secret` into a note, a booking, a comment, a ticket and a photo. */
async function createTripWithContent() {
  const trip = await createSharedTrip(server);
  const { tripId, eventId, path } = trip;
  const author = await trip.addCompanion('editor');
  const [secret, photoId, ticketId, commentId] = Array.from({ length: 4 }, () => createId());

  async function commitOps(user: TestUser, buildOps: (state: TripState) => Op[]) {
    const changeSet = buildChangeSet(tripId, buildOps(await pullState(user, tripId)));
    const { body } = await pushChangeSets(user, [changeSet]).expect(200);
    return { changeSet, ...body.results[0] };
  }
  const createOps = {
    photo: buildCreateOp(trip.state, 'photo', photoId, { caption: secret }),
    attachment: buildCreateOp(trip.state, 'attachment', ticketId, { eventId, fileName: secret }),
    comment: buildCreateOp(trip.state, 'comment', commentId, { eventId, text: secret }),
  };
  await commitOps(author, (state) => [
    ...buildUpdateOps(state, 'event', eventId, { note: secret }),
    buildCreateOp(state, 'booking', createId(), { eventId, confirmationCode: secret }),
    ...Object.values(createOps),
  ]);
  await uploadFile(author, `${path}/photos`, image, { id: photoId }).expect(200);
  await uploadFile(author, `${path}/attachments`, 'Ticket', { id: ticketId }).expect(200);

  return {
    ...trip,
    author,
    secret,
    photoId,
    createOps,
    commitOps,
    deleteContent: (user: TestUser = author) =>
      commitOps(user, (state) => [
        buildDeleteOp(state, 'event', eventId),
        buildDeleteOp(state, 'photo', photoId),
      ]),
    pushUndo: (undoneChangeSetId: string, user: TestUser = author) =>
      pushChangeSets(user, [{ ...buildChangeSet(tripId, []), undoneChangeSetId }]),
    pullText: async (user: TestUser) => (await user.http.get(path).expect(200)).text,
    listFiles: () => readdir(join(server.config.MEDIA_DIRECTORY, tripId)),
  };
}

async function runErasureAfterDays(dayCount: number) {
  const clock = vi.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + dayCount * MS_PER_DAY);
  await server.application.get(RetentionService).eraseExpiredContent();
  clock.mockRestore();
}

async function readDatabaseText() {
  return JSON.stringify(await readAllRows(database.url));
}

describe('deleted content', () => {
  it('reaches a member who could read it at the deletion', async () => {
    const trip = await createTripWithContent();

    await trip.deleteContent();

    expect((await trip.pullText(trip.owner)).split(trip.secret)).toHaveLength(6);
  });

  it('does not reach a member who joined later', async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();

    const viewer = await trip.addCompanion('viewer');

    expect(await trip.pullText(viewer)).not.toContain(trip.secret);
  });

  it('reaches a later member once the deletion is undone', async () => {
    const trip = await createTripWithContent();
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
    const trip = await createTripWithContent();
    await trip.deleteContent();
    const editor = await trip.addCompanion('editor');

    const result = await trip.commitOps(editor, (state) => [
      buildCreateOp(state, 'event', trip.eventId, trip.state.event.get(trip.eventId)),
    ]);

    expect(result.errorCode).toBe('forbidden');
  });

  it("is not in the conflicts of a later editor's delete", async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();
    const editor = await trip.addCompanion('editor');

    const result = await trip.commitOps(editor, (state) => [
      buildDeleteOp(state, 'attachment', trip.createOps.attachment.id),
    ]);

    expect(result).toMatchObject({ errorCode: 'forbidden', conflicts: [] });
  });

  it("is not revealed by a later editor's booking that names the ticket", async () => {
    const trip = await createTripWithContent();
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
    const trip = await createTripWithContent();
    await trip.deleteContent();

    const { text } = await trip.owner.http.get('/users/me/export').expect(200);

    expect(text).toContain(trip.eventId);
    expect(text).not.toContain(trip.secret);
  });

  it("does not include a removed member's address", async () => {
    const trip = await createTripWithContent();

    await trip.removeMember(trip.author.memberId).expect(204);

    expect(await trip.pullText(trip.owner)).not.toContain(trip.author.email);
  });
});

describe("a deleted event's place", () => {
  async function createTripWithPlace(savedByUser = false) {
    const trip = await createTripWithContent();
    const [placeId, name] = [createId(), createId()];
    await trip.commitOps(trip.author, (state) => [
      buildCreateOp(state, 'place', placeId, { name, lat: 38.71, lng: -9.13, savedByUser }),
      ...buildUpdateOps(state, 'event', trip.eventId, { placeId }),
    ]);
    return { ...trip, placeName: name, deletion: (await trip.deleteContent()).changeSet };
  }

  it('does not reach a member who joined later', async () => {
    const trip = await createTripWithPlace();

    expect(await trip.pullText(await trip.addCompanion('viewer'))).not.toContain(trip.placeName);
  });

  it('stays visible if it is saved', async () => {
    const trip = await createTripWithPlace(true);

    expect(await trip.pullText(await trip.addCompanion('viewer'))).toContain(trip.placeName);
  });

  it('reaches a later member once the deletion is undone', async () => {
    const trip = await createTripWithPlace();
    const viewer = await trip.addCompanion('viewer');

    await trip.pushUndo(trip.deletion.id);

    expect(await trip.pullText(viewer)).toContain(trip.placeName);
  });

  it('is in no table after 31 days', async () => {
    const trip = await createTripWithPlace();

    await runErasureAfterDays(31);

    expect(await readDatabaseText()).not.toContain(trip.placeName);
  });
});

describe.each(['comment', 'photo', 'attachment'] as const)(
  'a %s that its author deleted',
  (entity) => {
    it.each([
      ['owner', 'rejected'],
      ['author', 'applied'],
    ] as const)('has a restore by the %s %s', async (actor, expectedStatus) => {
      const trip = await createTripWithContent();
      const createOp = trip.createOps[entity];
      await trip.commitOps(trip.author, (state) => [buildDeleteOp(state, entity, createOp.id)]);

      const result = await trip.commitOps(trip[actor], () => [createOp]);

      expect(result.status).toBe(expectedStatus);
    });
  },
);

describe('erasure', () => {
  it('keeps content and files for 29 days', async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();

    await runErasureAfterDays(29);

    expect(await trip.pullText(trip.owner)).toContain(trip.secret);
    expect(await trip.listFiles()).toHaveLength(3);
  });

  it('leaves no copy in any table and no file after 31 days', async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();

    await runErasureAfterDays(31);

    expect(await readDatabaseText()).not.toContain(trip.secret);
    expect(await trip.listFiles()).toEqual([]);
  });

  it('leaves live records unchanged', async () => {
    const trip = await createTripWithContent();
    const expectedText = await trip.pullText(trip.owner);

    await runErasureAfterDays(31);

    expect(await trip.pullText(trip.owner)).toBe(expectedText);
  });

  it("keeps a removed member's updatedAt, which their export reads as the time they left", async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();
    await trip.removeMember(trip.author.memberId).expect(204);
    const { tripMember } = await pullState(trip.owner, trip.tripId);

    await runErasureAfterDays(31);

    expect((await pullState(trip.owner, trip.tripId)).tripMember).toEqual(tripMember);
  });

  it('answers a repeat of a pruned change set without applying it', async () => {
    const trip = await createTripWithContent();
    const { changeSet } = await trip.deleteContent();
    await trip.pushUndo(changeSet.id);
    await runErasureAfterDays(31);

    const { body } = await pushChangeSets(trip.author, [changeSet]);

    expect(body.results).toMatchObject([{ status: 'applied' }]);
    const { event } = await pullState(trip.owner, trip.tripId);
    expect(event.get(trip.eventId).isDeleted).toBe(false);
  });

  it('refuses to undo a pruned change set', async () => {
    const trip = await createTripWithContent();
    const { changeSet } = await trip.deleteContent();
    await runErasureAfterDays(31);

    const { body } = await trip.pushUndo(changeSet.id);

    expect(body.results).toMatchObject([{ errorCode: 'undo_blocked' }]);
  });

  it('stores no late upload for an erased record', async () => {
    const trip = await createTripWithContent();
    await trip.deleteContent();
    await runErasureAfterDays(31);

    await uploadFile(trip.author, `${trip.path}/photos`, image, { id: trip.photoId }).expect(200);

    expect(await trip.listFiles()).toEqual([]);
  });

  it.each(['author', 'owner'] as const)(
    "erases what the %s deleted of an account's content when that account is deleted",
    async (actor) => {
      const trip = await createTripWithContent();
      await trip.deleteContent(trip[actor]);

      await trip.author.http.delete('/users/me').expect(204);

      const { body } = await trip.owner.http.get(trip.path);
      expect(body.records).toMatchObject({
        photo: [{ caption: '' }],
        comment: [{ text: '' }],
        attachment: [{ fileName: '' }],
        booking: [{ confirmationCode: '' }],
      });
      expect(await trip.listFiles()).toEqual([]);
    },
  );
});

it("erases an account's lost values when that account is deleted", async () => {
  const { author, commitOps, eventId, state } = await createTripWithContent();
  const note = createId();
  await commitOps(author, (currentState) => [buildDeleteOp(currentState, 'event', eventId)]);
  await commitOps(author, () => buildUpdateOps(state, 'event', eventId, { note }));
  expect(JSON.stringify((await readAllRows(database.url)).lost_values)).toContain(note);

  await author.http.delete('/users/me').expect(204);

  expect(JSON.stringify(await readAllRows(database.url))).not.toContain(note);
});
