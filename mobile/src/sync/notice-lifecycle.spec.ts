import { buildDeleteOp } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { editEvent, listLostValues, listTitles, setUpPhones } from '../../test/sync/offline-phones';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';
import { describeNotice } from './describe-notice';

describe('"first" by Alex, "middle" by Sam and "final" by Alex', () => {
  async function setUpConflict() {
    const phones = await setUpPhones();
    await phones.commitLater(phones.alex, editEvent({ note: 'first' }));
    await phones.commitLater(phones.sam, editEvent({ note: 'middle' }));
    await phones.commitLater(phones.alex, editEvent({ note: 'final' }));
    await phones.syncPhones('Sam');
    return phones;
  }

  it('tell Alex that "final" was kept, and never offer "first"', async () => {
    const { alex } = await setUpConflict();

    expect(describeNotice(alex.notices[0]).message).toBe('Your change was kept.');
    expect(listLostValues(alex)).toEqual([{ note: 'middle' }]);
  });

  it('offer "first" in place of "middle" once "final" is undone', async () => {
    const { alex, sam, syncPhones } = await setUpConflict();

    await alex.undoLatestChange();
    await syncPhones('Alex');

    expect(listLostValues(alex)).toContainEqual({ note: 'first' });
    expect(sam.notices).toEqual([]);
  });

  it('let Sam keep both texts', async () => {
    const { alex, sam, syncPhones } = await setUpConflict();

    await sam.userData.notices.keepBothTexts(sam.notices[0]);
    await syncPhones('Sam');

    expect((await alex.loadEvent()).note).toBe('final\n\nmiddle');
    expect(sam.notices).toEqual([]);
  });

  it("keep Sam's lost text from a phone that Alex adds later", async () => {
    const { addPhone } = await setUpConflict();

    const phone = await addPhone(OWNER);

    expect(phone.notices).toEqual([]);
  });

  it('let Sam dismiss the notice on every phone, as a viewer with a refused edit', async () => {
    const { backend, sam, addPhone } = await setUpConflict();
    const tablet = await addPhone(COMPANION);
    expect(listLostValues(tablet)).toEqual([{ note: 'middle' }]);
    await sam.setOnline(false);
    await sam.updateEvent({ title: 'Refused' });
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');

    await sam.userData.notices.dismissNotices(sam.notices);
    await sam.setOnline(true);
    await tablet.syncTrip();

    expect(tablet.notices).toEqual([]);
  });
});

describe('rejoining after a removal', () => {
  async function removeAndRejoin({ backend, sam }) {
    backend.server.removeMember(TRIP_ID, COMPANION);
    await sam.setOnline(true);
    expect(listTitles(sam)).toEqual(['You were removed from “Lisbon”']);
    backend.server.setMember(TRIP_ID, COMPANION, 'editor');
    await sam.syncTrip();
  }

  it('clears the notice', async () => {
    const phones = await setUpPhones();

    await removeAndRejoin(phones);

    expect(phones.sam.notices).toEqual([]);
  });

  it('keeps the edits that the removal refused', async () => {
    const phones = await setUpPhones();
    await phones.sam.updateEvent({ note: 'Bring cash' });

    await removeAndRejoin(phones);

    expect(phones.sam.notices).toMatchObject([
      { reason: 'not_member', edits: [{ records: [{ values: { note: 'Bring cash' } }] }] },
    ]);
  });
});

it.each([
  ['edit', editEvent({ note: 'Cards only' })],
  ['delete', (state) => [buildDeleteOp(state, 'event', EVENT_ID)]],
])("withdraws the notice that Sam's %s won once Alex restores the value", async (_, buildOps) => {
  const { alex, sam, commitLater, syncPhones } = await setUpPhones();
  await commitLater(alex, editEvent({ note: 'Bring cash' }));
  await commitLater(sam, buildOps);
  await syncPhones('Alex');
  expect(sam.notices).toHaveLength(1);

  await alex.userData.notices.applyLostValues(alex.notices[0]);
  await syncPhones('Alex');

  expect(sam.notices).toEqual([]);
});
