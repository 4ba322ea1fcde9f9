import { MAX_OPS_PER_SYNC_REQUEST } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import {
  DROP_REQUEST,
  DROP_RESPONSE,
  interceptRoute,
  respondWith,
} from '../../test/sync/request-faults';
import { NEW_TRIP_FIELDS, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { FORWARD_ALL } from '../../test/sync/test-phone';
import { getTripDirectory } from '../database/user-files';
import { describeNotice } from './describe-notice';

const PULL_ROUTE = `GET /trips/${TRIP_ID}`;

function listBatchSizes(backend) {
  return backend.listRequests('POST /sync').map(({ body }) => body.ops.length);
}

describe('the queue', () => {
  it.each([
    ['a lost request', 'POST /sync', DROP_REQUEST],
    ['a lost response', 'POST /sync', DROP_RESPONSE],
    ['a 401', 'POST /sync', respondWith(401, '{"errorCode":"unauthorized"}')],
    ['a 429', 'POST /sync', respondWith(429, '{"errorCode":"rate_limited"}')],
    ['a 500', 'POST /sync', respondWith(500, '{"errorCode":"internal_error"}')],
    ["a firewall's 403", 'POST /sync', respondWith(403, '{"message":"Blocked"}')],
    ['a Wi-Fi login page', 'POST /sync', respondWith(200, '<html>Log in</html>')],
    ['a lost pull', PULL_ROUTE, DROP_RESPONSE],
    [
      'a 403 for a trip that is not listed as removed',
      PULL_ROUTE,
      respondWith(403, '{"errorCode":"forbidden"}'),
    ],
  ])('keeps an edit after %s, and the retry applies it once', async (_name, route, interceptor) => {
    const { backend, phone } = await setUpSharedTrip();
    const changeSetId = await phone.updateEvent({ title: 'Tram' });
    phone.interceptRequest = interceptRoute(route, interceptor);
    await expect(phone.syncTrip()).rejects.toThrow();
    expect(phone.summaries[0].pendingCount).toBe(1);
    phone.interceptRequest = FORWARD_ALL;

    await phone.restartApp();

    expect(phone.summaries[0].pendingCount).toBe(0);
    expect(backend.server.getTrip(TRIP_ID).changeSets.slice(1)).toMatchObject([
      { id: changeSetId, status: 'applied' },
    ]);
  });

  it('keeps an answered edit if its pull cannot be stored', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.updateEvent({ title: 'Tram' });
    phone.platform.database.failNextWrite();

    await expect(phone.syncTrip()).rejects.toThrow("Couldn't save");
    await phone.setOnline(false);
    await phone.restartApp();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram' });
  });

  it('is replayed over a pull that was in flight during the edit', async () => {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ note: 'Go early' });
    phone.interceptRequest = (config, forwardRequest) =>
      forwardRequest(config).finally(() => phone.updateEvent({ title: 'Tram' }));

    await phone.syncTrip();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram', note: 'Go early' });
  });

  it('is split at the limit of ops per request', async () => {
    const { backend, phone } = await setUpSharedTrip();
    for (let editIndex = 0; editIndex <= MAX_OPS_PER_SYNC_REQUEST; editIndex++) {
      await phone.updateEvent({ title: `Stop ${editIndex}` });
    }

    await phone.syncTrip();

    expect(listBatchSizes(backend)).toEqual([MAX_OPS_PER_SYNC_REQUEST, 1]);
  });

  it('is split by size in UTF-8 bytes', async () => {
    const { backend, phone } = await setUpSharedTrip();
    for (const character of '東京都浅草寺') {
      await phone.updateEvent({ note: character.repeat(10_000) });
    }

    await phone.syncTrip();

    expect(listBatchSizes(backend)).toEqual([4, 2]);
  });
});

describe('a member who loses access', () => {
  async function setUpQueuedEdit() {
    const { backend, addPhone } = await setUpSharedTrip();
    const phone = await addPhone(COMPANION);
    await phone.updateEvent({ note: 'Bring cash' });
    return { backend, phone };
  }

  it('as a viewer gets the refused text in a notice that survives a restart', async () => {
    const { backend, phone } = await setUpQueuedEdit();
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');

    await phone.syncTrip();
    await phone.restartApp();

    expect(phone.summaries).toMatchObject([{ role: 'viewer', pendingCount: 0 }]);
    expect(phone.notices).toMatchObject([
      {
        kind: 'refused',
        reason: 'viewer',
        edits: [{ records: [{ values: { note: 'Bring cash' } }] }],
      },
    ]);
  });

  it('is not told that an edit was refused if only its response was lost', async () => {
    const { backend, phone } = await setUpQueuedEdit();
    phone.interceptRequest = DROP_RESPONSE;
    await expect(phone.syncTrip()).rejects.toThrow();
    phone.interceptRequest = FORWARD_ALL;
    await phone.updateEvent({ title: 'Too late' });
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');

    await phone.syncTrip();

    expect(phone.notices).toMatchObject([
      { edits: [{ records: [{ values: { title: 'Too late' } }] }] },
    ]);
  });

  it('by removal is told why, with the refused text', async () => {
    const { backend, phone } = await setUpQueuedEdit();
    backend.server.removeMember(TRIP_ID, COMPANION);

    await phone.sync.syncAllTrips();

    expect(phone.notices).toMatchObject([
      { edits: [{ records: [{ values: { note: 'Bring cash' } }] }] },
    ]);
    expect(describeNotice(phone.notices[0])).toEqual({
      title: 'You were removed from “Lisbon”',
      message: "The trip is no longer on this phone. One of your changes wasn't saved.",
    });
  });

  it('by removal loses the trip and its files, while other trips sync', async () => {
    const { backend, phone } = await setUpQueuedEdit();
    const filePath = `${getTripDirectory(COMPANION.id, TRIP_ID)}/ticket.txt`;
    await phone.platform.files.writeTextToStorage('Ticket', filePath);
    await phone.trips.createTrip(NEW_TRIP_FIELDS);
    backend.server.removeMember(TRIP_ID, COMPANION);

    await phone.sync.syncAllTrips();

    expect(phone.summaries).toMatchObject([{ trip: { title: 'Porto' }, pendingCount: 0 }]);
    expect(await phone.platform.files.hasFile(filePath)).toBe(false);
  });

  it('gets the whole trip back after rejoining', async () => {
    const { backend, phone } = await setUpQueuedEdit();
    backend.server.removeMember(TRIP_ID, COMPANION);
    await phone.sync.syncAllTrips();

    backend.server.setMember(TRIP_ID, COMPANION, 'editor');
    await phone.syncTrip();

    expect((await phone.loadTrip()).state).toEqual(backend.getState(TRIP_ID));
  });
});

describe('a trip', () => {
  it('that is deleted leaves every phone, and only the companion is told', async () => {
    const { clock, phone, addPhone } = await setUpSharedTrip();
    const companionPhone = await addPhone(COMPANION);

    await phone.trips.deleteTrip(TRIP_ID);
    await clock.advanceTime(30_000);

    expect([...phone.summaries, ...companionPhone.summaries, ...phone.notices]).toEqual([]);
    expect(companionPhone.notices).toMatchObject([{ kind: 'tripRemoved', reason: 'trip_deleted' }]);
  });
});
