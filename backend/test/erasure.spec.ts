import { buildDeleteOp, buildUpdateOps, createId, MS_PER_DAY } from '@daybyday/core';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { RetentionService } from '../src/retention/retention.service.ts';
import { readAllRows } from './faults/support/sample-rows.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createTestDatabase } from './support/test-database.ts';
import { buildImage, uploadFile } from './support/test-media.ts';
import { pullState, pushChangeSets } from './support/test-trips.ts';
import { createTripWithContent, createTripWithPlace } from './support/trip-with-content.ts';

const database = await createTestDatabase();
await migrateDatabase(database.url);
const server = await startAccountsServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

async function runErasureAfterDays(dayCount: number) {
  const clock = vi.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + dayCount * MS_PER_DAY);
  await server.application.get(RetentionService).eraseExpiredContent();
  clock.mockRestore();
}

async function readDatabaseText() {
  return JSON.stringify(await readAllRows(database.url));
}

describe('erasure', () => {
  it('keeps content and files for 29 days', async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();

    await runErasureAfterDays(29);

    expect(await trip.pullText(trip.owner)).toContain(trip.secret);
    expect(await trip.listFiles()).toHaveLength(3);
  });

  it('leaves no copy in any table and no file after 31 days', async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();

    await runErasureAfterDays(31);

    expect(await readDatabaseText()).not.toContain(trip.secret);
    expect(await trip.listFiles()).toEqual([]);
  });

  it("leaves a deleted event's place in no table after 31 days", async () => {
    const trip = await createTripWithPlace(server);

    await runErasureAfterDays(31);

    expect(await readDatabaseText()).not.toContain(trip.placeName);
  });

  it('leaves live records unchanged', async () => {
    const trip = await createTripWithContent(server);
    const expectedText = await trip.pullText(trip.owner);

    await runErasureAfterDays(31);

    expect(await trip.pullText(trip.owner)).toBe(expectedText);
  });

  it("keeps a removed member's updatedAt, which their export reads as the time they left", async () => {
    const trip = await createTripWithContent(server);
    await trip.deleteContent();
    await trip.removeMember(trip.author.memberId).expect(204);
    const { tripMember } = await pullState(trip.owner, trip.tripId);

    await runErasureAfterDays(31);

    expect((await pullState(trip.owner, trip.tripId)).tripMember).toEqual(tripMember);
  });

  it('answers a repeat of a pruned change set without applying it', async () => {
    const trip = await createTripWithContent(server);
    const { changeSet } = await trip.deleteContent();
    await trip.pushUndo(changeSet.id);
    await runErasureAfterDays(31);

    const { body } = await pushChangeSets(trip.author, [changeSet]);

    expect(body.results).toMatchObject([{ status: 'applied' }]);
    const { event } = await pullState(trip.owner, trip.tripId);
    expect(event.get(trip.eventId).isDeleted).toBe(false);
  });

  it('refuses to undo a pruned change set', async () => {
    const trip = await createTripWithContent(server);
    const { changeSet } = await trip.deleteContent();
    await runErasureAfterDays(31);

    const { body } = await trip.pushUndo(changeSet.id);

    expect(body.results).toMatchObject([{ errorCode: 'undo_blocked' }]);
  });

  it('stores no late upload for an erased record', async () => {
    const image = await buildImage().jpeg().toBuffer();
    const trip = await createTripWithContent(server);
    await trip.deleteContent();
    await runErasureAfterDays(31);

    await uploadFile(trip.author, `${trip.path}/photos`, image, { id: trip.photoId }).expect(200);

    expect(await trip.listFiles()).toEqual([]);
  });

  it.each(['author', 'owner'] as const)(
    "erases what the %s deleted of an account's content when that account is deleted",
    async (actor) => {
      const trip = await createTripWithContent(server);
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
  const { author, commitOps, eventId, state } = await createTripWithContent(server);
  const note = createId();
  await commitOps(author, (currentState) => [buildDeleteOp(currentState, 'event', eventId)]);
  await commitOps(author, () => buildUpdateOps(state, 'event', eventId, { note }));
  expect(JSON.stringify((await readAllRows(database.url)).lost_values)).toContain(note);

  await author.http.delete('/users/me').expect(204);

  expect(JSON.stringify(await readAllRows(database.url))).not.toContain(note);
});
