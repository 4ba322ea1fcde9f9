import { createId, SCHEMA_VERSION } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { HttpError } from '../../test/fake-backend';
import { setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { getErrorMessage } from '../api/errors';

/** Returns a new phone whose pulls have passed through `changeRecords`. */
async function pullChangedRecords(changeRecords) {
  const { backend, addPhone } = await setUpSharedTrip();
  backend.addRoute('GET /trips/:id', ({ user }) => {
    const { records, ...pull } = backend.server.pullTrip(user.id, TRIP_ID);
    return { ...pull, records: changeRecords(records) };
  });
  return addPhone(COMPANION);
}

function getSqliteFile(phone) {
  return [...phone.platform.database.databasesByFileName.values()][0];
}

describe('a pull from another schema version', () => {
  it('stores an entity that the app does not know', async () => {
    const postcard = { id: createId(), text: 'Wish you were here' };

    const phone = await pullChangedRecords((records) => ({ ...records, postcard: [postcard] }));

    const [{ values }] = getSqliteFile(phone).exec(
      "SELECT json FROM records WHERE entity = 'postcard'",
    );
    expect(values).toEqual([[JSON.stringify(postcard)]]);
  });

  it('has no records of an entity that the server lacks', async () => {
    const phone = await pullChangedRecords(({ expense, ...records }) => records);

    expect((await phone.loadTrip()).state.expense.size).toBe(0);
  });

  it('reads an unknown event type as other', async () => {
    const phone = await pullChangedRecords((records) => ({
      ...records,
      event: records.event.map((event) => ({ ...event, type: 'cruise' })),
    }));

    expect(await phone.loadEvent()).toMatchObject({ type: 'other' });
  });
});

describe('a row that an earlier version stored', () => {
  it('has the default of a field that it lacks', async () => {
    const { phone } = await setUpSharedTrip();
    getSqliteFile(phone).run(`UPDATE records SET json = replace(json, '"note":"",', '')`);

    await phone.restartApp();

    expect(await phone.loadEvent()).toMatchObject({ note: '' });
  });
});

describe('a push', () => {
  it("states the app's schema version", async () => {
    const { phone } = await setUpSharedTrip();
    phone.interceptRequest = jest.fn((config, forwardRequest) => forwardRequest(config));
    await phone.updateEvent({ title: 'Palace' });

    await phone.syncTrip();

    const [config] = phone.interceptRequest.mock.calls[0];
    expect(config.headers['X-Schema-Version']).toBe(String(SCHEMA_VERSION));
  });

  it.each([
    [426, 'update_required', 'Update this app'],
    [503, 'server_outdated', 'The server needs an update'],
  ])('stays queued after %i %s, with the reason', async (status, errorCode, expectedMessage) => {
    const { backend, phone } = await setUpSharedTrip();
    backend.addRoute('POST /sync', () => {
      throw new HttpError(status, errorCode);
    });
    await phone.updateEvent({ title: 'Palace' });

    const message = await phone.syncTrip().catch(getErrorMessage);

    expect(message).toContain(expectedMessage);
    expect(phone.summaries).toMatchObject([{ pendingCount: 1 }]);
  });

  it('is not sent to a version 1 server, which would drop new fields', async () => {
    const { backend, phone } = await setUpSharedTrip();
    await phone.updateEvent({ title: 'Palace' });
    backend.addRoute('GET /trips', () => ({ cursor: '', trips: [] }));
    await phone.restartApp();

    const message = await phone.syncTrip().catch(getErrorMessage);

    expect(message).toContain('The server needs an update');
    expect(backend.listRequests('POST /sync')).toEqual([]);
  });
});
