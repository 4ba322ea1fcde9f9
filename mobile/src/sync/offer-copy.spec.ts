import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  findMemberRole,
} from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { setUpBackup } from '../../test/sync/backed-up-trip';
import { DROP_RESPONSE } from '../../test/sync/request-faults';
import { FORWARD_ALL } from '../../test/sync/test-phone';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';

describe('after a restore of the server', () => {
  it('a synced record returns, with no notice', async () => {
    const { phone, addItem, restoreBackup, pollOnce, listServerItems } = await setUpBackup();
    await addItem('Hat');
    await pollOnce();

    restoreBackup();
    await pollOnce();

    expect(listServerItems()).toMatchObject([{ text: 'Hat' }]);
    expect(phone.notices).toEqual([]);
  });

  it('a pull that precedes the next poll does not replace the copy', async () => {
    const { phone, addItem, restoreBackup, pollOnce, listServerItems } = await setUpBackup();
    await addItem('Hat');
    await pollOnce();

    restoreBackup();
    await expect(phone.syncTrip()).rejects.toThrow('databaseEpoch');
    await phone.syncTrip();

    expect(listServerItems()).toHaveLength(1);
  });

  it('a queued edit applies on top of the recovered value', async () => {
    const { phone, restoreBackup, pollOnce, getServerEvent } = await setUpBackup();
    await phone.updateEvent({ title: 'Palace', note: 'Synced' });
    await pollOnce();
    await phone.setOnline(false);
    await phone.updateEvent({ note: 'Queued' });

    restoreBackup();
    await phone.setOnline(true);

    expect(getServerEvent()).toMatchObject({ title: 'Palace', note: 'Queued' });
    expect(phone.notices).toEqual([]);
  });

  it.each(['recovered', 'queued'])(
    'the author of a %s value that loses to the other is told',
    async (loser) => {
      const { phone, companionPhone, restoreBackup, pollOnce } = await setUpBackup();
      const [earlierPhone, laterPhone] =
        loser === 'recovered' ? [phone, companionPhone] : [companionPhone, phone];
      await companionPhone.setOnline(false);
      await earlierPhone.updateEvent({ note: 'Earlier' });
      await pollOnce();
      await laterPhone.updateEvent({ note: 'Later' });
      await pollOnce();
      await phone.setOnline(false);

      restoreBackup();
      await companionPhone.setOnline(true);
      await phone.setOnline(true);
      await pollOnce();

      expect(earlierPhone.notices.filter(({ kind }) => kind === 'conflict')).toMatchObject([
        { conflict: { lostValues: { note: 'Earlier' }, keptValues: { note: 'Later' } } },
      ]);
    },
  );

  it('an outdated copy revives no deleted record', async () => {
    const { phone, companionPhone, addItem, restoreBackup, pollOnce, listServerItems } =
      await setUpBackup();
    await addItem('Hat');
    await pollOnce();
    await companionPhone.setOnline(false);
    await phone.commitOps((state) => [
      buildDeleteOp(state, 'packingItem', listServerItems()[0].id),
    ]);
    await pollOnce();

    restoreBackup();
    await pollOnce();
    await companionPhone.setOnline(true);

    expect(listServerItems()).toEqual([]);
    expect(companionPhone.notices).toEqual([]);
  });

  it('an outdated copy does not repeat a deletion that was undone', async () => {
    const { phone, companionPhone, restoreBackup, pollOnce, getServerEvent } = await setUpBackup();
    await phone.deleteEvent();
    await pollOnce();
    await companionPhone.setOnline(false);
    await phone.undoLatestChange();
    await pollOnce();

    restoreBackup();
    await pollOnce();
    await companionPhone.setOnline(true);

    expect(getServerEvent().isDeleted).toBe(false);
  });

  it.each([
    ['an edit', 'author', (phone) => phone.updateEvent({ title: 'Palace' })],
    ['an edit', 'companion', (phone) => phone.updateEvent({ title: 'Palace' })],
    ['a deletion', 'author', (phone) => phone.deleteEvent()],
    ['a deletion', 'companion', (phone) => phone.deleteEvent()],
  ])(
    'a queued undo reverts %s that a companion pulled, if the %s syncs first',
    async (_name, firstUser, commitEdit) => {
      const { phone, companionPhone, restoreBackup, pollOnce, getServerEvent } =
        await setUpBackup();
      phone.interceptRequest = DROP_RESPONSE;
      await commitEdit(phone);
      await pollOnce();
      await phone.setOnline(false);
      await companionPhone.setOnline(false);
      await phone.undoLatestChange();
      phone.interceptRequest = FORWARD_ALL;
      const phones = firstUser === 'author' ? [phone, companionPhone] : [companionPhone, phone];

      restoreBackup();
      await phones[0].setOnline(true);
      await phones[1].setOnline(true);

      expect(getServerEvent()).toMatchObject({ title: 'Castle', isDeleted: false });
    },
  );

  it('a viewer keeps the value of a conflict from when they could edit', async () => {
    const { backend, phone, companionPhone, restoreBackup, pollOnce } = await setUpBackup();
    await companionPhone.setOnline(false);
    await companionPhone.updateEvent({ note: 'Earlier' });
    await pollOnce();
    await phone.updateEvent({ note: 'Later' });
    await companionPhone.setOnline(true);
    await pollOnce();

    restoreBackup();
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');
    await pollOnce();

    expect(JSON.stringify(companionPhone.notices)).toContain('Earlier');
  });

  it('an outdated copy does not remove a conflict that an undo brought back', async () => {
    const { backend, phone, companionPhone, addPhone, pollOnce } = await setUpBackup();
    await phone.setOnline(false);
    await phone.updateEvent({ note: 'Earlier' });
    await pollOnce();
    await companionPhone.updateEvent({ note: 'Later' });
    await pollOnce();
    await phone.setOnline(true);
    await phone.commitOps(
      (state) => buildUpdateOps(state, 'event', EVENT_ID, { note: 'Earlier' }),
      {
        dismissedIds: phone.notices[0].lostValueIds,
      },
    );
    await pollOnce();
    const outdatedPhone = await addPhone(OWNER);
    await outdatedPhone.setOnline(false);
    await phone.undoLatestChange();
    await pollOnce();
    const restoreBackup = backend.server.createBackup();

    restoreBackup();
    await outdatedPhone.setOnline(true);
    await pollOnce();

    expect(phone.notices).toMatchObject([{ conflict: { lostValues: { note: 'Earlier' } } }]);
  });

  it("a notice lists a companion's comment that only their phone can return", async () => {
    const { phone, companionPhone, restoreBackup, pollOnce } = await setUpBackup();
    await companionPhone.commitOps((state) => [
      buildCreateOp(state, 'comment', createId(), { eventId: EVENT_ID, text: 'Go early' }),
    ]);
    await pollOnce();
    await companionPhone.setOnline(false);

    restoreBackup();
    await pollOnce();

    expect(phone.notices).toMatchObject([{ reason: 'server_restored', edits: { length: 1 } }]);
    expect(JSON.stringify(phone.notices)).toContain('Go early');
  });

  it('a companion who joined since keeps the trip until the owner has synced', async () => {
    const { backend, phone, addPhone, restoreBackup, pollOnce } = await setUpBackup();
    const user = { id: createId(), email: 'kim@example.com', displayName: 'Kim' };
    backend.server.setMember(TRIP_ID, user, 'editor');
    const newPhone = await addPhone(user);
    await pollOnce();
    await phone.setOnline(false);

    restoreBackup();
    await expect(newPhone.sync.syncAllTrips()).rejects.toThrow('once its owner has signed in');
    expect(newPhone.summaries).toHaveLength(1);
    await phone.setOnline(true);
    await pollOnce();

    expect(findMemberRole(backend.getState(TRIP_ID), user.id)).toBe('editor');
  });

  it("the owner's phone deletes a trip that it had deleted", async () => {
    const { backend, phone, restoreBackup, pollOnce } = await setUpBackup();
    await phone.trips.deleteTrip(TRIP_ID);
    await pollOnce();

    restoreBackup();
    await pollOnce();

    expect(backend.server.listTrips(OWNER.id).trips).toMatchObject([{ isRemoved: true }]);
    expect(phone.summaries).toEqual([]);
  });

  it('Undo no longer offers a change set that the server lost', async () => {
    const { phone, addItem, restoreBackup, pollOnce } = await setUpBackup();
    await addItem('Hat');
    await pollOnce();

    restoreBackup();
    await pollOnce();

    expect(await phone.undoLatestChange()).toEqual({ status: 'empty' });
  });

  it('a rollback without a new epoch replaces the copy and lists what it lost', async () => {
    const { backend, phone, addItem, pollOnce } = await setUpBackup();
    const earlierTrip = backend.server.getTrip(TRIP_ID);
    await addItem('Hat');
    await pollOnce();

    backend.server.tripsById.set(TRIP_ID, earlierTrip);
    await pollOnce();

    expect((await phone.loadTrip()).state).toEqual(earlierTrip.state);
    expect(JSON.stringify(phone.notices)).toContain('Hat');
  });
});
