import {
  backUpServer,
  startRestorableServer,
  startRestoredServer,
} from '@daybyday/backend/test/support/restorable-server';
import { createEmail, PASSWORD } from '@daybyday/backend/test/support/test-accounts';
import { buildImage } from '@daybyday/backend/test/support/test-media';
import { buildCreateOp, buildSyncRequest, createChangeSet, createId } from '@daybyday/core';
import { buildTripOps } from '@daybyday/core/test/build-trip';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAppServices } from '../../mobile/src/context/app-services';
import { getSignedInState } from '../../mobile/src/session/session';
import { createFakePlatform } from '../../mobile/test/fakes';

const WAIT_OPTIONS = { timeout: 20_000 };

/** The app's real data layer with a new account. It has no timers, so it syncs when asked to. */
async function startPhone(initialServer) {
  const email = createEmail();
  const platform = createFakePlatform();
  platform.config.apiUrl = initialServer.url;
  platform.files.respondToUpload = async ({ url, headers, fields, relativePath, fileName }) => {
    const body = new FormData();
    body.set('id', fields.id);
    body.set(
      'file',
      new Blob([Buffer.from(platform.files.storedFiles.get(relativePath), 'base64')]),
      fileName,
    );
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.text() };
  };
  const { session, apiClient } = createAppServices(platform, {
    appState: { currentState: 'background', addEventListener: () => ({ remove: () => {} }) },
    clock: { getTime: Date.now, startTimer: () => () => {} },
  });
  onTestFinished(() => session.suspendSession());
  const getUserData = () => getSignedInState(session.store.getState()).userData;
  const syncTrips = () => getUserData().sync.syncAllTrips();
  await session.signInWithEmail({ mode: 'signUp', email, password: PASSWORD });

  /** The restored server ends the sign-in, so the user signs in or up again. */
  async function reconnectTo(server, mode = 'signIn') {
    platform.config.apiUrl = server.url;
    apiClient.defaults.baseURL = server.url;
    await expect(syncTrips()).rejects.toThrow();
    await session.signInWithEmail({ mode, email, password: PASSWORD });
    await syncTrips();
  }
  return { email, platform, apiClient, getUserData, syncTrips, reconnectTo };
}

async function createSharedTrip(server, owner, companion) {
  const eventId = createId();
  const { tripId, ops } = buildTripOps({
    events: [{ id: eventId, title: 'Castle', place: {}, booking: { confirmationCode: 'ABC123' } }],
  });
  const appliedAt = new Date().toISOString();
  await owner.apiClient.post(
    '/sync',
    buildSyncRequest([createChangeSet({ tripId, ops, appliedAt })], appliedAt),
  );
  const path = `/trips/${tripId}`;
  const { data: member } = await owner.apiClient.post(`${path}/invites`, {
    email: createEmail(),
    role: 'editor',
  });
  await companion.apiClient.post('/invites/redeem', {
    code: server.getLatestCode(member.inviteEmail),
  });
  await Promise.all([owner.syncTrips(), companion.syncTrips()]);
  return { tripId, eventId, path, memberId: member.id };
}

describe('phones after a restore of the server', () => {
  it('bring back their accounts, a shared trip and its photo, all newer than the backup', async () => {
    const server = await startRestorableServer();
    const backupDirectory = await backUpServer(server);
    const [owner, companion] = [await startPhone(server), await startPhone(server)];
    const { tripId, eventId, path } = await createSharedTrip(server, owner, companion);
    const pullRecords = async () => (await owner.apiClient.get(path)).data.records;
    const waitForPhoto = () =>
      vi.waitUntil(async () => (await pullRecords()).photo.at(0)?.storageKey, WAIT_OPTIONS);
    const image = (await buildImage().jpeg().toBuffer()).toString('base64');
    const { media, trips } = companion.getUserData();
    await media.editor.addFiles({ tripId, eventId: null }, [
      companion.platform.files.createTemporaryFile('river.jpg', 'image/jpeg', image),
    ]);
    await trips.commitChangeSet(tripId, {
      description: { code: 'text', text: 'Commented' },
      buildOps: (state) => [
        buildCreateOp(state, 'comment', createId(), { eventId, text: 'Go early' }),
      ],
    });
    await companion.syncTrips();
    await waitForPhoto();

    const restoredServer = await startRestoredServer(backupDirectory, server);
    await owner.reconnectTo(restoredServer, 'signUp');
    await companion.reconnectTo(restoredServer, 'signUp');
    await waitForPhoto();

    expect(await pullRecords()).toMatchObject({
      day: { length: 3 },
      event: [{ title: 'Castle' }],
      booking: [{ confirmationCode: 'ABC123' }],
      comment: [{ text: 'Go early' }],
      tripMember: [{ status: 'active' }, { status: 'active' }],
    });
  });

  it('repeat the removal of a member', async () => {
    const server = await startRestorableServer();
    const [owner, companion] = [await startPhone(server), await startPhone(server)];
    const { path, memberId } = await createSharedTrip(server, owner, companion);
    const backupDirectory = await backUpServer(server);
    await owner.apiClient.delete(`${path}/members/${memberId}`);
    await owner.syncTrips();

    const restoredServer = await startRestoredServer(backupDirectory, server);
    await owner.reconnectTo(restoredServer);
    await companion.reconnectTo(restoredServer);

    expect(companion.getUserData().trips.store.getState().summaries).toEqual([]);
  });
});
