import { COMPANION } from '@daybyday/core/test/build-trip';
import { DROP_RESPONSE } from '../../test/sync/request-faults';
import {
  NEW_TRIP_FIELDS,
  OTHER_EVENT_ID,
  setUpSharedTrip,
  TRIP_ID,
} from '../../test/sync/shared-trip';
import { FORWARD_ALL } from '../../test/sync/test-phone';

describe('undoLatestChange', () => {
  it('reverts synced and unsynced changes offline, across restarts', async () => {
    const { phone } = await setUpSharedTrip();
    const initialEvent = await phone.loadEvent();
    await phone.updateEvent({ title: 'Synced' });
    await phone.syncTrip();
    await phone.setOnline(false);
    await phone.deleteEvent();

    await phone.undoLatestChange();
    await phone.restartApp();
    await phone.undoLatestChange();
    await phone.restartApp();

    expect(await phone.loadEvent()).toMatchObject(initialEvent);
  });

  it('reverts a change on the server whose response was lost', async () => {
    const { phone, getServerEvent } = await setUpSharedTrip();
    await phone.updateEvent({ title: 'Tram' });
    phone.interceptRequest = DROP_RESPONSE;
    await expect(phone.syncTrip()).rejects.toThrow();
    phone.interceptRequest = FORWARD_ALL;

    await phone.undoLatestChange();
    await phone.syncTrip();

    expect(getServerEvent().title).toBe('Castle');
  });

  it('has nothing to undo in a new trip', async () => {
    const { trips } = (await setUpSharedTrip()).phone;
    const tripId = await trips.createTrip(NEW_TRIP_FIELDS);

    expect(await trips.undoLatestChange(tripId)).toEqual({ status: 'empty' });
  });

  it.each([
    ['overwrote', { note: 'Mine' }],
    ['was merged with', { title: 'Tram' }],
  ])("shows and keeps a companion's note that the change %s", async (_name, values) => {
    const { phone, getServerEvent, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ note: 'Theirs' });
    await phone.updateEvent(values);
    await phone.syncTrip();

    await phone.undoLatestChange();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Castle', note: 'Theirs' });
    await phone.syncTrip();
    expect(getServerEvent()).toMatchObject({ title: 'Castle', note: 'Theirs' });
  });

  it('tells the user if the server refuses the undo', async () => {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    await phone.updateEvent({ title: 'Tram' });
    await phone.syncTrip();
    updateEventAsCompanion({ note: 'Go early' });

    await phone.undoLatestChange();
    await phone.syncTrip();

    expect(phone.notices).toMatchObject([{ kind: 'refused', reason: 'undo_blocked' }]);
    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram', note: 'Go early' });
  });
});

describe('a blocked undo', () => {
  async function setUpBlockedUndo() {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    await phone.updateEvent({ title: 'Surf' }, OTHER_EVENT_ID);
    const changeSetId = await phone.updateEvent({ title: 'Tram' });
    await phone.syncTrip();
    updateEventAsCompanion({ note: 'Go early' });
    await phone.syncTrip();
    return { phone, changeSetId };
  }

  it('names the later edit and its author', async () => {
    const { phone, changeSetId } = await setUpBlockedUndo();

    expect(await phone.undoLatestChange()).toEqual({
      status: 'blocked',
      changeSetId,
      message: 'Sam changed “Tram” afterwards.',
      hasEarlierChange: true,
    });
  });

  it('can be skipped, so that the change before it is undone', async () => {
    const { phone, changeSetId } = await setUpBlockedUndo();

    await phone.trips.skipChange(TRIP_ID, changeSetId);
    await phone.restartApp();
    await phone.undoLatestChange();

    expect(await phone.loadEvent(OTHER_EVENT_ID)).toMatchObject({ title: 'Beach' });
  });
});

describe('a change', () => {
  it('stays applied and stays the last change through its sync', async () => {
    const { phone } = await setUpSharedTrip();

    const id = await phone.updateEvent({ title: 'Tram' });
    await phone.syncTrip();

    expect((await phone.loadTrip()).appliedChangeSetIds).toEqual(new Set([id]));
    expect(phone.trips.store.getState().lastChange).toEqual({
      tripId: TRIP_ID,
      id,
      description: { code: 'text', text: 'Edited' },
    });
  });

  it.each([
    ['undone', 'undoLatestChange'],
    ['refused', 'syncTrip'],
  ])('is neither applied nor the last change once it is %s', async (_name, methodName) => {
    const { backend, addPhone } = await setUpSharedTrip();
    const phone = await addPhone(COMPANION);
    await phone.updateEvent({ title: 'Tram' });
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');

    await phone[methodName]();

    expect((await phone.loadTrip()).appliedChangeSetIds.size).toBe(0);
    expect(phone.trips.store.getState().lastChange).toBeNull();
  });
});
