import { buildDeleteOp, MS_PER_DAY, RETENTION_DAYS } from '@daybyday/core';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { RetentionService } from '../src/retention/retention.service.ts';
import { TripStore } from '../src/trips/trip-store.ts';
import { buildImage, createAttachment, uploadFile } from './support/test-media.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, createTrip, pullState, pushOps } from './support/test-trips.ts';

/** One fits in the quota, and two do not. */
const FILE = Buffer.alloc(600_000, 'ticket');

const server = await startTestServer({ environment: { STORAGE_QUOTA_MB: '1' } });
afterAll(() => server.stopServer());

async function createUserWithFile() {
  const user = await server.createUser();
  const { tripId, state } = await createTrip(user);
  return { user, tripId, state, fileId: await createAttachment(user, tripId, FILE) };
}

async function uploadToNewTrip(user, content = FILE, route = 'attachments') {
  const { tripId } = await createTrip(user);
  return uploadFile(user, `/trips/${tripId}/${route}`, content);
}

describe('the storage quota', () => {
  it("counts an account's files in all of its trips", async () => {
    const { user } = await createUserWithFile();

    expect((await uploadToNewTrip(user)).body).toMatchObject({
      statusCode: 413,
      errorCode: 'storage_quota_exceeded',
    });
  });

  it('applies to photos', async () => {
    const user = await server.createUser();
    await uploadToNewTrip(user, Buffer.alloc(1_000_000));

    const response = await uploadToNewTrip(user, await buildImage().jpeg().toBuffer(), 'photos');

    expect(response.body.errorCode).toBe('storage_quota_exceeded');
  });

  it("does not count a companion's files", async () => {
    const { tripId } = await createUserWithFile();
    const editor = await createMember(server, tripId, 'editor');

    await uploadFile(editor, `/trips/${tripId}/attachments`, FILE).expect(200);
  });

  it('accepts a repeated upload', async () => {
    const { user, tripId, fileId } = await createUserWithFile();

    await uploadFile(user, `/trips/${tripId}/attachments`, FILE, { id: fileId }).expect(200);
  });

  it('accepts only one of two concurrent uploads that do not both fit', async () => {
    const user = await server.createUser();

    const responses = await Promise.all([uploadToNewTrip(user), uploadToNewTrip(user)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 413]);
  });

  it('frees the space of a deleted trip', async () => {
    const { user, tripId, state } = await createUserWithFile();

    await pushOps(user, tripId, [buildDeleteOp(state, 'trip', tripId)]);

    expect((await uploadToNewTrip(user)).status).toBe(200);
  });

  it.each([
    [RETENTION_DAYS - 1, 413],
    [RETENTION_DAYS + 1, 200],
  ])('%i days after a file was deleted, gives the next upload %i', async (dayCount, status) => {
    const { user, tripId, fileId } = await createUserWithFile();
    await pushOps(user, tripId, [
      buildDeleteOp(await pullState(user, tripId), 'attachment', fileId),
    ]);

    vi.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
    onTestFinished(() => void vi.useRealTimers());
    await server.application.get(RetentionService).eraseExpiredContent();
    vi.useRealTimers();

    expect((await uploadToNewTrip(user)).status).toBe(status);
  });
});

describe('an upload', () => {
  it.each([
    ['26 megapixels', () => buildImage(6_000, 4_500).greyscale().jpeg({ progressive: true })],
    ['65535 pixels on one side', () => buildImage(70_000, 2).png()],
  ])('of a photo that is costly to decode is limited to %s', async (limitText, buildPhoto) => {
    const user = await server.createUser();

    const { body } = await uploadToNewTrip(user, await buildPhoto().toBuffer(), 'photos');

    expect(body).toMatchObject({ statusCode: 413, message: `file must have at most ${limitText}` });
  });

  it('is refused while ten others of the account are in progress', async () => {
    const { user, tripId } = await createUserWithFile();

    // The lock keeps the accepted uploads in progress until one request is answered.
    const uploads = await server.application.get(TripStore).runWithLock(tripId, async () => {
      const requests = Array.from({ length: 11 }, async () =>
        uploadFile(user, `/trips/${tripId}/attachments`, 'ticket'),
      );
      await Promise.race(requests);
      return requests;
    });

    const statuses = (await Promise.all(uploads)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(200), 429]);
  });
});
