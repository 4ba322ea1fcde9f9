import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { setUpSharedTrip } from '../../test/sync/shared-trip';
import { getReminderPreferences } from './settings-store';

describe('reminder preferences', () => {
  const DEFAULTS = { areRemindersEnabled: true, defaultReminderOffsetMin: 30 };
  const CUSTOM = { areRemindersEnabled: false, defaultReminderOffsetMin: 60 };

  function getPreferences(phone, user) {
    return getReminderPreferences(phone.services.settings.getState(), user.id);
  }

  async function upgradeFromVersion1(phone) {
    const state = { ...CUSTOM, aiConsentUserIds: [OWNER.id] };
    await phone.platform.settingsStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
    await phone.restartApp();
  }

  async function switchUser(phone, user) {
    await phone.services.session.signOut();
    await phone.signIn(user);
  }

  it('keep a change across a restart, beside the defaults', async () => {
    const { phone } = await setUpSharedTrip();

    phone.services.settings.getState().updateReminders(OWNER.id, { areRemindersEnabled: false });
    await phone.restartApp();

    expect(getPreferences(phone, OWNER)).toEqual({ ...DEFAULTS, areRemindersEnabled: false });
  });

  it("do not reach the phone's next user", async () => {
    const { phone } = await setUpSharedTrip();
    phone.services.settings.getState().updateReminders(OWNER.id, CUSTOM);

    await switchUser(phone, COMPANION);

    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
  });

  it('are deleted with the account', async () => {
    const { services } = (await setUpSharedTrip()).phone;
    services.settings.getState().updateReminders(OWNER.id, CUSTOM);

    await services.session.deleteAccount();

    expect(services.settings.getState().remindersByUserId).toEqual({});
  });

  it('of version 1 stay with the signed-in user, as does their consent, and skip a new user', async () => {
    const { phone } = await setUpSharedTrip();

    await upgradeFromVersion1(phone);
    await switchUser(phone, COMPANION);

    expect(getPreferences(phone, OWNER)).toEqual(CUSTOM);
    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
    expect(phone.services.settings.getState().aiConsentUserIds).toEqual([OWNER.id]);
  });

  it('of version 1 wait for a returning user if nobody is signed in', async () => {
    const { phone } = await setUpSharedTrip();
    await phone.services.session.signOut();

    await upgradeFromVersion1(phone);
    await switchUser(phone, COMPANION);
    await switchUser(phone, OWNER);

    expect(getPreferences(phone, OWNER)).toEqual(CUSTOM);
    expect(getPreferences(phone, COMPANION)).toEqual(DEFAULTS);
  });
});
