import { buildCreateOp, buildDeleteOp, createId } from '@daybyday/core';
import { OWNER } from '@daybyday/core/test/build-trip';
import { setUpBackup } from '../../test/sync/backed-up-trip';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';

const COMMENT_ID = createId();

describe.each([
  ['comment', COMMENT_ID],
  ['event', EVENT_ID],
] as const)("a deletion of the user's %s that was undone before a restore", (entity, id) => {
  /** The user's second phone pulls only the deletion, and so does a second backup. */
  async function undoDeletion() {
    const setup = await setUpBackup();
    const { backend, phone, companionPhone, pollOnce } = setup;
    await phone.commitOps((state) => [
      buildCreateOp(state, 'comment', COMMENT_ID, { eventId: EVENT_ID, text: 'Go early' }),
    ]);
    await phone.commitOps((state) => [buildDeleteOp(state, entity, id)]);
    await pollOnce();
    const secondPhone = await setup.addPhone(OWNER);
    await secondPhone.setOnline(false);
    const restoreSecondBackup = backend.server.createBackup();
    await phone.undoLatestChange();
    await pollOnce();
    await phone.setOnline(false);
    await companionPhone.setOnline(false);
    const isDeleted = () => backend.getState(TRIP_ID)[entity].get(id).isDeleted;
    return { ...setup, secondPhone, restoreSecondBackup, isDeleted };
  }

  it.each([
    ['phone', 'secondPhone', 'companionPhone'],
    ['secondPhone', 'phone', 'companionPhone'],
    ['secondPhone', 'companionPhone', 'phone'],
  ])('is not repeated if %s syncs before %s and %s', async (...phoneNames) => {
    const setup = await undoDeletion();

    setup.restoreBackup();
    for (const name of phoneNames) {
      await setup[name].setOnline(true);
    }

    expect(setup.isDeleted()).toBe(false);
  });

  it('is undone again if the backup holds it', async () => {
    const { phone, restoreSecondBackup, isDeleted } = await undoDeletion();

    restoreSecondBackup();
    await phone.setOnline(true);

    expect(isDeleted()).toBe(false);
  });
});
