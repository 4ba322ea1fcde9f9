import { OWNER } from '@daybyday/core/test/build-trip';
import { setUpBackup } from '../../test/sync/backed-up-trip';
import { DROP_RESPONSE } from '../../test/sync/request-faults';
import { FORWARD_ALL } from '../../test/sync/test-phone';

/** The owner's note has lost to the companion's, and the server is restored before the owner pulls. */
async function restoreAfterConflict() {
  const { phone, companionPhone, restoreBackup, pollOnce } = await setUpBackup();
  await companionPhone.setOnline(false);
  await phone.updateEvent({ note: 'Earlier' });
  await pollOnce();
  await phone.setOnline(false);
  await companionPhone.updateEvent({ note: 'Later' });
  await companionPhone.setOnline(true);
  await companionPhone.setOnline(false);
  restoreBackup();
  return { phone, companionPhone, pollOnce };
}

describe('a conflict that its loser had not pulled before a restore', () => {
  it('is listed if they sync after the winner', async () => {
    const { phone, companionPhone } = await restoreAfterConflict();

    await companionPhone.setOnline(true);
    await phone.setOnline(true);

    expect(phone.notices).toMatchObject([
      { edits: [{ records: [{ values: { note: 'Earlier' } }] }] },
    ]);
  });

  it('is a conflict again if they sync before the winner', async () => {
    const { phone, companionPhone, pollOnce } = await restoreAfterConflict();

    await phone.setOnline(true);
    await companionPhone.setOnline(true);
    await pollOnce();

    expect(phone.notices).toMatchObject([{ conflict: { lostValues: { note: 'Earlier' } } }]);
  });
});

/** The owner's other phone has overwritten their note, and only the companion has pulled that. */
async function restoreAfterOwnConflict() {
  const { phone, companionPhone, addPhone, restoreBackup, pollOnce } = await setUpBackup();
  const otherPhone = await addPhone(OWNER);
  otherPhone.interceptRequest = DROP_RESPONSE;
  await phone.updateEvent({ note: 'Earlier' });
  await pollOnce();
  await phone.setOnline(false);
  await otherPhone.updateEvent({ note: 'Later' });
  await pollOnce();
  await otherPhone.setOnline(false);
  await companionPhone.setOnline(false);
  restoreBackup();
  return { phone, companionPhone, pollOnce };
}

describe("an unpulled conflict between one user's phones before a restore", () => {
  it('is listed if the losing phone syncs after a companion', async () => {
    const { phone, companionPhone } = await restoreAfterOwnConflict();

    await companionPhone.setOnline(true);
    await phone.setOnline(true);

    expect(phone.notices[0].edits[0].records[0].values.note).toBe('Earlier');
  });

  it('is a conflict again if the losing phone syncs first', async () => {
    const { phone, companionPhone, pollOnce } = await restoreAfterOwnConflict();

    await phone.setOnline(true);
    await companionPhone.setOnline(true);
    await pollOnce();

    expect(phone.notices[0].conflict.lostValues).toEqual({ note: 'Earlier' });
  });
});

it('lists a queued value that the backup had applied and a companion replaced', async () => {
  const { backend, phone, companionPhone, pollOnce } = await setUpBackup();
  await phone.setOnline(false);
  companionPhone.interceptRequest = DROP_RESPONSE;
  await companionPhone.updateEvent({ note: 'Earlier' });
  await pollOnce();
  await companionPhone.setOnline(false);
  const restoreBackup = backend.server.createBackup();
  await phone.updateEvent({ note: 'Later' });
  await phone.setOnline(true);
  restoreBackup();
  await pollOnce();

  companionPhone.interceptRequest = FORWARD_ALL;
  await companionPhone.setOnline(true);

  expect(companionPhone.notices[0].edits[0].records[0].values.note).toBe('Earlier');
});

it('keeps a recovered conflict if the undo of its winner changes nothing', async () => {
  const { phone, companionPhone, restoreBackup, pollOnce } = await setUpBackup();
  companionPhone.interceptRequest = DROP_RESPONSE;
  await phone.updateEvent({ note: 'Earlier' });
  await pollOnce();
  await companionPhone.updateEvent({ note: 'Later' });
  await pollOnce();
  await companionPhone.setOnline(false);
  await companionPhone.undoLatestChange();
  restoreBackup();
  await pollOnce();
  await phone.updateEvent({ note: 'Latest' });
  await pollOnce();

  companionPhone.interceptRequest = FORWARD_ALL;
  await companionPhone.setOnline(true);
  await pollOnce();

  expect(phone.notices).toMatchObject([{ conflict: { lostValues: { note: 'Earlier' } } }]);
});
