import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildDeleteOp, buildUpdateOps, createId, MAX_FILE_BYTES } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { MediaService } from '../src/media/media.service.ts';
import { TripStore } from '../src/trips/trip-store.ts';
import { createAttachment, downloadFile, uploadFile } from './support/test-media.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, createTrip, pullState, pushOps } from './support/test-trips.ts';

const server = await startTestServer();
const owner = await server.createUser();
afterAll(() => server.stopServer());

async function createSharedTrip() {
  const eventId = createId();
  const { tripId } = await createTrip(owner, { events: [{ id: eventId }] });
  return {
    tripId,
    eventId,
    editor: await createMember(server, tripId, 'editor'),
    path: `/trips/${tripId}/attachments`,
    directory: join(server.config.MEDIA_DIRECTORY, tripId),
  };
}

async function createTicket(tripId: string, eventId: string) {
  const id = await createAttachment(owner, tripId, 'ticket');
  const state = await pullState(owner, tripId);
  await pushOps(owner, tripId, buildUpdateOps(state, 'attachment', id, { eventId })).expect(200);
  return id;
}

describe('POST /trips/:id/attachments', () => {
  it('takes the type from the bytes', async () => {
    const { tripId, path } = await createSharedTrip();

    const { body } = await uploadFile(owner, path, '%PDF-1.4\n', { fileName: 'ticket.png' });

    expect((await pullState(owner, tripId)).attachment.get(body.id)?.mime).toBe('application/pdf');
  });

  it.each([
    ['bilhete São João 東京.pdf', 'bilhete São João 東京.pdf'],
    ['S%C3%A3o%20Jo%C3%A3o.pdf', 'São João.pdf'],
    ['50% à payer.pdf', '50% à payer.pdf'],
  ])('stores the file name %s as %s', async (fileName, expectedName) => {
    const { tripId, path } = await createSharedTrip();

    const { body } = await uploadFile(owner, path, 'text', { fileName });

    expect((await pullState(owner, tripId)).attachment.get(body.id)?.fileName).toBe(expectedName);
  });

  it('accepts a file of exactly 10 MB', async () => {
    const { path } = await createSharedTrip();

    await uploadFile(owner, path, Buffer.alloc(MAX_FILE_BYTES)).expect(200);
  });

  it("refuses the id of another user's attachment", async () => {
    const { tripId, path, editor } = await createSharedTrip();
    const id = await createAttachment(owner, tripId, 'private');

    await uploadFile(editor, path, 'replacement', { id }).expect(403);
  });

  it('answers 503 and stores no record while the directory is not writable', async () => {
    const { tripId, path, directory } = await createSharedTrip();
    await writeFile(directory, '');

    const response = await uploadFile(owner, path, 'text');

    expect(response.body).toMatchObject({
      statusCode: 503,
      message: 'Media storage is not writable',
    });
    expect((await pullState(owner, tripId)).attachment.size).toBe(0);
  });

  it('accepts the retry once the directory is writable', async () => {
    const { path, directory } = await createSharedTrip();
    const id = createId();
    await writeFile(directory, '');
    await uploadFile(owner, path, 'text', { id }).expect(503);

    await rm(directory);

    await uploadFile(owner, path, 'text', { id }).expect(200);
  });
});

describe('GET /trips/:id/media/:mediaId for an attachment', () => {
  it('returns the uploaded bytes to their author', async () => {
    const { tripId } = await createSharedTrip();
    const bytes = Buffer.from([0, 255, 13, 10]);

    const response = await downloadFile(
      owner,
      tripId,
      await createAttachment(owner, tripId, bytes),
    );

    expect(response.body).toEqual(bytes);
  });

  it('sends a non-ASCII file name in Content-Disposition', async () => {
    const { tripId, path } = await createSharedTrip();
    const { body } = await uploadFile(owner, path, 'text', { fileName: '東京.txt' });

    const { headers } = await downloadFile(owner, tripId, body.id);

    expect(headers['content-disposition']).toContain("filename*=UTF-8''%E6%9D%B1%E4%BA%AC.txt");
  });

  it('serves HTML as a sandboxed download', async () => {
    const { tripId } = await createSharedTrip();
    const id = await createAttachment(owner, tripId, '<script>document.title = 1</script>');

    const { headers } = await downloadFile(owner, tripId, id);

    expect(headers).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('hides a private attachment from other members', async () => {
    const { tripId, editor } = await createSharedTrip();

    await downloadFile(editor, tripId, await createAttachment(owner, tripId, 'private')).expect(
      404,
    );
  });

  it('serves a ticket to other members', async () => {
    const { tripId, eventId, editor } = await createSharedTrip();

    await downloadFile(editor, tripId, await createTicket(tripId, eventId)).expect(200);
  });

  it("hides a deleted event's ticket from other members", async () => {
    const { tripId, eventId, editor } = await createSharedTrip();
    const ticketId = await createTicket(tripId, eventId);

    await pushOps(owner, tripId, [buildDeleteOp(await pullState(owner, tripId), 'event', eventId)]);

    await downloadFile(editor, tripId, ticketId).expect(404);
  });
});

describe('media deletion', () => {
  it('deletes the files of a deleted trip', async () => {
    const { tripId, directory } = await createSharedTrip();
    await createAttachment(owner, tripId, 'text');

    await pushOps(owner, tripId, [buildDeleteOp(await pullState(owner, tripId), 'trip', tripId)]);

    expect(existsSync(directory)).toBe(false);
  });

  it("deletes a user's private attachments and no other file", async () => {
    const { tripId, eventId, editor, directory } = await createSharedTrip();
    await createAttachment(owner, tripId, 'private');
    const keptIds = [
      await createTicket(tripId, eventId),
      await createAttachment(editor, tripId, 'private'),
    ];
    const mediaService = server.application.get(MediaService);

    await server.application
      .get(TripStore)
      .runWithLock(tripId, (trip) => mediaService.deletePrivateAttachments(trip, owner.id));

    const expectedFileNames = keptIds.map((id) => `attachment-${id}.full`);
    expect((await readdir(directory)).sort()).toEqual(expectedFileNames.sort());
  });
});
