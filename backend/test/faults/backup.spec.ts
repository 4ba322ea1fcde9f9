import { appendFile, chmod, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { MARKER_FILE_NAME, prepareMediaDirectory } from '../../src/storage/media-directory.ts';
import {
  backUpServer,
  createEmptyStorage,
  createTemporaryDirectory,
  runCommand,
  startRestorableServer,
  startRestoredServer,
} from '../support/restorable-server.ts';
import { createAccount, createClient, refreshSession, signIn } from '../support/test-accounts.ts';
import { createAttachment, downloadFile, uploadFile } from '../support/test-media.ts';
import { createLink } from '../support/test-links.ts';
import { createSharedTrip, redeemCode } from '../support/test-members.ts';
import { createTrip } from '../support/test-trips.ts';

async function startServerWithFile() {
  const server = await startRestorableServer();
  const user = await createAccount(server);
  const { tripId } = await createTrip(user);
  const fileId = await createAttachment(user, tripId, 'Ticket');
  return { server, user, tripId, fileId, directory: server.config.MEDIA_DIRECTORY };
}

describe('the backup command', () => {
  it.each([
    ['an unset DATABASE_URL', { DATABASE_URL: '' }, 'DATABASE_URL: is required'],
    ["a database that is not the server's", {}, 'no trips table'],
  ])('fails for %s', async (_name, settings, expectedMessage) => {
    const storage = { ...(await createEmptyStorage()), ...settings };

    await expect(
      runCommand('backup', await createTemporaryDirectory(), storage),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it('closes an existing directory to other users', async () => {
    const { config } = await startRestorableServer();
    const directory = await createTemporaryDirectory();
    await chmod(directory, 0o755);

    await runCommand('backup', directory, config);

    expect((await stat(directory)).mode & 0o777).toBe(0o700);
  });

  it('names a missing file and exits with 2', async () => {
    const { server, tripId, fileId, directory } = await startServerWithFile();
    await rm(join(directory, tripId), { recursive: true });

    await expect(backUpServer(server)).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringContaining(fileId),
    });
  });
});

describe('the restore command', () => {
  it('restores accounts, trips and files', async () => {
    const { server, user, tripId, fileId } = await startServerWithFile();

    const restored = await startRestoredServer(await backUpServer(server), server);

    const client = createClient(restored, (await signIn(restored, user.email)).body);
    expect(String((await downloadFile(client, tripId, fileId)).body)).toBe('Ticket');
  });

  it('revokes tokens and invites, also a token that is newer than the backup', async () => {
    const { server, user } = await startServerWithFile();
    const { code } = await (await createSharedTrip(server)).createInvite();
    const backupDirectory = await backUpServer(server);
    const { body: laterAuth } = await signIn(server, user.email);

    const restored = await startRestoredServer(backupDirectory);

    await refreshSession(restored, user.refreshToken).expect(401);
    await createClient(restored, laterAuth).http.get('/trips').expect(401);
    await redeemCode(await createAccount(restored), code).expect(400);
  });

  it('revokes links', async () => {
    const { server, user, tripId } = await startServerWithFile();
    const { path } = await createLink(user, tripId, { kind: 'view' });

    const restored = await startRestoredServer(await backUpServer(server));

    expect((await restored.http.get(path)).status).toBe(404);
  });

  it('refuses a database that has tables', async () => {
    const server = await startRestorableServer();

    await expect(runCommand('restore', await backUpServer(server), server.config)).rejects.toThrow(
      'must name an empty database',
    );
  });

  it('refuses a damaged backup before it writes', async () => {
    const { server } = await startServerWithFile();
    const backupDirectory = await backUpServer(server);
    await appendFile(join(backupDirectory, 'database.dump'), 'x');
    const storage = await createEmptyStorage();

    await expect(runCommand('restore', backupDirectory, storage)).rejects.toThrow('checksum');

    expect(await readdir(storage.MEDIA_DIRECTORY)).toEqual([]);
  });
});

describe('the media directory', () => {
  it.each([
    ['is missing', false],
    ['is an empty mount point', true],
  ])('fails uploads and /health while it %s, also after a restart', async (_name, isMountPoint) => {
    const { server, user, tripId, directory } = await startServerWithFile();
    await rm(directory, { recursive: true });
    if (isMountPoint) {
      await mkdir(directory);
    }

    await prepareMediaDirectory(server.config);

    await uploadFile(user, `/trips/${tripId}/attachments`, 'Ticket').expect(503);
    await server.http.get('/health').expect(503);
  });

  it('is accepted as version 1 left it', async () => {
    const { server, directory } = await startServerWithFile();
    await rm(join(directory, MARKER_FILE_NAME));

    await prepareMediaDirectory(server.config);

    await server.http.get('/health').expect(200);
  });
});
